import { useEffect } from 'react'
import type {
  DeviceServices,
  HapticCue,
  KeyValueStore,
  ScannerProps,
  SpeechListener,
} from '../../apps/mobile/src/services/device'
import type { FakeComputer } from './fake-computer'
import { createFakeOpener } from './fake-opener'
import { createLocalRelay, type LocalRelay } from './local-relay'

export type FakeDevice = DeviceServices & {
  secrets: Map<string, string>
  values: Map<string, string>
  store: KeyValueStore
  relay: LocalRelay
  haptics: HapticCue[]
  /** Set while the camera is on. */
  camera: ScannerProps | null
  /** Set while the recognizer listens. */
  dictation: SpeechListener | null
}

/** Device services in memory. The user check passes, and only the given computers can be reached. */
export function createFakeDevice(computers: FakeComputer[]): FakeDevice {
  const secrets = new Map<string, string>()
  const values = new Map<string, string>()
  const relay = createLocalRelay()

  function Scanner(props: ScannerProps) {
    useEffect(() => {
      device.camera = props
      return () => void (device.camera = null)
    })
    return null
  }

  const device: FakeDevice = {
    secrets,
    values,
    relay,
    haptics: [],
    camera: null,
    dictation: null,
    store: {
      read: (key) => values.get(key) ?? null,
      write: (key, value) => void values.set(key, value),
      remove: (key) => void values.delete(key),
    },
    deviceName: 'Test phone',
    keyVault: {
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, secret) => void secrets.set(name, secret),
      remove: async (name) => void secrets.delete(name),
    },
    openStore: async () => device.store,
    checkUser: async () => 'passed',
    Scanner,
    speech: {
      check: async () => null,
      start: (listener) => void (device.dictation = listener),
      stop() {
        const { dictation } = device
        device.dictation = null
        dictation?.onEnd(null)
      },
    },
    playHaptic: (cue) => device.haptics.push(cue),
    pushRelay: relay,
    linkOpener: createFakeOpener(computers),
  }
  return device
}
