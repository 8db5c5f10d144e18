import type { CommentAnchor } from '@farnod/shared/schema'
import { size } from '@farnod/shared/theme'
import { StyleSheet } from 'react-native'
import { stageComment } from '../../stores/drafts'
import { useUnstagedComment } from '../../stores/unstaged-comments'
import { AnchorLine } from '../compose/AnchorLine'
import { Button, Field, Sheet } from '../ui'

type Props = {
  machineId: string
  sessionId: string
  anchor: CommentAnchor
  onStaged: () => void
  onClose: () => void
}

/** Closing it loses nothing: the text is there again for the next comment on that file. */
export function CommentSheet({ machineId, sessionId, anchor, onStaged, onClose }: Props) {
  const [text, setText] = useUnstagedComment(machineId, sessionId, anchor.path)
  const comment = text.trim()

  function stage() {
    stageComment(machineId, sessionId, anchor, comment)
    setText('')
    onStaged()
  }

  return (
    <Sheet title="Comment to agent" dismissible={!comment} onClose={onClose}>
      <AnchorLine anchor={anchor} />
      <Field
        label="Comment"
        labelHidden
        placeholder="What should change here?"
        autoFocus
        multiline
        value={text}
        style={styles.field}
        onChangeText={setText}
      />
      <Button label="Stage comment" variant="primary" disabled={!comment} onPress={stage} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ field: { minHeight: size.control } })
