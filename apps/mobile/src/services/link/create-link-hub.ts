import type { LinkOpener } from './daemon-link'
import { faults } from './faults'
import type { HubEvents, LinkHub } from './link-hub'
import { MachineLink, type Target } from './machine-link'

type Listeners<Names extends keyof HubEvents = keyof HubEvents> = {
  [N in Names]?: Set<(machineId: string, data: HubEvents[N]) => void>
}

/** Pairing again makes a new key. The old one revokes itself, so the computer lists the phone once. */
async function retireKey(opener: LinkOpener, { addresses, credentials }: Target): Promise<void> {
  const link = await opener.open(addresses, credentials, new AbortController().signal)
  await link.call('phone.unpair', {}).finally(() => link.close())
}

export function createLinkHub(opener: LinkOpener): LinkHub {
  const machines = new Map<string, MachineLink>()
  const listeners: Listeners = {}

  function listenersOf<N extends keyof HubEvents>(name: N) {
    const table: Listeners<N> = listeners
    return (table[name] ??= new Set())
  }

  function emit<N extends keyof HubEvents>(machineId: string, name: N, data: HubEvents[N]): void {
    for (const listener of [...listenersOf(name)]) listener(machineId, data)
  }

  return {
    connect(machineId, addresses, credentials) {
      const previous = machines.get(machineId)
      previous?.stop()
      const machine = new MachineLink(
        opener,
        { addresses, credentials },
        {
          onOpened: (snapshot) => emit(machineId, 'link.opened', snapshot),
          onEvent: ({ name, data }) => emit(machineId, name, data),
          onHealth: (health) => emit(machineId, 'link.changed', health),
        },
        previous,
      )
      machines.set(machineId, machine)
      machine.restart()

      const old = previous?.target.credentials
      if (old?.helperKey === credentials.helperKey && old.secretKey !== credentials.secretKey) {
        // On failure the computer keeps an entry whose key no longer exists, which harms nothing.
        retireKey(opener, { addresses, credentials: old }).catch(() => undefined)
      }
    },
    forget(machineId) {
      machines.get(machineId)?.stop()
      machines.delete(machineId)
      emit(machineId, 'machine.forgotten', null)
    },
    wake() {
      for (const machine of machines.values()) machine.restart()
    },
    call: (machineId, name, params) =>
      machines.get(machineId)?.call(name, params) ?? Promise.reject(faults.notSent()),
    on(name, listener) {
      listenersOf(name).add(listener)
      return () => void listenersOf(name).delete(listener)
    },
    close() {
      for (const machine of machines.values()) machine.stop()
      machines.clear()
    },
  }
}
