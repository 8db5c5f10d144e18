import * as z from 'zod/mini'
import { create } from 'zustand'
import { createStorage } from './storage'

jest.useFakeTimers()

const notes = {
  key: 'notes',
  label: 'your notes',
  version: 1,
  schema: z.object({ text: z.string() }),
  kind: 'user',
}

function setUp(stored = {}) {
  const values = new Map(Object.entries(stored))
  const store = {
    read: (key) => values.get(key) ?? null,
    write: jest.fn((key, value) => values.set(key, value)),
    remove: (key) => values.delete(key),
  }
  const report = jest.fn()
  return { values, store, report, launch: () => createStorage(store, report) }
}

test("the user's text is written at once, with its version", () => {
  const { values, launch } = setUp()
  launch().open(notes).save({ text: 'a' })

  expect(JSON.parse(values.get('notes'))).toEqual({ version: 1, value: { text: 'a' } })
  expect(launch().open(notes).stored).toEqual({ text: 'a' })
})

test('a cache that never stops changing is still written, and seldom', () => {
  const { store, launch } = setUp()
  const slot = launch().open({ ...notes, kind: 'cache' })
  for (let change = 1; change <= 100; change++) {
    slot.save({ text: String(change) })
    jest.advanceTimersByTime(100)
  }

  expect(store.write).toHaveBeenCalledTimes(5)
  expect(launch().open(notes).stored).toEqual({ text: '100' })
})

test('a cache that keeps failing to save is reported once', () => {
  const { store, report, launch } = setUp()
  const slot = launch().open({ ...notes, kind: 'cache' })
  store.write.mockImplementation(() => {
    throw new Error('full')
  })
  for (const text of ['a', 'b', 'c']) {
    slot.save({ text })
    jest.runAllTimers()
  }

  expect(store.write).toHaveBeenCalledTimes(3)
  expect(report).toHaveBeenCalledTimes(1)
})

test.each([
  ['cut short', '{"version":1,"val'],
  ['of a later version', '{"version":2,"value":{"text":"a"}}'],
  ['of another shape', '{"version":1,"value":{"text":7}}'],
])('a value that is %s is reported and kept, and new ones are stored beside it', (_, text) => {
  const { values, report, launch } = setUp({ notes: text })
  const slot = launch().open(notes)
  expect(slot.stored).toBeNull()
  slot.save({ text: 'new' })

  expect(launch().open(notes).stored).toEqual({ text: 'new' })
  expect(values.get('notes')).toBe(text)
  expect(report.mock.calls).toEqual([[expect.stringContaining("couldn't read your notes")]])
})

test('a failed save is reported, and tried again later', () => {
  const { store, report, launch } = setUp()
  const storage = launch()
  store.write.mockImplementationOnce(() => {
    throw new Error('full')
  })

  storage.open(notes).save({ text: 'a' })
  expect(report).toHaveBeenCalledWith(expect.stringContaining("couldn't save your notes"))
  storage.flush()
  expect(launch().open(notes).stored).toEqual({ text: 'a' })
})

test('a bound store is filled at launch, and stored until the storage closes', () => {
  const { launch } = setUp()
  const useNotes = create(() => ({ text: '' }))
  const storage = launch()
  storage.bind(useNotes, notes)
  useNotes.setState({ text: 'kept' })
  storage.close()
  useNotes.setState({ text: 'too late' })

  launch().bind(useNotes, notes)
  expect(useNotes.getState()).toEqual({ text: 'kept' })
})
