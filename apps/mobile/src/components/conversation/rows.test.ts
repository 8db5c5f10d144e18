import { toRows } from './rows'

test('an open run stays open, under its id, when an older page adds to its start', () => {
  const calls = [...'abc'].map((id) => ({ kind: 'tool', id, action: 'read', status: 'done' }))
  const [{ id }] = toRows(calls.slice(1), [], new Set())
  const [run] = toRows(calls, ['b'], new Set([id]))
  expect(run).toMatchObject({ id, open: true, summary: 'Read 3 files' })
})
