import { Refusal } from '@farnod/shared/schema'
import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  aSession,
  FakeComputer,
  launchPart,
  pairedDevice,
  pass,
  press,
} from '../../../../../dev/fake-link'
import { faults } from '../../services/link/faults'
import { stageComment, stageDraft } from '../../stores/drafts'
import { Conversation } from '../conversation/Conversation'
import { StrandedTexts } from './StrandedTexts'

beforeEach(() => jest.useFakeTimers())

async function showBar(prepare?) {
  const computer = new FakeComputer({ sessions: [aSession({ agent: 'codex' })] })
  computer.reply('timeline.open', () => ({ items: [], before: null }))
  computer.reply('turn.start', ({ id }) => ({ id, at: 1, delivery: { status: 'queued' } }))
  const device = await pairedDevice(computer)
  prepare?.(computer, device)
  await launchPart(
    device,
    <>
      <Conversation machineId={computer.id} sessionId="session-1" />
      <StrandedTexts />
    </>,
  )
  const sent = () =>
    computer.calls.filter(({ name }) => name.startsWith('turn.')).map(({ params }) => params)
  return { computer, device, sent }
}

const field = () => screen.getByLabelText(/^Message /)
const type = (text) => fireEvent.changeText(field(), text)

test('a growing transcript replaces itself at the cursor, and a second dictation adds to it', async () => {
  const { device, sent } = await showBar()
  type('Fix today.')
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } })
  for (const transcripts of [['the', 'the card', 'the cart'], ['and tax']]) {
    await press('Dictate')
    for (const heard of transcripts) act(() => device.dictation.onTranscript(heard))
    await press('Finish dictating')
  }
  expect(field()).toHaveDisplayValue('Fix the cart and tax today.')
  expect(sent()).toEqual([])
})

test("typing ends dictation, and the recognizer's last word doesn't undo the edit", async () => {
  const { device } = await showBar()
  await press('Dictate')
  const { onTranscript } = device.dictation
  act(() => onTranscript('run the tests'))
  type('run the tests twice')
  act(() => onTranscript('Run the tests.'))
  expect(field()).toHaveDisplayValue('run the tests twice')
  expect(device.dictation).toBeNull()
})

test.each([
  ['denied', /allow the microphone/],
  ['unsupported', /can't recognise speech/],
])('the mic is off with a hint when speech is %s', async (fault, hint) => {
  await showBar((_computer, device) => (device.speech.check = async () => fault))
  expect(screen.getByRole('button', { name: 'Dictate' })).toBeDisabled()
  expect(screen.getByText(hint)).toBeVisible()
})

test('a helper that is too old for Codex turns Send off', async () => {
  await showBar((computer) => {
    const hello = computer.hello()
    computer.hello = () => ({ ...hello, version: '0.0.9' })
  })
  type('hello')
  expect(screen.getByRole('button', { name: 'Start turn' })).toBeDisabled()
  expect(screen.getByText('Update the helper on the computer')).toBeVisible()
})

test('a staged comment sets the draft aside, which comes back after the comment is sent', async () => {
  const { computer, sent } = await showBar()
  type('Half a thought')
  const comment = { path: 'a.ts', hunkId: 'h', firstLine: 3, lastLine: 9, excerpt: '+x' }
  act(() => stageComment(computer.id, 'session-1', comment, 'Why this?'))
  await press('Start turn')
  expect(sent()).toMatchObject([{ text: 'Why this?', comment }])
  expect(field()).toHaveDisplayValue('Half a thought')
})

const bringBack = (computer, text) =>
  act(() => stageDraft({ machineId: computer.id, sessionId: 'session-1' }, { text, comment: null }))

test('a double tap on Send leaves the draft that comes back unsent', async () => {
  const { computer, sent } = await showBar()
  type('Delete all of the')
  bringBack(computer, 'Why this?')
  await press('Start turn')
  await pass(200)
  await press('Start turn')
  expect(sent()).toMatchObject([{ text: 'Why this?' }])
  await pass(1000)
  await press('Start turn')
  expect(sent()).toHaveLength(2)
})

test("a message that is put back isn't overwritten by dictation, nor split at the old cursor", async () => {
  const { computer, device } = await showBar()
  await press('Dictate')
  const { onTranscript } = device.dictation
  act(() => onTranscript('and'))
  bringBack(computer, 'Rename the cart.')
  act(() => onTranscript('and then'))
  await press('Commit')
  expect(field()).toHaveDisplayValue('Rename the cart. Commit this work with a clear message.')
  await press('1 other draft')
  expect(field()).toHaveDisplayValue('and')
})

test.each([1, 2, 3])(
  'a kill after write %i of a send loses and doubles nothing',
  async (writes) => {
    const { computer, device, sent } = await showBar()
    type('Once only')
    const { write } = device.store
    device.store.write = (...entry) => void (writes-- > 0 && write(...entry))
    await press('Start turn')
    screen.unmount()
    device.store.write = write

    await launchPart(device, <Conversation machineId={computer.id} sessionId="session-1" />)
    await press(field().props.value ? 'Start turn' : 'Send again')
    expect(sent()).toEqual([sent()[0], sent()[0]])
  },
)

test('a phone too full to store a sent message keeps its draft', async () => {
  const { computer, device } = await showBar()
  type('Keep me')
  const { write } = device.store
  device.store.write = (key, value) => {
    if (key === 'outbox') throw new Error('No space')
    write(key, value)
  }
  await press('Start turn')
  screen.unmount()

  await launchPart(device, <Conversation machineId={computer.id} sessionId="session-1" />)
  expect(field()).toHaveDisplayValue('Keep me')
})

test('a message whose receipt is unreadable settles with no reconnect', async () => {
  await showBar((computer) => {
    computer.reply('turn.start', () => Promise.reject(faults.unreadable('lost')))
    computer.reply('message.receipts', ({ ids }) =>
      ids.map((id) => ({ id, at: 1, delivery: { status: 'queued' } })),
    )
  })
  type('Hello')
  await press('Start turn')
  expect(screen.getByText('Queued')).toBeVisible()
})

test('a refused message shows the reason and is kept', async () => {
  await showBar((computer) =>
    computer.reply('turn.start', () => {
      throw new Refusal('bad_request', 'It would run as a command.')
    }),
  )
  type('/clear')
  await press('Start turn')
  expect(screen.getByText('It would run as a command.')).toBeVisible()
  await press('Put back in the field')
  expect(field()).toHaveDisplayValue('/clear')
})

test('a draft outlives its session', async () => {
  const { computer } = await showBar()
  type('A long plan')
  expect(screen.queryByText('Unsent text')).toBeNull()
  act(() => computer.emit('session.removed', { sessionId: 'session-1' }))
  expect(screen.getByText('A long plan')).toBeVisible()
})
