import { concatBytes } from '@noble/hashes/utils.js'
import { PROTOCOL_VERSION } from '../schema'

/** Each side's first frame, and its only one in clear: version, kind, then a body of fixed size. */
const GREETINGS = [
  { kind: 'incompatible', size: 0 },
  { kind: 'connect', size: 128 },
  { kind: 'accept', size: 96 },
  { kind: 'unpaired', size: 64 },
  { kind: 'pair', size: 80 },
  { kind: 'pair_share', size: 32 },
  { kind: 'other_helper', size: 0 },
  { kind: 'no_code', size: 0 },
  { kind: 'code_expired', size: 0 },
  { kind: 'code_used', size: 0 },
  { kind: 'code_exhausted', size: 0 },
] as const

export type GreetingKind = (typeof GREETINGS)[number]['kind']
export type Greeting = { kind: GreetingKind; version: number; body: Uint8Array; frame: Uint8Array }

export function writeGreeting(kind: GreetingKind, ...body: Uint8Array[]): Uint8Array {
  const number = GREETINGS.findIndex((greeting) => greeting.kind === kind)
  return concatBytes(Uint8Array.of(PROTOCOL_VERSION, number), ...body)
}

/** Any frame of another version reads as `incompatible`. Null for what is no greeting. */
export function readGreeting(frame: Uint8Array): Greeting | null {
  const [version, number] = frame
  if (version === undefined || number === undefined) return null
  const body = frame.subarray(2)
  if (version !== PROTOCOL_VERSION) return { kind: 'incompatible', version, body, frame }
  const greeting = GREETINGS[number]
  return greeting?.size === body.length ? { kind: greeting.kind, version, body, frame } : null
}
