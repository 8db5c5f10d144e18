import { FullCard } from '../components/approval/FullCard'
import { SessionHeader } from '../components/session/SessionHeader'
import { EmptyState, ItemBoundary, Screen } from '../components/ui'
import { useRequest } from '../hooks/use-requests'
import type { ScreenProps } from '../navigation/types'

export function ApprovalScreen({ route }: ScreenProps<'Approval'>) {
  const { machineId, approvalId } = route.params
  const request = useRequest(machineId, approvalId)
  return (
    <Screen
      scroll={!request}
      header={<SessionHeader machineId={machineId} sessionId={request?.sessionId} />}
    >
      {request ? (
        <ItemBoundary key={request.id} item={request}>
          <FullCard machineId={machineId} request={request} />
        </ItemBoundary>
      ) : (
        <EmptyState
          icon="flag-checkered"
          title="This request is closed"
          message="Go back to see its outcome in the conversation."
        />
      )}
    </Screen>
  )
}
