import type { Effect } from '@farnod/shared/schema'
import type { Closing } from '../../agent'
import { toolStatus } from '../timeline/entry'
import type { Item } from '../wire/item'

const byAgent = (reason: string): Closing => ({ by: 'agent', reason, outcome: null })

export const STOPPED = byAgent('The turn was stopped from a phone.')
export const INTERRUPTED = byAgent('The turn was interrupted.')
export const TURN_ENDED = byAgent('The turn ended.')
export const WITHDRAWN = byAgent('Codex withdrew the request.')
export const TIMED_OUT = byAgent('Codex stops waiting for such an answer after two minutes.')
export const SERVER_RESTARTED = byAgent("Codex's server restarted.")
export const CLOSED_UNSEEN = byAgent(
  "It was denied or its turn was interrupted while the helper was away. Codex doesn't record which.",
)
export const CLOSED_WITH_ITS_CAUSE = byAgent(
  "It closed as its turn or command was cut short. Codex doesn't say whether anyone answered.",
)
export const DIALOG_GONE = byAgent("Codex doesn't say what became of this dialog.")

/** Codex never says who answered, so the host decides from what it passed on and the outcome. */
export const answered = (outcome: Effect | null): Closing => ({ by: 'unknown', outcome })

/** What a finished item shows of the answer to its request. */
export function outcomeOf(item: Item): Effect | null {
  const status = toolStatus(item)
  if (status === 'declined') return 'deny'
  if (status === 'done') return 'allow'
  // A command also fails, with no exit code, when a client's reply was no answer at all.
  if (item.type === 'commandExecution') return typeof item.exitCode === 'number' ? 'allow' : null
  return item.type === 'fileChange' || (item.type === 'mcpToolCall' && item.result) ? 'allow' : null
}
