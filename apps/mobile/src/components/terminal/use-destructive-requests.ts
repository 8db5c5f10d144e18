import { isClosed } from '@farnod/shared/schema'
import { useShallow } from 'zustand/react/shallow'
import { useApprovalStore } from '../../stores/approvals'

/** The ids of those in every session, since keys in one pane can reach another's. */
export function useDestructiveRequests(machineId: string): string[] {
  return useApprovalStore(
    useShallow((requests) =>
      Object.values(requests[machineId] ?? {})
        .filter(({ tier, state }) => tier === 'destructive' && !isClosed(state))
        .map(({ id }) => id),
    ),
  )
}
