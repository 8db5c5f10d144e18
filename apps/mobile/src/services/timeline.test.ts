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
