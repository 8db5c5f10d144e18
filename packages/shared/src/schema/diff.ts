import * as z from 'zod/mini'
import { countSchema, idSchema, sessionRefSchema, spanSchema, timeSchema } from './basics'

const diffLineSchema = z.object({
  type: z.enum(['ctx', 'add', 'del']),
  text: z.string(),
  wordSpans: z.array(spanSchema),
})

const hunkSchema = z.object({ id: idSchema, header: z.string(), lines: z.array(diffLineSchema) })

export const diffFileSchema = z.object({ path: z.string(), hunks: z.array(hunkSchema) })
export type DiffFile = z.infer<typeof diffFileSchema>

export const diffCalls = {
  'diff.get': {
    params: sessionRefSchema,
    result: z.object({ files: z.array(diffFileSchema), total: countSchema, at: timeSchema }),
    lane: 'bulk',
  },
} as const
