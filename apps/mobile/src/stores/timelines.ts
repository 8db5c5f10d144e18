import { create } from 'zustand'
import type { LinkHub } from '../services/link/link-hub'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'
import { sessionKey, withoutMachine, type SessionIds } from '../services/session-key'
import {
  withItems,
  withNewestPage,
  withOlderPage,
  withStreamedText,
  type Timeline,
} from '../services/timeline'

const OTHER_TIMELINES_KEPT = 7

/** The conversations read most recently. They are never stored: the agents keep them. */
export const useTimelineStore = create<Record<string, Timeline>>(() => ({}))

function change(ids: SessionIds, next: (timeline: Timeline) => Timeline) {
  const key = sessionKey(ids)
  const timeline = useTimelineStore.getState()[key]
  if (timeline) useTimelineStore.setState({ [key]: next(timeline) })
}

/** Loads the newest page, and has the helper send what follows it. */
export async function openTimeline(hub: LinkHub, ids: SessionIds) {
  const page = await hub.call(ids.machineId, 'timeline.open', { sessionId: ids.sessionId })
  const key = sessionKey(ids)
  useTimelineStore.setState((timelines) => {
    const others = Object.entries(without(timelines, key)).slice(-OTHER_TIMELINES_KEPT)
    return { ...Object.fromEntries(others), [key]: withNewestPage(timelines[key], page) }
  }, true)
}

export async function loadOlderPage(hub: LinkHub, ids: SessionIds, before: string) {
  const page = await hub.call(ids.machineId, 'timeline.page', { sessionId: ids.sessionId, before })
  change(ids, (timeline) => (timeline.before === before ? withOlderPage(timeline, page) : timeline))
}

export function startTimelines({ hub }: Runtime) {
  useTimelineStore.setState({}, true)
  hub.on('timeline.items', (machineId, { sessionId, items }) =>
    change({ machineId, sessionId }, (timeline) => withItems(timeline, items)),
  )
  hub.on('timeline.streamed', (machineId, { sessionId, ...piece }) =>
    change({ machineId, sessionId }, (timeline) => withStreamedText(timeline, piece)),
  )
  hub.on('machine.forgotten', (machineId) =>
    useTimelineStore.setState((timelines) => withoutMachine(timelines, machineId), true),
  )
}
