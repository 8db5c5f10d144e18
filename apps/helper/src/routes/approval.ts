import type { Services } from '../services/services'
import type { RouteFamily } from './route'

export function approvalRoutes({ approvals }: Services): RouteFamily<'approval'> {
  return {
    'approval.get': ({ id }) => approvals.bodyOf(id),
    'approval.states': ({ ids }) =>
      ids.flatMap((id) => {
        const state = approvals.stateOf(id)
        return state ? { id, state } : []
      }),
    'approval.answer': (answer, { phone }) => approvals.answer(answer, phone),
  }
}
