import { useMemo } from 'react'
import { EnrichedMarkdownText, type MarkdownRenderers } from 'react-native-enriched-markdown'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'
import { escapeBars } from './escape-bars'
import { markdownStyle } from './markdown-style'

const FLAGS = { latexMath: false }

// An address that an agent wrote can carry data out, so nothing is ever requested.
const refuseImage = () => ({ uri: '' })
const notLoaded = () => (
  <Text variant="small" tone="soft">
    An image or video, not loaded
  </Text>
)
const RENDERERS: MarkdownRenderers = { image: notLoaded, video: notLoaded }

type Props = { text: string; onLink: (url: string) => void }

export function Markdown({ text, onLink }: Props) {
  const { colors } = useTheme()
  const style = useMemo(() => markdownStyle(colors), [colors])
  const showLink = ({ url }: { url: string }) => onLink(url)
  return (
    <EnrichedMarkdownText
      flavor="github"
      markdown={escapeBars(text)}
      markdownStyle={style}
      md4cFlags={FLAGS}
      renderers={RENDERERS}
      resolveImageSource={refuseImage}
      enableLinkPreview={false}
      enableTaskListItemToggle={false}
      onLinkPress={showLink}
      onLinkLongPress={showLink}
    />
  )
}
