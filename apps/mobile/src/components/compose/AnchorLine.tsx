import type { CommentAnchor } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { describeRange } from '../diff/comment-anchor'
import { Text } from '../ui'

type Props = { anchor: Pick<CommentAnchor, 'path' | 'firstLine' | 'lastLine'> }

/** The file and lines that a comment is tied to. */
export function AnchorLine({ anchor }: Props) {
  return (
    <Text variant="code" tone="soft">
      {reveal(anchor.path)} · {describeRange(anchor)}
    </Text>
  )
}
