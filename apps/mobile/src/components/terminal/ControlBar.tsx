import { formatDuration } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useLinkBlock, useLinkText } from '../../hooks/use-link'
import type { TerminalHandle } from '../../stores/terminal'
import { Badge, Button, Text } from '../ui'

/** The two buttons share a place, so the second half of a double tap would undo the first. */
const SETTLE_MS = 400

type Props = {
  machineId: string
  terminal: TerminalHandle
  /** When the scrollback that is on show was copied. */
  frozenAt: number | undefined
  onTakeOver: () => void
}

export function ControlBar({ machineId, terminal, frozenAt, onTakeOver }: Props) {
  const block = useLinkBlock(machineId)
  const isLive = useStore(terminal.store, ({ feed }) => feed.status === 'live') && block === null
  const hasControl = useStore(terminal.store, (state) => state.hasControl)
  const isAsking = useStore(terminal.store, (state) => state.isAsking)
  const age = useLinkText(machineId, (_, now) => {
    if (isLive && frozenAt === undefined) return 'live'
    return `as of ${formatDuration(now - (frozenAt ?? terminal.store.getState().seenAt))} ago`
  })
  const [wasJustPressed, setJustPressed] = useState(false)
  const isSettling = wasJustPressed && !isAsking

  useEffect(() => {
    if (!isSettling) return
    const timer = setTimeout(() => setJustPressed(false), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [isSettling])

  function press(act: () => void) {
    setJustPressed(true)
    act()
  }

  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <View aria-live="polite" style={styles.badge}>
          {hasControl ? <Badge label="You have control" fill="red" /> : <Badge label="Read-only" />}
        </View>
        <Text variant="small" tone="soft">
          {age}
        </Text>
      </View>
      {hasControl ? (
        <Button
          compact
          label="Release"
          disabled={isSettling}
          onPress={() => press(terminal.release)}
        />
      ) : (
        <Button
          compact
          variant="primary"
          label="Take over"
          busy={isAsking}
          disabled={!isLive || isSettling}
          onPress={() => press(onTakeOver)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badge: { maxWidth: '100%' },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
})
