import { shorten } from '@farnod/shared/text'
import { useState } from 'react'
import { useTemplateStore, type Template } from '../../stores/templates'
import { Button, Card, EmptyState, ListRow, Text } from '../ui'
import { TemplateSheet } from './TemplateSheet'

const PREVIEW_LENGTH = 120
const PURPOSE =
  'Each template is a chip above the message field. A chip inserts its text, and sends nothing.'

export function TemplateList() {
  const templates = useTemplateStore((state) => state.templates)
  const [editing, setEditing] = useState<{ template: Template | null } | null>(null)
  const addButton = (
    <Button
      label="New template"
      icon="plus"
      variant="primary"
      onPress={() => setEditing({ template: null })}
    />
  )
  return (
    <>
      {templates.length === 0 ? (
        <EmptyState
          icon="text-box-outline"
          title="No templates"
          message={PURPOSE}
          action={addButton}
        />
      ) : (
        <>
          <Text tone="soft">{PURPOSE}</Text>
          <Card layout="rows">
            {templates.map((template) => (
              <ListRow
                key={template.id}
                title={template.label}
                subtitle={shorten(template.body, PREVIEW_LENGTH)}
                onPress={() => setEditing({ template })}
              />
            ))}
          </Card>
          {addButton}
        </>
      )}
      {editing && <TemplateSheet template={editing.template} onClose={() => setEditing(null)} />}
    </>
  )
}
