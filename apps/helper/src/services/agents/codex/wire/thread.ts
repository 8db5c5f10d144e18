import * as z from 'zod/mini'
import { itemSchema } from './item'

const text = z.nullish(z.string())

/** Threads and turns count in seconds on the wire. */
export const secondsSchema = z.pipe(
  z.number(),
  z.transform((seconds) => seconds * 1000),
)

export type Status = 'unloaded' | 'idle' | 'active' | 'waiting'

export const statusSchema = z.pipe(
  z.object({ type: z.string(), activeFlags: z.optional(z.array(z.string())) }),
  z.transform(({ type, activeFlags = [] }): Status => {
    if (type === 'notLoaded') return 'unloaded'
    if (type !== 'active') return 'idle'
    return activeFlags.some((flag) => flag.startsWith('waiting')) ? 'waiting' : 'active'
  }),
)

export const threadSchema = z.object({
  id: z.string(),
  cwd: z.string(),
  name: text,
  preview: text,
  status: statusSchema,
  ephemeral: z.boolean(),
  threadSource: text,
  parentThreadId: text,
  forkedFromId: text,
  agentNickname: text,
  canAcceptDirectInput: z.nullish(z.boolean()),
  createdAt: secondsSchema,
  updatedAt: secondsSchema,
})
export type ThreadRecord = z.infer<typeof threadSchema>

export const turnEndShape = {
  status: z.catch(z.enum(['inProgress', 'completed', 'interrupted', 'failed']), 'completed'),
  error: z.nullish(z.object({ message: z.string() })),
  completedAt: z.nullish(secondsSchema),
  durationMs: z.nullish(z.number()),
}

export const turnSchema = z.object({
  id: z.string(),
  items: z.array(itemSchema),
  startedAt: z.nullish(secondsSchema),
  ...turnEndShape,
})
export type Turn = z.infer<typeof turnSchema>

/** A turn's id is a version 7 UUID, which holds its start to the millisecond. */
export function timeInId(id: string): number | null {
  const [, high, low] = /^([\da-f]{8})-([\da-f]{4})-7/.exec(id) ?? []
  return high && low ? parseInt(high + low, 16) : null
}
