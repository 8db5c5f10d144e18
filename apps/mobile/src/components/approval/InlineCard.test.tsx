import { Refusal } from '@farnod/shared/schema'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import {
  anApproval,
  aSession,
  FakeComputer,
  launchPart,
  pairedDevice,
  pass,
  press,
} from '../../../../../dev/fake-link'
import { SETTLE_MS } from './layout-shifts'
import { OpenRequests } from './OpenRequests'

jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  useLongPressGesture: (config) => config,
  GestureDetector: ({ children }) => children,
}))

beforeEach(() => {
  jest.useFakeTimers()
  AppState.addEventListener.mockClear()
})

async function showCard(facts, body = {}) {
  const computer = new FakeComputer({
    sessions: [aSession()],
    approvals: [anApproval(facts, body)],
  })
  const device = await pairedDevice(computer)
  const checks = []
  device.checkUser = () => new Promise((resolve) => checks.push(resolve))
  await launchPart(device, <OpenRequests machineId={computer.id} sessionId="session-1" />)
  const answers = () =>
    computer.calls
      .filter(({ name }) => name === 'approval.answer')
      .map(({ params }) => params.optionId)
  return { computer, device, checks, answers }
}

async function showSettledCard(facts, body = {}) {
  const shown = await showCard(facts, body)
  await pass(SETTLE_MS)
  return shown
}

const gesture = (phase) =>
  act(async () => screen.UNSAFE_getByType(GestureDetector).props.gesture[phase]())
async function hold() {
  await gesture('onBegin')
  await gesture('onActivate')
}
const changeAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))

test('a card that has just appeared takes no tap', async () => {
  const { answers } = await showCard({ tier: 'read' })
  await press('Allow')
  expect(answers()).toEqual([])
  await pass(SETTLE_MS)
  await press('Allow')
  expect(answers()).toEqual(['allow'])
})

test('a standing grant on a read takes its own, higher gesture', async () => {
  const grant = { scope: 'For this project', effect: 'allow', input: null }
  const options = [
    { ...grant, id: 'narrow', label: 'Always git log', tier: 'write' },
    { ...grant, id: 'wide', label: 'Always git', tier: 'destructive' },
    { ...grant, id: 'deny', label: 'Deny', scope: null, effect: 'deny', tier: 'read' },
  ]
  const { answers } = await showSettledCard({ tier: 'read' }, { options })
  expect(screen.UNSAFE_getByType(GestureDetector).props.gesture.minDuration).toBe(1500)
  await press(/Always git log/)
  await press('Confirm')
  expect(answers()).toEqual([])
  await pass(SETTLE_MS)
  await press('Confirm')
  expect(answers()).toEqual(['narrow'])
})

test('leaving the app cancels a hold', async () => {
  const { checks } = await showSettledCard({ tier: 'destructive' })
  await gesture('onBegin')
  await changeAppState('inactive')
  await gesture('onActivate')
  expect(checks).toHaveLength(0)
})

test.each(['inactive', 'background'])(
  "the system's own prompt, which makes the app %s, doesn't cancel the check",
  async (state) => {
    const { checks, answers, device } = await showSettledCard({ tier: 'destructive' })
    await hold()
    await changeAppState(state)
    await changeAppState('active')
    await act(async () => checks[0]('passed'))
    expect(answers()).toEqual(['allow'])
    expect(device.haptics).toEqual(['holdStarted', 'holdCompleted', 'success'])
  },
)

test('a check that outlasts a stale link answers nothing, also once the link is back', async () => {
  const { computer, checks, answers } = await showSettledCard({ tier: 'destructive' })
  await hold()
  computer.dropHeartbeats()
  await pass(11_000)
  computer.comeBack()
  await pass(10_000)
  await act(async () => checks[0]('passed'))
  expect(answers()).toEqual([])
  expect(screen.getByRole('button', { name: 'Hold to allow' })).toBeEnabled()
})

test('a check counts for no other request than its own', async () => {
  const { computer, checks, answers } = await showSettledCard({ tier: 'destructive' })
  await hold()
  await act(async () => {
    const state = { status: 'answered_keyboard', outcome: 'deny', answeredAt: Date.now() }
    computer.emit('approval.answered', { id: 'approval-1', by: 'keyboard', state })
    computer.emit('approval.opened', anApproval({ id: 'approval-2', tier: 'destructive' }))
  })
  await pass(SETTLE_MS)
  await act(async () => checks[0]('passed'))
  expect(answers()).toEqual([])
})

test('a check that breaks answers nothing, says so, and can be tried again', async () => {
  const { checks, answers } = await showSettledCard({ tier: 'destructive' })
  await hold()
  await act(async () => checks[0](Promise.reject(new Error('No activity'))))
  expect(answers()).toEqual([])
  expect(screen.getByText(/Nothing was answered/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Hold to allow' })).toBeEnabled()
})

test('a check that hangs leaves Deny on, and counts for nothing after it', async () => {
  const { computer, checks, answers } = await showSettledCard({ tier: 'destructive' })
  computer.reply('approval.answer', () => {
    throw new Refusal('unavailable', 'Not now.')
  })
  await hold()
  await press('Deny')
  await act(async () => checks[0]('passed'))
  expect(answers()).toEqual(['deny'])
})

test("a double tap on Cancel doesn't hit the choice that takes its place", async () => {
  const { answers } = await showSettledCard({ tier: 'write' })
  await press('Allow')
  await press('Cancel')
  await press('Deny')
  expect(answers()).toEqual([])
  await pass(SETTLE_MS)
  await press('Deny')
  expect(answers()).toEqual(['deny'])
})

test('a screen reader waits as long as a hold, confirms, and is checked', async () => {
  const { checks, answers } = await showSettledCard({ tier: 'destructive' })
  fireEvent(screen.getByRole('button', { name: 'Hold to allow' }), 'accessibilityAction')
  await pass(1400)
  await press('Confirm')
  expect(checks).toHaveLength(0)
  await pass(100)
  await press('Confirm')
  expect(answers()).toEqual([])
  await act(async () => checks[0]('passed'))
  expect(answers()).toEqual(['allow'])
})

test('a refusal shows its message and leaves the request open', async () => {
  const { computer } = await showSettledCard({ tier: 'read' })
  computer.reply('approval.answer', () => {
    throw new Refusal('unavailable', 'The agent is not listening.')
  })
  await press('Allow')
  expect(screen.getByText('The agent is not listening.')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Allow' })).toBeEnabled()
})

test('ten seconds without an acknowledgement send the user to the keyboard, and nothing again', async () => {
  const { computer, answers } = await showSettledCard({ tier: 'read' })
  computer.reply('approval.answer', () => new Promise(() => {}))
  await press('Allow')
  await pass(9900)
  expect(screen.getByText('Sending your answer…')).toBeVisible()
  await pass(60_000)
  expect(screen.getByText('Answer at the keyboard')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Open the terminal' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Allow' })).toBeDisabled()
  expect(answers()).toEqual(['allow'])
})

test('a large request offers nothing until all of it has come, then says that it scrolls', async () => {
  const command = `cat <<END\n${'a line of text\n'.repeat(2000)}END\nrm -rf last`
  const { computer } = await showSettledCard({ sessionId: 'another' })
  let deliver
  computer.reply('approval.get', () => new Promise((resolve) => (deliver = resolve)))
  await act(async () => computer.emit('approval.opened', anApproval({ id: 'large', body: null })))
  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull()

  await act(async () => deliver(anApproval({}, { command }).body))
  expect(screen.getByText(/30,025 characters\. Scroll/)).toBeVisible()
  expect(screen.getByText(/rm -rf last$/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Allow' })).toBeVisible()
})

test("a large request that can't be fetched says why, and offers the terminal", async () => {
  const { computer } = await showSettledCard({ sessionId: 'another' })
  computer.reply('approval.get', () => {
    throw new Refusal('too_many', 'The helper is busy.')
  })
  await act(async () => computer.emit('approval.opened', anApproval({ id: 'large', body: null })))
  expect(screen.getByText('The helper is busy.')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Open the terminal' })).toBeEnabled()
})
