import { useSyncExternalStore } from 'react'
import { onTick, readClock } from '../services/clock'
import { linkBlockReason } from '../services/link/block-reason'
import { linkOf, useLinkStore, type Link } from '../stores/links'

function subscribe(listener: () => void) {
  const stops = [onTick(listener), useLinkStore.subscribe(listener)]
  return () => stops.forEach((stop) => stop())
}

/** Follows the clock and a machine's link, and redraws its caller only when the text changes. */
export function useLinkText<T extends string | null>(
  machineId: string,
  describe: (link: Link, now: number) => T,
): T {
  return useSyncExternalStore(subscribe, () =>
    describe(linkOf(useLinkStore.getState(), machineId), readClock()),
  )
}

export function useLinkState(machineId: string): Link['state'] {
  return useLinkStore((links) => linkOf(links, machineId).state)
}

/** Why approve, send, stop and take over are off just now, or null when they are on. */
export function useLinkBlock(machineId: string): string | null {
  return useLinkText(machineId, linkBlockReason)
}
