import { space } from '@farnod/shared/theme'
import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOpenRequests } from '../../hooks/use-requests'
import type { SessionIds } from '../../services/session-key'
import { Button, column } from '../ui'
import { LinkSheet } from './LinkSheet'
import { toRows, type Row, type ToolCall } from './rows'
import { TimelineEnd } from './TimelineEnd'
import { TimelineNotice } from './TimelineNotice'
import { TimelineRow, type RowActions } from './TimelineRow'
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
  const timeline = useTimeline(ids)
  const [firstRequest] = useOpenRequests(machineId, sessionId)
  const following = useFollowing(firstRequest?.id)
  const { stay } = following
  const [openRuns, setOpenRuns] = useState<ReadonlySet<string>>(new Set())
  const [openCall, setOpenCall] = useState<ToolCall | null>(null)
  const [openLink, setOpenLink] = useState<string | null>(null)
  const rows = useMemo(() => toRows(timeline.items ?? [], openRuns), [timeline.items, openRuns])

  const actions = useMemo<RowActions>(
    () => ({
      showCall: setOpenCall,
      showLink: setOpenLink,
      stay,
      toggleRun: (id) =>
        setOpenRuns((runs) => {
          const next = new Set(runs)
          return next.delete(id) ? next : next.add(id)
        }),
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
        maintainVisibleContentPosition={rows.length > MANY_ROWS ? FROM_THE_END : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onStartReached={timeline.loadOlder}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          timeline.hasOlder ? (
            <View style={column}>
              <Button
                compact
                variant="quiet"
                label="Show earlier"
                disabled={!timeline.connected}
                onPress={timeline.loadOlder}
              />
            </View>
          ) : null
        }
        ListFooterComponent={
          <TimelineEnd {...ids} onSend={following.goToEnd} onLayout={following.onFootLayout}>
            <TimelineNotice {...ids} timeline={timeline} />
          </TimelineEnd>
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
      {openCall && <ToolCallSheet ids={ids} call={openCall} onClose={() => setOpenCall(null)} />}
      {openLink !== null && <LinkSheet url={openLink} onClose={() => setOpenLink(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, marginTop: space.sm },
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
})
