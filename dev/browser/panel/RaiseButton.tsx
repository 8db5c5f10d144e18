import type { Tier } from '@farnod/shared/schema'
import { radius, size, space, stroke } from '@farnod/shared/theme'
import { Pressable, StyleSheet } from 'react-native'
import { Text, TierShape } from '../../../apps/mobile/src/components/ui'
import { useTheme } from '../../../apps/mobile/src/theme/use-theme'

type Props = { tier: Tier; disabled: boolean; onPress: () => void }

export function RaiseButton({ tier, disabled, onPress }: Props) {
  const { colors } = useTheme()
  return (
    <Pressable
      role="button"
      aria-label={`Raise a ${tier} request`}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        {
          backgroundColor: pressed || disabled ? colors.well : colors.card,
          borderColor: disabled ? colors.hairline : colors.outline,
        },
      ]}
      onPress={onPress}
    >
      <TierShape tier={tier} />
      <Text variant="control" tone={disabled ? 'soft' : 'ink'} style={styles.name}>
        {tier}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: stroke.outline,
    borderRadius: radius.md,
  },
  name: { textTransform: 'capitalize' },
})
