// CPace with ristretto255 and SHA-512, as in draft-irtf-cfrg-cpace.
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js'
import { bytesToNumberLE } from '@noble/curves/utils.js'
import { sha512 } from '@noble/hashes/sha2.js'
import { concatBytes, randomBytes } from '@noble/hashes/utils.js'
import { transcript, type Part } from './transcript'

const { Point } = ristretto255
const DOMAIN = 'CPaceRistretto255'

type CpaceSession = { password: Part; channel: Part; sessionId: Uint8Array }
type Contribution = { share: Uint8Array; data: Part }

export function randomScalar(): bigint {
  return (bytesToNumberLE(randomBytes(64)) % (Point.Fn.ORDER - 1n)) + 1n
}

export function cpaceShare({ password, channel, sessionId }: CpaceSession, scalar: bigint) {
  const padding = Math.max(0, sha512.blockLen - transcript(DOMAIN, password).length - 1)
  const seed = sha512(transcript(DOMAIN, password, new Uint8Array(padding), channel, sessionId))
  const generator = ristretto255_hasher.deriveToCurve?.(seed)
  if (!generator) throw new Error('ristretto255 has no element derivation')
  return generator.multiply(scalar).toBytes()
}

/** Throws for a share that is no point, or is the neutral one. */
export function cpaceSecret(scalar: bigint, peerShare: Uint8Array): Uint8Array {
  const point = Point.fromBytes(peerShare)
  if (point.is0()) throw new Error('The share is the neutral element')
  return point.multiply(scalar).toBytes()
}

export function cpaceKey(
  sessionId: Uint8Array,
  secret: Uint8Array,
  initiator: Contribution,
  responder: Contribution,
): Uint8Array {
  return sha512(
    concatBytes(
      transcript(`${DOMAIN}_ISK`, sessionId, secret),
      transcript(initiator.share, initiator.data, responder.share, responder.data),
    ),
  )
}
