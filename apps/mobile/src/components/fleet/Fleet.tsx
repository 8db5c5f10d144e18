import { space } from '@farnod/shared/theme'
import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { column, ItemBoundary } from '../ui'
import type { FleetItem } from './fleet-items'
import { FleetTitle } from './FleetTitle'
import { MachineHeading } from './MachineHeading'
import { ProjectHeading } from './ProjectHeading'
import { SessionRow } from './SessionRow'
import { useFleetItems } from './use-fleet'

// A new request rises to the top, where it must come into view and not hide above it.
const FREE_POSITION = { disabled: true }

function renderItem({ item }: { item: FleetItem }) {
  const { key, ...row } = item
  return (
    <View style={column}>
      <ItemBoundary item={item}>
        {row.type === 'machine' && <MachineHeading {...row} />}
        {row.type === 'project' && <ProjectHeading {...row} />}
        {row.type === 'session' && <SessionRow {...row} />}
      </ItemBoundary>
    </View>
  )
}

const keyOf = (item: FleetItem) => item.key
const typeOf = (item: FleetItem) => item.type

export function Fleet() {
  const list = useRef<FlashListRef<FleetItem>>(null)
  useScrollToTop(list)
  return (
    <FlashList
      ref={list}
      data={useFleetItems()}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={FleetTitle}
      maintainVisibleContentPosition={FREE_POSITION}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } })
