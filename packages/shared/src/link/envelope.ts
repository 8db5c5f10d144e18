import * as z from 'zod/mini'
import { compiled, countSchema, fleetSchema, helloSchema, REFUSAL_CODES } from '../schema'

export const callEnvelopeSchema = compiled(
  z.object({
    id: countSchema,
    call: z.string(),
    params: z.optional(z.unknown()),
    /** The last heartbeat that the phone saw. The snapshot counts as number 0. */
    beat: z.optional(countSchema),
  }),
)
export type CallEnvelope = z.infer<typeof callEnvelopeSchema>

const refusalSchema = z.object({
  error: z.pipe(
    z.string(),
    z.transform((code) => REFUSAL_CODES.find((known) => known === code) ?? 'failed'),
  ),
  message: z.string(),
})

export const helperEnvelopeSchema = compiled(
  z.union([
    z.object({ event: z.string(), data: z.unknown() }),
    z.extend(refusalSchema, { id: countSchema }),
    z.object({ id: countSchema, result: z.unknown() }),
  ]),
)
type HelperEnvelope = z.infer<typeof helperEnvelopeSchema>

export const snapshotEnvelopeSchema = z.object({ hello: helloSchema, fleet: fleetSchema })
export type SnapshotEnvelope = z.infer<typeof snapshotEnvelopeSchema>

/** The last frame of a pairing. */
export const verdictEnvelopeSchema = z.union([z.object({ hello: helloSchema }), refusalSchema])
export type VerdictEnvelope = z.infer<typeof verdictEnvelopeSchema>

const encoder = new TextEncoder()
const decoder = new TextDecoder()

export function encodeEnvelope(
  envelope: CallEnvelope | HelperEnvelope | SnapshotEnvelope | VerdictEnvelope,
): Uint8Array {
  return encoder.encode(JSON.stringify(envelope))
}

/** Null for a message of any other form. */
export function decodeEnvelope<T>(schema: z.ZodMiniType<T>, message: Uint8Array): T | null {
  try {
    return schema.parse(JSON.parse(decoder.decode(message)))
  } catch {
    return null
  }
}
