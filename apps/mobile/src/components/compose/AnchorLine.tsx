import type { CommentAnchor } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { Text } from '../ui'

type Props = { anchor: Pick<CommentAnchor, 'path' | 'firstLine' | 'lastLine'> }

/** The file and lines that a comment is tied to. */
export function AnchorLine({ anchor: { path, firstLine, lastLine } }: Props) {
  const lines = firstLine === lastLine ? `line ${firstLine}` : `lines ${firstLine}–${lastLine}`
  return (
    <Text variant="code" tone="soft">
      {reveal(path)} · {lines}
    </Text>
  )
}
