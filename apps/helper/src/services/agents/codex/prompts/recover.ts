import type { Effect } from '@farnod/shared/schema'
import type { AgentHost, Closing } from '../../agent'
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
import { hasLapsed, readMemo, type Memo } from './memo'

type Sources = { connection: Connection; threads: Threads; host: AgentHost }

async function recordedOutcome(
  { serverId, threadId, turnId, witness }: Memo,
  { connection, threads }: Sources,
): Promise<{ outcome: Effect; at?: number } | null> {
  if (!turnId || !witness) return null
  const id = entryId(turnId, witness)
  const thread = serverId === connection.serverId ? threads.get(threadId) : undefined
  const runs = thread?.unrecorded.running.some((entry) => entry.id === id)
  if (runs || thread?.leftRunning.has(witness)) return { outcome: 'allow' }

  const item = await readRecordedItem(connection, threadId, id)
  if (!item || item.type === 'turnEnd') return null
  const outcome = outcomeOf(item)
  return outcome && { outcome, at: item.completedAtMs ?? undefined }
}

async function closingOf(memo: Memo, sources: Sources): Promise<Closing> {
  const { connection, host } = sources
  const { serverId, threadId, turnId, openedAt } = memo
  const record = await recordedOutcome(memo, sources)
  // A denial ends the turn, and leaves the same record as an interrupt does.
  if (record) return { ...(record.outcome === 'deny' ? CLOSED_UNSEEN : answered(null)), ...record }
  if (serverId !== connection.serverId) return SERVER_RESTARTED
  if (hasLapsed(memo, host.now())) return TIMED_OUT
  const cutShort =
    turnId &&
    (await searchHistory(connection, threadId, openedAt, ({ id }) => id === turnEndId(turnId)))
  return cutShort ? CLOSED_UNSEEN : answered(null)
}

/** Tells the host what became of a session's prompts while the helper wasn't listening. */
export async function recoverPrompts(
  sessionId: string,
  isFollowed: (key: string) => boolean,
  sources: Sources,
): Promise<void> {
  const { connection, host } = sources
  const { prompts, unconfirmed } = host.unsettled(sessionId)
  const lost = (all: typeof prompts) =>
    all.filter(({ key }) => !isFollowed(key)).map(({ key, memo }) => [key, readMemo(memo)] as const)

  await Promise.all([
    ...lost(prompts).map(async ([key, memo]) => {
      const closing = memo && (await closingOf(memo, sources).catch(() => null))
      if (connection.isOpen) host.promptClosed(key, closing ?? DIALOG_GONE)
    }),
    ...lost(unconfirmed).map(async ([key, memo]) => {
      const record = memo && (await recordedOutcome(memo, sources).catch(() => null))
      if (record) host.promptClosed(key, answered(record.outcome))
    }),
  ])
}
