import { join } from 'node:path'
import { addressSchema, invitationSchema, phoneRefSchema } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import type { Settings } from '../settings'

// The CLI talks to the helper in JSON lines: one request, then its replies. Any program of this
// user can reach the socket, agents included, so no request reads or answers a prompt.

export const controlSocketPath = (settings: Settings) => join(settings.socketFolder, 'helper.sock')

export const controlRequestSchema = z.discriminatedUnion('do', [
  z.object({ do: z.enum(['status', 'stop', 'pair', 'pairAndWait']) }),
  z.object({ do: z.literal('unpair'), phoneId: z.string() }),
])
export type ControlRequest = z.infer<typeof controlRequestSchema>

export const failureSchema = z.object({ problem: z.string() })

export const doneSchema = z.object({})

export const statusSchema = z.object({
  version: z.string(),
  pid: z.number(),
  port: z.number(),
  addresses: z.array(addressSchema),
  fingerprint: z.string(),
  phones: z.array(z.extend(phoneRefSchema, { connected: z.boolean() })),
  sessions: z.number(),
  waiting: z.number(),
  problems: z.array(z.string()),
})
export type Status = z.infer<typeof statusSchema>

export const offerSchema = z.object({ invitation: invitationSchema, validForMs: z.number() })

export const pairingOutcomeSchema = z.discriminatedUnion('result', [
  z.object({ result: z.literal('paired'), phone: phoneRefSchema }),
  z.object({ result: z.enum(['expired', 'exhausted', 'replaced', 'cancelled']) }),
])
