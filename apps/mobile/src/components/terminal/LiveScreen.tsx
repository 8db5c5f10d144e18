import { size } from '@farnod/shared/theme'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import type { TerminalScreen } from '../../services/terminal-screen'
import { Grid, PANE_PADDING, type Metrics } from './Grid'
import { PANE } from './paint'
import { PaneRow, type Size } from './PaneRow'
import { useFollow } from './use-follow'

/** The pane's own buttons float over this much of its foot. */
export const TOOLS_CLEARANCE = size.touch + 2 * PANE_PADDING

function lastFilledRow({ rows }: TerminalScreen): number {
  return rows.reduce((last, row, y) => (row.length > 0 ? y : last), 0)
}

type Props = Metrics & {
  screen: TerminalScreen
  viewport: Size
  isTyping: boolean
  /** The room to leave below the last row. */
  clearance: number
  onTap: () => void
}

export function LiveScreen({ screen, cell, scale, viewport, isTyping, clearance, onTap }: Props) {
  const { cursor, rows, width, height } = screen
  const left = Math.min(cursor.x, width - 1) * cell.width
  const top = cursor.y * cell.height
  const sideways = useFollow({
    axis: 'x',
    // A program leaves a hidden cursor wherever it drew last.
    position: cursor.visible ? PANE_PADDING + left * scale : 0,
    margin: 4 * cell.width,
    viewport: viewport.width,
    insist: isTyping,
  })
  const upright = useFollow({
    axis: 'y',
    position:
      PANE_PADDING + (cursor.visible ? cursor.y : lastFilledRow(screen)) * cell.height * scale,
    // Both agents draw up to three rows below their cursor.
    margin: clearance + 4 * cell.height * scale,
    viewport: viewport.height,
    insist: isTyping,
  })

  return (
    <ScrollView {...upright} indicatorStyle="white" keyboardShouldPersistTaps="always">
      <ScrollView
        {...sideways}
        horizontal
        tabIndex={0}
        indicatorStyle="white"
        keyboardShouldPersistTaps="always"
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.screen, { paddingBottom: clearance }]}
          onPress={onTap}
        >
          <Grid cell={cell} scale={scale} columns={width} rows={height}>
            {rows.map((row, y) => (
              <PaneRow key={y} row={row} cell={cell} />
            ))}
            {cursor.visible && (
              <View
                testID="cursor"
                style={[styles.cursor, isTyping && styles.solid, cell, { left, top }]}
              />
            )}
          </Grid>
        </Pressable>
      </ScrollView>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  screen: { padding: PANE_PADDING },
  cursor: { position: 'absolute', borderWidth: 1, borderColor: PANE.text },
  solid: { backgroundColor: `${PANE.text}99` },
})
