import { maxTextScale, radius, size, space, type ColorName } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Prose } from './Prose'

const PAINTS = {
  info: { fill: 'well', text: 'ink' },
  warning: { fill: 'yellow', text: 'onYellow' },
  error: { fill: 'removedLine', text: 'ink' },
  offline: { fill: 'ink', text: 'paper' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>

type Props = Omit<ViewProps, 'children'> & {
  text: string
  detail?: string | null
  tone?: keyof typeof PAINTS
  icon?: IconName
  /** A button under the words. */
  action?: ReactNode
  onDismiss?: () => void
}

export function Banner({
  text,
  detail,
  tone = 'info',
  icon = tone === 'error' ? 'alert-circle-outline' : undefined,
  action,
  onDismiss,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme()
  const paint = PAINTS[tone]
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[paint.fill] }, style]}
      {...rest}
    >
      <View style={styles.line}>
        {icon && <Icon name={icon} tone={paint.text} />}
        <View style={styles.words}>
          <Prose variant="control" maxFontSizeMultiplier={maxTextScale.bar} tone={paint.text}>
            {text}
          </Prose>
          {detail ? (
            <Prose variant="small" maxFontSizeMultiplier={maxTextScale.bar} tone={paint.text}>
              {detail}
            </Prose>
          ) : null}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label="Dismiss"
            tone={paint.text}
            style={styles.dismiss}
            onPress={onDismiss}
          />
        )}
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { minHeight: size.touch, gap: space.sm, padding: space.md, borderRadius: radius.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: 2 },
  dismiss: { margin: -space.md, marginLeft: 0 },
})
