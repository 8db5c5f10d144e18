import * as z from 'zod/mini'
import { compiled, countSchema, emptySchema, idSchema, sessionRefSchema } from './basics'

export const MAX_TERMINAL_TEXT_LENGTH = 100_000

/** The bits of a run's `marks`. */
export const MARKS = {
  bold: 1,
  dim: 2,
  italic: 4,
  underline: 8,
  reverse: 16,
  hidden: 32,
  strikethrough: 64,
} as const

/** One of the 16 colours that the phone's theme chooses, or `#rrggbb`. */
const colorSchema = z.union([countSchema, z.string()])
export type TerminalColor = z.infer<typeof colorSchema>

const styledRunSchema = z.object({
  text: z.string(),
  /** The text is one glyph of this width. Without it, each UTF-16 unit fills one cell. */
  cells: z.optional(countSchema),
  fg: z.optional(colorSchema),
  bg: z.optional(colorSchema),
  marks: z.optional(countSchema),
})
export type StyledRun = z.infer<typeof styledRunSchema>

/** A run that has only text travels as that text. */
const rowSchema = z.array(z.union([z.string(), styledRunSchema]))
export type TerminalRow = z.infer<typeof rowSchema>

const frameSchema = z.object({
  /** Counts from 1 after each attach. The first frame has every row. */
  frame: countSchema,
  width: countSchema,
  height: countSchema,
  cursor: z.object({ x: countSchema, y: countSchema, visible: z.boolean() }),
  /** The rows that differ from the frame before, each after its number. */
  rows: z.array(z.tuple([countSchema, rowSchema])),
})
export type TerminalFrame = z.infer<typeof frameSchema>

/** By tmux's names. It would type any other name out as text. */
export const KEY_PATTERN =
  /^(?:Enter|Escape|Tab|BTab|BSpace|(?:C-)?(?:Up|Down|Left|Right)|C-(?:[a-z@[\\\]^_]|Space))$/

const inputSchema = z.union([
  z.object({ key: z.string().check(z.regex(KEY_PATTERN)) }),
  /** A short line is typed. Anything else is pasted, without its control characters. */
  z.object({ text: z.string().check(z.minLength(1), z.maxLength(MAX_TERMINAL_TEXT_LENGTH)) }),
])
export type TerminalInput = z.infer<typeof inputSchema>

/** `checked` names the open destructive requests for which the user has passed the phone's check. */
const checkedSchema = z.extend(sessionRefSchema, {
  checked: z.array(idSchema).check(z.maxLength(1000)),
})

const scrollbackPageSchema = z.object({
  /** Oldest first. */
  rows: z.array(rowSchema),
  /** The page above this one. */
  next: z.nullable(countSchema),
  /** How many of tmux's oldest lines lie beyond the last page. */
  leftOut: countSchema,
})
export type ScrollbackPage = z.infer<typeof scrollbackPageSchema>

export const terminalCalls = {
  /** Starts `terminal.data`, read-only. A connection watches one pane at a time. */
  'terminal.attach': { params: sessionRefSchema, result: emptySchema, lane: 'bulk' },
  'terminal.detach': { params: sessionRefSchema, result: emptySchema, lane: 'bulk' },
  /** The phone has drawn this frame. The helper runs only a few frames ahead. */
  'terminal.ack': {
    params: z.extend(sessionRefSchema, { frame: countSchema }),
    result: emptySchema,
    lane: 'bulk',
  },
  /** Page 0 takes a new copy of the scrollback, and ends with the screen. */
  'terminal.scrollback': {
    params: z.extend(sessionRefSchema, { page: countSchema }),
    result: scrollbackPageSchema,
    lane: 'bulk',
  },
  'terminal.control': { params: checkedSchema, result: emptySchema, lane: 'urgent', timely: true },
  'terminal.release': { params: sessionRefSchema, result: emptySchema, lane: 'urgent' },
  'terminal.keys': {
    params: compiled(z.extend(checkedSchema, { input: inputSchema })),
    result: emptySchema,
    lane: 'urgent',
    timely: true,
  },
} as const

export const terminalEvents = {
  'terminal.data': { data: compiled(z.extend(frameSchema, sessionRefSchema.shape)), lane: 'bulk' },
  /** The pane has gone, or tmux has detached the helper. Attaching again tells which. */
  'terminal.closed': { data: sessionRefSchema, lane: 'bulk' },
} as const
