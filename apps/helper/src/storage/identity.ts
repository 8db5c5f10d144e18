import { createPrivateKey, createPublicKey } from 'node:crypto'
import { join } from 'node:path'
import { createIdentity, keySchema, type Identity } from '@farnod/shared/crypto'
import * as z from 'zod/mini'
import { readJsonFile, writeJsonFile } from './json-file'

/** One changed digit would otherwise show only on phones, as a wrong code or another computer. */
function isKeyPair({ secretKey, publicKey }: Identity): boolean {
  // Node's own Ed25519, since the first use of the shared one would slow every start.
  const [d, x] = [secretKey, publicKey].map((hex) => Buffer.from(hex, 'hex').toString('base64url'))
  const key = createPrivateKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', d, x } })
  return createPublicKey(key).export({ format: 'jwk' }).x === x
}

const fileSchema = z
  .object({ version: z.literal(1), secretKey: keySchema, publicKey: keySchema })
  .check(z.refine(isKeyPair))

const pathIn = (stateFolder: string) => join(stateFolder, 'identity.json')

export function readIdentity(stateFolder: string): Identity | null {
  const stored = readJsonFile(pathIn(stateFolder), fileSchema)
  return stored && { secretKey: stored.secretKey, publicKey: stored.publicKey }
}

/** Makes the helper's key on first use. */
export function loadIdentity(stateFolder: string): Identity {
  const stored = readIdentity(stateFolder)
  if (stored) return stored
  const identity = createIdentity()
  writeJsonFile(pathIn(stateFolder), { version: 1, ...identity })
  return identity
}
