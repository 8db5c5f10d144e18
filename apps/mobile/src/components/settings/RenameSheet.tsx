import { useState } from 'react'
import { parseMachineName, type Machine } from '../../services/machine'
import { renameMachine } from '../../stores/machines'
import { Button, Field, Sheet } from '../ui'

type Props = { machine: Machine; onClose: () => void }

export function RenameSheet({ machine, onClose }: Props) {
  const [text, setText] = useState(machine.name)
  const [error, setError] = useState<string | null>(null)

  function edit(next: string) {
    setText(next)
    setError(null)
  }

  function save() {
    const name = parseMachineName(text)
    if (!name.ok) return setError(name.message)
    renameMachine(machine.id, name.value)
    onClose()
  }

  return (
    <Sheet title="Rename the computer" dismissible={text === machine.name} onClose={onClose}>
      <Field
        label="Name"
        hint="Only this phone uses it."
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={edit}
        onSubmitEditing={save}
      />
      <Button label="Save" variant="primary" onPress={save} />
    </Sheet>
  )
}
