import { isClosed } from '@farnod/shared/schema'
import { useShallow } from 'zustand/react/shallow'
import { useApprovalStore } from '../../stores/approvals'
import { useSessionStore } from '../../stores/sessions'

/** The ids of those that a key could approve. A pane can outlive its session, and hold another. */
export function useDestructiveRequests(machineId: string, tmuxTarget: string | null): string[] {
  const sessions = useSessionStore((state) => state[machineId])
  return useApprovalStore(
    useShallow((requests) =>
      Object.values(requests[machineId] ?? {})
        .filter(({ tier, state }) => tier === 'destructive' && !isClosed(state))
        .filter(({ sessionId }) => sessions?.[sessionId]?.tmuxTarget === tmuxTarget)
        .map(({ id }) => id),
    ),
  )
}
