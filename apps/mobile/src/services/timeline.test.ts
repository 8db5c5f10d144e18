import { withItems, withNewestPage, withOlderPage, withStreamedText } from './timeline'

const message = (id, text = id, length = text.length) => ({ kind: 'message', id, text, length })
const page = (ids, before) => ({ items: [...ids].map((id) => message(id)), before })
const held = (ids, before) => withNewestPage(undefined, page(ids, before))
const outline = ({ items, before }) => [items.map(({ id }) => id).join(''), before]

test('a reconnect keeps older pages that its page joins onto, with no double', () => {
  expect(outline(withNewestPage(held('abcd', 'a'), page('cdef', 'c')))).toEqual(['abcdef', 'a'])
})

test('a reconnect drops what would leave a gap, or belongs to another conversation', () => {
  expect(outline(withNewestPage(held('ab', null), page('xy', 'x')))).toEqual(['xy', 'x'])
  expect(outline(withNewestPage(held('ab', null), page('', null)))).toEqual(['', null])
})

test('a reconnect keeps no call as pending that its page leaves out', () => {
  const call = { kind: 'tool', id: 't', status: 'running' }
  const timeline = withItems(held('a', null), [call, message('b')])
  expect(outline(withNewestPage(timeline, page('bc', 'b')))).toEqual(['bc', 'b'])
})

test('a reconnect keeps the part of a long message that was paged in', () => {
  const long = { items: [message('a', 'ab', 4)], before: null }
  const piece = { itemId: 'a', offset: 2, text: 'cd' }
  const read = withStreamedText(withNewestPage(undefined, long), piece)
  expect(withNewestPage(read, long).streamed).toEqual({ a: 'abcd' })
})

test("the end of a call from an unread page doesn't show as the newest item", () => {
  const timeline = withNewestPage(undefined, { items: [{ ...message('a'), at: 5 }], before: 'a' })
  const ended = (id, at) => ({ kind: 'tool', id, at, status: 'done' })
  expect(outline(withItems(timeline, [ended('s', 1), ended('t', 6)]))).toEqual(['at', 'a'])
})

test('an older page adds only what is not held', () => {
  expect(outline(withOlderPage(held('cd', 'c'), page('abc', null)))).toEqual(['abcd', null])
})

test('a changed item keeps its place, and a new one goes last', () => {
  const { items } = withItems(held('ab', null), [message('c'), message('a', 'new')])
  expect(items.map(({ text }) => text)).toEqual(['new', 'b', 'c'])
})

test('streamed text ignores a repeat and a piece beyond a gap, and leaves the items alone', () => {
  const start = held('a', null)
  const pieces = [
    [1, 'bc'],
    [1, 'bc'],
    [2, 'cd'],
    [9, 'z'],
  ]
  const end = pieces.reduce(
    (timeline, [offset, text]) => withStreamedText(timeline, { itemId: 'a', offset, text }),
    start,
  )
  expect(end.streamed).toEqual({ a: 'abcd' })
  expect(end.items).toBe(start.items)
  expect(withItems(end, [message('a', 'ab', 4)]).streamed).toEqual({ a: 'abcd' })
  expect(withItems(end, [message('a', 'final')]).streamed).toEqual({})
})
