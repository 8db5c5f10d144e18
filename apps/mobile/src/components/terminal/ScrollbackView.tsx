import type { ScrollbackPage } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'
import { FlashList } from '@shopify/flash-list'
import { ScrollView, StyleSheet, Text, View } from 'react-native'
import { Grid, PANE_PADDING, type Metrics } from './Grid'
import { TOOLS_CLEARANCE } from './LiveScreen'
import { PANE } from './paint'
import { PaneRow, paneType, type Size } from './PaneRow'

type Props = Metrics & {
  past: ScrollbackPage
  columns: number
  viewport: Size
  onNearTop: () => void
}

function describeTop({ next, leftOut }: ScrollbackPage): string {
  if (next !== null) return 'Loading earlier lines…'
  return leftOut > 0 ? `${countOf(leftOut, 'earlier line')} left out` : 'The scrollback begins here'
}

export function ScrollbackView({ past, columns, viewport, cell, scale, onNearTop }: Props) {
  const width = Math.max(viewport.width, columns * cell.width * scale + 2 * PANE_PADDING)
  return (
    <ScrollView horizontal indicatorStyle="white" keyboardShouldPersistTaps="always">
      <View style={{ width, height: viewport.height }}>
        <FlashList
          data={past.rows}
          // Counted from the foot, so that a row keeps its key as pages arrive above it.
          keyExtractor={(_, index) => String(past.rows.length - index)}
          renderItem={({ item }) => (
            <Grid cell={cell} scale={scale} columns={columns} rows={1}>
              <PaneRow row={item} cell={cell} />
            </Grid>
          )}
          ListHeaderComponent={<Text style={styles.top}>{describeTop(past)}</Text>}
          maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
          onStartReached={onNearTop}
          onStartReachedThreshold={1}
          contentContainerStyle={styles.rows}
          tabIndex={0}
          indicatorStyle="white"
          keyboardShouldPersistTaps="always"
        />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  rows: { padding: PANE_PADDING, paddingBottom: TOOLS_CLEARANCE },
  top: { ...paneType, color: PANE.soft, paddingBottom: PANE_PADDING },
})
