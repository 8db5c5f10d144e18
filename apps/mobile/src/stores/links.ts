import * as z from 'zod/mini'
import { create } from 'zustand'
import { LinkFault } from '../services/link/daemon-link'
import type { LinkHealth } from '../services/link/link-hub'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

/** A link's health, with the two facts that outlive a launch. */
export type Link = LinkHealth & { lastSeenAt: number | null; clockOffset: number }

const NEW_LINK: Link = {
  state: 'connecting',
  heardAt: null,
  fault: null,
  lastSeenAt: null,
  clockOffset: 0,
}

export const useLinkStore = create<Record<string, Link>>(() => ({}))

export function linkOf(links: Record<string, Link>, machineId: string): Link {
  return links[machineId] ?? NEW_LINK
}

export function isOutOfReach(state: Link['state']): boolean {
  return state === 'offline' || state === 'unpaired'
}

const KEY_TROUBLES = {
  missing: {
    state: 'unpaired',
    fault: new LinkFault(
      'unpaired',
      'This phone no longer has its key for the computer. Pair again to use it.',
    ),
  },
  locked: {
    state: 'offline',
    fault: new LinkFault(
      'not_sent',
      "This phone can't read its keys just now. Farnod keeps trying.",
    ),
  },
} satisfies Record<string, Partial<Link>>

/** The hub never hears of a machine whose key the vault doesn't give. */
export function markKeyTrouble(machineId: string, trouble: keyof typeof KEY_TROUBLES) {
  useLinkStore.setState((links) => ({
    [machineId]: { ...linkOf(links, machineId), ...KEY_TROUBLES[trouble] },
  }))
}

const keptSchema = z.record(
  z.string(),
  z.object({ lastSeenAt: z.nullable(z.number()), clockOffset: z.number() }),
)

export function startLinks({ hub, storage }: Runtime) {
  const slot = storage.open({
    key: 'links',
    label: 'when your computers were last seen',
    version: 1,
    schema: keptSchema,
    kind: 'cache',
  })
  const replace = (links: Record<string, Link>) => {
    useLinkStore.setState(links, true)
    slot.save(keptSchema.parse(links))
  }

  const kept = Object.entries(slot.stored ?? {})
  useLinkStore.setState(
    Object.fromEntries(kept.map(([machineId, facts]) => [machineId, { ...NEW_LINK, ...facts }])),
    true,
  )
  hub.on('link.changed', (machineId, health) => {
    const links = useLinkStore.getState()
    const before = linkOf(links, machineId)
    replace({
      ...links,
      [machineId]: {
        ...health,
        lastSeenAt: health.heardAt ?? before.lastSeenAt,
        clockOffset: health.clockOffset ?? before.clockOffset,
      },
    })
  })
  hub.on('machine.forgotten', (machineId) => replace(without(useLinkStore.getState(), machineId)))
}
