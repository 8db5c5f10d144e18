import * as z from 'zod/mini'

const text = z.nullish(z.string())
const status = z.catch(z.enum(['inProgress', 'completed', 'failed', 'declined']), 'failed')

const fileChangeSchema = z.object({
  path: z.string(),
  kind: z.object({ type: z.enum(['add', 'delete', 'update']), move_path: text }),
  /** The whole content of an added or deleted file, and unified hunks otherwise. */
  diff: z.string(),
})
export type FileChange = z.infer<typeof fileChangeSchema>

function item<Type extends string, Shape extends z.core.$ZodShape>(type: Type, shape: Shape) {
  return z.object({
    type: z.literal(type),
    id: z.string(),
    startedAtMs: z.nullish(z.number()),
    completedAtMs: z.nullish(z.number()),
    ...shape,
  })
}

const shownItemSchema = z.discriminatedUnion('type', [
  item('userMessage', { clientId: text, content: z.array(z.object({ type: z.string(), text })) }),
  item('agentMessage', {
    text: z.string(),
    questions: z.nullish(
      z.array(z.object({ title: z.string(), options: z.nullish(z.array(z.string())) })),
    ),
  }),
  item('plan', { text: z.string() }),
  item('commandExecution', {
    status,
    command: z.string(),
    commandActions: z.array(z.object({ type: z.string() })),
    aggregatedOutput: text,
    exitCode: z.nullish(z.number()),
  }),
  item('fileChange', { status, changes: z.array(fileChangeSchema) }),
  item('mcpToolCall', {
    status,
    server: z.string(),
    tool: z.string(),
    arguments: z.unknown(),
    result: z.nullish(z.object({ content: z.array(z.catch(z.object({ text }), {})) })),
    error: z.nullish(z.object({ message: z.string() })),
  }),
  item('dynamicToolCall', { status, tool: z.string(), arguments: z.unknown() }),
  item('collabAgentToolCall', { status, tool: z.string(), prompt: text }),
  item('subAgentActivity', { kind: z.string(), agentPath: z.string() }),
  item('webSearch', { query: z.string() }),
  item('imageView', { path: z.string() }),
  item('imageGeneration', {}),
  item('enteredReviewMode', {}),
  item('exitedReviewMode', {}),
  item('contextCompaction', {}),
])
export type Item = z.infer<typeof shownItemSchema>

/** Null for the kinds that no timeline shows, such as reasoning. */
export const itemSchema = z.catch(z.nullable(shownItemSchema), null)
