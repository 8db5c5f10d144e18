import { createFakeDevice } from '../../../dev/fake-link'
import stored from '../../../test/stored/v1/phone.json'
import * as storage from './services/storage'
import { startRuntime } from './start-runtime'

test('all that the first release stored on a phone opens whole', async () => {
  const device = createFakeDevice([])
  for (const [key, value] of Object.entries(stored.store))
    device.values.set(key, JSON.stringify(value))
  for (const [name, secret] of Object.entries(stored.vault)) device.secrets.set(name, secret)
  const dialled = new Promise((resolve) => {
    device.linkOpener.open = (_addresses, credentials) => new Promise(() => resolve(credentials))
  })

  const opened = {}
  const { createStorage } = storage
  jest.spyOn(storage, 'createStorage').mockImplementation((...given) => {
    const real = createStorage(...given)
    const bind = (store, format) => {
      real.bind(store, format)
      opened[format.key] = { version: 1, value: store.getState() }
    }
    const open = (format) => {
      const slot = real.open(format)
      opened[format.key] = { version: 1, value: slot.stored }
      return slot
    }
    return { ...real, bind, open }
  })

  const { stop } = startRuntime(device, device.store)
  expect(await dialled).toMatchObject({ secretKey: Object.values(stored.vault)[0] })
  stop()
  expect(opened).toEqual(stored.store)
})
