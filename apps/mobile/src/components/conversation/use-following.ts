import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { useKeeping } from '../approval/keep-in-view'
import { noteLayoutShift } from '../approval/layout-shifts'
import type { Row } from './rows'

const NEAR = 24
const FAR = 320
/** The list reports a scroll this long after the touch or the new rows that caused it. */
const ECHO_MS = 250

/**
 * Keeps a list on what is newest as it grows, until the reader scrolls away. With a request open,
 * that is the top of its card, so that the command is seen before the buttons.
 */
export function useFollowing(firstRequestId: string | undefined) {
  const list = useRef<FlashListRef<Row>>(null)
  const anchor = useRef<'newest' | 'end' | null>('newest')
  const hasCard = useRef(false)
  const { current: sizes } = useRef({ window: 0, content: 0, foot: 0 })
  const lastScroll = useRef({ offset: 0, end: 0 })
  const { current: times } = useRef({ laidOut: 0, touched: 0 })
  const [farFromNewest, setFarFromNewest] = useState(false)

  const offsetOf = useCallback(
    (place: 'newest' | 'end') =>
      sizes.content -
      Math.max(sizes.window, place === 'newest' && hasCard.current ? sizes.foot : 0),
    [sizes],
  )

  const offerNewest = useCallback(() => {
    const away = offsetOf('newest') - lastScroll.current.offset
    const cardIsHidden = hasCard.current && away > sizes.foot - NEAR
    setFarFromNewest(anchor.current === null && (away > FAR || cardIsHidden))
  }, [offsetOf, sizes])

  const follow = useCallback(
    (next = anchor.current) => {
      anchor.current = next
      const scroller = list.current?.getNativeScrollRef()
      if (next && offsetOf(next) < offsetOf('end')) {
        scroller?.scrollTo({ y: offsetOf(next), animated: false })
      } else if (next) scroller?.scrollToEnd({ animated: false })
      offerNewest()
      noteLayoutShift()
    },
    [offerNewest, offsetOf],
  )

  const stay = useCallback(() => follow(null), [follow])
  const getScroller = useCallback(() => list.current?.getNativeScrollRef(), [])
  const { keep, showKept } = useKeeping(getScroller, stay)

  useEffect(() => {
    hasCard.current = firstRequestId !== undefined
    const amongCards = lastScroll.current.offset >= sizes.content - sizes.foot - NEAR
    if (anchor.current || amongCards) follow('newest')
  }, [firstRequestId, follow, sizes])

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    sizes.content = nativeEvent.contentSize.height
    sizes.window = nativeEvent.layoutMeasurement.height
    const offset = nativeEvent.contentOffset.y
    const last = lastScroll.current
    lastScroll.current = { offset, end: offsetOf('end') }

    // The list also scrolls itself, but only for a new size or new rows. A key or a screen reader
    // scrolls with no touch.
    const lately = Date.now() - ECHO_MS
    const byList = times.laidOut > lately || Math.abs(offsetOf('end') - last.end) > 1
    if (times.touched > lately || !byList || anchor.current === null) {
      // A slow drag moves a point at a time, so on the way up nothing counts as near.
      const reach = offset < last.offset ? 1 : NEAR
      if (Math.abs(offsetOf('newest') - offset) < reach) anchor.current = 'newest'
      else if (offsetOf('end') - offset < reach) anchor.current = 'end'
      else if (offset < last.offset || offset > offsetOf('newest')) anchor.current = null
    } else if (Math.abs(offsetOf(anchor.current) - offset) > 1) follow()
    offerNewest()
  }

  function resize(part: keyof typeof sizes, height: number) {
    sizes[part] = height
    follow(sizes.content <= sizes.window ? 'newest' : anchor.current)
    if (part === 'window') showKept()
  }

  const noteNewRows = useCallback(() => void (times.laidOut = Date.now()), [times])
  const onTouch = () => void (times.touched = Date.now())
  return {
    listProps: {
      ref: list,
      onScroll,
      onLoad: noteNewRows,
      onScrollBeginDrag: onTouch,
      onTouchMove: onTouch,
      onWheel: onTouch,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => resize('window', nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => resize('content', height),
    },
    onFootLayout: ({ nativeEvent }: LayoutChangeEvent) => resize('foot', nativeEvent.layout.height),
    noteNewRows,
    farFromNewest,
    isReading: useCallback(() => anchor.current === null, []),
    goToNewest: useCallback(() => follow('newest'), [follow]),
    goToEnd: useCallback(() => follow('end'), [follow]),
    stay,
    keep,
  }
}
