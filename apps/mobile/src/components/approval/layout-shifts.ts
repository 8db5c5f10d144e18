import { useEffect, useRef, useState } from 'react'
import type { View } from 'react-native'

/** About the time that a finger needs to stop once the eye has seen a change. */
export const SETTLE_MS = 450
const SCROLL_FOLLOW_MS = 60

const listeners = new Set<() => void>()

/** Whatever holds cards calls this when its layout or content size changes. */
export function noteLayoutShift() {
  listeners.forEach((listener) => listener())
}

/** Says whether a view has been in its place for a moment. The user's own scrolling isn't a move. */
export function useSteadiness() {
  const ref = useRef<View>(null)
  const [steady, setSteady] = useState(false)

  useEffect(() => {
    const measure = () => ref.current?.getBoundingClientRect().top ?? 0
    let top = measure()
    let settling = setTimeout(() => setSteady(true), SETTLE_MS)
    let following: ReturnType<typeof setTimeout> | undefined

    const check = () => {
      const newTop = measure()
      if (Math.abs(newTop - top) < 2) return
      top = newTop
      setSteady(false)
      clearTimeout(settling)
      settling = setTimeout(() => setSteady(true), SETTLE_MS)
    }
    // A list follows its new content with a scroll a few frames later.
    const onShift = () => {
      check()
      clearTimeout(following)
      following = setTimeout(check, SCROLL_FOLLOW_MS)
    }
    listeners.add(onShift)
    return () => {
      listeners.delete(onShift)
      clearTimeout(settling)
      clearTimeout(following)
    }
  }, [])

  return { ref, steady }
}
