import type { KeyValueStore, KeyVault } from '../../../apps/mobile/src/services/device'

const under = (prefix: string): KeyValueStore => ({
  read: (key) => localStorage.getItem(prefix + key),
  write: (key, value) => localStorage.setItem(prefix + key, value),
  remove: (key) => localStorage.removeItem(prefix + key),
})

export const localStore = under('farnod.store.')

const secrets = under('farnod.vault.')

export const localVault: KeyVault = {
  read: async (name) => secrets.read(name),
  write: async (name, secret) => secrets.write(name, secret),
  remove: async (name) => secrets.remove(name),
}
