import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'
import type { KeyVault } from '../services/device'

export const keyVault: KeyVault = {
  // Only the keychain's own "no such item" is null. After any other failure a caller would make
  // a new key and write it over the old one.
  async read(name) {
    const entry = await getGenericPassword({ service: name })
    if (entry === false) return null
    if (!entry.password) throw new Error('A key in the keychain is unreadable.')
    return entry.password
  },

  async write(name, secret) {
    const saved = await setGenericPassword('Farnod', secret, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!saved) throw new Error('The keychain did not store a key.')
  },

  async remove(name) {
    const removed = await resetGenericPassword({ service: name })
    if (!removed) throw new Error('The keychain did not remove a key.')
  },
}
