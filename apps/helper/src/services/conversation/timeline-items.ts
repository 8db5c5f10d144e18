import { isClosed, type Approval, type TimelineItem } from '@farnod/shared/schema'
import type { AgentItem } from '../agents/agent'
import type { Messages } from './messages'
import { textPiece } from './text-piece'

const pagedText = (whole: string) => ({ text: textPiece(whole, 0).text, length: whole.length })

/** An agent doesn't know which phone wrote, or on which hunk. The helper's journal does. */
export function fromAgentItem(item: AgentItem, messages: Messages): TimelineItem {
  if (item.kind !== 'message') return item
  const sent = item.author === 'user' ? messages.deliveredAs(item.id) : undefined
  if (!sent) return { ...item, phone: null, ...pagedText(item.text) }

  const fromPhone = { id: item.id, at: item.at, phone: sent.phone, ...pagedText(sent.text) }
  if (!sent.comment) return { kind: 'message', author: 'user', ...fromPhone }
  const { excerpt, ...anchor } = sent.comment
  return { kind: 'comment', anchor, ...fromPhone }
}

export function fromApprovals(approvals: Approval[]): TimelineItem[] {
  return approvals.flatMap((approval) => {
    if (!isClosed(approval.state)) return []
    return { kind: 'approval', id: approval.id, at: approval.state.answeredAt, approval }
  })
}

/** Places the helper's own items among the agent's by time, and never reorders the agent's. */
export function interleave(agentItems: TimelineItem[], ownItems: TimelineItem[]): TimelineItem[] {
  const merged = [...agentItems]
  for (const item of ownItems) {
    // A message that joined a turn bears the earlier time at which it was queued.
    // A denial and the interruption that it causes can share a millisecond.
    const later = merged.findIndex(
      ({ at, kind }) => at > item.at || (at === item.at && kind === 'system'),
    )
    merged.splice(later < 0 ? merged.length : later, 0, item)
  }
  return merged
}
