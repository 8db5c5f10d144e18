import { space } from '@farnod/shared/theme'
import { Children } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

/** Two buttons side by side, or one above the other where large text would break their words. */
export function ButtonRow({ style, children }: ViewProps) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
})
