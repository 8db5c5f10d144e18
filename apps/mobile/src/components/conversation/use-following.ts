import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { noteLayoutShift } from '../approval/layout-shifts'
import type { Row } from './rows'

const NEAR = 24
const FAR = 320
/** A change of size moves the offset too, and the list reports that a little later. */
const RESIZE_ECHO_MS = 250

/**
 * Keeps a list on what is newest as it grows, until the reader scrolls away. With a request open,
 * that is the top of its card, so that the command is seen before the buttons.
 */
export function useFollowing(firstRequestId: string | undefined) {
  const list = useRef<FlashListRef<Row>>(null)
  const anchor = useRef<'card' | 'end' | null>('end')
  const { current: measures } = useRef({ window: 0, content: 0, foot: 0, offset: 0 })
  const { current: times } = useRef({ resized: 0, touched: 0 })
  const [farFromNewest, setFarFromNewest] = useState(false)
  const newest = firstRequestId ? 'card' : 'end'

  const follow = useCallback(
    (next = anchor.current) => {
      anchor.current = next
      const scroller = list.current?.getNativeScrollRef()
      if (next === 'card' && measures.foot > measures.window) {
        scroller?.scrollTo({ y: measures.content - measures.foot, animated: false })
      } else if (next) scroller?.scrollToEnd({ animated: false })
      noteLayoutShift()
    },
    [measures],
  )

  useEffect(() => {
    const amongCards = measures.offset >= measures.content - measures.foot - NEAR
    if (anchor.current || amongCards) follow(newest)
  }, [firstRequestId, follow, measures, newest])

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = (measures.offset = nativeEvent.contentOffset.y)
    const content = nativeEvent.contentSize.height
    const toEnd = content - nativeEvent.layoutMeasurement.height - offset
    const toNewest = newest === 'card' ? Math.min(toEnd, content - measures.foot - offset) : toEnd

    const lately = Date.now() - RESIZE_ECHO_MS
    const resizing = times.resized > lately || Math.abs(content - measures.content) > 1
    if (times.touched > lately || !resizing) {
      const atEnd = toEnd < NEAR ? 'end' : null
      anchor.current = Math.abs(toNewest) < NEAR ? newest : atEnd
    } else if (anchor.current && Math.abs(anchor.current === 'end' ? toEnd : toNewest) >= NEAR) {
      follow()
    }
    setFarFromNewest(anchor.current === null && toNewest > FAR)
  }

  function resize(part: 'window' | 'content' | 'foot', height: number) {
    measures[part] = height
    times.resized = Date.now()
    follow()
  }

  const onTouch = () => void (times.touched = Date.now())
  return {
    listProps: {
      ref: list,
      onScroll,
      onScrollBeginDrag: onTouch,
      onTouchMove: onTouch,
      onWheel: onTouch,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => resize('window', nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => resize('content', height),
    },
    onFootLayout: ({ nativeEvent }: LayoutChangeEvent) => resize('foot', nativeEvent.layout.height),
    farFromNewest,
    goToNewest: () => follow(newest),
    goToEnd: useCallback(() => follow('end'), [follow]),
    stay: useCallback(() => follow(null), [follow]),
  }
}
