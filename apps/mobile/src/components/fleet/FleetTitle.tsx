import { countOf } from '@farnod/shared/text'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useLinkStore } from '../../stores/links'
import { IconButton, PageTitle } from '../ui'
import { useFleets, useWaitingCount } from './use-fleet'

export function FleetTitle() {
  const navigation = useNavigation()
  const fleets = useFleets()
  const waiting = useWaitingCount()
  const sessions = fleets.reduce((count, fleet) => count + fleet.sessions.length, 0)
  // Of a computer that isn't heard, the app can't say that nothing waits there.
  const hearsAll = useLinkStore((links) =>
    fleets.every(({ id }) => links[id]?.state === 'connected'),
  )
  const calmTitle = hearsAll ? 'All clear' : 'Sessions'
  return (
    <PageTitle
      title={waiting > 0 ? `${waiting} ${waiting === 1 ? 'needs' : 'need'} you` : calmTitle}
      subtitle={`${countOf(sessions, 'session')} on ${countOf(fleets.length, 'computer')}`}
      trailing={
        <IconButton
          icon="plus"
          iconSize={26}
          label="Pair a computer"
          style={styles.pair}
          onPress={() => navigation.navigate('Pairing')}
        />
      }
    />
  )
}

const styles = StyleSheet.create({ pair: { marginRight: -10 } })
