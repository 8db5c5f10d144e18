import type { ClosedState, PhoneRef } from '@farnod/shared/schema'
import type { IconName } from '../ui'
import type { Request } from '../../services/request'

export type StatusWords = { icon: IconName; title: string; detail: string | null }

const atKeyboard = (detail: string): StatusWords => ({
  icon: 'keyboard-outline',
  title: 'Answer at the keyboard',
  detail,
})

const UNCONFIRMED = 'Your answer was not confirmed, and will not be sent again.'

/** What an open request's card says. Null while it simply waits for an answer. */
export function describeOpen(
  { state, attempt }: Request,
  ownPhoneId: string | undefined,
  link: { down: boolean; block: string | null },
): StatusWords | null {
  const theirs = state.status === 'answering' && state.phone.id !== ownPhoneId
  const ours = attempt.status === 'sending' || (state.status === 'answering' && !theirs)
  if (attempt.status === 'lost' || (ours && link.down)) return atKeyboard(UNCONFIRMED)
  if (state.status === 'fallback_keyboard') return atKeyboard(state.reason)
  if (link.down) return atKeyboard("This phone can't answer, or tell whether it still waits.")
  if (ours) return { icon: 'timer-sand', title: 'Sending your answer…', detail: null }
  if (theirs) return { icon: 'cellphone', title: 'Another phone is answering…', detail: null }
  return link.block ? { icon: 'timer-sand', title: link.block, detail: null } : null
}

export function describeClosed(
  state: ClosedState,
  ownPhoneId: PhoneRef['id'] | undefined,
  body: Request['body'],
): StatusWords {
  switch (state.status) {
    case 'answered_keyboard':
      return { icon: 'keyboard-outline', title: 'Answered at the keyboard', detail: null }
    case 'expired_session':
      return { icon: 'cancel', title: 'No longer waiting', detail: state.reason }
    case 'answered_app': {
      const own = state.phone.id === ownPhoneId
      const option = body?.options.find(({ id }) => id === state.chosenOptionId)
      const facts = [
        own ? null : state.phone.name,
        state.chosenOptionId === null ? 'With keys in the terminal' : null,
        option?.scope ? option.label : null,
      ]
      return {
        icon: 'cellphone-check',
        title: own ? 'Answered from this phone' : 'Answered from another phone',
        detail: facts.filter(Boolean).join(' · ') || null,
      }
    }
  }
}
