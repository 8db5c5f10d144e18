import { sessionKey } from '../services/session-key'
import { openTimeline, startTimelines, useTimelineStore } from './timelines'

const ids = { machineId: 'machine', sessionId: 'session' }
const item = (id) => ({ kind: 'system', id })

/** Serves a conversation of letters, two to a page. */
function serve(letters, onPage?) {
  const pageBefore = (end) => ({
    items: [...letters.slice(Math.max(0, end - 2), end)].map(item),
    before: end > 2 ? String(end - 2) : null,
  })
  return {
    async call(_machineId, _name, { before }) {
      if (before) onPage?.()
      return pageBefore(Number(before ?? letters.length))
    },
  }
}

const listeners = {}
const held = () => useTimelineStore.getState()[sessionKey(ids)].items
const shown = () =>
  held()
    .map(({ id }) => id)
    .join('')

beforeEach(async () => {
  startTimelines({ hub: { on: (name, listener) => (listeners[name] = listener) } })
  await openTimeline(serve('abcd'), ids, () => false)
})

test('a reader keeps their place, with all that was missed and all that comes meanwhile', async () => {
  const hub = serve('abcdefghi', () =>
    listeners['timeline.items']('machine', { sessionId: 'session', items: [item('j')] }),
  )
  expect(await openTimeline(hub, ids, () => true)).toEqual({ replaced: false })
  expect(shown()).toBe('cdefghij')
})

test('someone who follows the end gets the newest page at once', async () => {
  expect(await openTimeline(serve('abcdefghi'), ids, () => false)).toEqual({ replaced: true })
  expect(shown()).toBe('hi')
})
