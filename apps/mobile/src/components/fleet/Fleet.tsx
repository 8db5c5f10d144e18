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
  return (
    <View style={column}>
      <ItemBoundary item={item}>
        {item.type === 'machine' && <MachineHeading {...item} />}
        {item.type === 'project' && <ProjectHeading {...item} />}
        {item.type === 'session' && <SessionRow {...item} />}
      </ItemBoundary>
    </View>
  )
}

// FlashList moves a keyed cell only on the screen. Keyed by place, rows are also read in order.
const placeOf = (_: FleetItem, index: number) => String(index)

export function Fleet() {
  const list = useRef<FlashListRef<FleetItem>>(null)
  useScrollToTop(list)
  return (
    <FlashList
      ref={list}
      data={useFleetItems()}
      renderItem={renderItem}
      keyExtractor={placeOf}
      ListHeaderComponent={FleetTitle}
      maintainVisibleContentPosition={FREE_POSITION}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } })
