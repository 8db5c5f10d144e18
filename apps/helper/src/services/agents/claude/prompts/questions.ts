import type { Answer, Question } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import type { ToolInput } from '../tools'

const optionalText = z.optional(z.string())

const questionsSchema = z
  .array(
    z.object({
      question: z.string(),
      header: optionalText,
      multiSelect: z.optional(z.boolean()),
      options: z._default(
        z.array(z.object({ label: z.string(), description: optionalText, preview: optionalText })),
        [],
      ),
    }),
  )
  .check(z.minLength(1))

export function questionsOf(input: ToolInput): Question[] | undefined {
  return questionsSchema.safeParse(input.questions).data?.map((asked, index) => ({
    id: String(index),
    header: asked.header || null,
    text: asked.question,
    choices: asked.options.map(({ label, description, preview }) => ({
      label,
      description: [description, preview].filter(Boolean).join('\n\n') || null,
    })),
    pick: asked.multiSelect ? 'many' : 'one',
    freeText: 'plain',
    required: true,
  }))
}

/** Claude Code takes answers by the text of their question. */
export function answersFor(questions: Question[], replies: Answer['replies'] = {}) {
  return Object.fromEntries(questions.map(({ id, text }) => [text, replies[id]?.join(', ') ?? '']))
}
