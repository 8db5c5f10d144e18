import type { Question } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { choice, type Card, type Choice, type Context } from './card'

const askedSchema = z.object({
  id: z.string(),
  header: z.string(),
  question: z.string(),
  isOther: z.boolean(),
  isSecret: z.boolean(),
  options: z.nullish(z.array(z.object({ label: z.string(), description: z.string() }))),
})
type Asked = z.infer<typeof askedSchema>

export const questionsRequestSchema = z.object({
  isBlocking: z.optional(z.boolean()),
  questions: z.array(askedSchema).check(z.minLength(1)),
})

const NONE_OF_THESE = 'None of the above'

function choicesOf({ options, isOther }: Asked): Question['choices'] {
  if (!options?.length) return []
  return isOther ? [...options, { label: NONE_OF_THESE, description: null }] : options
}

/** The model makes up Codex's ids, so a question goes by its position. */
function toQuestion(asked: Asked, position: number): Question {
  const choices = choicesOf(asked)
  const typed = asked.isSecret ? 'secret' : 'plain'
  return {
    id: String(position),
    header: asked.header || null,
    text: asked.question,
    choices,
    pick: 'one',
    freeText: asked.isOther || choices.length === 0 ? typed : 'none',
    required: true,
  }
}

/** Codex's own dialog sends typed text as a note, after "None of the above" if there are choices. */
function toAnswers(asked: Asked, reply: string[]): string[] {
  const labels = choicesOf(asked).map(({ label }) => label)
  const chosen = reply.filter((text) => labels.includes(text))
  const notes = reply.filter((text) => !labels.includes(text)).map((text) => `user_note: ${text}`)
  return [...(labels.length > 0 && chosen.length === 0 ? [NONE_OF_THESE] : chosen), ...notes]
}

export function questionsCard(
  { questions, isBlocking = true }: z.infer<typeof questionsRequestSchema>,
  { cwd }: Context,
): Card {
  const result: Choice['result'] = (replies) => ({
    answers: Object.fromEntries(
      questions.map((asked, at) => [asked.id, { answers: toAnswers(asked, replies[at] ?? []) }]),
    ),
  })
  const several = questions.length > 1
  const label = several ? 'Submit answers' : 'Submit answer'
  return {
    kind: 'question',
    title: several ? 'Codex has questions' : 'Codex has a question',
    command: '',
    cwd,
    actions: [{ kind: 'question' }],
    questions: questions.map(toQuestion),
    choices: [choice({ id: 'submit', label, effect: 'allow', input: 'replies', result })],
    denyEffect: '',
    notice: isBlocking ? null : 'After two minutes, Codex carries on without an answer.',
    witness: null,
  }
}
