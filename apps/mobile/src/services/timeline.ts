import type { EventData, TimelineItem, TimelinePage } from '@farnod/shared/schema'

export type Timeline = TimelinePage & {
  /** Streamed or paged in. It lies apart from the items, so that a new word redraws no list. */
  streamed: Record<string, string>
  /** The items that were the oldest until a page came in above them. */
  seams: string[]
}

export function withOlderPage(timeline: Timeline, page: TimelinePage): Timeline {
  const known = new Set(timeline.items.map(({ id }) => id))
  const older = page.items.filter(({ id }) => !known.has(id))
  const seams = timeline.seams.concat(timeline.items[0]?.id ?? [])
  return { ...timeline, items: [...older, ...timeline.items], before: page.before, seams }
}

/**
 * Where the newest items begin within the held ones. Null if there could be a gap between them, or
 * if they leave out a call that was still running, whose end the phone may have missed.
 */
export function findJoin(held: Timeline, newest: TimelinePage): number | null {
  for (const [index, item] of held.items.entries()) {
    if (item.id === newest.items[0]?.id) return index
    if (item.kind === 'tool' && item.status === 'running') break
  }
  return null
}

/** An item carries only the start of a long message, of which the reader may have more. */
function stillHeard(streamed: Timeline['streamed'], items: TimelineItem[]): Timeline['streamed'] {
  const kept = new Map(Object.entries(streamed))
  for (const item of items) {
    const isLong = 'length' in item && item.length > item.text.length
    if (!(isLong && kept.get(item.id)?.startsWith(item.text))) kept.delete(item.id)
  }
  return Object.fromEntries(kept)
}

export function withNewestPage(held: Timeline | undefined, page: TimelinePage): Timeline {
  if (!held) return { ...page, streamed: {}, seams: [] }
  const { seams } = held
  const fresh = { ...page, streamed: stillHeard(held.streamed, page.items), seams }
  const join = page.before === null ? null : findJoin(held, page)
  if (join === null) return fresh
  return { ...withOlderPage(fresh, { ...held, items: held.items.slice(0, join) }), seams }
}

export function withItems(timeline: Timeline, changed: TimelineItem[]): Timeline {
  const items = new Map(timeline.items.map((item) => [item.id, item]))
  const heldSince = (timeline.before !== null && timeline.items[0]?.at) || 0
  for (const item of changed) {
    // A call can end long after its page has left the newest, and that page will bring it.
    const isFarAbove = item.kind === 'tool' && item.status !== 'running' && item.at < heldSince
    if (items.has(item.id) || !isFarAbove) items.set(item.id, item)
  }
  const streamed = stillHeard(timeline.streamed, changed)
  return { ...timeline, items: [...items.values()], streamed }
}

export function withStreamedText(
  timeline: Timeline,
  { itemId, offset, text }: Omit<EventData<'timeline.streamed'>, 'sessionId'>,
): Timeline {
  const textOfItem = () => {
    const item = timeline.items.find(({ id }) => id === itemId)
    return item && 'length' in item ? item.text : undefined
  }
  const held = timeline.streamed[itemId] ?? textOfItem()
  const fits = held !== undefined && offset <= held.length && offset + text.length > held.length
  if (!fits) return timeline
  return { ...timeline, streamed: { ...timeline.streamed, [itemId]: held.slice(0, offset) + text } }
}
