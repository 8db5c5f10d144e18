import { Refusal, type TextPiece } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { textPiece } from '../../../conversation/text-piece'
import type { Agent } from '../../agent'
import type { Connection } from '../server/connection'
import type { Threads } from '../threads/threads'
import { splitEntryId, toAgentItems, turnEndId, wholeText, type Entry } from './entry'
import { positionSchema, readHistory, readRecordedItem } from './history'

const cursorSchema = z.object({ position: positionSchema, until: z.number() })

function parseCursor(cursor: string): z.infer<typeof cursorSchema> {
  try {
    return cursorSchema.parse(JSON.parse(cursor))
  } catch {
    throw new Refusal('bad_request', 'That page does not exist.')
  }
}

/** What a turn's end cut off goes before that end, whose recorded time is only rough. */
function merge(recorded: Entry[], unrecorded: Entry[]): Entry[] {
  const merged = [...recorded]
  for (const entry of unrecorded) {
    if (recorded.some(({ id }) => id === entry.id)) continue
    const endId = turnEndId(splitEntryId(entry.id).turnId)
    const end = merged.find(({ id }) => id === endId)
    if (!end) merged.push(entry)
    else merged.splice(merged.indexOf(end), 1, entry, { ...end, at: Math.max(end.at, entry.at) })
  }
  return merged
}

/** Reads a conversation from Codex's history, together with what only the helper saw. */
export class Reader {
  constructor(
    private readonly connection: Connection,
    private readonly threads: Threads,
    private readonly now: () => number,
  ) {}

  async page(threadId: string, cursor: string | null): ReturnType<Agent['readPage']> {
    const { position = null, until = Infinity } = cursor === null ? {} : parseCursor(cursor)
    const { unrecorded, cwd } = this.threads.get(threadId) ?? {}
    // Taken first: an item that ends during the call may be in neither place after it.
    const running = position ? [] : (unrecorded?.running ?? [])
    const { entries, since, earlier } = await readHistory(this.connection, threadId, position)

    const cutOff = unrecorded?.cutOff.filter(({ at }) => at >= since && at < until) ?? []
    const latest = Math.min(until, this.now())
    const page = merge(entries, [...new Set([...cutOff, ...running])])
      // Older versions time only a turn's ends, which a page within one long turn lacks.
      .map((entry) => ({ ...entry, at: Math.min(Math.max(entry.at || latest, since), until) }))
      .sort((a, b) => a.at - b.at)
    return {
      items: toAgentItems(page, cwd),
      before: earlier && JSON.stringify({ position: earlier, until: page[0]?.at ?? latest }),
    }
  }

  async text(threadId: string, id: string, offset: number): Promise<TextPiece> {
    const { running = [], cutOff = [] } = this.threads.get(threadId)?.unrecorded ?? {}
    const item =
      [...running, ...cutOff].find((entry) => entry.id === id)?.item ??
      (await readRecordedItem(this.connection, threadId, id))
    if (!item) throw new Refusal('not_found', 'Codex has no record of this part.')
    return textPiece(wholeText(item), offset)
  }
}
