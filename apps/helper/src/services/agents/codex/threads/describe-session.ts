import type { Capability } from '@farnod/shared/schema'
import type { AgentSession } from '../../agent'
import type { Attendance } from './presence'
import { isBusy, type Thread } from './thread'

const ON: Capability = { on: true }
const NO_TURN: Capability = { on: false, reason: 'No turn is running.' }
const NO_INPUT: Capability = { on: false, reason: 'Codex takes no messages in this session.' }
const LEFT = 'This session is no longer open on the computer. It ends when its turn does.'

function leftRunningNotice(count: number): string | null {
  if (count === 0) return null
  return count === 1
    ? 'A command that Codex started is still running.'
    : `${count} commands that Codex started are still running.`
}

/** Null for a session that nobody has open and in which nothing happens. */
export function describeSession(
  top: Thread,
  family: Thread[],
  { state, pane, leftPaneAt }: Attendance,
): AgentSession | null {
  const busy = family.some(isBusy)
  // Codex reports "idle" just before the turn's end, which still has prompts and messages to settle.
  const ending = family.some(({ turn }) => turn !== null)
  const loaded = top.status !== 'unloaded'
  if (!busy && !ending && (state !== 'open' || !loaded)) return null

  const turnStarts = family.flatMap(({ turn }) => turn?.startedAt ?? [])
  const leftRunning = family.reduce((count, thread) => count + thread.leftRunning.size, 0)
  return {
    id: top.id,
    conversationId: top.id,
    cwd: top.cwd,
    title: top.name ?? top.firstMessage,
    state: busy || ending ? 'running' : 'idle',
    turnStartedAt: turnStarts.length > 0 ? Math.min(...turnStarts) : null,
    steering: 'turns',
    notice: state === 'left' ? LEFT : leftRunningNotice(leftRunning),
    pane,
    leftPaneAt,
    send: loaded && top.record.canAcceptDirectInput !== false ? ON : NO_INPUT,
    stop: busy || ending ? ON : NO_TURN,
    startedAt: top.record.createdAt,
    updatedAt: Math.max(...family.map(({ updatedAt }) => updatedAt)),
  }
}
