import type { TimelineItem } from '@farnod/shared/schema'
import type { Phone } from '../../support/phone'

/** Every page of a conversation, oldest first. */
export async function readPages(phone: Phone, sessionId: string) {
  const pages: TimelineItem[][] = []
  let before: string | null = null
  do {
    const query: { sessionId: string; before: string | null } = { sessionId, before }
    const page = await phone.call('timeline.page', query)
    pages.unshift(page.items)
    before = page.before
  } while (before !== null)
  return pages
}

export async function readText(phone: Phone, sessionId: string, itemId: string) {
  const pieces: string[] = []
  for (let offset: number | null = 0; offset !== null;) {
    const query: { sessionId: string; itemId: string; offset: number } = {
      sessionId,
      itemId,
      offset,
    }
    const piece = await phone.call('timeline.text', query)
    pieces.push(piece.text)
    offset = piece.next
  }
  return pieces
}

/** Opens a timeline and keeps it up to date from events alone, as the app does. */
export async function followTimeline(phone: Phone, sessionId: string) {
  const firstEvent = phone.events.length
  const page = await phone.call('timeline.open', { sessionId })
  return () => {
    const items = new Map(page.items.map((item) => [item.id, item]))
    for (const { name, data } of phone.events.slice(firstEvent)) {
      if (name === 'timeline.items') data.items.forEach((item) => items.set(item.id, item))
      if (name !== 'timeline.streamed') continue
      const item = items.get(data.itemId)
      if (item?.kind !== 'message') throw new Error('Text was streamed into no message')
      const text = item.text.slice(0, data.offset) + data.text
      if (text.length > item.length) items.set(item.id, { ...item, text, length: text.length })
    }
    return [...items.values()]
  }
}

/** An item in a line, such as `agent: Done.` or `run done: ls`. */
export function outline(item: TimelineItem): string {
  if (item.kind === 'approval') return item.approval.state.status
  if (item.kind === 'tool') return `${item.action} ${item.status}: ${item.text}`
  return `${item.kind === 'message' ? item.author : item.kind}: ${item.text}`
}
