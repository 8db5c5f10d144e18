import { isClosed } from '@farnod/shared/schema'
import { useIsFocused } from '@react-navigation/native'
import { useMemo } from 'react'
import { useStore, type StoreApi } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useMachines } from '../../hooks/use-machine'
import { useApprovalStore } from '../../stores/approvals'
import { isOutOfReach, linkOf, useLinkStore } from '../../stores/links'
import { useSessionStore } from '../../stores/sessions'
import { entriesOf, fleetItems, type FleetItem, type MachineFleet } from './fleet-items'

/** Follows a store only while the screen shows, so that Home costs nothing under a session. */
function useWhileShown<State>(store: StoreApi<State>): State {
  const isShown = useIsFocused()
  const held = useMemo(() => (isShown ? null : store.getState()), [isShown, store])
  return useStore(store, (state) => held ?? state)
}

export function useFleets(): MachineFleet[] {
  const machines = useMachines()
  const sessions = useWhileShown(useSessionStore)
  const requests = useWhileShown(useApprovalStore)
  const outOfReach = useLinkStore(
    useShallow((links) => machines.filter(({ id }) => isOutOfReach(linkOf(links, id).state))),
  )
  return useMemo(
    () =>
      machines.map((machine) => ({
        id: machine.id,
        name: machine.name,
        reachable: !outOfReach.includes(machine),
        sessions: Object.values(sessions[machine.id] ?? {}),
        requests: Object.values(requests[machine.id] ?? {}).filter(({ state }) => !isClosed(state)),
      })),
    [machines, sessions, requests, outOfReach],
  )
}

export function useWaitingCount(): number {
  return useFleets()
    .flatMap(entriesOf)
    .filter((entry) => entry.waitingSince !== null).length
}

// Read, not followed: an offset wavers with every heartbeat, but never enough to change the order.
const clockOffsetOf = (machineId: string) => linkOf(useLinkStore.getState(), machineId).clockOffset

export function useFleetItems(): FleetItem[] {
  const fleets = useFleets()
  return useMemo(() => fleetItems(fleets, clockOffsetOf), [fleets])
}
