import { createMMKV } from 'react-native-mmkv'
import * as Keychain from 'react-native-keychain'
import { keyVault } from './key-vault'
import { createStoreOpener } from './store'

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}))
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }))

const LOCKED = Object.assign(new Error('User interaction is not allowed.'), {
  code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
})
const items = new Map()
const files = new Map()
const launch = () => createStoreOpener(keyVault)()

beforeEach(() => {
  jest.resetAllMocks()
  items.clear()
  files.clear()
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) => items.has(service) && { service, password: items.get(service) },
  )
  Keychain.setGenericPassword.mockImplementation(async (_, password, { service }) => {
    items.set(service, password)
    return { service, storage: 'keychain' }
  })
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) => {
    items.delete(service)
    return true
  })
  createMMKV.mockImplementation(({ id }) => {
    const file = files.get(id) ?? new Map()
    files.set(id, file)
    return {
      getString: (key) => file.get(key),
      set: (key, value) => file.set(key, value),
      remove: (key) => file.delete(key),
    }
  })
})

describe('the key vault', () => {
  test('keeps and removes each key by its name', async () => {
    await keyVault.write('studio', 'one')
    await keyVault.write('laptop', 'two')
    await keyVault.remove('studio')

    expect(await keyVault.read('studio')).toBeNull()
    expect(await keyVault.read('laptop')).toBe('two')
  })

  test('keeps a key on this device only', async () => {
    await keyVault.write('studio', 'one')

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith('Farnod', 'one', {
      service: 'studio',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    })
  })

  test('never passes off a failed read as a missing key', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(LOCKED)
    await expect(keyVault.read('studio')).rejects.toBe(LOCKED)

    // iOS leaves the password out when its bytes are not text.
    Keychain.getGenericPassword.mockResolvedValueOnce({ service: 'studio', storage: 'keychain' })
    await expect(keyVault.read('studio')).rejects.toThrow('unreadable')
  })

  test('reports a write or a removal that did not happen', async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false)
    Keychain.resetGenericPassword.mockResolvedValueOnce(false)

    await expect(keyVault.write('studio', 'one')).rejects.toThrow('did not store')
    await expect(keyVault.remove('studio')).rejects.toThrow('did not remove')
  })
})

describe('the store', () => {
  test('opens under the same full-length key at every launch', async () => {
    const first = await launch()
    first.write('draft', 'run the tests')
    first.write('gone', 'soon')
    first.remove('gone')
    const second = await launch()

    expect(second.read('draft')).toBe('run the tests')
    expect(second.read('gone')).toBeNull()
    const [[before], [after]] = createMMKV.mock.calls
    expect(after).toEqual(before)
    expect(before.encryptionType).toBe('AES-256')
    expect(new TextEncoder().encode(before.encryptionKey)).toHaveLength(32)
  })

  test('makes one key for callers that arrive together', async () => {
    const openStore = createStoreOpener(keyVault)
    await Promise.all([openStore(), openStore()])

    expect(Keychain.setGenericPassword).toHaveBeenCalledTimes(1)
  })

  test('keeps its key and data through a failed read, and opens at the next try', async () => {
    ;(await launch()).write('draft', 'kept')
    const openStore = createStoreOpener(keyVault)
    Keychain.getGenericPassword.mockRejectedValueOnce(LOCKED)

    await expect(openStore()).rejects.toBe(LOCKED)
    expect((await openStore()).read('draft')).toBe('kept')
    expect(Keychain.setGenericPassword).toHaveBeenCalledTimes(1)
  })

  test('stays shut when its new key could not be saved', async () => {
    Keychain.setGenericPassword.mockRejectedValueOnce(LOCKED)

    await expect(launch()).rejects.toBe(LOCKED)
    expect(createMMKV).not.toHaveBeenCalled()
  })

  test('leaves a key in a format that it does not know', async () => {
    items.set('store', '{"version":2}')

    await expect(launch()).rejects.toBeDefined()
    expect(items.get('store')).toBe('{"version":2}')
  })

  test('never opens an old file with a new key', async () => {
    await launch()
    items.clear()
    await launch()

    expect(files.size).toBe(2)
  })
})
