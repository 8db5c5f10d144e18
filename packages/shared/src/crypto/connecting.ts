import { equalBytes } from '@noble/ciphers/utils.js'
import { x25519 } from '@noble/curves/ed25519.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { PROTOCOL_VERSION } from '../schema'
import { writeGreeting, type Greeting } from './greeting'
import { fingerprintOf, isSignedBy, sign, type Identity } from './identity'
import { deriveKeys, type SessionKeys } from './sealing'

const ACCEPT = 'farnod accept'
const UNPAIRED = 'farnod unpaired'

/** What the helper keeps of a phone, in hex. */
export type PhoneKeys = { publicKey: string; badgeKey: string }

/**
 * A phone names itself by a badge, which is new each time. Onlookers can't follow the phone by it,
 * and the helper tells its own phones from strangers without any curve arithmetic.
 */
function makeBadge(badgeKey: string, share: Uint8Array): Uint8Array {
  return hmac(sha256, hexToBytes(badgeKey), share)
}

export function badgeKeyOf(secretKey: string): string {
  return bytesToHex(hmac(sha256, hexToBytes(secretKey), utf8ToBytes('farnod badge')))
}

/** The library's `keygen` first builds a table, which costs more than ten such multiplications. */
function makeShare() {
  const secretKey = x25519.utils.randomSecretKey()
  return { secretKey, publicKey: x25519.scalarMult(secretKey, x25519.GuBytes) }
}

function connectStatement(helperKey: string, badge: Uint8Array, share: Uint8Array) {
  const fingerprint = hexToBytes(fingerprintOf(helperKey))
  return ['farnod connect', Uint8Array.of(PROTOCOL_VERSION), fingerprint, badge, share]
}

export function readConnect({ body }: Greeting) {
  return { badge: body.subarray(0, 32), share: body.subarray(32, 64), signature: body.subarray(64) }
}

/** The phone's side. */
export function startConnecting(secretKey: string, helperKey: string) {
  const fresh = makeShare()
  const badge = makeBadge(badgeKeyOf(secretKey), fresh.publicKey)
  const signature = sign(secretKey, connectStatement(helperKey, badge, fresh.publicKey))
  const request = writeGreeting('connect', badge, fresh.publicKey, signature)

  function finish({ kind, body, frame }: Greeting): SessionKeys | 'unpaired' | 'wrong_key' {
    if (kind === 'unpaired' && isSignedBy(helperKey, [UNPAIRED, request], body)) return 'unpaired'
    if (kind !== 'accept') return 'wrong_key'
    const share = body.subarray(0, 32)
    if (!isSignedBy(helperKey, [ACCEPT, request, share], body.subarray(32))) return 'wrong_key'
    return deriveKeys('phone', x25519.getSharedSecret(fresh.secretKey, share), [request, frame])
  }
  return { request, finish }
}

export function wearsBadgeOf(phone: PhoneKeys, request: Greeting): boolean {
  const { badge, share } = readConnect(request)
  return equalBytes(badge, makeBadge(phone.badgeKey, share))
}

/** The helper's side. Throws unless the phone signed this request for this helper. */
export function acceptConnecting(helper: Identity, phone: PhoneKeys, request: Greeting) {
  const { badge, share, signature } = readConnect(request)
  if (!isSignedBy(phone.publicKey, connectStatement(helper.publicKey, badge, share), signature)) {
    throw new Error('The phone did not sign the request')
  }
  const fresh = makeShare()
  const secret = x25519.getSharedSecret(fresh.secretKey, share)
  const proof = sign(helper.secretKey, [ACCEPT, request.frame, fresh.publicKey])
  const reply = writeGreeting('accept', fresh.publicKey, proof)
  return { reply, keys: deriveKeys('helper', secret, [request.frame, reply]) }
}

export function refuseAsUnpaired(helper: Identity, request: Greeting): Uint8Array {
  return writeGreeting('unpaired', sign(helper.secretKey, [UNPAIRED, request.frame]))
}
