import type { TerminalInput } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useFocusEffect } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useCramped } from '../../hooks/use-cramped'
import { useLinkBlock } from '../../hooks/use-link'
import { useHub } from '../../hooks/use-runtime'
import { useSession } from '../../hooks/use-session'
import { useUserCheck } from '../../hooks/use-user-check'
import type { SessionIds } from '../../services/session-key'
import { createTerminal } from '../../stores/terminal'
import { Banner, Button, column, EmptyState, ErrorState, LoadingState } from '../ui'
import { ControlBar } from './ControlBar'
import { Keyboard } from './Keyboard'
import { Pane } from './Pane'
import { useDestructiveRequests } from './use-destructive-requests'
import { useScrollback } from './use-scrollback'

function AttachedTerminal({ machineId, sessionId }: SessionIds) {
  const hub = useHub()
  const { bottom } = useSafeAreaInsets()
  const [terminal] = useState(() => createTerminal(hub, machineId, sessionId))
  const scrollback = useScrollback(terminal)
  const block = useLinkBlock(machineId)
  const checkUser = useUserCheck(machineId)
  const destructive = useDestructiveRequests(machineId)
  const { feed, problem, hasControl, hasScreen, needsCheck } = useStore(
    terminal.store,
    useShallow(({ feed, problem, hasControl, screen, checked }) => ({
      feed,
      problem,
      hasControl,
      hasScreen: screen !== null,
      needsCheck: hasControl && destructive.some((id) => !checked.includes(id)),
    })),
  )
  const isCramped = useCramped() && hasControl
  useFocusEffect(terminal.watch)

  function takeOver() {
    terminal.takeOver(destructive, () => checkUser('Type while a destructive request is open'))
  }

  function send(input: TerminalInput) {
    scrollback.close()
    return terminal.send(input)
  }

  if (!hasScreen) {
    if (feed.status === 'ended') {
      return <ErrorState title="No terminal" message={feed.message} onRetry={terminal.retry} />
    }
    if (block === null) return <LoadingState label="Opening the terminal" />
    return (
      <EmptyState
        icon="lan-disconnect"
        title="Waiting for the computer"
        message="The terminal opens once the link is back."
      />
    )
  }

  return (
    <>
      <View
        style={[
          column,
          styles.body,
          isCramped && styles.cramped,
          !hasControl && { marginBottom: bottom },
        ]}
      >
        {!isCramped && (
          <ControlBar
            machineId={machineId}
            terminal={terminal}
            frozenAt={scrollback.past?.takenAt}
            onTakeOver={takeOver}
          />
        )}
        {feed.status === 'ended' && <Banner role="status" icon="console" text={feed.message} />}
        {needsCheck ? (
          <Banner
            role="alert"
            tone="warning"
            text="A key could approve a destructive request."
            detail={problem}
            action={
              <Button compact icon="fingerprint" label="Confirm it's you" onPress={takeOver} />
            }
          />
        ) : (
          problem !== null && <Banner tone="error" text={problem} />
        )}
        <Pane terminal={terminal} scrollback={scrollback} hasTools={!isCramped} />
      </View>
      {hasControl && (
        <Keyboard
          machineId={machineId}
          sessionId={sessionId}
          disabled={needsCheck || block !== null}
          onSend={send}
          onRelease={isCramped ? terminal.release : undefined}
        />
      )}
    </>
  )
}

export function Terminal(props: SessionIds) {
  const session = useSession(props.machineId, props.sessionId)
  if (!session) return null
  const { capabilities, tmuxTarget } = session
  if (!capabilities.terminal.on) {
    return <EmptyState icon="console" title="No terminal" message={capabilities.terminal.reason} />
  }
  return <AttachedTerminal key={tmuxTarget} {...props} />
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md, paddingVertical: space.md },
  cramped: { paddingVertical: space.xs },
})
