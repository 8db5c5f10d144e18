import { Unrecorded } from '../timeline/unrecorded'
import type { Status, ThreadRecord } from '../wire/thread'

/** What the helper knows of one thread. A session is a thread together with its sub-agents. */
export type Thread = {
  readonly id: string
  /** Its own id, or that of the thread at the top of its family. */
  readonly sessionId: string
  readonly record: ThreadRecord
  readonly unrecorded: Unrecorded
  cwd: string
  name: string | null
  firstMessage: string | null
  status: Status
  turn: { id: string; startedAt: number; hasItems: boolean } | null
  lastEndedTurnId: string | null
  /** The item ids of commands that outlived their turn. */
  leftRunning: Set<string>
  updatedAt: number
}

export function createThread(record: ThreadRecord, sessionId: string): Thread {
  return {
    id: record.id,
    sessionId,
    record,
    unrecorded: new Unrecorded(),
    cwd: record.cwd,
    name: record.name ?? null,
    firstMessage: record.preview || null,
    status: record.status,
    turn: null,
    lastEndedTurnId: null,
    leftRunning: new Set(),
    updatedAt: record.updatedAt,
  }
}

export const isBusy = ({ status }: Thread) => status === 'active' || status === 'waiting'

export const isTop = ({ id, sessionId }: Thread) => id === sessionId

/** A side chat is a fork that stays open beside its origin. */
export function parentOf(record: ThreadRecord): string | null | undefined {
  return record.threadSource === 'tui_side_chat' ? record.forkedFromId : record.parentThreadId
}

/** Who asks, when that isn't the session itself. */
export function askerName(thread: Thread): string | null {
  if (isTop(thread)) return null
  const { parentThreadId, agentNickname } = thread.record
  if (!parentThreadId) return 'A side chat'
  return agentNickname ? `The sub-agent ${agentNickname}` : 'A sub-agent'
}
