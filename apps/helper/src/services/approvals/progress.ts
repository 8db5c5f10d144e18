import {
  approvalStateSchema,
  isClosed,
  phoneRefSchema,
  type ClosedState,
  type PhoneRef,
} from '@farnod/shared/schema'
import * as z from 'zod/mini'
import type { Closing } from '../agents/agent'

const passedAnswerSchema = z.object({
  phone: phoneRefSchema,
  optionId: z.string(),
  effect: z.enum(['allow', 'deny']),
})

export const progressSchema = z.object({
  state: approvalStateSchema,
  /** The answer that went to the agent, which may yet have lost to the keyboard. */
  passed: z.nullable(passedAnswerSchema),
  /** The phone whose keys were in the terminal as the prompt closed. */
  typist: z.nullable(phoneRefSchema),
  /** Whether the agent's own record has told how the prompt ended. */
  confirmed: z.boolean(),
})
type Progress = z.infer<typeof progressSchema>

export type Step =
  | { type: 'passed'; answer: z.infer<typeof passedAnswerSchema> }
  | { type: 'refused' }
  | { type: 'outOfReach'; reason: string }
  | { type: 'inReach' }
  | { type: 'closed'; closing: Closing; at: number; typist: PhoneRef | null }

export const PENDING: Progress = {
  state: { status: 'pending' },
  passed: null,
  typist: null,
  confirmed: false,
}

/** The helper's side of the state table. A step that doesn't apply gives the same object back. */
export function advance(progress: Progress, step: Step): Progress {
  const { state } = progress
  switch (step.type) {
    case 'passed':
      if (state.status !== 'pending') return progress
      return {
        ...progress,
        state: { status: 'answering', phone: step.answer.phone },
        passed: step.answer,
      }
    case 'refused':
      return state.status === 'answering' ? PENDING : progress
    case 'outOfReach':
      if (isClosed(state)) return progress
      return { ...progress, state: { status: 'fallback_keyboard', reason: step.reason } }
    case 'inReach':
      return state.status === 'fallback_keyboard' ? PENDING : progress
    case 'closed': {
      const witnessed = isClosed(state) ? progress : { ...progress, typist: step.typist }
      const { closing, at } = step
      const confirmed = progress.confirmed || closing.by === 'agent' || closing.outcome !== null
      return { ...witnessed, state: credit(witnessed, closing, at), confirmed }
    }
  }
}

function credit({ state, passed, typist }: Progress, closing: Closing, at: number): ClosedState {
  const earlier = isClosed(state) ? state : null
  const answeredAt = earlier?.answeredAt ?? at
  if (closing.by === 'agent') {
    const { reason, outcome } = closing
    return { status: 'expired_session', reason, outcome, answeredAt }
  }
  if (earlier && closing.by === 'unknown' && closing.outcome === null) return earlier

  const typed = earlier !== null && wasTyped(earlier)
  const mayBeOurs = closing.by === 'helper' || (closing.by === 'unknown' && !typed)
  if (passed && mayBeOurs && (closing.outcome ?? passed.effect) === passed.effect) {
    const { phone, optionId, effect } = passed
    return { status: 'answered_app', phone, chosenOptionId: optionId, outcome: effect, answeredAt }
  }

  const outcome = closing.outcome ?? (typed ? earlier.outcome : null)
  if (closing.by === 'helper') {
    const reason = 'Another program on the computer answered it.'
    return { status: 'expired_session', reason, outcome, answeredAt }
  }
  return typist
    ? { status: 'answered_app', phone: typist, chosenOptionId: null, outcome, answeredAt }
    : { status: 'answered_keyboard', outcome, answeredAt }
}

function wasTyped(state: ClosedState): boolean {
  return (
    state.status === 'answered_keyboard' ||
    (state.status === 'answered_app' && state.chosenOptionId === null)
  )
}
