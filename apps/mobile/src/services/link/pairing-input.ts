import {
  DEFAULT_PORT,
  invitationSchema,
  uniqueAddresses,
  type Address,
} from '@farnod/shared/schema'
import * as z from 'zod/mini'
import type { PairingRequest } from './daemon-link'

export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string }

const EXAMPLE = `192.168.1.20:${DEFAULT_PORT}`
const MAX_HOST_LENGTH = 253
const HOST_LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/
const DASHES = /[\u2010-\u2015\u2212]/g
const UNSEEN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

const accept = <T>(value: T): Parsed<T> => ({ ok: true, value })
const refuse = (message: string): Parsed<never> => ({ ok: false, message })

/** Undoes what keyboards and pasting add: capitals, wide and Arabic digits, long dashes, marks. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(UNSEEN, '')
    .replace(DASHES, '-')
    .trim()
    .toLowerCase()
}

export function findHostFault(host: string): string | null {
  if (host === '') return `Enter the computer's address, such as ${EXAMPLE}.`
  if (host.length > MAX_HOST_LENGTH) return 'That is too long for an address.'
  if (/\s/.test(host)) return `An address has no spaces in it. It looks like ${EXAMPLE}.`
  if (host.includes(':')) {
    if (z.regexes.ipv6.test(host)) return null
    return `That isn't an IPv6 address. With a port, one looks like [fd00::20]:${DEFAULT_PORT}.`
  }
  if (/^[\d.,]+$/.test(host)) {
    if (z.regexes.ipv4.test(host)) return null
    return `An IP address has four numbers up to 255 with dots between them, such as ${EXAMPLE}.`
  }
  if (host.split('.').every((label) => HOST_LABEL.test(label))) return null
  return 'A host name has only letters, digits, hyphens and dots. Use an address that `farnod pair` shows.'
}

export function parseAddress(text: string): Parsed<Address> {
  const authority = tidy(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?([.:/[\]]) ?/g, '$1')
    .replace(/^(wss?|https?):\/\//, '')
    .replace(/\/$/, '')
  if (authority.includes('/')) return refuse(`Enter only the host and port, such as ${EXAMPLE}.`)

  // With several colons and no brackets, all of it is an IPv6 address.
  const match = /^\[(.*)\](?::(.*))?$/.exec(authority) ?? /^([^:]*):([^:]*)$/.exec(authority)
  const host = (match?.[1] ?? authority).replace(/\.$/, '')
  const port = match?.[2] || String(DEFAULT_PORT)
  const fault = findHostFault(host)
  if (fault) return refuse(fault)
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65535) {
    return refuse('The port, after the colon, is a number from 1 to 65535.')
  }
  return accept({ host, port: Number(port) })
}

export function parseCode(text: string): Parsed<string> {
  const code = tidy(text).replace(/[\s-]/g, '')
  if (code === '') return refuse('Enter the six-digit code that `farnod pair` shows.')
  if (/\D/.test(code)) return refuse('The code has only digits.')
  if (code.length !== 6) return refuse(`The code has six digits, and this has ${code.length}.`)
  return accept(code)
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

export function parseScan(text: string): Parsed<Omit<PairingRequest, 'phoneName'>> {
  const notOurs = refuse(
    "That QR code isn't a Farnod pairing code. Scan the one that `farnod pair` shows.",
  )
  const { data: invitation } = invitationSchema.safeParse(readJson(text.trim()))
  if (!invitation) return notOurs
  const { port, code, fingerprint, otherHosts = [] } = invitation
  const addresses = [invitation.host, ...otherHosts]
    .map((host) => ({ host: host.toLowerCase(), port }))
    .filter(({ host }) => findHostFault(host) === null)
  if (addresses.length === 0) return notOurs
  return accept({ addresses: uniqueAddresses(addresses), code, fingerprint })
}
