import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { noteLayoutShift } from '../approval/layout-shifts'
import type { Row } from './rows'

const NEAR = 32
const FAR = 320

/**
 * Keeps a list on what is newest as it grows, until the reader scrolls away. With a request open,
 * that is the top of its card, so that the command is seen before the buttons.
 */
export function useFollowing(firstRequestId: string | undefined) {
  const list = useRef<FlashListRef<Row>>(null)
  const anchor = useRef<'card' | 'end' | null>('end')
  const heights = useRef({ window: 0, content: 0, foot: 0 })
  const lastScroll = useRef({ offset: 0, content: 0 })
  const [farFromNewest, setFarFromNewest] = useState(false)
  const newest = firstRequestId ? 'card' : 'end'

  const follow = useCallback((next = anchor.current) => {
    anchor.current = next
    const { window, content, foot } = heights.current
    if (next === 'card' && foot > window) {
      list.current?.scrollToOffset({ offset: content - foot, animated: false })
    } else if (next) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
    noteLayoutShift()
  }, [])

  useEffect(() => {
    const { content, foot } = heights.current
    const amongCards = lastScroll.current.offset >= content - foot - NEAR
    if (anchor.current || amongCards) follow(newest)
  }, [firstRequestId, follow, newest])

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y
    const content = nativeEvent.contentSize.height
    const { window, foot } = heights.current
    const toEnd = content - window - offset
    const toNewest = newest === 'card' ? Math.min(toEnd, content - foot - offset) : toEnd
    // Content that changes its height moves the offset too, which is not the reader's doing.
    const moved = offset - lastScroll.current.offset
    const byReader = Math.abs(moved) > Math.abs(content - lastScroll.current.content) + 1
    lastScroll.current = { offset, content }

    if (Math.abs(toNewest) < NEAR) anchor.current ??= newest
    else if (byReader && toEnd < NEAR) anchor.current = 'end'
    else if (byReader && (moved < 0 || toNewest < 0)) anchor.current = null
    setFarFromNewest(anchor.current === null && toNewest > FAR)
  }

  function resize(part: keyof typeof heights.current, height: number) {
    heights.current[part] = height
    follow()
  }

  return {
    listProps: {
      ref: list,
      onScroll,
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
