import { radius, space, stroke } from '@farnod/shared/theme'
import { Children, Fragment, isValidElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useTheme } from '../../theme/use-theme'

export function Divider({ style }: ViewProps) {
  const { colors } = useTheme()
  return <View style={[{ height: stroke.hairline, backgroundColor: colors.hairline }, style]} />
}

type Props = ViewProps & {
  /** `rows` runs its children edge to edge, with a hairline between them. */
  layout?: 'padded' | 'rows'
}

export function Card({ layout = 'padded', style, children, ...rest }: Props) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.card,
        layout === 'padded' && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.outline },
        style,
      ]}
      {...rest}
    >
      {layout === 'padded'
        ? children
        : Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
              </Fragment>
            ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: stroke.outline, borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.sm },
})
