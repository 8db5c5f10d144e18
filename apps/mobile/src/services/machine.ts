import { addressSchema, helloSchema, uniqueAddresses, type Address } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import type { Credentials, Snapshot } from './link/daemon-link'
import type { Parsed } from './link/pairing-input'

const MAX_NAME_LENGTH = 60
const MAX_REPORTED_ADDRESSES = 16

export const machineSchema = z.object({
  /** A machine is its key's fingerprint. */
  id: z.string(),
  name: z.string(),
  os: helloSchema.shape.os,
  helperVersion: z.string(),
  helperKey: z.string(),
  /** The id by which the helper knows this phone. */
  phoneId: z.string(),
  /** The one that the user gave. */
  address: addressSchema,
  lastGoodAddress: addressSchema,
  /** The newest first. Those of earlier networks stay, for a laptop that goes back there. */
  reportedAddresses: z.array(addressSchema),
  pairedAt: z.number(),
})
export type Machine = z.infer<typeof machineSchema>

type Contact = Omit<Snapshot, 'fleet'>

/** What every connection tells afresh. */
export function factsOf({ address, hello }: Contact, known: Machine | undefined) {
  const reported = uniqueAddresses([...hello.addresses, ...(known?.reportedAddresses ?? [])])
  return {
    os: hello.os,
    helperVersion: hello.version,
    phoneId: hello.phoneId,
    lastGoodAddress: address,
    reportedAddresses: reported.slice(0, MAX_REPORTED_ADDRESSES),
  } satisfies Partial<Machine>
}

/** A machine that is paired again keeps its name and its place in the list. */
export function pairedMachine(
  pairing: Credentials & Contact,
  known: Machine | undefined,
  now: number,
): Machine {
  return {
    id: pairing.fingerprint,
    name: known?.name ?? pairing.hello.name,
    pairedAt: known?.pairedAt ?? now,
    helperKey: pairing.helperKey,
    address: pairing.address,
    ...factsOf(pairing, known),
  }
}

/** Each known address once, in the order in which to try them. */
export function addressesOf({ lastGoodAddress, address, reportedAddresses }: Machine): Address[] {
  return uniqueAddresses([lastGoodAddress, address, ...reportedAddresses])
}

export function parseMachineName(text: string): Parsed<string> {
  const name = text.trim().replace(/\s+/g, ' ')
  if (name === '') return { ok: false, message: 'Enter a name.' }
  if (name.length <= MAX_NAME_LENGTH) return { ok: true, value: name }
  return { ok: false, message: `Keep the name to ${MAX_NAME_LENGTH} characters.` }
}
