import type { PushMessage, PushRelay } from '../../apps/mobile/src/services/device'

export type LocalRelay = PushRelay & {
  /** Makes registering fail. */
  failing: boolean
  /** The ids of the machines that have this device's token. */
  registered: string[]
  emit(message: PushMessage): void
}

/** A push relay that reaches nobody, and delivers only the test messages that it is given. */
export function createLocalRelay(): LocalRelay {
  const handlers = new Set<(message: PushMessage) => void>()
  const relay: LocalRelay = {
    failing: false,
    registered: [],
    emit: (message) => handlers.forEach((handler) => handler(message)),
    token: async () => 'local-token',
    async register(machineId) {
      if (relay.failing) throw new Error('The relay was told to fail.')
      relay.registered = [...new Set([...relay.registered, machineId])]
    },
    async unregister(machineId) {
      relay.registered = relay.registered.filter((id) => id !== machineId)
    },
    onMessage(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
  }
  return relay
}
