import * as z from 'zod/mini'
import { itemSchema } from './item'
import { secondsSchema, threadSchema, turnEndShape, turnSchema } from './thread'

const turnId = z.string()

const historyEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('turnStarted'), turnId, startedAt: z.nullish(secondsSchema) }),
  z.object({ type: z.literal('item'), turnId, item: itemSchema }),
  z.object({ type: z.literal('turnCompleted'), turnId, ...turnEndShape }),
])
export type HistoryEntry = z.infer<typeof historyEntrySchema>

function page<Entry extends z.ZodMiniType>(entry: Entry) {
  return z.object({ data: z.array(entry), nextCursor: z.nullish(z.string()) })
}

/** All that the helper ever asks of the server, which could also write files and run programs. */
const SCHEMAS = {
  initialize: z.object({ userAgent: z.string() }),
  'thread/loaded/list': page(z.string()),
  'thread/read': z.object({ thread: threadSchema }),
  'thread/resume': z.object({ initialTurnsPage: z.nullish(page(turnSchema)) }),
  'thread/unsubscribe': z.unknown(),
  'thread/timeline/list': page(z.catch(z.nullable(historyEntrySchema), null)),
  'thread/turns/list': page(turnSchema),
  'thread/items/read': page(z.object({ item: itemSchema })),
  'thread/backgroundTerminals/list': page(z.object({ itemId: z.string() })),
  'mcpServerStatus/list': page(z.object({ name: z.string(), httpOrigin: z.nullish(z.string()) })),
  'turn/start': z.object({ turn: z.object({ id: z.string() }) }),
  'turn/interrupt': z.unknown(),
}

export type Method = keyof typeof SCHEMAS
export type Result<Name extends Method> = z.infer<(typeof SCHEMAS)[Name]>
export const RESULTS: { [Name in Method]: z.ZodMiniType<Result<Name>> } = SCHEMAS
