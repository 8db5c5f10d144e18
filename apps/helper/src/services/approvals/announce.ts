import { isClosed, type Emit } from '@farnod/shared/schema'
import type { Sessions } from '../sessions/sessions'
import type { Approvals } from './approvals'
import { toApproval } from './request-journal'

/** Tells every phone of each request's course, and keeps its session's state in step. */
export function announceApprovals(approvals: Approvals, sessions: Sessions, broadcast: Emit): void {
  approvals.on('opened', (request) => {
    broadcast('approval.opened', toApproval(request))
    sessions.noteRequests(request.asked.sessionId, true, request.asked.openedAt)
  })

  approvals.on('changed', ({ id, asked, progress: { state } }) => {
    if (state.status === 'answered_app') broadcast('approval.answered', { id, state, by: 'app' })
    else if (state.status === 'answered_keyboard') {
      broadcast('approval.answered', { id, state, by: 'keyboard' })
    } else broadcast('approval.updated', { id, state })

    const waiting = approvals.openRequests(asked.sessionId).length > 0
    const at = isClosed(state) ? state.answeredAt : asked.openedAt
    sessions.noteRequests(asked.sessionId, waiting, at)
  })
}
