import { space } from '@farnod/shared/theme'
import { createContext, useCallback, useRef } from 'react'
import type { ScrollView, View } from 'react-native'
import { noteLayoutShift } from './layout-shifts'

/** Scrolls to a part of a card, and gives the way to let it go. */
type Keep = (part: View | null) => () => void

export const KeepContext = createContext<Keep | null>(null)

/** For whatever scrolls cards: it provides `keep`, and calls `showKept` when its height changes. */
export function useKeeping(getScroller: () => ScrollView | null | undefined, onMove?: () => void) {
  const kept = useRef<View>(null)

  const showKept = useCallback(() => {
    const scroller = getScroller()
    const frame = kept.current && scroller?.getNativeScrollRef()
    if (!kept.current || !frame) return
    const sight = frame.getBoundingClientRect()
    const part = kept.current.getBoundingClientRect()
    const above = sight.top - part.top
    const below = part.bottom - sight.bottom
    if (above < 1 && below < 1) return
    // Negative for a part that is too tall, which then shows its middle.
    const margin = Math.min(space.sm, (sight.height - part.height) / 2)
    const y = frame.scrollTop + (below > above ? below + margin : -above - margin)
    onMove?.()
    scroller?.scrollTo({ y, animated: false })
    noteLayoutShift()
  }, [getScroller, onMove])

  const keep = useCallback<Keep>(
    (part) => {
      kept.current = part
      showKept()
      return () => {
        if (kept.current === part) kept.current = null
      }
    },
    [showKept],
  )

  return { keep, showKept }
}
