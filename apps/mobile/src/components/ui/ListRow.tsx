import { size, space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = {
  title: string
  subtitle?: ReactNode
  icon?: IconName
  trailing?: ReactNode
  /** Makes the whole row a button, with a chevron. */
  onPress?: () => void
  /** Stands under the words. */
  children?: ReactNode
}

/** A row of a `<Card layout="rows">`. */
export function ListRow({ title, subtitle, icon, trailing, onPress, children }: Props) {
  const { colors } = useTheme()
  const content = (
    <>
      {icon && <Icon name={icon} size={26} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="soft">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.well }]}
      onPress={onPress}
    >
      {content}
      <Icon name="chevron-right" tone="soft" />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
})
