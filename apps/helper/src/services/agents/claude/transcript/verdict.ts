import type { Closing } from '../../agent'
import type { TranscriptRecord } from './record'

const WITHDRAWN = 'Claude Code withdrew the request when its turn was interrupted.'
const DENIED = 'Claude Code denied the request itself.'
const ALLOWED = 'Claude Code allowed it under a rule or mode that now covers it.'
const UNRECORDED = 'Claude Code closed the request without recording an answer.'

/** That a call began proves that it was allowed, but not by whom. */
export const STARTED: Closing = { by: 'unknown', outcome: 'allow' }

/** Esc on a running call is otherwise recorded like a No to its prompt. */
const wasStopped = (record: TranscriptRecord) => record.toolCallEnded === 'stopped_during_run'

export const wasDeclined = (record: TranscriptRecord) =>
  record.toolDenialKind !== undefined && !wasStopped(record)

/** Who decided on a call, by the record of its result. */
export function verdictOf(record: TranscriptRecord): Closing {
  const { permissionDecision, toolDenialKind, toolDenialByPerson } = record
  if (permissionDecision) {
    const { decision, source = '', reasonCode } = permissionDecision
    const outcome = decision === 'accept' ? 'allow' : 'deny'
    // Auto mode names itself as the source of a denial that a hook gave.
    if (source === 'hook' || reasonCode === 'hook:PermissionRequest')
      return { by: 'helper', outcome }
    if (/^user_(temporary|permanent|reject)$/.test(source)) return { by: 'keyboard', outcome }
    if (outcome === 'allow') return { by: 'agent', reason: ALLOWED, outcome }
    if (source !== 'user_abort') return { by: 'agent', reason: DENIED, outcome }
  }
  if (wasStopped(record)) return STARTED
  if (toolDenialByPerson) return { by: 'keyboard', outcome: 'deny' }
  if (!toolDenialKind) return { by: 'agent', reason: UNRECORDED, outcome: null }
  // A cancelled sibling is marked as rejected by the user too, but not by a person.
  return /user-rejected|interrupt|cancel/.test(toolDenialKind)
    ? { by: 'agent', reason: WITHDRAWN, outcome: null }
    : { by: 'agent', reason: DENIED, outcome: 'deny' }
}
