import * as z from 'zod/mini'
import type { Call } from '../transcript/calls'

/** All that is needed to find a prompt's call again, also after a helper restart. */
export const traceSchema = z.object({
  version: z.literal(1),
  tool: z.string(),
  fingerprint: z.string(),
  openedAt: z.number(),
  /** Null on the main thread. */
  subAgentTranscript: z.nullable(z.string()),
})
export type Trace = z.infer<typeof traceSchema>

// A hook knows its start only to the second, and its call's record may land after it.
const SLACK_MS = 2000

const wasAnswered = ({ decision }: Call) =>
  decision?.closing.by === 'keyboard' || decision?.closing.by === 'helper'

/**
 * The call that a prompt is about, among those that belong to no other prompt. `rivals` are the
 * other prompts that still lack theirs.
 */
export function matchCall(
  trace: Trace,
  calls: Call[],
  rivals: Trace[],
  now: number,
): Call | undefined {
  const { openedAt } = trace
  const decidedAt = ({ decision }: Call) => decision?.at ?? Infinity
  const possible = calls.filter(
    (call) =>
      call.tool === trace.tool &&
      call.item.at <= openedAt + SLACK_MS &&
      decidedAt(call) >= openedAt - SLACK_MS,
  )
  const openThen = possible
    .filter((call) => decidedAt(call) >= openedAt)
    .sort((a, b) => Number(!a.decision) - Number(!b.decision))
  const same = (call: Call) => call.fingerprint === trace.fingerprint
  // Whatever its input was rewritten to, a call that got an answer had a prompt.
  const hadNoOther = (call: Call) =>
    wasAnswered(call) &&
    !rivals.some((rival) => rival.tool === call.tool && rival.openedAt <= decidedAt(call))

  const certain = openThen.find(same) ?? openThen.find(hadNoOther)
  if (certain || now - openedAt < SLACK_MS) return certain
  // Either the keyboard was quicker than the hook, or another plugin rewrote the call's input.
  return possible.findLast(same) ?? (openThen.length === 1 ? openThen[0] : undefined)
}
