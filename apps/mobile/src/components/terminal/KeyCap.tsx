import { maxTextScale, radius, size, stroke } from '@farnod/shared/theme'
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Icon, Text, type IconName } from '../ui'

/** The gap between two keys belongs to their touch targets. */
export const KEY_MARGIN = 2

type Props = Omit<PressableProps, 'children' | 'style'> & {
  label: string
  /** Drawn in place of the label. */
  icon?: IconName
  isHeld?: boolean
}

export function KeyCap({ label, icon, isHeld = false, disabled, ...rest }: Props) {
  const { colors } = useTheme()
  const tone = isHeld ? 'paper' : disabled ? 'soft' : 'ink'
  return (
    <Pressable
      role="button"
      aria-label={isHeld ? `${label}, held` : label}
      disabled={disabled}
      style={styles.target}
      {...rest}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.cap,
            {
              backgroundColor: colors[isHeld ? 'ink' : pressed || disabled ? 'well' : 'card'],
              borderColor: colors[disabled ? 'hairline' : 'outline'],
            },
          ]}
        >
          {icon ? (
            <Icon name={icon} size={18} tone={tone} />
          ) : (
            <Text variant="smallStrong" tone={tone} maxFontSizeMultiplier={maxTextScale.tight}>
              {label}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingHorizontal: KEY_MARGIN },
  cap: {
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: stroke.outline,
    borderRadius: radius.md,
  },
})
