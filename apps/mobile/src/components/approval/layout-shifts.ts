import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { View } from 'react-native'

/** About the time that a finger needs to stop once the eye has seen a change. */
export const SETTLE_MS = 450
const SCROLL_FOLLOW_MS = 60

const listeners = new Set<() => void>()

/** Whatever holds cards calls this when its layout or content size changes. */
export function noteLayoutShift() {
  listeners.forEach((listener) => listener())
}

/**
 * Says whether a view has been in sight and in its place for a moment. The user's own scrolling
 * isn't a move.
 */
export function useSteadiness() {
  const ref = useRef<View>(null)
  const inSight = useIsFocused()
  const [steady, setSteady] = useState(false)
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined)

  const unsettle = useCallback(() => {
    setSteady(false)
    clearTimeout(settling.current)
    settling.current = setTimeout(() => setSteady(true), SETTLE_MS)
  }, [])

  useEffect(() => {
    if (!inSight) return
    const measure = () => ref.current?.getBoundingClientRect().top ?? 0
    let top = measure()
    let following: ReturnType<typeof setTimeout> | undefined
    settling.current = setTimeout(() => setSteady(true), SETTLE_MS)

    const check = () => {
      const newTop = measure()
      if (Math.abs(newTop - top) < 2) return
      top = newTop
      unsettle()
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
      clearTimeout(settling.current)
      clearTimeout(following)
      setSteady(false)
    }
  }, [inSight, unsettle])

  return { ref, steady, unsettle }
}
