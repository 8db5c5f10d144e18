import * as z from 'zod/mini'
import { idSchema, phoneRefSchema, spanSchema, timeSchema } from './basics'
import { diffFileSchema } from './diff'
import { MAX_MESSAGE_LENGTH } from './message'

export const TIERS = ['read', 'write', 'destructive'] as const
export type Tier = (typeof TIERS)[number]
const tierSchema = z.catch(z.enum(TIERS), 'destructive')

export function higherTier(a: Tier, b: Tier): Tier {
  return TIERS.indexOf(a) >= TIERS.indexOf(b) ? a : b
}

const reasonSchema = z.object({
  text: z.string(),
  tier: tierSchema,
  /** The parts of the command that gave this reason. */
  spans: z.array(spanSchema),
})
export type Reason = z.infer<typeof reasonSchema>

const effectSchema = z.catch(z.enum(['allow', 'deny']), 'allow')
export type Effect = z.infer<typeof effectSchema>

const optionSchema = z.object({
  id: idSchema,
  label: z.string(),
  /** All that a standing grant changes beyond this one request. */
  scope: z.nullable(z.string()),
  effect: effectSchema,
  /** Decides the gesture of an option that allows. A standing grant can outrank its request. */
  tier: tierSchema,
  /** What the answer must carry besides the choice. */
  input: z.nullable(z.enum(['note', 'replies'])),
})
export type ApprovalOption = z.infer<typeof optionSchema>

const questionSchema = z.object({
  id: idSchema,
  header: z.nullable(z.string()),
  text: z.string(),
  choices: z.array(z.object({ label: z.string(), description: z.nullable(z.string()) })),
  pick: z.enum(['one', 'many']),
  /** Whether the user may type a reply of their own. */
  freeText: z.enum(['none', 'plain', 'secret']),
  required: z.boolean(),
})
export type Question = z.infer<typeof questionSchema>

/** Why a reply doesn't answer its question, or null when it does. */
export function replyFault(question: Question, reply: string[]): string | null {
  if (reply.length === 0) return question.required ? 'Answer every question first.' : null
  if (question.pick === 'one' && reply.length > 1) return 'This question takes one answer.'
  const typed = reply.filter((text) => !question.choices.some(({ label }) => label === text))
  if (question.freeText === 'none' && typed.length > 0) return 'Pick one of the offered answers.'
  return typed.some((text) => !text.trim()) ? 'A typed answer needs some text.' : null
}

export const approvalBodySchema = z.object({
  title: z.string(),
  /** The whole of what is asked: a command, a path, an address, a tool's arguments or a plan. */
  command: z.string(),
  cwd: z.string(),
  reasons: z.array(reasonSchema),
  /** The agent's own words, which nobody has checked. */
  agentReason: z.nullable(z.string()),
  details: z.array(z.object({ label: z.string(), text: z.string() })),
  files: z.array(diffFileSchema),
  questions: z.array(questionSchema),
  options: z.array(optionSchema),
  /** One or two whole sentences, or empty where no option denies. */
  denyEffect: z.string(),
  /** What the phone can't do about this request, and what the agent will do instead. */
  notice: z.nullable(z.string()),
})
export type ApprovalBody = z.infer<typeof approvalBodySchema>

const closedShape = { answeredAt: timeSchema, outcome: z.nullable(effectSchema) }

export const approvalStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('answering'), phone: phoneRefSchema }),
  z.object({ status: z.literal('fallback_keyboard'), reason: z.string() }),
  z.object({
    status: z.literal('answered_app'),
    phone: phoneRefSchema,
    /** Null when the phone answered with keys in the terminal. */
    chosenOptionId: z.nullable(idSchema),
    ...closedShape,
  }),
  z.object({ status: z.literal('answered_keyboard'), ...closedShape }),
  z.object({ status: z.literal('expired_session'), reason: z.string(), ...closedShape }),
])
export type ApprovalState = z.infer<typeof approvalStateSchema>
export type ClosedState = Extract<ApprovalState, { answeredAt: number }>

export function isClosed(state: ApprovalState): state is ClosedState {
  return 'answeredAt' in state
}

const approvalKindSchema = z.enum([
  'command',
  'edit',
  'read',
  'fetch',
  'tool',
  'network',
  'permission',
  'plan',
  'question',
  'other',
])
export type ApprovalKind = z.infer<typeof approvalKindSchema>

/** Only `state` ever changes under an id. */
export const approvalSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  kind: z.catch(approvalKindSchema, 'other'),
  tier: tierSchema,
  /** A short command whole, as `code`, or else a description: a command is never cut. */
  summary: z.object({ text: z.string(), form: z.enum(['code', 'prose']) }),
  openedAt: timeSchema,
  /** Null when it is too large to travel with events. `approval.get` fetches it. */
  body: z.nullable(approvalBodySchema),
  state: approvalStateSchema,
})
export type Approval = z.infer<typeof approvalSchema>

const typedTextSchema = z.string().check(z.maxLength(MAX_MESSAGE_LENGTH))

export const answerSchema = z.object({
  id: idSchema,
  optionId: idSchema,
  note: z.optional(typedTextSchema),
  /** The chosen labels, and any typed text, by question id. */
  replies: z.optional(z.record(idSchema, z.array(typedTextSchema))),
})
export type Answer = z.infer<typeof answerSchema>
