import { Refusal, type CallParams, type Session } from '@farnod/shared/schema'
import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  anApproval,
  aSession,
  FakeComputer,
  launchPart,
  pairedDevice,
  pass,
  press,
  type FakeDevice,
} from '../../../../../dev/fake-link'
import { faults } from '../../services/link/faults'
import { applyFrame } from '../../services/terminal-screen'
import { Terminal } from './Terminal'

const sessionId = 'session-1'
const FRAME = {
  sessionId,
  frame: 1,
  width: 80,
  height: 2,
  cursor: { x: 0, y: 0, visible: true },
  rows: [],
}

let computer: FakeComputer
let device: FakeDevice

async function open(session: Session = aSession()) {
  computer = new FakeComputer({ sessions: [session] })
  computer.reply('terminal.attach', () => {
    void Promise.resolve().then(() => computer.emit('terminal.data', FRAME))
    return {}
  })
  computer.reply('terminal.control', () => ({}))
  computer.reply('terminal.keys', () => ({}))
  device = await pairedDevice(computer)
  await launchPart(device, <Terminal machineId={computer.id} sessionId={sessionId} />)
}

const field = () => screen.getByLabelText('Terminal input')
const type = (text: string) => act(async () => fireEvent.changeText(field(), text))
const fire = (name: string, nativeEvent: object) =>
  act(async () => fireEvent(field(), name, { nativeEvent }))
const callsTo = (wanted: string) => computer.calls.filter(({ name }) => name === wanted)
const sent = () =>
  callsTo('terminal.keys').map(({ params }) => (params as CallParams<'terminal.keys'>).input)

beforeEach(() => jest.useFakeTimers())

test("a phone's keyboard sends composed text once, with its quotes as typed", async () => {
  await open()
  await press('Take over')
  for (const step of ['n', 'ni', '你', '你“', '你"-', '你"—']) await type(step)
  expect(sent()).toEqual([])
  await fire('keyPress', { key: 'Enter' })
  await fire('submitEditing', { text: field().props.value })
  expect(sent()).toEqual([{ text: '你"--' }, { key: 'Enter' }])
  expect(field()).toHaveDisplayValue('')
})

test('single keys go without Enter, after whatever was typed before them', async () => {
  await open()
  await press('Take over')
  await type('q')
  await press('Type without Enter')
  await type('gi')
  await press('Tab')
  // The first is Android's echo of the emptied field.
  await fire('keyPress', { key: 'Backspace' })
  await pass(100)
  await fire('keyPress', { key: 'Backspace' })
  await press('Ctrl')
  await type('C')
  await press('Up arrow')
  const keys = ['Tab', 'BSpace', 'C-c', 'Up'].map((key) => ({ key }))
  expect(sent()).toEqual([{ text: 'q' }, { text: 'gi' }, ...keys])
})

test('a stale link ends control, and lost text returns to the field without being sent again', async () => {
  await open()
  await press('Take over')
  computer.reply('terminal.keys', () => Promise.reject(faults.lost()))
  await type('make')
  await press('Enter')
  computer.dropHeartbeats()
  await pass(11_000)
  expect(screen.getByRole('button', { name: 'Take over' })).toBeDisabled()
  expect(screen.getByText(/^as of 1\ds ago$/)).toBeOnTheScreen()

  computer.comeBack()
  await pass(6000)
  expect(screen.getByText(/may or may not/)).toBeOnTheScreen()
  await press('Take over')
  expect(field()).toHaveDisplayValue('make')
  expect(sent()).toEqual([{ text: 'make' }, { key: 'Enter' }])
})

test('a phone with no lock cannot take over while any session has a destructive request', async () => {
  await open()
  device.checkUser = async () => 'unavailable'
  const request = anApproval({ tier: 'destructive', sessionId: 'another' })
  await act(async () => computer.emit('approval.opened', request))
  await press('Take over')
  expect(screen.getByText(/this phone has neither/)).toBeOnTheScreen()
  expect(callsTo('terminal.control')).toEqual([])
})

test('a pane that closes ends control and says so', async () => {
  await open()
  await press('Take over')
  computer.reply('terminal.attach', () => Promise.reject(new Refusal('closed', 'It has closed.')))
  await act(async () => computer.emit('terminal.closed', { sessionId }))
  expect(screen.getByText('It has closed.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Take over' })).toBeDisabled()
})

test('control that a new attachment ends is not lost without a word', async () => {
  await open()
  await press('Take over')
  await pass(1000)
  await act(async () => computer.emit('terminal.closed', { sessionId }))
  expect(screen.getByText(/^Your control ended/)).toBeOnTheScreen()
  await press('Take over')
  expect(screen.queryByText(/^Your control ended/)).toBeNull()
})

test("a double tap's second half doesn't undo its first", async () => {
  await open()
  await press('Take over')
  await pass(150)
  await press('Release')
  expect(screen.getByText('You have control')).toBeOnTheScreen()

  await pass(1000)
  await press('Release')
  await pass(150)
  await press('Take over')
  expect(screen.getByText('Read-only')).toBeOnTheScreen()

  await pass(1000)
  await press('Take over')
  expect(field()).toBeOnTheScreen()
})

test('a session outside tmux says why it has no terminal', async () => {
  const terminal = { on: false, reason: 'Not inside tmux.' } as const
  await open(aSession({ capabilities: { ...aSession().capabilities, terminal } }))
  expect(screen.getByText('Not inside tmux.')).toBeOnTheScreen()
  expect(callsTo('terminal.attach')).toEqual([])
})

test('a frame replaces only its own rows', () => {
  const first = applyFrame(null, {
    ...FRAME,
    rows: [
      [0, ['a']],
      [1, ['b']],
    ],
  })
  const second = applyFrame(first, { ...FRAME, rows: [[1, ['c']]] })
  expect(second.rows).toEqual([['a'], ['c']])
  expect(second.rows[0]).toBe(first.rows[0])
})
