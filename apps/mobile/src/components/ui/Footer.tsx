import { space, stroke } from '@farnod/shared/theme'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../../theme/use-theme'
import { column } from './Screen'

/** The bar at the foot of a screen, under the thumb and clear of the home bar. */
export function Footer({ style, ...rest }: ViewProps) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.outline, paddingBottom: bottom },
      ]}
    >
      <View style={[column, styles.content, style]} {...rest} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: stroke.outline },
  content: { gap: space.sm, paddingVertical: space.md },
})
