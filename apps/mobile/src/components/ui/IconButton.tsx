import { radius, size, type ColorName } from '@farnod/shared/theme'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Icon, type IconName } from './Icon'

type Props = Omit<PressableProps, 'children' | 'style'> & {
  icon: IconName
  /** The accessible name. */
  label: string
  tone?: ColorName
  iconSize?: number
  style?: StyleProp<ViewStyle>
}

export function IconButton({ icon, label, tone, iconSize = 22, style, onPress, ...rest }: Props) {
  const { colors } = useTheme()
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.hairline },
        rest.disabled && styles.disabled,
        style,
      ]}
      onPress={rest.disabled ? undefined : onPress}
      {...rest}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.4 },
})
