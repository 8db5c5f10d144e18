import { countOf } from '@farnod/shared/text'
import { useNavigation } from '@react-navigation/native'
import { useMachines } from '../../hooks/use-machine'
import { Card, ListRow } from '../ui'

export function SettingsMenu() {
  const navigation = useNavigation()
  const paired = useMachines().length
  return (
    <Card layout="rows">
      <ListRow
        icon="laptop"
        title="Machines"
        subtitle={paired === 0 ? 'No computer paired yet' : `${countOf(paired, 'computer')} paired`}
        onPress={() => navigation.navigate('Machines')}
      />
      <ListRow
        icon="bell-outline"
        title="Notifications"
        subtitle="Push, on or off for each computer"
        onPress={() => navigation.navigate('Notifications')}
      />
      <ListRow
        icon="text-box-outline"
        title="Templates"
        subtitle="Phrases that you send often"
        onPress={() => navigation.navigate('Templates')}
      />
    </Card>
  )
}
