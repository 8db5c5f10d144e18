import { useCallback, useRef } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'
import { KeepContext, useKeeping } from './keep-in-view'
import { noteLayoutShift } from './layout-shifts'

/** Scrolls a part of the full-screen card. */
export function CardScroller(props: ScrollViewProps) {
  const ref = useRef<ScrollView>(null)
  const { keep, showKept } = useKeeping(useCallback(() => ref.current, []))
  function onLayout() {
    showKept()
    noteLayoutShift()
  }
  return (
    <KeepContext value={keep}>
      <ScrollView ref={ref} keyboardShouldPersistTaps="handled" onLayout={onLayout} {...props} />
    </KeepContext>
  )
}
