import { MAX_MESSAGE_LENGTH } from '@farnod/shared/schema'
import { useState } from 'react'
import { createId } from '../../services/ids'
import { deleteTemplate, saveTemplate, type Template } from '../../stores/templates'
import { Button, Field, Sheet, Text } from '../ui'

const MAX_LABEL_LENGTH = 40

function findFaults(label: string, body: string) {
  const check = (text: string, limit: number, missing: string) => {
    if (!text) return missing
    return text.length > limit ? `Keep it to ${limit} characters.` : null
  }
  return {
    label: check(label, MAX_LABEL_LENGTH, 'Give the chip a label.'),
    body: check(body, MAX_MESSAGE_LENGTH, 'Write the text that the chip inserts.'),
  }
}

const QUESTIONS = {
  discard: { text: 'Your changes are not saved.', yes: 'Discard the changes' },
  delete: { text: "A deleted template can't be brought back.", yes: 'Delete the template' },
}

type Props = { template: Template | null; onClose: () => void }

export function TemplateSheet({ template, onClose }: Props) {
  const [label, setLabel] = useState(template?.label ?? '')
  const [body, setBody] = useState(template?.body ?? '')
  const [tried, setTried] = useState(false)
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null)
  const edited = label !== (template?.label ?? '') || body !== (template?.body ?? '')
  const faults = findFaults(label.trim(), body.trim())

  function save() {
    setTried(true)
    if (faults.label || faults.body) return
    saveTemplate({ id: template?.id ?? createId(), label: label.trim(), body: body.trim() })
    onClose()
  }

  function agree() {
    if (asking === 'delete' && template) deleteTemplate(template.id)
    onClose()
  }

  return (
    <Sheet
      title={template ? 'Edit template' : 'New template'}
      dismissible={!edited}
      onClose={() => (edited ? setAsking('discard') : onClose())}
    >
      {asking ? (
        <>
          <Text>{QUESTIONS[asking].text}</Text>
          <Button label={QUESTIONS[asking].yes} variant="destructive" onPress={agree} />
          <Button label="Keep editing" onPress={() => setAsking(null)} />
        </>
      ) : (
        <>
          <Field
            label="Label"
            value={label}
            error={tried ? faults.label : null}
            onChangeText={setLabel}
          />
          <Field
            multiline
            label="Text"
            value={body}
            error={tried ? faults.body : null}
            onChangeText={setBody}
          />
          <Button label="Save" variant="primary" onPress={save} />
          {template && (
            <Button label="Delete" variant="danger" onPress={() => setAsking('delete')} />
          )}
        </>
      )}
    </Sheet>
  )
}
