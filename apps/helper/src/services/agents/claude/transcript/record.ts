import { compiled } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { parseJson } from '../files'
import { toolInputSchema } from '../tools'

/** A field that changes its shape in a later release costs only that field. */
const lenient = <T>(schema: z.ZodMiniType<T>) => z.catch(z.optional(schema), undefined)
const text = lenient(z.string())
const flag = lenient(z.boolean())

const plainContentSchema = z.union([z.string(), z.array(z.object({ type: z.string(), text }))])
const originSchema = lenient(z.object({ kind: z.string(), name: text }))

const blockSchema = z.object({
  type: z.string(),
  text,
  id: text,
  name: text,
  input: lenient(toolInputSchema),
  tool_use_id: text,
  is_error: flag,
  content: lenient(plainContentSchema),
})
export type Block = z.infer<typeof blockSchema>

const recordSchema = compiled(
  z.object({
    type: z.string(),
    subtype: text,
    timestamp: text,
    cwd: text,
    message: lenient(z.object({ content: z.union([z.array(blockSchema), z.string()]) })),
    content: text,
    origin: originSchema,
    isMeta: flag,
    isCompactSummary: flag,
    isApiErrorMessage: flag,
    attachment: lenient(
      z.object({ type: z.string(), prompt: lenient(plainContentSchema), origin: originSchema }),
    ),
    toolUseId: text,
    permissionDecision: lenient(z.object({ decision: text, source: text, reasonCode: text })),
    toolDenialKind: text,
    toolDenialByPerson: flag,
    toolCallEnded: text,
    aiTitle: text,
  }),
)
export type TranscriptRecord = z.infer<typeof recordSchema>

// These repeat earlier messages and make up most of a transcript's bytes.
const BOOKKEEPING = /^\{"type":"(api-request|file-history)/

export function parseRecord(line: string | null): TranscriptRecord | null {
  return line === null || BOOKKEEPING.test(line) ? null : parseJson(recordSchema, line)
}

export function blocksOf({ message }: TranscriptRecord): Block[] {
  const content = message?.content ?? []
  return typeof content === 'string' ? [{ type: 'text', text: content }] : content
}

export function plainText(content: z.infer<typeof plainContentSchema> = ''): string {
  if (typeof content === 'string') return content
  return content.map((block) => block.text ?? `[${block.type}]`).join('\n')
}
