import { isClosed } from '@farnod/shared/schema'
import { useShallow } from 'zustand/react/shallow'
import type { Request } from '../services/request'
import { useApprovalStore } from '../stores/approvals'

export function useRequest(machineId: string, requestId: string): Request | undefined {
  return useApprovalStore((state) => state[machineId]?.[requestId])
}

/** What has waited longest comes first. */
export function useOpenRequests(machineId: string, sessionId: string): Request[] {
  return useApprovalStore(
    useShallow((requests) =>
      Object.values(requests[machineId] ?? {})
        .filter((request) => request.sessionId === sessionId && !isClosed(request.state))
        .sort((a, b) => a.openedAt - b.openedAt || (a.id < b.id ? -1 : 1)),
    ),
  )
}
