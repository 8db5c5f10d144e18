import { space } from '@farnod/shared/theme'
import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOpenRequests } from '../../hooks/use-requests'
import type { SessionIds } from '../../services/session-key'
import { KeepContext } from '../approval/keep-in-view'
import { Button } from '../ui'
import { askedCalls } from './asked-calls'
import { LinkSheet } from './LinkSheet'
import { toRows, type Row } from './rows'
import { TimelineEnd } from './TimelineEnd'
import { TimelineNotice } from './TimelineNotice'
import { TimelineRow, type RowActions } from './TimelineRow'
import { TimelineStart } from './TimelineStart'
import { ToolCallSheet } from './ToolCallSheet'
import { useFollowing } from './use-following'
import { useTimeline } from './use-timeline'

const FROM_THE_END = { startRenderingFromBottom: true }
// Fewer rows start from the top, where they leave no blank space above a tall card.
const MANY_ROWS = 20
const keyOf = (row: Row) => row.id
const kindOf = (row: Row) => row.kind

export function TimelineList({ machineId, sessionId }: SessionIds) {
  const ids = useMemo(() => ({ machineId, sessionId }), [machineId, sessionId])
  const requests = useOpenRequests(machineId, sessionId)
  const [firstRequest] = requests
  const following = useFollowing(firstRequest?.id)
  const timeline = useTimeline(ids, following)
  const { stay, noteNewRows } = following
  const { items, seams } = timeline
  const [openRuns, setOpenRuns] = useState<ReadonlySet<string>>(new Set())
  const [openCallId, setOpenCallId] = useState<string | null>(null)
  const [openLink, setOpenLink] = useState<string | null>(null)
  const rows = useMemo(
    () => (items ? toRows(items, seams ?? [], openRuns, askedCalls(items, requests)) : []),
    [items, seams, openRuns, requests],
  )
  useEffect(noteNewRows, [noteNewRows, rows])
  // Settled once: a list that is told this later leaps to its end, under its reader too.
  const [startsAtEnd, setStartsAtEnd] = useState<boolean>()
  if (items && startsAtEnd === undefined) setStartsAtEnd(rows.length > MANY_ROWS)
  const openCall = openCallId === null ? null : items?.find(({ id }) => id === openCallId)

  const actions = useMemo<RowActions>(
    () => ({
      showCall: setOpenCallId,
      showLink: setOpenLink,
      stay,
      toggleRun: (id) => {
        stay()
        setOpenRuns((runs) => {
          const next = new Set(runs)
          return next.delete(id) ? next : next.add(id)
        })
      },
    }),
    [stay],
  )
  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => <TimelineRow ids={ids} row={item} actions={actions} />,
    [actions, ids],
  )

  return (
    <View style={styles.fill}>
      <FlashList
        {...following.listProps}
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={startsAtEnd ? FROM_THE_END : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onStartReached={timeline.loadOlder}
        onStartReachedThreshold={1}
        ListHeaderComponent={<TimelineStart timeline={timeline} />}
        ListFooterComponent={
          <KeepContext value={following.keep}>
            <TimelineEnd {...ids} onSend={following.goToEnd} onLayout={following.onFootLayout}>
              <TimelineNotice {...ids} timeline={timeline} />
            </TimelineEnd>
          </KeepContext>
        }
      />
      {following.farFromNewest && (
        <Button
          compact
          icon="arrow-down"
          label={firstRequest ? 'A request is waiting' : 'Newest'}
          variant={firstRequest ? 'primary' : 'secondary'}
          style={styles.jump}
          onPress={following.goToNewest}
        />
      )}
      {openCall?.kind === 'tool' && (
        <ToolCallSheet ids={ids} call={openCall} onClose={() => setOpenCallId(null)} />
      )}
      {openLink !== null && <LinkSheet url={openLink} onClose={() => setOpenLink(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, marginTop: space.sm },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
})
