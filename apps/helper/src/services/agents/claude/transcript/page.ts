import { Refusal } from '@farnod/shared/schema'
import type { AgentItem } from '../../agent'
import type { ToolItem } from '../tools'
import type { Follower } from './follower'

const PAGE_ITEMS = 50
const MAX_PAGE_ITEMS = 200

/** The cursor is the byte offset at which the later page began. */
export async function readPage(follower: Follower, cursor: string | null) {
  await follower.catchUp()
  if (cursor !== null && !(/^\d+$/.test(cursor) && Number(cursor) <= follower.end)) {
    throw new Refusal('bad_request', 'That page does not exist.')
  }

  const newestFirst: AgentItem[] = []
  // A page doesn't end between a call and its result, which the page before would never see.
  const results = new Map<string, ToolItem['status']>()
  let start = cursor === null ? follower.end : Number(cursor)

  for await (const row of follower.file.rowsBefore(start)) {
    for (const entry of row.entries.toReversed()) {
      if (entry.type === 'result') {
        results.set(entry.callId, entry.status)
      } else if (entry.type === 'call') {
        const status = results.get(entry.callId) ?? follower.calls.statusOf(entry.callId)
        results.delete(entry.callId)
        newestFirst.push({ ...entry.item, status: status ?? 'failed' })
      } else if ('item' in entry) {
        newestFirst.push(entry.item)
      }
    }
    start = row.start
    if (newestFirst.length >= (results.size > 0 ? MAX_PAGE_ITEMS : PAGE_ITEMS)) break
  }
  return { items: newestFirst.reverse(), before: start > 0 ? String(start) : null }
}
