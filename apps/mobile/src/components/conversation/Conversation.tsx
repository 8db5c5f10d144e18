import type { SessionIds } from '../../services/session-key'
import { ComposeBar } from '../compose/ComposeBar'
import { TimelineList } from './TimelineList'

export function Conversation(ids: SessionIds) {
  return (
    <>
      <TimelineList {...ids} />
      <ComposeBar {...ids} />
    </>
  )
}
