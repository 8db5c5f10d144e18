import { approvalSchema, isClosed, type Approval, type ApprovalState } from '@farnod/shared/schema'
import * as z from 'zod/mini'

/** `state` is the helper's last word, and `attempt` what became of this phone's own answer. */
export const requestSchema = z.extend(approvalSchema, {
  attempt: z.discriminatedUnion('status', [
    z.object({ status: z.enum(['none', 'sending', 'lost']) }),
    z.object({ status: z.literal('refused'), message: z.string() }),
  ]),
})
export type Request = z.infer<typeof requestSchema>

export type RequestStep =
  | { type: 'sent' }
  | { type: 'refused'; message: string }
  | { type: 'lost' }
  /** The reply to this phone's answer. */
  | { type: 'acknowledged'; state: ApprovalState }
  | { type: 'reported'; state: ApprovalState }
  /** The helper's word on a request after every answer that this phone has sent. */
  | { type: 'snapshot'; state: ApprovalState }

const NO_ATTEMPT = { status: 'none' } as const
const NEVER_ARRIVED = {
  status: 'refused',
  message: 'Your answer did not reach the agent, and was not sent again.',
} as const

export function toRequest(approval: Approval): Request {
  return { ...approval, attempt: NO_ATTEMPT }
}

export function statusOf({ state, attempt }: Request): ApprovalState['status'] {
  if (isClosed(state)) return state.status
  if (attempt.status === 'sending') return 'answering'
  return attempt.status === 'lost' ? 'fallback_keyboard' : state.status
}

/** The app's side of the state table. */
export function advanceRequest(request: Request, step: RequestStep): Request {
  const unsettled = request.attempt.status === 'sending' || request.attempt.status === 'lost'
  switch (step.type) {
    case 'sent':
      if (statusOf(request) !== 'pending') return request
      return { ...request, attempt: { status: 'sending' } }
    case 'refused':
      return { ...request, attempt: { status: 'refused', message: step.message } }
    case 'lost':
      if (request.attempt.status !== 'sending') return request
      return { ...request, attempt: { status: 'lost' } }
    case 'acknowledged':
      // Otherwise an event has brought this news already, and perhaps newer.
      return unsettled ? { ...request, state: step.state, attempt: NO_ATTEMPT } : request
    case 'reported': {
      const attempt = step.state.status === 'answering' ? request.attempt : NO_ATTEMPT
      return { ...request, state: step.state, attempt }
    }
    case 'snapshot': {
      const attempt = unsettled && step.state.status === 'pending' ? NEVER_ARRIVED : NO_ATTEMPT
      return { ...request, state: step.state, attempt }
    }
  }
}
