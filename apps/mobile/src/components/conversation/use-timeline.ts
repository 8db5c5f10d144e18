import { Refusal } from '@farnod/shared/schema'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useLinkState } from '../../hooks/use-link'
import { useLinkEvent } from '../../hooks/use-link-event'
import { useHub } from '../../hooks/use-runtime'
import { sessionKey, type SessionIds } from '../../services/session-key'
import { loadOlderPage, openTimeline, useTimelineStore } from '../../stores/timelines'

type Reader = { isReading: () => boolean; goToNewest: () => void }

/** Keeps a conversation live while it is on screen, across reconnects. */
export function useTimeline(
  { machineId, sessionId }: SessionIds,
  { isReading, goToNewest }: Reader,
) {
  const hub = useHub()
  const key = sessionKey({ machineId, sessionId })
  const items = useTimelineStore((timelines) => timelines[key]?.items)
  const seams = useTimelineStore((timelines) => timelines[key]?.seams)
  const before = useTimelineStore((timelines) => timelines[key]?.before ?? null)
  const connected = useLinkState(machineId) === 'connected'
  const [refusal, setRefusal] = useState<string | null>(null)
  const pageOnItsWay = useRef<string | null>(null)

  // A failed link needs no message here: its banner gives one, and its return reloads.
  const follow = useCallback(
    (loading: Promise<unknown>) =>
      loading.then(
        () => setRefusal(null),
        (error: unknown) => setRefusal(error instanceof Refusal ? error.message : null),
      ),
    [],
  )
  const reload = useCallback(() => {
    const opening = openTimeline(hub, { machineId, sessionId }, isReading)
    void follow(opening.then(({ replaced }) => replaced && goToNewest()))
  }, [follow, hub, isReading, machineId, goToNewest, sessionId])

  useEffect(() => {
    if (!connected) return
    reload()
    return () => void hub.call(machineId, 'timeline.close', { sessionId }).catch(() => {})
  }, [connected, hub, machineId, reload, sessionId])
  // A connection that is replaced between two renders leaves `connected` as it was.
  useLinkEvent(machineId, 'link.opened', () => connected && reload())
  useLinkEvent(machineId, 'timeline.reset', (reset) => reset.sessionId === sessionId && reload())

  function loadOlder() {
    if (before === null || !connected || pageOnItsWay.current === before) return
    pageOnItsWay.current = before
    void follow(loadOlderPage(hub, { machineId, sessionId }, before)).then(() => {
      if (pageOnItsWay.current === before) pageOnItsWay.current = null
    })
  }

  return { items, seams, hasOlder: before !== null, connected, refusal, reload, loadOlder }
}
