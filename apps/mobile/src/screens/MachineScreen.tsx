import { LinkBanner } from '../components/link/LinkBanner'
import { LinkStatus } from '../components/link/LinkStatus'
import { MachineActions } from '../components/settings/MachineActions'
import { MachineAddresses } from '../components/settings/MachineAddresses'
import { MachineFacts } from '../components/settings/MachineFacts'
import { Header, Screen } from '../components/ui'
import { useMachine } from '../hooks/use-machine'
import type { ScreenProps } from '../navigation/types'

export function MachineScreen({ route }: ScreenProps<'Machine'>) {
  const machine = useMachine(route.params.machineId)
  // It has just been removed, and the screen is on its way out.
  if (!machine) return null
  return (
    <Screen
      scroll
      header={<Header title={machine.name} trailing={<LinkStatus machineId={machine.id} />} />}
    >
      <LinkBanner machineId={machine.id} />
      <MachineFacts machine={machine} />
      <MachineAddresses machine={machine} />
      <MachineActions machine={machine} />
    </Screen>
  )
}
