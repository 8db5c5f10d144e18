import { useEffect, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native'

type Target = {
  axis: 'x' | 'y'
  /** Where the cursor lies along the axis, and the room that it wants on either side. */
  position: number
  margin: number
  viewport: number
  /** Follows even after the user has scrolled away. */
  insist: boolean
}

/** Props that keep the cursor in a scroll view's sight, unless the user is reading elsewhere. */
export function useFollow({ axis, position, margin, viewport, insist }: Target) {
  const ref = useRef<ScrollView>(null)
  const offset = useRef(0)
  const followed = useRef({ position: 0, viewport })

  function follow() {
    const room = Math.min(margin, viewport / 2)
    const nearest = Math.min(Math.max(offset.current, position + room - viewport), position - room)
    const next = Math.max(0, nearest)
    offset.current = next
    ref.current?.scrollTo({ [axis]: next, animated: false })
  }

  useEffect(() => {
    const last = followed.current
    if (last.position === position && last.viewport === viewport) return
    followed.current = { position, viewport }
    const wasInSight =
      last.position >= offset.current && last.position <= offset.current + last.viewport
    if (!wasInSight && !insist) return
    // Going back only as far as a prompt's end would hide the start of every line.
    const isBackNearStart = position < last.position && position + margin <= viewport
    if (axis === 'x' && isBackNearStart) offset.current = 0
    follow()
  })

  return {
    ref,
    scrollEventThrottle: 16,
    onContentSizeChange: follow,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      offset.current = nativeEvent.contentOffset[axis]
    },
  }
}
