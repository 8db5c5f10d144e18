import { View } from 'react-native'
import { Conversation } from '../components/conversation/Conversation'
import { DiffReview } from '../components/diff/DiffReview'
import { SessionHeader } from '../components/session/SessionHeader'
import { SessionNotice } from '../components/session/SessionNotice'
import { SessionTabs } from '../components/session/SessionTabs'
import { Terminal } from '../components/terminal/Terminal'
import { column, EmptyState, ItemBoundary, LoadingState, Screen } from '../components/ui'
import { useCramped } from '../hooks/use-cramped'
import { useLinkState } from '../hooks/use-link'
import type { ScreenProps } from '../navigation/types'
import { useSessionStore } from '../stores/sessions'

function MissingSession({ machineId }: { machineId: string }) {
  if (useLinkState(machineId) !== 'connected') {
    return <LoadingState label="Waiting for the computer" />
  }
  return (
    <EmptyState
      icon="flag-checkered"
      title="This session is over"
      message="The computer no longer has it. Go back to see the others."
    />
  )
}

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>) {
  const { machineId, sessionId, tab = 'conversation' } = route.params
  // Following the whole session would redraw the open tab on each of its updates.
  const notice = useSessionStore((sessions) => sessions[machineId]?.[sessionId]?.notice)
  const exists = notice !== undefined
  const ids = { machineId, sessionId }
  const cramped = useCramped()
  const tabs = exists && (
    <SessionTabs tab={tab} onSelect={(selected) => navigation.setParams({ tab: selected })} />
  )
  return (
    <Screen scroll={!exists} header={<SessionHeader {...ids} foldedTo={cramped && tabs} />}>
      {exists ? (
        <>
          <View style={column}>
            {notice ? <SessionNotice key={notice} text={notice} /> : null}
            {!cramped && tabs}
          </View>
          <ItemBoundary key={`${machineId} ${sessionId}`} item={tab}>
            {tab === 'conversation' && <Conversation {...ids} />}
            {tab === 'diff' && <DiffReview {...ids} />}
            {tab === 'terminal' && <Terminal {...ids} />}
          </ItemBoundary>
        </>
      ) : (
        <MissingSession machineId={machineId} />
      )}
    </Screen>
  )
}
