import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/shallow'
import type { SessionIds } from '../../services/session-key'
import { ClosedRequest } from '../approval/ClosedRequest'
import { Age, column, ItemBoundary, Text } from '../ui'
import { Message } from './Message'
import type { Row } from './rows'
import { ToolLine } from './ToolLine'

export type RowActions = {
  toggleRun: (id: string) => void
  showCall: (id: string) => void
  showLink: (url: string) => void
  /** The row is about to grow for its reader, so the list must not run on to its end. */
  stay: () => void
}

type Props = { ids: SessionIds; row: Row; actions: RowActions }

function RowContent({ ids, row, actions }: Props) {
  const { machineId } = ids
  switch (row.kind) {
    case 'message':
    case 'comment':
      // Keyed, since the list reuses rows and a message may be loading more of its text.
      return <Message key={row.id} ids={ids} item={row} actions={actions} />
    case 'run':
      return <ToolLine machineId={machineId} row={row} onPress={() => actions.toggleRun(row.id)} />
    case 'tool':
      return <ToolLine machineId={machineId} row={row} onPress={() => actions.showCall(row.id)} />
    case 'approval':
      return <ClosedRequest machineId={machineId} approval={row.approval} />
    case 'system':
      return (
        <Text variant="small" tone="soft" style={styles.system}>
          {row.text.replace(/\.$/, '')} · <Age machineId={machineId} at={row.at} /> ago
        </Text>
      )
  }
}

export const TimelineRow = memo(
  function TimelineRow(props: Props) {
    const { row } = props
    return (
      <View style={[column, row.kind !== 'run' && row.kind !== 'tool' && styles.spaced]}>
        <ItemBoundary item={row}>
          <RowContent {...props} />
        </ItemBoundary>
      </View>
    )
  },
  // A run's row is made afresh whenever any item changes.
  (before, after) =>
    before.ids === after.ids && before.actions === after.actions && shallow(before.row, after.row),
)

const styles = StyleSheet.create({
  spaced: { paddingVertical: 6 },
  system: { textAlign: 'center' },
})
