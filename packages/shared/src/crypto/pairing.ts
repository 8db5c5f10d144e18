import { bytesToUtf8 } from '@noble/ciphers/utils.js'
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js'
import { badgeKeyOf, type PhoneKeys } from './connecting'
import { cpaceKey, cpaceSecret, cpaceShare, randomScalar } from './cpace'
import { writeGreeting, type Greeting } from './greeting'
import { fingerprintOf, isSignedBy, sign, type Identity } from './identity'
import { createSealer, deriveKeys } from './sealing'

type Side = 'phone' | 'helper'

/** Stands for the fingerprint when the code was typed. */
const ANY_HELPER = '00'.repeat(32)

/** What both sides do alike: CPace, then a sealed proof of each one's identity. */
function startExchange(side: Side, code: string, sessionId: Uint8Array) {
  const peer: Side = side === 'phone' ? 'helper' : 'phone'
  const scalar = randomScalar()
  const share = cpaceShare({ password: code, channel: 'farnod pairing', sessionId }, scalar)

  function agree(peerShare: Uint8Array, greetings: Uint8Array[]) {
    const partOf = (who: Side) => ({ share: who === side ? share : peerShare, data: who })
    const secret = cpaceSecret(scalar, peerShare)
    const key = cpaceKey(sessionId, secret, partOf('phone'), partOf('helper'))
    const sealer = createSealer(deriveKeys(side, key, greetings))
    const statement = (who: Side, claims: Uint8Array) => [
      `farnod pair ${who}`,
      ...greetings,
      claims,
    ]

    function prove(identity: Identity, ...details: Uint8Array[]): Uint8Array {
      const claims = concatBytes(hexToBytes(identity.publicKey), ...details)
      return sealer.seal(concatBytes(sign(identity.secretKey, statement(side, claims)), claims))
    }

    function check(frame: Uint8Array) {
      const proof = sealer.open(frame)
      const claims = proof.subarray(64)
      const publicKey = bytesToHex(claims.subarray(0, 32))
      if (!isSignedBy(publicKey, statement(peer, claims), proof.subarray(0, 64))) {
        throw new Error('The peer did not sign the exchange')
      }
      return { publicKey, details: claims.subarray(32) }
    }
    return { sealer, prove, check }
  }
  return { share, agree }
}

/** The phone's side. */
export function startPairing(code: string, fingerprint: string | null) {
  const sessionId = randomBytes(16)
  const { share, agree } = startExchange('phone', code, sessionId)
  const request = writeGreeting('pair', sessionId, share, hexToBytes(fingerprint ?? ANY_HELPER))

  /** Null unless the helper holds the same code. */
  function finish(reply: Greeting, helperProof: Uint8Array) {
    try {
      const { sealer, prove, check } = agree(reply.body, [request, reply.frame])
      const introduce = (phone: Identity, name: string) =>
        prove(phone, hexToBytes(badgeKeyOf(phone.secretKey)), utf8ToBytes(name))
      return { sealer, helperKey: check(helperProof).publicKey, introduce }
    } catch {
      return null
    }
  }
  return { request, finish }
}

export function isMeantFor(helper: Identity, request: Greeting): boolean {
  const wanted = bytesToHex(request.body.subarray(48))
  return wanted === ANY_HELPER || wanted === fingerprintOf(helper.publicKey)
}

/** The helper's side. Its replies let the phone test one guess of the code. */
export function acceptPairing(helper: Identity, code: string, { body, frame }: Greeting) {
  const { share, agree } = startExchange('helper', code, body.subarray(0, 16))
  const reply = writeGreeting('pair_share', share)
  const { sealer, prove, check } = agree(body.subarray(16, 48), [frame, reply])

  /** Throws unless the phone holds the same code. */
  function finish(phoneProof: Uint8Array): PhoneKeys & { name: string } {
    const { publicKey, details } = check(phoneProof)
    if (details.length < 32) throw new Error('The phone sent no badge key')
    const badgeKey = bytesToHex(details.subarray(0, 32))
    return { publicKey, badgeKey, name: bytesToUtf8(details.subarray(32)) }
  }
  return { replies: [reply, prove(helper)], sealer, finish }
}
