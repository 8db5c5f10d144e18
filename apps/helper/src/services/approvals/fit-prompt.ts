import { shorten } from '@farnod/shared/text'
import type { Prompt } from '../agents/agent'

/** Several times the most that a model writes in one reply. */
export const MAX_CARD_LENGTH = 2_000_000
// More than this many would pass the length above as a diff, even if each were empty.
const MAX_EDIT_LINES = 50_000
const MAX_CAPTION_LENGTH = 4000
const MAX_CAPTIONS = 1000
const MAX_LENGTH_OF_ALL_CAPTIONS = 60_000

const TOO_LARGE = "A card can't allow what it can't show. Use the terminal or the keyboard."
const REASON_CUT = "The agent's reason is too long to show in full."
const CHOICE_LEFT_OUT = 'A choice that is too long to show here is offered only on the computer.'

/** For an adapter to ask before it builds a diff, which at this size would hold up heartbeats. */
export function isTooLargeToDiff(text: string): boolean {
  return (
    text.length > MAX_CARD_LENGTH || text.split('\n', MAX_EDIT_LINES + 1).length > MAX_EDIT_LINES
  )
}

const isShort = (text: string | null | undefined) => (text?.length ?? 0) <= MAX_CAPTION_LENGTH

/** What a card draws all at once. A command, a long detail and a diff are drawn as they are read. */
function captionsOf({ title, cwd, details = [], files = [], questions = [] }: Prompt): string[] {
  const choices = questions.flatMap((question) => question.choices)
  return [
    title,
    cwd,
    ...details.flatMap(({ label, text }) => (isShort(text) ? [label, text] : [label])),
    ...files.map(({ path, oldPath = '' }) => path + oldPath),
    ...questions.map(({ header, text }) => (header ?? '') + text),
    ...choices.map(({ label, description }) => label + (description ?? '')),
  ]
}

function fitsCard(prompt: Prompt): boolean {
  const captions = captionsOf(prompt)
  return (
    !prompt.tooLarge &&
    captions.length <= MAX_CAPTIONS &&
    captions.every(isShort) &&
    captions.join('').length <= MAX_LENGTH_OF_ALL_CAPTIONS &&
    JSON.stringify([prompt.command, prompt.details, prompt.files]).length <= MAX_CARD_LENGTH
  )
}

/** What would run is shown whole or not at all, and what isn't shown can only be denied. */
export function fitPrompt(prompt: Prompt): Prompt {
  const options = prompt.options.filter(({ label, scope }) => isShort(label) && isShort(scope))
  if (!fitsCard(prompt)) {
    const { key, sessionId, openedAt, memo, cwd, denyEffect } = prompt
    return {
      key,
      sessionId,
      openedAt,
      memo,
      denyEffect,
      kind: 'other',
      title: 'This request is too large for a phone',
      command: '',
      cwd: isShort(cwd) ? cwd : '',
      actions: [],
      options: options.filter(({ effect }) => effect === 'deny'),
      notice: TOO_LARGE,
    }
  }

  const reason = prompt.agentReason ?? ''
  const notices = [
    prompt.notice,
    !isShort(reason) && REASON_CUT,
    options.length < prompt.options.length && CHOICE_LEFT_OUT,
  ]
  return {
    ...prompt,
    options,
    agentReason: isShort(reason) ? prompt.agentReason : shorten(reason, MAX_CAPTION_LENGTH),
    notice: notices.filter(Boolean).join(' ') || null,
  }
}
