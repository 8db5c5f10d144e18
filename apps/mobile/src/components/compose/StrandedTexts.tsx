import { useShallow } from 'zustand/react/shallow'
import { sessionKey } from '../../services/session-key'
import { discardDrafts, useDraftStore } from '../../stores/drafts'
import { discardParcel, useOutboxStore } from '../../stores/outbox'
import { useSessionStore } from '../../stores/sessions'
import { Button, Card, Section, Text } from '../ui'

/** Drafts and undelivered messages whose session is gone, and with it their place on screen. */
export function StrandedTexts() {
  const drafts = useDraftStore()
  const outbox = useOutboxStore()
  const liveKeys = useSessionStore(
    useShallow((machines) =>
      Object.entries(machines).flatMap(([machineId, sessions]) =>
        Object.keys(sessions).map((sessionId) => sessionKey({ machineId, sessionId })),
      ),
    ),
  )

  const stranded = [
    ...Object.entries(drafts).map(([key, held]) => ({
      id: key,
      key,
      text: held.map(({ text }) => text).join('\n\n'),
      discard: () => discardDrafts(key),
    })),
    ...Object.entries(outbox).flatMap(([machineId, parcels]) =>
      parcels.map(({ message: { id, sessionId, text } }) => ({
        id,
        key: sessionKey({ machineId, sessionId }),
        text,
        discard: () => discardParcel(machineId, id),
      })),
    ),
  ].filter(({ key, text }) => text.trim() && !liveKeys.includes(key))

  if (stranded.length === 0) return null
  return (
    <Section label="Unsent text" note="You wrote this for sessions that are gone.">
      {stranded.map(({ id, text, discard }) => (
        <Card key={id}>
          <Text selectable>{text}</Text>
          <Button compact label="Discard" onPress={discard} />
        </Card>
      ))}
    </Section>
  )
}
