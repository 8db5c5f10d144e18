import { isClosed } from '@farnod/shared/schema'
import { space, tierColors } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Request } from '../../services/request'
import { useTheme } from '../../theme/use-theme'
import { Age, IconButton, Span, Text, TierBadge } from '../ui'
import { noteLayoutShift } from './layout-shifts'

const BRACKET = 3
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: BRACKET, borderLeftWidth: BRACKET },
  { top: 0, right: 0, borderTopWidth: BRACKET, borderRightWidth: BRACKET },
  { bottom: 0, left: 0, borderBottomWidth: BRACKET, borderLeftWidth: BRACKET },
  { bottom: 0, right: 0, borderBottomWidth: BRACKET, borderRightWidth: BRACKET },
]

type Props = { machineId: string; request: Request; onExpand?: () => void; children: ReactNode }

/** The tier and the wait, within corner brackets for as long as the request is open. */
export function RequestFrame({ machineId, request, onExpand, children }: Props) {
  const { colors } = useTheme()
  const open = !isClosed(request.state)
  const borderColor = colors[tierColors[request.tier]]
  return (
    <View
      role="group"
      aria-label="Request"
      style={[styles.frame, { backgroundColor: colors.card }]}
      onLayout={noteLayoutShift}
    >
      {open &&
        CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner, { borderColor }]} />
        ))}
      <View style={styles.head}>
        <View style={styles.facts}>
          <TierBadge tier={request.tier} />
          {open && (
            <Text variant="small" tone="soft">
              Waiting{' '}
              <Span font="strong" tone="ink">
                <Age machineId={machineId} at={request.openedAt} />
              </Span>
            </Text>
          )}
        </View>
        {onExpand && (
          <IconButton
            icon="arrow-expand"
            label="Open full screen"
            style={styles.expand}
            onPress={onExpand}
          />
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 10, padding: 14 },
  corner: { position: 'absolute', width: 26, height: 26, pointerEvents: 'none' },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  expand: { margin: -11 },
})
