import * as ed25519 from '@noble/ed25519'
import { sha256, sha512 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js'
import * as z from 'zod/mini'
import { transcript, type Part } from './transcript'

ed25519.hashes.sha512 = sha512

export const keySchema = z.string().check(z.regex(/^[0-9a-f]{64}$/))

/** An Ed25519 key pair, in hex. */
export type Identity = { secretKey: string; publicKey: string }

export function createIdentity(): Identity {
  const secretKey = randomBytes(32)
  return {
    secretKey: bytesToHex(secretKey),
    publicKey: bytesToHex(ed25519.getPublicKey(secretKey)),
  }
}

export function fingerprintOf(publicKey: string): string {
  return bytesToHex(sha256(hexToBytes(publicKey)))
}

export function sign(secretKey: string, statement: Part[]): Uint8Array {
  return ed25519.sign(transcript(...statement), hexToBytes(secretKey))
}

export function isSignedBy(publicKey: string, statement: Part[], signature: Uint8Array): boolean {
  return ed25519.verify(signature, transcript(...statement), hexToBytes(publicKey), {
    zip215: false,
  })
}
