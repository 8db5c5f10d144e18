import { formatDuration } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useLinkText } from '../../hooks/use-link'
import type { SessionIds } from '../../services/session-key'
import { stageDraft } from '../../stores/drafts'
import { discardParcel, hasParcel, type Parcel } from '../../stores/outbox'
import { useSending } from '../compose/use-sending'
import { Button, Span, Text } from '../ui'
import { Bubble } from './Bubble'

const STATUS_NAMES = {
  sending: 'Sending…',
  queued: 'Queued',
  unconfirmed: 'Not confirmed',
  dropped: 'Not delivered',
}
const EXPLANATIONS = {
  sending: null,
  queued: 'The computer has it, and the agent takes it when it can.',
  unconfirmed: 'This settles once the computer answers.',
}

type Props = SessionIds & { parcel: Parcel }

export function UndeliveredMessage({ parcel: { message, progress, sentAt }, ...ids }: Props) {
  const { send, block } = useSending(ids)
  const age = useLinkText(ids.machineId, (_link, now) => formatDuration(now - sentAt))
  const dropped = progress.status === 'dropped'
  const explanation = dropped ? progress.reason : EXPLANATIONS[progress.status]

  function putBack() {
    if (!hasParcel(ids.machineId, message.id)) return
    stageDraft(ids, message)
    discardParcel(ids.machineId, message.id)
  }

  return (
    <Bubble anchor={message.comment} delivered={false}>
      <Text selectable>{message.text}</Text>
      <Text role="status" variant="small" tone="soft">
        <Span font="strong" tone={dropped ? 'red' : 'ink'}>
          {STATUS_NAMES[progress.status]}
        </Span>
        {` · ${age} ago`}
      </Text>
      {explanation && (
        <Text variant="small" tone="soft">
          {explanation}
        </Text>
      )}
      {(dropped || (progress.status === 'unconfirmed' && block === null)) && (
        <View style={styles.actions}>
          {dropped && (
            <Button
              compact
              label="Put back in the field"
              style={styles.fitting}
              onPress={putBack}
            />
          )}
          <Button
            compact
            label="Send again"
            disabled={block !== null}
            onPress={() => send(message)}
          />
        </View>
      )}
    </Bubble>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginVertical: space.xs },
  fitting: { maxWidth: '100%' },
})
