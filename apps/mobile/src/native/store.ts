import { createMMKV } from 'react-native-mmkv'
import * as z from 'zod/mini'
import type { KeyValueStore, KeyVault } from '../services/device'

// React Native's types lack both. Hermes has the first, and index.js loads the second.
declare function btoa(bytes: string): string
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array }

const VAULT_NAME = 'store'

// MMKV discards what it cannot decrypt. So a key names its own file, and never opens another's.
const StoreKey = z.object({
  version: z.literal(1),
  file: z.string(),
  secret: z.string().check(z.length(32)),
})
type StoreKey = z.infer<typeof StoreKey>

/** MMKV takes its key as text of at most 32 bytes, which in base64 holds 24 random ones. */
function randomText(): string {
  return btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24))))
}

async function loadKey(vault: KeyVault): Promise<StoreKey> {
  const stored = await vault.read(VAULT_NAME)
  if (stored !== null) return StoreKey.parse(JSON.parse(stored))

  const key: StoreKey = { version: 1, file: randomText().replace(/\W/g, ''), secret: randomText() }
  await vault.write(VAULT_NAME, JSON.stringify(key))
  return key
}

async function open(vault: KeyVault): Promise<KeyValueStore> {
  const { file, secret } = await loadKey(vault)
  const mmkv = createMMKV({
    id: file,
    encryptionKey: secret,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  })
  return {
    read: (key) => mmkv.getString(key) ?? null,
    write: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  }
}

/** Callers share one opening, so that two of them never each make a key. */
export function createStoreOpener(vault: KeyVault): () => Promise<KeyValueStore> {
  let opening: Promise<KeyValueStore> | null = null
  return () =>
    (opening ??= open(vault).catch((error: unknown) => {
      opening = null
      throw error
    }))
}
