import type { TimelineItem } from '@farnod/shared/schema'
import { StyleSheet, View } from 'react-native'
import { sessionKey, type SessionIds } from '../../services/session-key'
import { extendMessage, useTimelineStore } from '../../stores/timelines'
import { Text } from '../ui'
import { Bubble } from './Bubble'
import { Byline } from './Byline'
import { Markdown } from './Markdown'
import { MoreText } from './MoreText'
import type { RowActions } from './TimelineRow'
import { useTextPieces } from './use-text-pieces'

export type MessageItem = Extract<TimelineItem, { kind: 'message' | 'comment' }>

type Props = { ids: SessionIds; item: MessageItem; actions: RowActions }

/** An agent writes Markdown. A person's words show exactly as they were typed. */
export function Message({ ids, item, actions }: Props) {
  const streamed = useTimelineStore((timelines) => timelines[sessionKey(ids)]?.streamed[item.id])
  const text = streamed ?? item.text
  const paging = useTextPieces(ids, item.id, (piece, offset) =>
    extendMessage(ids, { itemId: item.id, offset, text: piece.text }),
  )
  const foot = (
    <>
      <MoreText
        paging={paging}
        next={text.length < item.length ? text.length : null}
        onPress={actions.stay}
      />
      <Byline ids={ids} item={item} />
    </>
  )

  if (item.kind === 'message' && item.author === 'agent') {
    return (
      <View style={styles.message}>
        <Markdown text={text} onLink={actions.showLink} />
        {foot}
      </View>
    )
  }
  return (
    <Bubble delivered anchor={item.kind === 'comment' ? item.anchor : null}>
      <Text selectable>{text}</Text>
      {foot}
    </Bubble>
  )
}

const styles = StyleSheet.create({ message: { gap: 2 } })
