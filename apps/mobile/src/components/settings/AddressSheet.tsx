import { formatAddress } from '@farnod/shared/schema'
import { useState } from 'react'
import { useRuntime } from '../../hooks/use-runtime'
import { parseAddress } from '../../services/link/pairing-input'
import type { Machine } from '../../services/machine'
import { moveMachine } from '../../stores/machines'
import { AddressField } from '../pairing/AddressField'
import { Button, Sheet, Text } from '../ui'

type Props = { machine: Machine; onClose: () => void }

export function AddressSheet({ machine, onClose }: Props) {
  const runtime = useRuntime()
  const current = formatAddress(machine.address)
  const [text, setText] = useState(current)
  const [error, setError] = useState<string | null>(null)

  function edit(next: string) {
    setText(next)
    setError(null)
  }

  function save() {
    const address = parseAddress(text)
    if (!address.ok) return setError(address.message)
    moveMachine(runtime, machine.id, address.value)
    onClose()
  }

  return (
    <Sheet title="Where is it now?" dismissible={text === current} onClose={onClose}>
      <Text tone="soft">Farnod knows the computer by its key, so you need no new code.</Text>
      <AddressField value={text} error={error} onChangeText={edit} onSubmitEditing={save} />
      <Button label="Save" variant="primary" onPress={save} />
    </Sheet>
  )
}
