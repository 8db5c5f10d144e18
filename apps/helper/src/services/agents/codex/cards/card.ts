import type { Answer } from '@farnod/shared/schema'
import type { Prompt, PromptOption } from '../../agent'
import type { Item } from '../wire/item'

export type Choice = PromptOption & {
  /** What goes back to Codex. It refuses replies that don't fit. */
  result(replies: NonNullable<Answer['replies']>): unknown
}

/** A request as the user sees it. Codex sends no labels, so they repeat those of its own dialogs. */
export type Card = Omit<Prompt, 'key' | 'sessionId' | 'openedAt' | 'memo' | 'options'> & {
  choices: Choice[]
  /** The item whose final status shows whether the request was allowed. */
  witness: string | null
  /** Codex withdraws such a request before it reports why, so that looks like an answer at first. */
  closesEarly?: boolean
}

export type Context = { cwd: string; running: Item[] }

export const REDIRECT = 'No, and tell Codex what to do differently'
export const ENDS_TURN = 'The turn ends, and Codex waits for your next message.'

type ChoiceFacts = Pick<Choice, 'id' | 'label' | 'effect'> & Partial<Choice>

export function choice(facts: ChoiceFacts, result?: unknown): Choice {
  return { scope: null, grants: [], input: null, result: () => result, ...facts }
}

export function detail(label: string, text: string | null | undefined) {
  return text ? [{ label, text }] : []
}

/** A card with no choices, for which Codex gets no reply at all. */
export function keyboardCard(name: string, command: string, cwd: string): Card {
  return {
    kind: 'other',
    title: 'Codex is waiting for an answer',
    command,
    cwd,
    actions: [{ kind: 'unknown', name }],
    choices: [],
    denyEffect: '',
    witness: null,
  }
}
