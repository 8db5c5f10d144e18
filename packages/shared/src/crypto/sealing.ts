import { chacha20poly1305 } from '@noble/ciphers/chacha.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import { transcript } from './transcript'

export type SessionKeys = { sending: Uint8Array; receiving: Uint8Array }

export type Sealer = {
  seal(plain: Uint8Array): Uint8Array
  /** Throws unless the frame is the peer's next one, unchanged. */
  open(frame: Uint8Array): Uint8Array
}

export function deriveKeys(
  side: 'phone' | 'helper',
  secret: Uint8Array,
  greetings: Uint8Array[],
): SessionKeys {
  const salt = sha256(transcript(...greetings))
  const keys = hkdf(sha256, secret, salt, utf8ToBytes('farnod keys'), 64)
  const [fromPhone, fromHelper] = [keys.slice(0, 32), keys.slice(32)]
  return side === 'phone'
    ? { sending: fromPhone, receiving: fromHelper }
    : { sending: fromHelper, receiving: fromPhone }
}

function countNonces(): () => Uint8Array {
  const nonce = new Uint8Array(12)
  const view = new DataView(nonce.buffer)
  let count = 0
  return () => {
    view.setUint32(4, count, true)
    view.setUint32(8, count++ / 2 ** 32, true)
    return nonce
  }
}

export function createSealer(keys: SessionKeys): Sealer {
  const nextSent = countNonces()
  const nextReceived = countNonces()
  return {
    seal: (plain) => chacha20poly1305(keys.sending, nextSent()).encrypt(plain),
    open: (frame) => chacha20poly1305(keys.receiving, nextReceived()).decrypt(frame),
  }
}
