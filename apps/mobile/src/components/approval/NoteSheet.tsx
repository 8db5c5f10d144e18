import { MAX_MESSAGE_LENGTH } from '@farnod/shared/schema'
import { Button, Field, Sheet } from '../ui'
import { MAX_FIELD_LENGTH, type AnswerForm } from './use-answer-form'

type Props = {
  title: string
  form: AnswerForm
  disabled: boolean
  onSend: () => void
  onClose: () => void
}

/** Closing it keeps the note for the next time. */
export function NoteSheet({ title, form, disabled, onSend, onClose }: Props) {
  const tooLong = form.note.length > MAX_MESSAGE_LENGTH
  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        autoFocus
        multiline
        label="Note"
        placeholder="What should it do instead?"
        error={tooLong ? 'This note is too long to send. Shorten it.' : null}
        maxLength={MAX_FIELD_LENGTH}
        value={form.note}
        onChangeText={form.setNote}
      />
      <Button
        label="Deny and send the note"
        variant="primary"
        disabled={disabled || tooLong || !form.note.trim()}
        onPress={onSend}
      />
    </Sheet>
  )
}
