// What the panel in the page and the server of `npm run dev` say to each other.
import { agentKindSchema, TIERS } from '@farnod/shared/schema'
import * as z from 'zod/mini'

export const COMPUTERS_PATH = '/demo/computers'

const seatViewSchema = z.object({
  id: z.string(),
  agent: agentKindSchema,
  title: z.string(),
  state: z.enum(['idle', 'running', 'waiting', 'ended']),
})
export type SeatView = z.infer<typeof seatViewSchema>

export const computerViewSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  code: z.string(),
  fingerprint: z.string(),
  network: z.enum(['up', 'cut']),
  seats: z.array(seatViewSchema),
})
export type ComputerView = z.infer<typeof computerViewSchema>

export const actionSchema = z.discriminatedUnion('do', [
  z.object({ do: z.literal('raise'), agent: agentKindSchema, tier: z.enum(TIERS) }),
  z.object({ do: z.literal('answer'), seatId: z.string(), reply: z.enum(['yes', 'no']) }),
  z.object({ do: z.enum(['cut', 'restore']) }),
])
export type Action = z.infer<typeof actionSchema>
