import { useSession } from '../../hooks/use-session'
import type { SessionIds } from '../../services/session-key'
import { Banner, Button, EmptyState, LoadingState, Text } from '../ui'
import type { useTimeline } from './use-timeline'

type Props = SessionIds & { timeline: ReturnType<typeof useTimeline> }

/** Stands in for a conversation that is empty, on its way or out of reach. */
export function TimelineNotice({ machineId, sessionId, timeline }: Props) {
  const idle = useSession(machineId, sessionId)?.state === 'idle'
  const { items, refusal, connected, reload } = timeline
  if (refusal) {
    return (
      <Banner
        tone="error"
        text="The conversation didn't load"
        detail={refusal}
        action={<Button compact label="Try again" disabled={!connected} onPress={reload} />}
      />
    )
  }
  if (!items && connected) return <LoadingState label="Loading the conversation" />
  if (!items) {
    return (
      <Text variant="small" tone="soft">
        The conversation loads once the computer is back.
      </Text>
    )
  }
  if (items.length > 0 || !idle) return null
  return (
    <EmptyState
      icon="message-outline"
      title="Nothing said yet"
      message="Write below to give the agent its first task."
    />
  )
}
