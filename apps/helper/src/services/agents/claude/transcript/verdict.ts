import type { Closing } from '../../agent'
import type { TranscriptRecord } from './record'

const WITHDRAWN = 'Claude Code withdrew the request when its turn was interrupted.'
const DENIED = 'Claude Code denied the request itself.'
const ALLOWED = 'Claude Code allowed it under a rule or mode that now covers it.'
const UNRECORDED = 'Claude Code closed the request without recording an answer.'

/** Who decided on a call, by the record of its result. */
export function verdictOf(record: TranscriptRecord): Closing {
  const { permissionDecision, toolDenialKind, toolDenialByPerson } = record
  if (permissionDecision) {
    const { decision, source = '' } = permissionDecision
    const outcome = decision === 'accept' ? 'allow' : 'deny'
    if (source === 'hook') return { by: 'helper', outcome }
    if (/^user_(temporary|permanent|reject)$/.test(source)) return { by: 'keyboard', outcome }
    if (outcome === 'allow') return { by: 'agent', reason: ALLOWED, outcome }
    if (source !== 'user_abort') return { by: 'agent', reason: DENIED, outcome }
  }
  if (toolDenialByPerson) return { by: 'keyboard', outcome: 'deny' }
  if (!toolDenialKind) return { by: 'agent', reason: UNRECORDED, outcome: null }
  // A cancelled sibling is marked as rejected by the user too, but not by a person.
  return /user-rejected|interrupt|cancel/.test(toolDenialKind)
    ? { by: 'agent', reason: WITHDRAWN, outcome: null }
    : { by: 'agent', reason: DENIED, outcome: 'deny' }
}
