import type { Emit } from '@farnod/shared/schema'
import { log } from '../log'
import type { Phones } from '../storage/phones'
import { openConnection, type Connection, type ConnectionOptions } from './connection'

/** A phone tries several addresses at once, and proves itself on one. */
const MAX_UNPROVEN_A_PHONE = 16

/** The open connections. A phone has one proven connection at most: a newer one replaces it. */
export function createRoster(phones: Phones) {
  const connections = new Set<Connection>()
  const proven = new Map<string, Connection>()

  const connectionsOf = (phoneId: string) =>
    [...connections].filter(({ phone }) => phone.id === phoneId)

  function add(options: Omit<ConnectionOptions, 'onProven' | 'onClosed'>): void {
    const { id } = options.phone
    const unproven = connectionsOf(id).filter((other) => other !== proven.get(id))
    if (unproven.length >= MAX_UNPROVEN_A_PHONE) unproven[0]?.close()

    const connection: Connection = openConnection({
      ...options,
      onProven() {
        // Unproven ones too: their first frame, and an act behind it, may still be on the way.
        const oldestFirst = connectionsOf(id)
        for (const older of oldestFirst.slice(0, oldestFirst.indexOf(connection))) older.close()
        proven.set(id, connection)
        phones.markSeen(id)
        log(`Phone ${id} connected`)
      },
      onClosed() {
        connections.delete(connection)
        if (proven.get(id) !== connection) return
        proven.delete(id)
        phones.markSeen(id)
        log(`Phone ${id} disconnected`)
      },
    })
    connections.add(connection)
  }

  const broadcast: Emit = (name, data) => connections.forEach(({ emit }) => emit(name, data))

  return {
    add,
    broadcast,
    connectedPhoneIds: () => [...proven.keys()],
    disconnect: (phoneId: string) => connectionsOf(phoneId).forEach(({ close }) => close()),
    close: () => connections.forEach(({ close }) => close()),
  }
}
