import * as z from 'zod/mini'

export const DEFAULT_PORT = 7463

export const addressSchema = z.object({
  host: z.string().check(z.minLength(1), z.maxLength(253)),
  port: z.int().check(z.gte(1), z.lte(65535)),
})
export type Address = z.infer<typeof addressSchema>

/** What the QR code holds. */
export const invitationSchema = z.extend(addressSchema, {
  /** SHA-256 of the helper's public key, in lower-case hex. */
  fingerprint: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  code: z.string().check(z.regex(/^\d{6}$/)),
  /** Further hosts that reach the same port. */
  otherHosts: z.optional(z.array(addressSchema.shape.host).check(z.maxLength(16))),
})
export type Invitation = z.infer<typeof invitationSchema>

/** As people type it, and as it stands in a URL. */
export function formatAddress({ host, port }: Address): string {
  return `${host.includes(':') ? `[${host}]` : host}:${port}`
}

/** Keeps the first of each. */
export function uniqueAddresses(addresses: Address[]): Address[] {
  return [...new Map(addresses.map((address) => [formatAddress(address), address])).values()]
}
