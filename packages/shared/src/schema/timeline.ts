import * as z from 'zod/mini'
import { approvalSchema } from './approval'
import { countSchema, idSchema, phoneRefSchema, timeSchema } from './basics'
import { commentAnchorSchema } from './message'

/** An item carries this much of its text, and `timeline.text` pages the whole in such pieces. */
export const TEXT_PIECE_LENGTH = 12_000

const itemShape = { id: idSchema, at: timeSchema }

/** `text` is the beginning of a text that is `length` characters long. */
const pagedTextShape = { text: z.string(), length: countSchema }

export const timelineItemSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('message'),
    author: z.enum(['agent', 'user', 'keyboard']),
    /** The sender, when the author is `user` and the helper still knows. */
    phone: z.nullable(phoneRefSchema),
    ...itemShape,
    ...pagedTextShape,
  }),
  z.object({
    kind: z.literal('comment'),
    phone: phoneRefSchema,
    anchor: z.omit(commentAnchorSchema, { excerpt: true }),
    ...itemShape,
    ...pagedTextShape,
  }),
  /** `text` names the call in a line. `timeline.text` pages its whole input and output. */
  z.object({
    kind: z.literal('tool'),
    action: z.catch(z.enum(['read', 'search', 'edit', 'run', 'fetch', 'other']), 'other'),
    status: z.enum(['running', 'done', 'failed', 'declined']),
    text: z.string(),
    ...itemShape,
  }),
  /** A closed request. Open ones travel with the fleet. */
  z.object({ kind: z.literal('approval'), approval: approvalSchema, ...itemShape }),
  z.object({ kind: z.literal('system'), text: z.string(), ...itemShape }),
])
export type TimelineItem = z.infer<typeof timelineItemSchema>

export const cursorSchema = z.nullable(z.string().check(z.maxLength(2000)))

export const timelinePageSchema = z.object({
  /** Oldest first. */
  items: z.array(timelineItemSchema),
  /** Asks for the page before this one. Null at the start of the conversation. */
  before: cursorSchema,
})
export type TimelinePage = z.infer<typeof timelinePageSchema>

export const textPieceSchema = z.object({ text: z.string(), next: z.nullable(countSchema) })
export type TextPiece = z.infer<typeof textPieceSchema>
