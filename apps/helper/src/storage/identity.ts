import { join } from 'node:path'
import { createIdentity, keySchema, type Identity } from '@farnod/shared/crypto'
import * as z from 'zod/mini'
import { readJsonFile, writeJsonFile } from './json-file'

const fileSchema = z.object({ version: z.literal(1), secretKey: keySchema, publicKey: keySchema })

const pathIn = (stateFolder: string) => join(stateFolder, 'identity.json')

export function readIdentity(stateFolder: string): Identity | null {
  const stored = readJsonFile(pathIn(stateFolder), fileSchema)
  return stored && { secretKey: stored.secretKey, publicKey: stored.publicKey }
}

/** Makes the helper's key on first use. The public half is stored too, since deriving it is slow. */
export function loadIdentity(stateFolder: string): Identity {
  const stored = readIdentity(stateFolder)
  if (stored) return stored
  const identity = createIdentity()
  writeJsonFile(pathIn(stateFolder), { version: 1, ...identity })
  return identity
}
