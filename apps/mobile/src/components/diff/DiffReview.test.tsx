import { Refusal, type Diff, type Hunk } from '@farnod/shared/schema'
import { act, screen } from '@testing-library/react-native'
import {
  aSession,
  FakeComputer,
  launchPart,
  pairedDevice,
  pass,
  press,
} from '../../../../../dev/fake-link'
import { DiffReview } from './DiffReview'

const aHunk = (text: string): Hunk => ({
  id: text,
  header: '@@',
  oldStart: 0,
  newStart: 1,
  lines: [{ type: 'add', text, wordSpans: [] }],
})

function aDiff(id: string): Diff {
  const file = { change: 'added', added: 1, removed: 0 } as const
  const files = [
    { ...file, path: 'a.ts', hunks: [aHunk('first file')], next: null },
    { ...file, path: 'b.ts', hunks: [], next: 0 },
  ]
  return {
    id,
    sessionId: 'session-1',
    base: null,
    headMoved: true,
    files,
    note: null,
    at: Date.now(),
  }
}

let computer: FakeComputer

async function open() {
  await launchPart(
    await pairedDevice(computer),
    <DiffReview machineId={computer.id} sessionId="session-1" />,
  )
}

function refuse(...reason: ConstructorParameters<typeof Refusal>) {
  return () => Promise.reject(new Refusal(...reason))
}

beforeEach(() => {
  jest.useFakeTimers()
  computer = new FakeComputer({ sessions: [aSession()] })
  computer.reply('diff.get', () => aDiff('old'))
})

test('a diff that the helper has dropped is read again, and the file still opens', async () => {
  await open()
  computer.reply('diff.get', () => aDiff('new'))
  computer.reply('diff.hunks', ({ diffId }) =>
    diffId === 'new' ? { hunks: [aHunk('second file')], next: null } : refuse('closed', 'Gone.')(),
  )
  await press(/b\.ts/)
  expect(screen.getByText(/second file/)).toBeOnTheScreen()
})

test('what was read stays when the link drops or a refresh fails', async () => {
  await open()
  await act(async () => computer.goOffline())
  expect(screen.getByRole('button', { name: 'Refresh the diff' })).toBeDisabled()
  computer.comeBack()
  await pass(6000)
  computer.reply('diff.get', refuse('failed', 'Git broke.'))
  await press('Refresh the diff')
  expect(screen.getByText('Git broke.')).toBeOnTheScreen()
  expect(screen.getByText(/first file/)).toBeOnTheScreen()
})

test('committed work can be left out, and brought back', async () => {
  computer.reply('diff.get', ({ scope }) =>
    scope === 'session' ? aDiff('all') : { ...aDiff('none'), headMoved: false, files: [] },
  )
  await open()
  await press('Show only uncommitted')
  expect(screen.getByText('No changes')).toBeOnTheScreen()
  await press('Show the whole session')
  expect(screen.getByText(/first file/)).toBeOnTheScreen()
})

test('a folder that is no repository says so', async () => {
  computer.reply('diff.get', refuse('not_offered', 'Not in a repository.'))
  await open()
  expect(screen.getByText('No git repository')).toBeOnTheScreen()
  expect(screen.queryByText('Try again')).toBeNull()
})
