import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import * as z from 'zod/mini'
import { Journal, MAX_SETTLED_ENTRIES } from './journal'

test('keeps every open entry and the newest settled ones, in order, across a restart', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'farnod-journal-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const open = () => new Journal(folder, z.object({ id: z.string() }), ({ id }) => id !== '../open')

  const settled = Array.from({ length: MAX_SETTLED_ENTRIES + 20 }, (_, index) => ({
    id: `${index}`,
  }))
  const journal = open()
  for (const entry of [{ id: '../open' }, ...settled]) journal.save(entry)

  await expect.poll(() => readdirSync(folder).length).toBe(MAX_SETTLED_ENTRIES + 1)
  expect(open().list()).toEqual([{ id: '../open' }, ...settled.slice(20)])
})
