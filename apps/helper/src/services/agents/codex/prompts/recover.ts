import type { Closing } from '../../agent'
import type { Connection } from '../server/connection'
import type { Threads } from '../threads/threads'
import { entryId, turnEndId } from '../timeline/entry'
import { readRecordedItem, searchHistory } from '../timeline/history'
import {
  answered,
  CLOSED_UNSEEN,
  DIALOG_GONE,
  outcomeOf,
  SERVER_RESTARTED,
  TIMED_OUT,
} from './closings'
import { hasLapsed, type Memo } from './memo'

/** What became of a prompt that closed while the helper wasn't listening. */
export async function recoverClosing(
  memo: Memo | null,
  connection: Connection,
  threads: Threads,
  now: number,
): Promise<Closing> {
  if (!memo) return DIALOG_GONE
  const { serverId, threadId, turnId, witness, openedAt } = memo
  const thread = threads.get(threadId)
  const sameServer = serverId === connection.serverId

  if (turnId && witness) {
    const id = entryId(turnId, witness)
    const runs = thread?.unrecorded.running.some((entry) => entry.id === id)
    if (sameServer && (runs || thread?.leftRunning.has(witness))) return answered('allow')

    const item = await readRecordedItem(connection, threadId, id)
    if (item && item.type !== 'turnEnd') {
      const at = item.completedAtMs ?? now
      const outcome = outcomeOf(item)
      // A denial ends the turn, and leaves the same record as an interrupt does.
      return outcome === 'allow' ? { ...answered(outcome), at } : { ...CLOSED_UNSEEN, outcome, at }
    }
  }
  if (!sameServer) return SERVER_RESTARTED
  if (hasLapsed(memo, now)) return TIMED_OUT
  const cutShort =
    turnId &&
    (await searchHistory(connection, threadId, openedAt, ({ id }) => id === turnEndId(turnId)))
  return cutShort ? CLOSED_UNSEEN : answered(null)
}
