import { isClosed } from '@farnod/shared/schema'
import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useMachines } from '../../hooks/use-machine'
import { useApprovalStore } from '../../stores/approvals'
import { isOutOfReach, linkOf, useLinkStore } from '../../stores/links'
import { useSessionStore } from '../../stores/sessions'
import { entriesOf, fleetItems, type FleetItem, type MachineFleet } from './fleet-items'

export function useFleets(): MachineFleet[] {
  const machines = useMachines()
  const sessions = useSessionStore()
  const requests = useApprovalStore()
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
