import { isClosed, keysCanReach } from '@farnod/shared/schema'
import { useShallow } from 'zustand/react/shallow'
import { useApprovalStore } from '../../stores/approvals'
import { useSessionStore } from '../../stores/sessions'

/** The ids of those that a key could approve. */
export function useDestructiveRequests(machineId: string, attachedId: string): string[] {
  const sessions = useSessionStore((state) => state[machineId])
  return useApprovalStore(
    useShallow((requests) =>
      Object.values(requests[machineId] ?? {})
        .filter(({ tier, state }) => tier === 'destructive' && !isClosed(state))
        .filter(({ sessionId }) => keysCanReach(sessions?.[attachedId], sessions?.[sessionId]))
        .map(({ id }) => id),
    ),
  )
}
