import type { Tier } from '@farnod/shared/schema'
import { tierColors } from '@farnod/shared/theme'
import { StyleSheet } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Span, Text } from '../ui'
import type { Stretch } from './mark-command'
import { Marker } from './Marker'

type Props = { block: Stretch[]; tier: Tier }

export function CommandBlock({ block, tier }: Props) {
  const { colors } = useTheme()
  const causeStyle = [
    styles.cause,
    { textDecorationColor: colors[tierColors[tier]] },
    tier === 'destructive' && { backgroundColor: colors.removedLine },
  ]
  return (
    <Text selectable variant="code" style={styles.text}>
      {block.map(({ text, form }, index) => {
        // The end of the block is itself a line break.
        const shown = index === block.length - 1 ? text.replace(/\n$/, '') : text
        if (form === 'plain') return shown
        return form === 'cause' ? (
          <Span key={index} font="codeStrong" style={causeStyle}>
            {shown}
          </Span>
        ) : (
          <Marker key={index} text={shown} />
        )
      })}
    </Text>
  )
}

const styles = StyleSheet.create({
  text: { writingDirection: 'ltr', textAlign: 'left' },
  cause: { textDecorationLine: 'underline' },
})
