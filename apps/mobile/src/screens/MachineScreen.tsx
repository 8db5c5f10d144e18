import { LinkBanner } from '../components/link/LinkBanner'
import { LinkStatus } from '../components/link/LinkStatus'
import { AddressSheet } from '../components/settings/AddressSheet'
import { MachineAddresses } from '../components/settings/MachineAddresses'
import { MachineFacts } from '../components/settings/MachineFacts'
import { RemoveSheet } from '../components/settings/RemoveSheet'
import { RenameSheet } from '../components/settings/RenameSheet'
import { Button, ButtonRow, Header, Screen } from '../components/ui'
import { useMachine } from '../hooks/use-machine'
import type { MachineSheet, ScreenProps } from '../navigation/types'

export function MachineScreen({ route, navigation }: ScreenProps<'Machine'>) {
  const { machineId, sheet } = route.params
  const machine = useMachine(machineId)
  const open = (next: MachineSheet) => navigation.setParams({ sheet: next })
  const close = () => navigation.setParams({ sheet: undefined })
  // It has just been removed, and the screen is on its way out.
  if (!machine) return null
  return (
    <Screen
      scroll
      header={<Header title={machine.name} trailing={<LinkStatus machineId={machineId} />} />}
    >
      <LinkBanner machineId={machineId} />
      <MachineFacts machine={machine} />
      <MachineAddresses machine={machine} onEdit={() => open('address')} />
      <ButtonRow>
        <Button label="Rename" icon="pencil-outline" onPress={() => open('rename')} />
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="danger"
          onPress={() => open('remove')}
        />
      </ButtonRow>
      {sheet === 'address' && <AddressSheet machine={machine} onClose={close} />}
      {sheet === 'rename' && <RenameSheet machine={machine} onClose={close} />}
      {sheet === 'remove' && <RemoveSheet machine={machine} onClose={close} />}
    </Screen>
  )
}
