import { create } from 'zustand'
import type { LinkHub } from '../services/link/link-hub'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'
import { sessionKey, withoutMachine, type SessionIds } from '../services/session-key'
import {
  findJoin,
  withItems,
  withNewestPage,
  withOlderPage,
  withStreamedText,
  type Timeline,
} from '../services/timeline'

const OTHER_TIMELINES_KEPT = 7
const MAX_MISSED_PAGES = 20
const STREAM_REDRAW_MS = 100

type Change = (timeline: Timeline) => Timeline

/** The conversations read most recently. They are never stored: the agents keep them. */
export const useTimelineStore = create<Record<string, Timeline>>(() => ({}))

/** By session: what has come since its newest page, while the pages before that are on their way. */
const postponed = new Map<string, Change[]>()

function change(ids: SessionIds, next: Change) {
  const key = sessionKey(ids)
  const timeline = useTimelineStore.getState()[key]
  if (postponed.has(key)) postponed.get(key)?.push(next)
  else if (timeline) useTimelineStore.setState({ [key]: next(timeline) })
}

const readPage = (hub: LinkHub, { machineId, sessionId }: SessionIds, before: string) =>
  hub.call(machineId, 'timeline.page', { sessionId, before })

/**
 * Loads the newest page, and has the helper send what follows it. For someone who is reading further
 * up, it also loads the pages in between. Tells whether what was held had to go.
 */
export async function openTimeline(hub: LinkHub, ids: SessionIds, isReading: () => boolean) {
  const page = await hub.call(ids.machineId, 'timeline.open', { sessionId: ids.sessionId })
  const key = sessionKey(ids)
  const held = useTimelineStore.getState()[key]
  const changes: Change[] = []
  postponed.set(key, changes)
  try {
    let missed = withNewestPage(undefined, page)
    for (let pages = 0; held && isReading() && pages < MAX_MISSED_PAGES; pages++) {
      if (missed.before === null || findJoin(held, missed) !== null) break
      missed = withOlderPage(missed, await readPage(hub, ids, missed.before))
      if (postponed.get(key) !== changes) return { replaced: false }
    }
    const timeline = changes.reduce((each, next) => next(each), withNewestPage(held, missed))
    useTimelineStore.setState((timelines) => {
      const others = Object.entries(without(timelines, key)).slice(-OTHER_TIMELINES_KEPT)
      return { ...Object.fromEntries(others), [key]: timeline }
    }, true)
    return { replaced: !timeline.items.some(({ id }) => id === held?.items[0]?.id) }
  } finally {
    if (postponed.get(key) === changes) postponed.delete(key)
  }
}

export async function loadOlderPage(hub: LinkHub, ids: SessionIds, before: string) {
  const page = await readPage(hub, ids, before)
  change(ids, (timeline) => (timeline.before === before ? withOlderPage(timeline, page) : timeline))
}

export function extendMessage(ids: SessionIds, piece: Parameters<typeof withStreamedText>[1]) {
  change(ids, (timeline) => withStreamedText(timeline, piece))
}

export function startTimelines({ hub }: Runtime) {
  useTimelineStore.setState({}, true)
  // Each redraw parses the whole message, so words that come close together are drawn together.
  const words: (() => void)[] = []
  let isPausing = false
  const drawWords = () => words.splice(0).forEach((draw) => draw())
  function drawAndPause() {
    isPausing = words.length > 0
    if (isPausing) setTimeout(drawAndPause, STREAM_REDRAW_MS)
    drawWords()
  }

  hub.on('timeline.items', (machineId, { sessionId, items }) => {
    drawWords()
    change({ machineId, sessionId }, (timeline) => withItems(timeline, items))
  })
  hub.on('timeline.streamed', (machineId, { sessionId, ...piece }) => {
    words.push(() => extendMessage({ machineId, sessionId }, piece))
    if (!isPausing) drawAndPause()
  })
  hub.on('machine.forgotten', (machineId) =>
    useTimelineStore.setState((timelines) => withoutMachine(timelines, machineId), true),
  )
}
