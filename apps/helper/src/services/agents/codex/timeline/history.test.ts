import { expect, test } from 'vitest'
import type { Connection } from '../server/connection'
import { ServerError } from '../server/errors'
import { readHistory } from './history'

test('a thread that can be read only in turns pages with no gap, even as it grows', async () => {
  const turn = (id: number, size: number) => ({
    id: `turn${id}`,
    status: 'completed',
    startedAt: 1000 * (id + 1),
    items: Array.from({ length: size }, (_, n) => ({ type: 'plan', id: `${n}`, text: 'Text' })),
  })
  const turns = Array.from({ length: 25 }, (_, id) => turn(id, id % 7 === 0 ? 130 : 2))
  const expected = turns.flatMap(({ id, items }) => items.map((item) => `${id}/${item.id}`))

  async function call(method: string, { cursor, limit }: { cursor?: string; limit: number }) {
    if (method !== 'thread/turns/list') throw new ServerError(-32601, 'not supported yet')
    const end = Number(cursor ?? turns.length)
    const start = Math.max(0, end - limit)
    return { data: turns.slice(start, end).reverse(), nextCursor: start > 0 ? `${start}` : null }
  }
  const connection = { call } as unknown as Connection

  let page = await readHistory(connection, 'thread', null)
  const pages = [page]
  for (let id = 25; id < 40; id++) turns.push(turn(id, 1))
  while (page.earlier) pages.unshift((page = await readHistory(connection, 'thread', page.earlier)))

  expect(pages.flatMap(({ entries }) => entries.map(({ id }) => id))).toEqual(expected)
  expect(Math.max(...pages.map(({ entries }) => entries.length))).toBe(50)
})
