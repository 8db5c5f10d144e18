import { hostname, networkInterfaces } from 'node:os'
import { fingerprintOf, readGreeting, writeGreeting } from '@farnod/shared/crypto'
import type { Greeting, Identity } from '@farnod/shared/crypto'
import { HEARTBEAT_INTERVAL_MS } from '@farnod/shared/link'
import type { Address, Emit, Fleet, Hello, Invitation, PhoneRef } from '@farnod/shared/schema'
import { log, logFault } from '../log'
import { Problem } from '../problem'
import type { Routes } from '../routes/route'
import type { Settings } from '../settings'
import type { Phones } from '../storage/phones'
import { reachableHosts } from './addresses'
import { createDoor } from './door'
import { createPairingDesk, type PairingOutcome } from './pairing-desk'
import { createRoster } from './roster'
import { startServer, type Peer } from './server'

type OwnCall = 'hello' | 'phone.unpair'
export type Served = { fleet: () => Fleet; routes: Omit<Routes, OwnCall> }

export type LinkOptions = {
  settings: Pick<Settings, 'host' | 'port'>
  identity: Identity
  phones: Phones
  now: () => number
  makeCode: () => string
  /** Turns the addresses that the helper listens on into those that phones should use. */
  advertise: (listening: Address[]) => Address[]
  facts: Pick<Hello, 'version' | 'name' | 'os'>
  /** A phone that dials before this resolves waits for its snapshot, and needn't dial again. */
  served: () => Promise<Served>
}

export type Pairing = {
  invitation: Invitation
  expiresAt: number
  outcome: Promise<PairingOutcome>
  cancel(): void
}

export type Link = {
  port: number
  fingerprint: string
  addresses(): Address[]
  broadcast: Emit
  connectedPhoneIds(): string[]
  /** Makes a code, which replaces any open one. */
  openPairing(): Pairing
  /** Cuts the phone off at once. Throws a `Problem` if that can't be saved for later runs. */
  unpair(phoneId: string): void
  close(): Promise<void>
}

export async function startLink(options: LinkOptions): Promise<Link> {
  const { identity, phones, now } = options
  const fingerprint = fingerprintOf(identity.publicKey)
  const door = createDoor(identity, phones)
  const desk = createPairingDesk({ identity, phones, now, hello })
  const roster = createRoster(phones)
  const ownRoutes: Pick<Routes, OwnCall> = {
    hello: (_, { phone }) => hello(phone),
    'phone.unpair'(_, { phone }) {
      // The reply goes out first.
      queueMicrotask(() => roster.disconnect(phone.id))
      revoke(phone.id)
      return {}
    },
  }

  /** Read afresh each time, since a laptop moves between networks. */
  function addresses(): Address[] {
    const hosts = reachableHosts(server.boundTo, networkInterfaces(), hostname())
    return options.advertise(hosts.map((host) => ({ host, port: server.port })))
  }

  function hello(phone: PhoneRef): Hello {
    return {
      ...options.facts,
      heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
      addresses: addresses(),
      phoneId: phone.id,
      at: now(),
    }
  }

  function revoke(phoneId: string): void {
    door.bar(phoneId)
    try {
      phones.remove(phoneId)
    } catch (error) {
      if (!(error instanceof Problem)) throw error
      throw new Problem(`The phone is cut off, but only until the helper stops. ${error.message}`)
    }
    log(`Phone ${phoneId} unpaired`)
  }

  function connect(peer: Peer, request: Greeting, served: Served): void {
    const admitted = door.admit(peer, request)
    if (!admitted) return
    try {
      const snapshot = { hello: hello(admitted.phone), fleet: served.fleet() }
      const routes = { ...served.routes, ...ownRoutes }
      roster.add({ ...admitted, peer, snapshot, routes, now })
    } catch (error) {
      logFault('sending the fleet', error)
      peer.close()
    }
  }

  function greet(peer: Peer, frame: Uint8Array, served: Served): void {
    const request = readGreeting(frame)
    if (request?.kind === 'connect') connect(peer, request, served)
    else if (request?.kind === 'pair') desk.take(peer, request)
    else if (request?.kind === 'incompatible') peer.end(writeGreeting('incompatible'))
    else peer.close()
  }

  function openPairing(): Pairing {
    const [first, ...others] = addresses()
    if (!first) throw new Problem('This computer has no address that a phone could reach.')
    const code = options.makeCode()
    const otherHosts = others.filter(({ port }) => port === first.port).map(({ host }) => host)
    const invitation = { ...first, fingerprint, code, ...(otherHosts.length > 0 && { otherHosts }) }
    return { invitation, ...desk.open(code) }
  }

  const server = await startServer(options.settings, options.served, (peer, served) =>
    peer.read((frame) => greet(peer, frame, served)),
  )

  return {
    port: server.port,
    fingerprint,
    addresses,
    broadcast: roster.broadcast,
    connectedPhoneIds: roster.connectedPhoneIds,
    openPairing,
    unpair(phoneId) {
      roster.disconnect(phoneId)
      revoke(phoneId)
    },
    close() {
      desk.close()
      roster.close()
      return server.close()
    },
  }
}
