import { fonts, typeStyles, type ColorName, type TextVariant } from '@farnod/shared/theme'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { useTheme } from '../../theme/use-theme'

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: ColorName }

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: TextProps) {
  const { colors } = useTheme()
  return <NativeText style={[typeStyles[variant], { color: colors[tone] }, style]} {...rest} />
}

type SpanProps = NativeTextProps & { font?: keyof typeof fonts; tone?: ColorName }

/** A stretch inside a `Text`, which inherits whatever it doesn't set. */
export function Span({ font, tone, style, ...rest }: SpanProps) {
  const { colors } = useTheme()
  return (
    <NativeText
      style={[font && { fontFamily: fonts[font] }, tone && { color: colors[tone] }, style]}
      {...rest}
    />
  )
}
