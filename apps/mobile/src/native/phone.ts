import type { DeviceServices } from '../services/device'
import { createLinkOpener } from '../services/link/link-opener'
import { checkUser } from './check-user'
import { deviceName } from './device-name'
import { playHaptic } from './haptics'
import { keyVault } from './key-vault'
import { Scanner } from './Scanner'
import { createSpeech } from './speech'
import { createStoreOpener } from './store'

export const phone: DeviceServices = {
  deviceName: deviceName(),
  keyVault,
  openStore: createStoreOpener(keyVault),
  checkUser,
  Scanner,
  speech: createSpeech(),
  playHaptic,
  pushRelay: null,
  linkOpener: createLinkOpener(WebSocket),
}
