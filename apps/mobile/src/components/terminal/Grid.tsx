import { space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Size } from './PaneRow'

export const PANE_PADDING = space.sm

/** The size of a cell at full size, and how far the pane is shrunk to fit. */
export type Metrics = { cell: Size; scale: number }

type Props = Metrics & { columns: number; rows: number; children: ReactNode }

/** A block of cells. Shrinking it as a whole keeps the columns aligned at any scale. */
export function Grid({ cell, scale, columns, rows, children }: Props) {
  const width = columns * cell.width
  const height = rows * cell.height
  return (
    <View style={[styles.window, { width: width * scale, height: height * scale }]}>
      <View style={[styles.cells, { width, height, transform: [{ scale }] }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  cells: { position: 'absolute', transformOrigin: 'left top' },
})
