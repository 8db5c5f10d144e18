import { useTheme } from '../../theme/use-theme'
import { Span } from '../ui'

/** Stands in a text for something that would be unseen. */
export function Marker({ text }: { text: string }) {
  const { colors } = useTheme()
  return (
    <Span tone="onYellow" style={{ backgroundColor: colors.yellow }}>
      {text}
    </Span>
  )
}
