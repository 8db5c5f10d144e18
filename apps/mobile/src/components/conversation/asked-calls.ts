import type { Approval, TimelineItem } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import type { ToolCall } from './rows'

/**
 * The ids of the calls that the open requests' cards stand for. A request names no call, so it takes
 * the pending one with its command, or else the first that is pending since the last message.
 */
export function askedCalls(items: TimelineItem[], requests: Approval[]): ReadonlySet<string> {
  const asked = new Set<string>()
  if (requests.length === 0) return asked

  const pending: ToolCall[] = []
  let firstRecent = 0
  for (const item of items) {
    if (item.kind === 'message' && item.author === 'agent') firstRecent = pending.length
    if (item.kind === 'tool' && item.status === 'running') pending.push(item)
  }
  function takeFirst(calls: ToolCall[]): boolean {
    const call = calls.find(({ id }) => !asked.has(id))
    if (call) asked.add(call.id)
    return call !== undefined
  }

  const unmatched = requests.filter(({ kind, body }) => {
    const isNamed = ({ text }: ToolCall) => body && shorten(body.command, text.length) === text
    return kind !== 'other' && !takeFirst(pending.filter(isNamed).reverse())
  })
  unmatched.forEach(() => takeFirst(pending.slice(firstRecent)))
  return asked
}
