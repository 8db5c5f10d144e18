import { useNavigation } from '@react-navigation/native'
import type { Machine } from '../../services/machine'
import { LastSeen } from '../link/LastSeen'
import { LinkStatus } from '../link/LinkStatus'
import { ListRow } from '../ui'
import { OS_NAMES } from './os-names'

type Props = { machine: Machine }

export function MachineRow({ machine }: Props) {
  const navigation = useNavigation()
  return (
    <ListRow
      title={machine.name}
      subtitle={
        <>
          {OS_NAMES[machine.os]} · helper {machine.helperVersion} · last seen{' '}
          <LastSeen machineId={machine.id} />
        </>
      }
      onPress={() => navigation.navigate('Machine', { machineId: machine.id })}
    >
      <LinkStatus machineId={machine.id} />
    </ListRow>
  )
}
