import * as z from 'zod/mini'

/** What the host keeps with a prompt, so that its outcome can be looked up later. */
const memoSchema = z.object({
  version: z.literal(1),
  serverId: z.string(),
  threadId: z.string(),
  turnId: z.nullable(z.string()),
  witness: z.nullable(z.string()),
  openedAt: z.number(),
  /** When the TUI answers it by itself. */
  lapsesAt: z.nullable(z.number()),
})
export type Memo = z.infer<typeof memoSchema>

export function readMemo(text: string | null): Memo | null {
  return memoSchema.safeParse(JSON.parse(text ?? 'null')).data ?? null
}

export const hasLapsed = ({ lapsesAt }: Memo, now: number) => now >= (lapsesAt ?? Infinity)
