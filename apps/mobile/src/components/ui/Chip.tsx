import { maxTextScale, size, space, stroke } from '@farnod/shared/theme'
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = Omit<PressableProps, 'children' | 'style'> & { label: string; icon?: IconName }

export function Chip({ label, icon, ...rest }: Props) {
  const { colors } = useTheme()
  return (
    <Pressable role="button" style={styles.target} {...rest}>
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            { borderColor: colors.outline, backgroundColor: colors[pressed ? 'hairline' : 'well'] },
          ]}
        >
          {icon && <Icon name={icon} size={16} />}
          <Text
            variant="smallStrong"
            maxFontSizeMultiplier={maxTextScale.bar}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: 260, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: stroke.hairline,
    borderRadius: size.touch,
  },
  label: { flexShrink: 1 },
})
