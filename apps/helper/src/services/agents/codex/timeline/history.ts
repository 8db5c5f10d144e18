import * as z from 'zod/mini'
import type { Connection } from '../server/connection'
import { ServerError } from '../server/errors'
import type { HistoryEntry } from '../wire/calls'
import { timeInId, type Turn } from '../wire/thread'
import { entryId, lastingId, SENT_PREFIX, splitEntryId, turnEndEntry, type Entry } from './entry'

const PAGE_SIZE = 50
// Codex counts each turn's start and end, and items that no timeline shows.
const RECORDS_PER_PAGE = 80
const TURNS_PER_BATCH = 10
const UNSUPPORTED = -32601

export const positionSchema = z.union([
  z.object({ timeline: z.string() }),
  z.object({ turns: z.nullable(z.string()), before: z.nullable(z.string()) }),
])
type Position = z.infer<typeof positionSchema>

/** No entry of an earlier page is later than `since`, and none of this page is earlier. */
type Page = { entries: Entry[]; since: number; earlier: Position | null }

/**
 * Codex records items as they end, and a timeline shows them as they began. A record with no time of
 * its own takes the last one before it.
 */
function toPage(records: HistoryEntry[], earlier: Position | null): Page {
  const first = records.map(timeOf).find(Boolean) ?? 0
  const since = earlier ? first : 0
  let clock = first
  const entries = records.flatMap((record): Entry[] => {
    clock = Math.max(clock, timeOf(record) ?? 0)
    if (record.type === 'turnCompleted') return turnEndEntry(record.turnId, record, clock)
    if (record.type === 'turnStarted' || !record.item) return []
    const { turnId, item } = record
    const at = Math.max(since, item.startedAtMs ?? clock)
    return [{ id: entryId(turnId, lastingId(item)), at, item }]
  })
  return { entries, since, earlier }
}

function timeOf(record: HistoryEntry): number | null | undefined {
  if (record.type === 'item') return record.item?.completedAtMs
  const start = timeInId(record.turnId)
  if (record.type === 'turnStarted') return start ?? record.startedAt
  return start && record.durationMs ? start + record.durationMs : record.completedAt
}

function toRecords({ id: turnId, items, startedAt, ...end }: Turn): HistoryEntry[] {
  return [
    { type: 'turnStarted', turnId, startedAt },
    ...items.map((item) => ({ type: 'item', turnId, item }) as const),
    { type: 'turnCompleted', turnId, ...end },
  ]
}

/** A thread that an old Codex began can be read only in whole turns. */
async function readTurns(
  connection: Connection,
  threadId: string,
  { turns: cursor, before }: Extract<Position, { turns: unknown }>,
): Promise<Page> {
  const query = { threadId, cursor, limit: TURNS_PER_BATCH, itemsView: 'full' }
  const { data, nextCursor } = await connection.call('thread/turns/list', query)
  const { entries: all } = toPage(data.toReversed().flatMap(toRecords), null)
  const end = before === null ? all.length : all.findIndex(({ id }) => id === before)
  // New turns have pushed that entry into the next batch.
  if (end < 0 && nextCursor) return readTurns(connection, threadId, { turns: nextCursor, before })

  const entries = all.slice(0, Math.max(0, end)).slice(-PAGE_SIZE)
  const [first] = entries
  const nextBatch = nextCursor ? { turns: nextCursor, before: null } : null
  const earlier = first && end > PAGE_SIZE ? { turns: cursor, before: first.id } : nextBatch
  return { entries, since: earlier ? (first?.at ?? 0) : 0, earlier }
}

export async function readHistory(
  connection: Connection,
  threadId: string,
  position: Position | null,
): Promise<Page> {
  try {
    if (position && 'turns' in position) return await readTurns(connection, threadId, position)
    const query = { threadId, cursor: position?.timeline, limit: RECORDS_PER_PAGE }
    const { data, nextCursor } = await connection.call('thread/timeline/list', query)
    const records = data.filter((record) => record !== null)
    return toPage(records, nextCursor ? { timeline: nextCursor } : null)
  } catch (error) {
    if (!(error instanceof ServerError)) throw error
    // A thread has no history at all before its first message.
    if (error.message.includes('not materialized')) return toPage([], null)
    if (position || error.rpcCode !== UNSUPPORTED) throw error
    return readHistory(connection, threadId, { turns: null, before: null })
  }
}

/** Looks back through a thread's history, no further than `since`. */
export async function searchHistory(
  connection: Connection,
  threadId: string,
  since: number,
  matches: (entry: Entry) => boolean,
): Promise<Entry | undefined> {
  let position: Position | null = null
  do {
    const page: Page = await readHistory(connection, threadId, position)
    const found = page.entries.findLast(matches)
    if (found || (page.since > 0 && page.since < since)) return found
    position = page.earlier
  } while (position)
  return undefined
}

export async function readRecordedItem(
  connection: Connection,
  threadId: string,
  id: string,
): Promise<Entry['item'] | null | undefined> {
  const { turnId, itemId } = splitEntryId(id)
  const search = async () =>
    (await searchHistory(connection, threadId, 0, (entry) => entry.id === id))?.item
  if (itemId.startsWith(SENT_PREFIX)) return search()
  try {
    const query = { threadId, turnId, itemIds: [itemId], deferImages: true }
    return (await connection.call('thread/items/read', query)).data[0]?.item
  } catch (error) {
    // Older versions and their threads can't be asked for one item.
    if (!(error instanceof ServerError)) throw error
    return search()
  }
}
