import { act, fireEvent, screen } from '@testing-library/react-native'
import { aSession, FakeComputer, launch, pairedDevice, press } from '../../../../dev/fake-link'
import { App } from '../App'

beforeEach(() => jest.useFakeTimers())

async function openNotifications(changes = {}) {
  const computer = new FakeComputer({ sessions: [aSession()] })
  const device = await pairedDevice(computer)
  await launch(<App device={{ ...device, ...changes }} />)
  fireEvent.press(screen.getByText('Settings'))
  await press(/Notifications/)
  return { computer, relay: device.relay }
}

const toggle = () => screen.getByLabelText('Push for Studio')
const turnOn = () => act(async () => fireEvent(toggle(), 'valueChange', true))

test('a push is worded on the phone, and opens its session', async () => {
  const { computer, relay } = await openNotifications()
  await turnOn()
  expect(relay.registered).toEqual([computer.id])
  act(() => relay.emit({ machineId: computer.id, sessionId: 'session-1', kind: 'approval' }))
  await press(/A session on Studio needs you/)
  expect(screen.getByLabelText('Message Claude Code')).toBeVisible()
})

test('when registering fails, the switch says so and stays off', async () => {
  const { relay } = await openNotifications()
  relay.failing = true
  await turnOn()
  expect(screen.getByText(/Push couldn't be turned on/)).toBeVisible()
  expect(toggle()).toHaveProp('value', false)
})

test('a build with no relay says so, and its switch is off', async () => {
  await openNotifications({ pushRelay: null })
  expect(screen.getByText("Push isn't available in this build")).toBeVisible()
  expect(toggle()).toHaveProp('disabled', true)
  expect(toggle()).toHaveProp('value', false)
})
