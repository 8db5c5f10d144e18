import type { TimelineItem } from '@farnod/shared/schema'
import { StyleSheet, View } from 'react-native'
import { sessionKey, type SessionIds } from '../../services/session-key'
import { useTimelineStore } from '../../stores/timelines'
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
  const start = streamed ?? item.text
  const paging = useTextPieces(ids, item.id)
  const text = [
    start.slice(0, paging.pieces[0]?.offset),
    ...paging.pieces.map((piece) => piece.text),
  ]
  const foot = (
    <>
      <MoreText
        paging={paging}
        start={start.length < item.length ? start.length : null}
        onPress={actions.stay}
      />
      <Byline ids={ids} item={item} />
    </>
  )

  if (item.kind === 'message' && item.author === 'agent') {
    return (
      <View style={styles.message}>
        <Markdown text={text.join('')} onLink={actions.showLink} />
        {foot}
      </View>
    )
  }
  return (
    <Bubble delivered anchor={item.kind === 'comment' ? item.anchor : null}>
      <Text selectable>{text.join('')}</Text>
      {foot}
    </Bubble>
  )
}

const styles = StyleSheet.create({ message: { gap: 2 } })
