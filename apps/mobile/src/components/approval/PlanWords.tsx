import { revealParts } from '@farnod/shared/text'
import { StyleSheet } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Span, Text } from '../ui'
import type { TextProps } from '../ui/Text'
import { Marker } from './Marker'
import { toPhrases } from './read-plan'

const FONTS = { plain: undefined, code: 'code' } as const
const STRONG_FONTS = { plain: 'strong', code: 'codeStrong' } as const

type Props = Omit<TextProps, 'children'> & { text: string }

/** One line or cell of a plan. */
export function PlanWords({ text, style, ...rest }: Props) {
  const { colors } = useTheme()
  return (
    <Text selectable style={[styles.text, style]} {...rest}>
      {toPhrases(text).map((phrase, index) => (
        <Span
          key={index}
          font={(phrase.strong ? STRONG_FONTS : FONTS)[phrase.form]}
          style={
            phrase.form === 'code' && [
              !rest.variant && styles.code,
              { backgroundColor: colors.well },
            ]
          }
        >
          {revealParts(phrase.text).map((part) =>
            part.form === 'marker' ? <Marker key={part.start} text={part.text} /> : part.text,
          )}
        </Span>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  // The text face would draw `-->` as one arrow.
  text: { writingDirection: 'ltr', textAlign: 'left', fontVariant: ['no-common-ligatures'] },
  code: { fontSize: 14 },
})
