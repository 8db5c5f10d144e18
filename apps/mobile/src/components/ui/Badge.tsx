import { radius, space, stroke } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Text } from './Text'

type Props = { label: string; fill?: 'blue' | 'red' | 'green' | 'ink'; leading?: ReactNode }

export function Badge({ label, fill, leading }: Props) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.badge,
        { borderColor: colors[fill ?? 'outline'], backgroundColor: colors[fill ?? 'card'] },
      ]}
    >
      {leading}
      <Text variant="label" tone={fill ? 'onFill' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm - stroke.hairline,
    paddingVertical: 2,
    borderWidth: stroke.hairline,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1, fontSize: 11 },
})
