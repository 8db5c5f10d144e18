import { isClosed } from '@farnod/shared/schema'
import type { Request } from '../../services/request'
import { useAnswerForm } from './use-answer-form'
import { useBody } from './use-body'

/** What the inline and the full-screen card have in common. */
export function useCard(machineId: string, request: Request) {
  const { body, absence, refused } = useBody(machineId, request)
  const form = useAnswerForm(machineId, request.id, body?.questions ?? [])
  const inReach = !isClosed(request.state) && request.state.status !== 'fallback_keyboard'
  // Nothing can be answered before all of it can be read.
  const offer = body && inReach ? body : null
  return {
    body,
    absence,
    form,
    options: offer?.options,
    denyEffect: offer?.denyEffect || null,
    cannotAllow: body ? body.options.every(({ effect }) => effect === 'deny') : refused,
  }
}
