import * as z from 'zod/mini'
import { countSchema, idSchema, sessionRefSchema, timeSchema } from './basics'

export const MAX_MESSAGE_LENGTH = 100_000
export const MAX_EXCERPT_LENGTH = 8_000

/** Ties a comment to a hunk. The excerpt keeps it right when the file changes meanwhile. */
export const commentAnchorSchema = z.object({
  path: z.string().check(z.maxLength(4096)),
  hunkId: idSchema,
  firstLine: countSchema,
  lastLine: countSchema,
  excerpt: z.string().check(z.maxLength(MAX_EXCERPT_LENGTH)),
})
export type CommentAnchor = z.infer<typeof commentAnchorSchema>

/** The phone makes the id. Sending an id that is queued or delivered makes no second message. */
export const outgoingMessageSchema = z.extend(sessionRefSchema, {
  id: idSchema,
  text: z.string().check(z.minLength(1), z.maxLength(MAX_MESSAGE_LENGTH)),
  comment: z.nullable(commentAnchorSchema),
})
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>

const deliverySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('queued') }),
  /** The agent has it, and the timeline shows it as this item. */
  z.object({ status: z.literal('delivered'), itemId: idSchema }),
  z.object({ status: z.literal('dropped'), reason: z.string() }),
])
export type Delivery = z.infer<typeof deliverySchema>

export const receiptSchema = z.object({ id: idSchema, delivery: deliverySchema, at: timeSchema })
export type Receipt = z.infer<typeof receiptSchema>
