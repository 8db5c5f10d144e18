import {
  acceptConnecting,
  createSealer,
  readConnect,
  refuseAsUnpaired,
  wearsBadgeOf,
} from '@farnod/shared/crypto'
import type { Greeting, Identity, Sealer } from '@farnod/shared/crypto'
import type { PhoneRef } from '@farnod/shared/schema'
import type { Phones } from '../storage/phones'
import type { Peer } from './server'

export const MAX_SIGNED_REFUSALS_A_SECOND = 20
const BADGES_REMEMBERED = 10_000

/** Lets paired phones in. A stranger or a replay costs a hash, so neither can keep the helper busy. */
export function createDoor(identity: Identity, phones: Phones) {
  const barredIds = new Set<string>()
  const usedBadges = new Set<string>()
  let refusals = { since: -Infinity, count: 0 }

  function maySignRefusal(): boolean {
    if (performance.now() - refusals.since >= 1000)
      refusals = { since: performance.now(), count: 0 }
    return ++refusals.count <= MAX_SIGNED_REFUSALS_A_SECOND
  }

  function isFirstUse(request: Greeting): boolean {
    const badge = Buffer.from(readConnect(request).badge).toString('base64')
    if (usedBadges.has(badge)) return false
    const [oldest] = usedBadges.add(badge)
    if (oldest && usedBadges.size > BADGES_REMEMBERED) usedBadges.delete(oldest)
    return true
  }

  return {
    /** Answers a `connect` greeting. Null when it was turned away. */
    admit(peer: Peer, request: Greeting): { phone: PhoneRef; sealer: Sealer } | null {
      const phone = phones.find((keys) => wearsBadgeOf(keys, request))
      const isPaired = phone !== undefined && !barredIds.has(phone.id)
      if (isPaired && isFirstUse(request)) {
        const { reply, keys } = acceptConnecting(identity, phone, request)
        peer.trust()
        peer.send(reply)
        return { phone: { id: phone.id, name: phone.name }, sealer: createSealer(keys) }
      }
      if (!isPaired && maySignRefusal()) peer.end(refuseAsUnpaired(identity, request))
      else peer.close()
      return null
    },
    /** Keeps a phone out for this run, even if its removal can't be saved. */
    bar: (phoneId: string) => void barredIds.add(phoneId),
  }
}
