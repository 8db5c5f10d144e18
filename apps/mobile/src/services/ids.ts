import { bytesToHex, randomBytes } from '@noble/hashes/utils.js'

export function createId(): string {
  return bytesToHex(randomBytes(16))
}
