import { radius, size, space, stroke, type ColorName } from '@farnod/shared/theme'
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Paint = Record<'fill' | 'border' | 'text' | 'detail', ColorName>

const PAINTS = {
  primary: { fill: 'blue', border: 'outline', text: 'onFill', detail: 'onFill' },
  secondary: { fill: 'card', border: 'outline', text: 'ink', detail: 'soft' },
  danger: { fill: 'card', border: 'red', text: 'red', detail: 'soft' },
  destructive: { fill: 'red', border: 'outline', text: 'onFill', detail: 'onFill' },
  quiet: { fill: 'paper', border: 'paper', text: 'blue', detail: 'soft' },
} satisfies Record<string, Paint>
const DISABLED: Paint = { fill: 'well', border: 'hairline', text: 'soft', detail: 'soft' }

export type ButtonVariant = keyof typeof PAINTS

type Props = Omit<PressableProps, 'children' | 'style'> & {
  label: string
  /** A second, smaller line. */
  detail?: string | null
  variant?: ButtonVariant
  icon?: IconName
  align?: 'center' | 'start'
  compact?: boolean
  busy?: boolean
  maxFontSizeMultiplier?: number
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  detail,
  variant = 'secondary',
  icon,
  align = 'center',
  compact = false,
  busy = false,
  disabled,
  maxFontSizeMultiplier,
  style,
  onPress,
  ...rest
}: Props) {
  const { colors } = useTheme()
  const paint = disabled ? DISABLED : PAINTS[variant]
  const textAlign = align === 'center' && styles.centeredText
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        align === 'center' && styles.centered,
        { backgroundColor: colors[paint.fill], borderColor: colors[paint.border] },
        variant === 'quiet' && styles.clear,
        pressed && (paint.text === 'onFill' ? styles.dimmed : { backgroundColor: colors.well }),
        style,
      ]}
      // A phone checks `disabled` only as a touch begins, and it may turn on under the finger.
      onPress={disabled || busy ? undefined : onPress}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[paint.text]} />
      ) : (
        icon && <Icon name={icon} tone={paint.text} />
      )}
      <View style={styles.words}>
        <Text
          variant={compact ? 'control' : 'strong'}
          tone={paint.text}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={textAlign}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="small" tone={paint.detail} style={textAlign}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: stroke.outline,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.touch },
  centered: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  clear: { backgroundColor: 'transparent', borderColor: 'transparent' },
  dimmed: { opacity: 0.8 },
  words: { flexShrink: 1 },
})
