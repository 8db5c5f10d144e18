import { act, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import {
  anApproval,
  aSession,
  FakeComputer,
  launch,
  launchPart,
  pairedDevice,
  pass,
  press,
} from '../../../../dev/fake-link'
import { App } from '../App'
import { Age, Text } from '../components/ui'
import { faults } from '../services/link/faults'

jest.useFakeTimers()

const MINUTE = 60_000

function waitingComputer(clockOffset = 0) {
  const at = Date.now() + clockOffset - 38_000
  return new FakeComputer({
    clockOffset,
    sessions: [aSession({ state: 'waiting', updatedAt: at })],
    approvals: [anApproval({ openedAt: at })],
  })
}

async function launchWith(...computers) {
  const device = await pairedDevice(...computers)
  await launch(<App device={device} />)
  return device
}

const row = () => screen.getByRole('button', { name: /Claude Code/ })

test('a row shows its title, agent, state, request, rising wait and age', async () => {
  await launchWith(waitingComputer())

  expect(screen.getByText('1 needs you')).toBeVisible()
  expect(screen.getByRole('tab', { name: 'Home, 1 waiting' })).toBeVisible()
  expect(row()).toHaveTextContent(
    'WriteClaude Code38snpm install zodValidate the checkout formWaiting · updated 38s ago',
  )
  await pass(4 * MINUTE)
  expect(row()).toHaveTextContent(/Claude Code4m.*updated 4m ago/)
})

test('Home follows the events of the computer', async () => {
  const computer = waitingComputer()
  await launchWith(computer)
  act(() => {
    const state = { status: 'answered_keyboard', answeredAt: Date.now(), outcome: 'allow' }
    computer.emit('approval.answered', { id: 'approval-1', state, by: 'keyboard' })
    computer.emit('session.updated', aSession({ state: 'running' }))
  })
  expect(screen.getByText('All clear')).toBeVisible()
  expect(row()).toHaveTextContent(/Running · updated 0s ago/)

  act(() => computer.emit('session.removed', { sessionId: 'session-1' }))
  expect(screen.getByText('No sessions')).toBeVisible()
})

test('events that follow the snapshot at once are not missed', async () => {
  await launchWith(new FakeComputer({ script: [{ name: 'session.updated', data: aSession() }] }))
  expect(row()).toBeVisible()
})

test('a silent link goes stale, then offline, and recovers unaided', async () => {
  const computer = new FakeComputer({ sessions: [aSession()] })
  await launchWith(computer, new FakeComputer({ name: 'Build box' }))
  computer.dropHeartbeats()

  await pass(14_000)
  expect(screen.getByText('No heartbeat for 14 s')).toBeVisible()
  expect(screen.getByText('Stale · 14s')).toBeVisible()
  expect(screen.queryByText('All clear')).toBeNull()

  await pass(3 * MINUTE)
  expect(screen.getByText("Can't reach the computer — last seen 3m ago")).toBeVisible()
  expect(screen.getAllByText(/^Connected/)).toHaveLength(1)
  expect(row()).toBeVisible()

  computer.comeBack()
  await pass(5000)
  expect(screen.getAllByText(/^Connected/)).toHaveLength(2)
})

test.each([10, -10])(
  'cached facts have their true ages with a clock %i minutes off',
  async (skew) => {
    const computer = waitingComputer(skew * MINUTE)
    const device = await launchWith(computer)
    screen.unmount()

    computer.goOffline()
    await pass(2 * MINUTE)
    await launch(<App device={device} />)
    expect(row()).toHaveTextContent(/Claude Code2mnpm install zod/)
    expect(screen.getByText(/last seen 2m ago/)).toBeVisible()
  },
)

test('an unpaired phone is told so, and led to pair again', async () => {
  const computer = waitingComputer()
  await launchWith(computer)
  act(() => computer.goOffline(faults.unpaired()))
  await pass(5000)

  expect(screen.getByText('Unpaired')).toBeVisible()
  await press('Pair again')
  expect(screen.getByLabelText('Pairing code')).toBeVisible()
})

test('a row opens its session, under a header that names project, agent and computer', async () => {
  const notice = 'The helper has lost its tie to Codex.'
  const computer = new FakeComputer({ sessions: [aSession({ agent: 'codex', notice })] })
  await launchWith(computer)
  await press(/Codex/)

  for (const text of ['storefront', 'Codex on Studio', 'Connected · 0s', notice]) {
    expect(screen.getByText(text)).toBeVisible()
  }
  expect(screen.getByRole('tab', { name: 'Conversation' })).toBeSelected()

  act(() => computer.emit('session.removed', { sessionId: 'session-1' }))
  expect(screen.getByText('This session is over')).toBeVisible()
})

test('a tick redraws only the ages that change', async () => {
  const computer = new FakeComputer()
  const redrawn = new Set()
  const age = (id, at) => (
    <Profiler id={id} onRender={() => redrawn.add(id)}>
      <Age machineId={computer.id} at={at} />
    </Profiler>
  )
  await launchPart(
    await pairedDevice(computer),
    <Text>
      {age('young', Date.now())}
      {age('old', Date.now() - 5 * MINUTE)}
    </Text>,
  )
  redrawn.clear()
  await pass(10_000)
  expect([...redrawn]).toEqual(['young'])
})

test('Home is up to date on the way back from a session', async () => {
  const computer = new FakeComputer({ sessions: [aSession()] })
  await launchWith(computer)
  await press(/Claude Code/)
  act(() => computer.emit('approval.opened', anApproval()))
  await press('Back')

  expect(row()).toHaveTextContent(/npm install zod/)
  expect(screen.getByRole('tab', { name: 'Home, 1 waiting' })).toBeVisible()
})
