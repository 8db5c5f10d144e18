import { expect, test, vi } from 'vitest'
import { coalesce } from './coalesce'

test('callers share a run, but never one that began before they called', async () => {
  const ends = []
  const run = coalesce(() => new Promise((resolve, reject) => ends.push({ resolve, reject })))
  const early = [run(), run()]
  await vi.waitUntil(() => ends.length === 1)
  const late = [run(), run()]

  ends[0].reject(new Error('The first run failed'))
  for (const result of early) await expect(result).rejects.toThrow('The first run failed')
  await vi.waitUntil(() => ends.length === 2)
  ends[1].resolve('second')
  expect(await Promise.all(late)).toEqual(['second', 'second'])
  expect(ends).toHaveLength(2)
})
