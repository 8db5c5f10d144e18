import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import {
  anApproval,
  aSession,
  FakeComputer,
  launch,
  pairedDevice,
  pass,
  press,
} from '../../../dev/fake-link'
import { App } from './App'

jest.useFakeTimers()

const enter = (...states) =>
  act(async () => {
    const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change')
    for (const state of states) listeners.forEach(([, listener]) => listener(state))
  })

const silenceReact = () => jest.spyOn(console, 'error').mockImplementation(() => {})

test('a return from the background reconnects, and a biometric prompt does not', async () => {
  const device = await pairedDevice(new FakeComputer())
  AppState.addEventListener.mockClear()
  await launch(<App device={device} />)
  const open = jest.spyOn(device.linkOpener, 'open')

  await enter('inactive', 'active')
  expect(open).not.toHaveBeenCalled()
  await enter('inactive', 'background', 'inactive', 'active')
  expect(open).toHaveBeenCalledTimes(1)
})

test('unreadable machines are reported and kept', async () => {
  const device = await pairedDevice(new FakeComputer())
  device.values.set('machines', '{"version":1,')
  await launch(<App device={device} />)

  expect(screen.getByText(/couldn't read your paired computers/)).toBeVisible()
  await press('Dismiss')
  expect(screen.queryByText(/couldn't read/)).toBeNull()
  expect(device.values.get('machines')).toBe('{"version":1,')
})

test('a store that will not open can be tried again', async () => {
  const errors = silenceReact()
  const device = await pairedDevice(new FakeComputer())
  jest.spyOn(device, 'openStore').mockRejectedValueOnce(new Error('locked'))
  await launch(<App device={device} />)
  await press('Try again')

  expect(screen.getByText(/^Connected/)).toBeVisible()
  errors.mockRestore()
})

test('a locked vault is tried again, and is not taken for an unpairing', async () => {
  const device = await pairedDevice(new FakeComputer())
  jest.spyOn(device.keyVault, 'read').mockRejectedValueOnce(new Error('locked'))
  await launch(<App device={device} />)
  expect(screen.getByText(/can't read its keys just now/)).toBeVisible()

  await pass(3000)
  expect(screen.getByText(/^Connected/)).toBeVisible()
})

test('a machine whose key is gone asks to be paired again', async () => {
  const device = await pairedDevice(new FakeComputer())
  device.secrets.clear()
  await launch(<App device={device} />)

  expect(screen.getByRole('button', { name: 'Pair again' })).toBeVisible()
})

test('a row that cannot be drawn leaves the others standing', async () => {
  const errors = silenceReact()
  const sessions = [aSession({ id: 'broken', notice: {} }), aSession({ agent: 'codex' })]
  await launch(<App device={await pairedDevice(new FakeComputer({ sessions }))} />)

  expect(screen.getByText(/can't be shown here/)).toBeVisible()
  expect(screen.getByRole('button', { name: /Codex/ })).toBeVisible()
  errors.mockRestore()
})

test('a card that cannot be drawn leaves its session and the next card standing', async () => {
  const errors = silenceReact()
  const approvals = [anApproval({ id: 'broken' }, { denyEffect: {} }), anApproval()]
  const computer = new FakeComputer({ sessions: [aSession()], approvals })
  await launch(<App device={await pairedDevice(computer)} />)
  await press(/Claude Code/)

  expect(screen.getByText(/can't be shown here/)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Allow' })).toBeVisible()
  expect(screen.getByLabelText('Message Claude Code')).toBeVisible()
  errors.mockRestore()
})
