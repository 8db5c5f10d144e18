import { join } from 'node:path'
import { createIdentity, keySchema, type Identity } from '@farnod/shared/crypto'
import * as z from 'zod/mini'
import { readJsonFile, writeJsonFile } from './json-file'

const fileSchema = z.object({ version: z.literal(1), secretKey: keySchema, publicKey: keySchema })

/** Makes the helper's key on first use. The public half is stored too, since deriving it is slow. */
export function loadIdentity(stateFolder: string): Identity {
  const path = join(stateFolder, 'identity.json')
  const stored = readJsonFile(path, fileSchema)
  if (stored) return { secretKey: stored.secretKey, publicKey: stored.publicKey }
  const identity = createIdentity()
  writeJsonFile(path, { version: 1, ...identity })
  return identity
}
