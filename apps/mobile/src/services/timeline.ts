import type { EventData, TimelineItem, TimelinePage } from '@farnod/shared/schema'

/** Streamed text lies apart from the items, so that a new word redraws one message and no list. */
export type Timeline = TimelinePage & { streamed: Record<string, string> }

export function withOlderPage<T extends TimelinePage>(timeline: T, page: TimelinePage): T {
  const known = new Set(timeline.items.map(({ id }) => id))
  const older = page.items.filter(({ id }) => !known.has(id))
  return { ...timeline, items: [...older, ...timeline.items], before: page.before }
}

/** What is held stays only if the page begins within it: otherwise there could be a gap. */
export function withNewestPage(held: Timeline | undefined, page: TimelinePage): Timeline {
  const fresh = { ...page, streamed: {} }
  if (!held || page.before === null) return fresh
  const index = held.items.findIndex(({ id }) => id === page.items[0]?.id)
  if (index < 0) return fresh
  return withOlderPage(fresh, { items: held.items.slice(0, index), before: held.before })
}

export function withItems(timeline: Timeline, changed: TimelineItem[]): Timeline {
  const items = new Map(timeline.items.map((item) => [item.id, item]))
  const streamed = new Map(Object.entries(timeline.streamed))
  for (const item of changed) {
    items.set(item.id, item)
    // An item carries only the start of a long message, of which the reader may have more.
    const heard = streamed.get(item.id) ?? ''
    const continues =
      item.kind === 'message' && item.length > item.text.length && heard.startsWith(item.text)
    if (!continues) streamed.delete(item.id)
  }
  return { ...timeline, items: [...items.values()], streamed: Object.fromEntries(streamed) }
}

export function withStreamedText(
  timeline: Timeline,
  { itemId, offset, text }: Omit<EventData<'timeline.streamed'>, 'sessionId'>,
): Timeline {
  const textOfItem = () => {
    const item = timeline.items.find(({ id }) => id === itemId)
    return item?.kind === 'message' ? item.text : undefined
  }
  const held = timeline.streamed[itemId] ?? textOfItem()
  const fits = held !== undefined && offset <= held.length && offset + text.length > held.length
  if (!fits) return timeline
  return { ...timeline, streamed: { ...timeline.streamed, [itemId]: held.slice(0, offset) + text } }
}
