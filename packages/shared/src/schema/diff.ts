import * as z from 'zod/mini'
import { countSchema, idSchema, sessionRefSchema, spanSchema, timeSchema } from './basics'

const diffLineSchema = z.object({
  type: z.enum(['ctx', 'add', 'del']),
  /** Without its line feed. A carriage return stays. */
  text: z.string(),
  wordSpans: z.array(spanSchema),
  /** The file ends here, with no line feed. */
  noNewline: z.optional(z.literal(true)),
  /** Bytes left off either end of a very long line. Never in an approval. */
  omitted: z.optional(z.object({ before: countSchema, after: countSchema })),
})
export type DiffLine = z.infer<typeof diffLineSchema>

const hunkSchema = z.object({
  id: idSchema,
  header: z.string(),
  /** The numbers that the first of `lines` has in the old and in the new file. */
  oldStart: countSchema,
  newStart: countSchema,
  lines: z.array(diffLineSchema),
})
export type Hunk = z.infer<typeof hunkSchema>

export const diffFileSchema = z.object({
  path: z.string(),
  change: z.catch(z.enum(['added', 'deleted', 'modified', 'renamed']), 'modified'),
  /** Where a renamed file was. */
  oldPath: z.optional(z.string()),
  added: countSchema,
  removed: countSchema,
  /** Sentences on what the hunks can't show, such as a new mode or binary content. */
  note: z.optional(z.string()),
  hunks: z.array(hunkSchema),
})
export type DiffFile = z.infer<typeof diffFileSchema>

/** Asks `diff.hunks` for what follows. Null at the end of the file. */
const nextSchema = z.nullable(countSchema)

const pagedFileSchema = z.extend(diffFileSchema, { next: nextSchema })
export type PagedFile = z.infer<typeof pagedFileSchema>

const hunkPageSchema = z.object({ hunks: z.array(hunkSchema), next: nextSchema })
export type HunkPage = z.infer<typeof hunkPageSchema>

/** Against the commit at which the session began, or against the last commit. */
const scopeSchema = z.enum(['session', 'uncommitted'])
export type DiffScope = z.infer<typeof scopeSchema>

const diffSchema = z.extend(sessionRefSchema, {
  /** Names this reading of the worktree. Its pages stay as they were when the files change. */
  id: idSchema,
  /** Null where there was no commit yet. */
  base: z.nullable(z.object({ commit: z.string(), subject: z.string() })),
  /** The last commit is not the base, so the diff holds committed work too. */
  headMoved: z.boolean(),
  /** Only the first file comes with a page of hunks. */
  files: z.array(pagedFileSchema),
  /** Sentences on what the list leaves out. */
  note: z.nullable(z.string()),
  at: timeSchema,
})
export type Diff = z.infer<typeof diffSchema>

export const diffCalls = {
  'diff.get': {
    params: z.extend(sessionRefSchema, { scope: z.optional(scopeSchema) }),
    result: diffSchema,
    lane: 'bulk',
  },
  /** Refuses with `closed` once the helper has dropped that reading: get the diff again. */
  'diff.hunks': {
    params: z.object({
      diffId: idSchema,
      path: z.string().check(z.maxLength(4096)),
      page: countSchema,
    }),
    result: hunkPageSchema,
    lane: 'bulk',
  },
} as const
