import * as z from 'zod/mini'
import { itemSchema } from './item'
import { statusSchema, threadSchema, turnSchema } from './thread'

const requestIdSchema = z.union([z.number(), z.string()])
export type RequestId = z.infer<typeof requestIdSchema>

export const messageSchema = z.object({
  id: z.optional(requestIdSchema),
  method: z.optional(z.string()),
  params: z.optional(z.unknown()),
  result: z.optional(z.unknown()),
  error: z.optional(z.object({ code: z.number(), message: z.string() })),
})
export type Message = z.infer<typeof messageSchema>

function about<Name extends string, Shape extends z.core.$ZodShape>(method: Name, shape: Shape) {
  return z.object({
    method: z.literal(method),
    params: z.object({ threadId: z.string(), ...shape }),
  })
}

const itemShape = { turnId: z.string(), item: itemSchema }
const deltaShape = { turnId: z.string(), itemId: z.string(), delta: z.string() }

const notificationSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('thread/started'),
    params: z.pipe(
      z.object({ thread: threadSchema }),
      z.transform(({ thread }) => ({ threadId: thread.id, thread })),
    ),
  }),
  about('thread/status/changed', { status: statusSchema }),
  about('thread/name/updated', { threadName: z.nullish(z.string()) }),
  about('thread/settings/updated', { threadSettings: z.object({ cwd: z.string() }) }),
  // Every client gets one of these two when any client resumes the thread.
  about('thread/goal/cleared', {}),
  about('thread/goal/updated', { turnId: z.optional(z.null()) }),
  about('thread/closed', {}),
  about('thread/reverted', {}),
  about('turn/started', { turn: turnSchema }),
  about('turn/completed', { turn: turnSchema }),
  about('item/started', itemShape),
  about('item/completed', itemShape),
  about('item/agentMessage/delta', deltaShape),
  about('item/plan/delta', deltaShape),
  about('item/commandExecution/outputDelta', deltaShape),
  about('serverRequest/resolved', { requestId: requestIdSchema }),
])

const requestParamsSchema = z.looseObject({
  threadId: z.string(),
  turnId: z.catch(z.nullish(z.string()), null),
  itemId: z.catch(z.nullish(z.string()), null),
  startedAtMs: z.catch(z.nullish(z.number()), null),
})

export type ServerRequest = {
  method: 'request'
  id: RequestId
  name: string
  params: z.infer<typeof requestParamsSchema>
}
export type ThreadEvent = z.infer<typeof notificationSchema> | ServerRequest

/** Frequent or large, and of no use here, so the server is asked to keep them. */
export const UNWANTED_EVENTS = [
  'turn/diff/updated',
  'thread/tokenUsage/updated',
  'item/fileChange/patchUpdated',
  'item/reasoning/summaryTextDelta',
  'item/reasoning/textDelta',
]

/** The beginnings of names that are known to mean nothing to a phone. Some are the TUI's chores. */
const IGNORED = `account/ app/ attestation/ autoApprovalReview/ command/exec/ configWarning
  deprecationNotice error externalAgentConfig/ fs/ fuzzyFileSearch/ guardianWarning hook/
  item/autoApprovalReview/ item/commandExecution/terminalInteraction item/fileChange/outputDelta
  item/mcpToolCall/progress item/reasoning/ item/tool/call mcpServer/event/ mcpServer/oauthLogin/
  mcpServer/startupStatus/ model/ modelProvider/ process/ project/ rawResponse remoteControl/
  skills/ thread/archived thread/attachment/ thread/compacted thread/deleted thread/environment/
  thread/goal/ thread/prediction/ thread/project/ thread/queue/ thread/readState/ thread/realtime/
  thread/sample/ thread/search/ thread/section/ thread/unarchived turn/moderationMetadata
  turn/plan/ warning`
  .split(/\s+/)
  .concat(UNWANTED_EVENTS)

export function readEvent(name: string, message: Message): ThreadEvent | 'ignored' | 'unknown' {
  const { id } = message
  if (id === undefined) {
    const notification = notificationSchema.safeParse(message).data
    if (notification) return notification
  } else if (name !== 'item/tool/call') {
    const params = requestParamsSchema.safeParse(message.params).data
    if (params) return { method: 'request', id, name, params }
  }
  return IGNORED.some((start) => name.startsWith(start)) ? 'ignored' : 'unknown'
}
