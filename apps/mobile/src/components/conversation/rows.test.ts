import { anApproval } from '../../../../../dev/fake-link/samples'
import { askedCalls } from './asked-calls'
import { toRows } from './rows'

test('an open run stays open, under its id, when an older page adds to its start', () => {
  const calls = [...'abc'].map((id) => ({ kind: 'tool', id, action: 'read', status: 'done' }))
  const [{ id }] = toRows(calls.slice(1), [], new Set(), new Set())
  const [run] = toRows(calls, ['b'], new Set([id]), new Set())
  expect(run).toMatchObject({ id, open: true, summary: 'Read 3 files' })
})

describe('beside an open request', () => {
  const call = (text, status = 'running') => ({
    kind: 'tool',
    id: text,
    action: 'run',
    status,
    text,
  })
  const said = { kind: 'message', id: 'said', author: 'agent', text: 'Next.' }
  const asking = (command, kind = 'command') => anApproval({ kind }, { command })
  const lines = (items, ...requests) =>
    toRows(items, [], new Set([`run ${items[0].id}`]), askedCalls(items, requests)).map(
      (row) => row.summary ?? row.text,
    )

  test('its own call has no line until it is answered', () => {
    expect(lines([call('rm a')], asking('rm a'))).toEqual([])
    expect(lines([call('ls', 'done'), call('rm a')], asking('rm a'))).toEqual([
      'Ran 1 command',
      'ls',
    ])
    expect(lines([call('rm a')])).toEqual(['1 call pending', 'rm a'])
  })

  test('another pending call keeps its line', () => {
    const calls = [call('rm a'), call('rm b')]
    expect(lines(calls, asking('rm a'))).toEqual(['1 other call pending', 'rm b'])
    expect(lines(calls, asking('rm b'))).toEqual(['1 other call pending', 'rm a'])
    expect(lines([call('rm a')], asking('', 'other'))).toEqual(['1 call pending', 'rm a'])
  })

  test('a request in other words than its call takes no call from before the last message', () => {
    const items = [call('npm start'), said, call('Propose a plan')]
    expect(lines(items, asking('# Steps', 'plan'))).toEqual([
      '1 other call pending',
      'npm start',
      'Next.',
    ])
  })
})
