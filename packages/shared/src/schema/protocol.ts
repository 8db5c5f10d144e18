import * as z from 'zod/mini'
import { answerSchema, approvalBodySchema, approvalSchema, approvalStateSchema } from './approval'
import { countSchema, emptySchema, idSchema, sessionRefSchema, timeSchema } from './basics'
import { diffCalls } from './diff'
import { outgoingMessageSchema, receiptSchema } from './message'
import { addressSchema } from './pairing'
import { sessionSchema } from './session'
import { terminalCalls, terminalEvents } from './terminal'
import { cursorSchema, textPieceSchema, timelineItemSchema, timelinePageSchema } from './timeline'

export const PROTOCOL_VERSION = 1

/** Order holds within a lane. Urgent messages overtake bulk ones. */
export type Lane = 'urgent' | 'bulk'

type CallRow = {
  params: z.ZodMiniType
  result: z.ZodMiniType
  /** The lane of the reply. */
  lane: Lane
  /** The call cites the last heartbeat that the phone saw, and is refused once that is stale. */
  timely?: true
}
type EventRow = { data: z.ZodMiniType; lane: Lane }

export const helloSchema = z.object({
  version: z.string(),
  name: z.string(),
  os: z.enum(['macos', 'linux']),
  heartbeatIntervalMs: z.number(),
  addresses: z.array(addressSchema),
  /** The id by which the helper knows the phone that asks. */
  phoneId: idSchema,
  at: timeSchema,
})
export type Hello = z.infer<typeof helloSchema>

export const fleetSchema = z.object({
  sessions: z.array(sessionSchema),
  /** Every open request. */
  approvals: z.array(approvalSchema),
})
export type Fleet = z.infer<typeof fleetSchema>

const idsSchema = z.object({ ids: z.array(idSchema).check(z.maxLength(1000)) })
const stateChangeSchema = z.object({ id: idSchema, state: approvalStateSchema })

export const calls = {
  hello: { params: emptySchema, result: helloSchema, lane: 'urgent' },
  'sessions.list': { params: emptySchema, result: fleetSchema, lane: 'urgent' },
  'phone.unpair': { params: emptySchema, result: emptySchema, lane: 'urgent' },

  'approval.get': { params: z.object({ id: idSchema }), result: approvalBodySchema, lane: 'bulk' },
  /** How requests ended while the phone was away. Unknown ids are left out. */
  'approval.states': { params: idsSchema, result: z.array(stateChangeSchema), lane: 'urgent' },
  /** Replies once the agent's prompt has closed, or can no longer be reached. */
  'approval.answer': {
    params: answerSchema,
    result: approvalStateSchema,
    lane: 'urgent',
    timely: true,
  },

  /** Both take the message whichever state the turn is in by the time it arrives. */
  'turn.start': { params: outgoingMessageSchema, result: receiptSchema, lane: 'urgent' },
  'turn.join': { params: outgoingMessageSchema, result: receiptSchema, lane: 'urgent' },
  'turn.stop': { params: sessionRefSchema, result: emptySchema, lane: 'urgent', timely: true },
  /** An id that is left out never reached the helper. */
  'message.receipts': { params: idsSchema, result: z.array(receiptSchema), lane: 'urgent' },

  /** Gives the newest page, and starts this session's `timeline.*` events on this connection. */
  'timeline.open': { params: sessionRefSchema, result: timelinePageSchema, lane: 'bulk' },
  'timeline.close': { params: sessionRefSchema, result: emptySchema, lane: 'bulk' },
  'timeline.page': {
    params: z.extend(sessionRefSchema, { before: cursorSchema }),
    result: timelinePageSchema,
    lane: 'bulk',
  },
  'timeline.text': {
    params: z.extend(sessionRefSchema, { itemId: idSchema, offset: countSchema }),
    result: textPieceSchema,
    lane: 'bulk',
  },

  ...diffCalls,
  ...terminalCalls,
} as const satisfies Record<string, CallRow>

export const events = {
  heartbeat: { data: z.object({ beat: countSchema, at: timeSchema }), lane: 'urgent' },
  'session.updated': { data: sessionSchema, lane: 'urgent' },
  'session.removed': { data: sessionRefSchema, lane: 'urgent' },

  'approval.opened': { data: approvalSchema, lane: 'urgent' },
  'approval.answered': {
    data: z.extend(stateChangeSchema, { by: z.enum(['app', 'keyboard']) }),
    lane: 'urgent',
  },
  /** Every change of state that is not an answer. */
  'approval.updated': { data: stateChangeSchema, lane: 'urgent' },

  'message.settled': { data: receiptSchema, lane: 'urgent' },

  /** A known id replaces its item in place, and a new one goes at the end. */
  'timeline.items': {
    data: z.extend(sessionRefSchema, { items: z.array(timelineItemSchema) }),
    lane: 'bulk',
  },
  /** Text that continues a message from `offset`. */
  'timeline.streamed': {
    data: z.extend(sessionRefSchema, { itemId: idSchema, offset: countSchema, text: z.string() }),
    lane: 'bulk',
  },
  /** The session holds another conversation now, as after `/clear`: open it again. */
  'timeline.reset': { data: sessionRefSchema, lane: 'bulk' },

  ...terminalEvents,
} as const satisfies Record<string, EventRow>

export type CallName = keyof typeof calls
export type CallParams<N extends CallName> = z.infer<(typeof calls)[N]['params']>
export type CallResult<N extends CallName> = z.infer<(typeof calls)[N]['result']>
export type EventName = keyof typeof events
export type EventData<N extends EventName> = z.infer<(typeof events)[N]['data']>
export type LinkEvent = { [N in EventName]: { name: N; data: EventData<N> } }[EventName]
export type Emit = <N extends EventName>(name: N, data: EventData<N>) => void
