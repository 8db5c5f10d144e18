import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { noteLayoutShift } from '../approval/layout-shifts'
import type { Row } from './rows'

const AT_END_DISTANCE = 32
const FAR_FROM_END_DISTANCE = 320

/** Keeps a list at its end as it grows, until the reader scrolls back. */
export function useFollowing() {
  const list = useRef<FlashListRef<Row>>(null)
  const following = useRef(true)
  const last = useRef({ offset: 0, height: 0 })
  const [farFromEnd, setFarFromEnd] = useState(false)

  const goToEnd = useCallback(() => {
    following.current = true
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }, [])
  const stay = useCallback(() => {
    following.current = false
  }, [])

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y
    const { height } = nativeEvent.contentSize
    const distance = height - offset - nativeEvent.layoutMeasurement.height
    // Content that shrinks pulls the offset back too, which is not the reader's doing.
    const scrolledBack =
      last.current.offset - offset > Math.max(0, last.current.height - height) + 1
    last.current = { offset, height }
    if (distance < AT_END_DISTANCE) following.current = true
    else if (scrolledBack) following.current = false
    setFarFromEnd(!following.current && distance > FAR_FROM_END_DISTANCE)
  }

  function onResize() {
    if (following.current) goToEnd()
    noteLayoutShift()
  }

  const listProps = { ref: list, onScroll, onLayout: onResize, onContentSizeChange: onResize }
  return { listProps, farFromEnd, goToEnd, stay }
}
