import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  anApproval,
  aSession,
  FakeComputer,
  launch,
  pairedDevice,
  pass,
  press,
} from '../../../../dev/fake-link'
import { App } from '../App'

jest.useFakeTimers()

async function openMachine() {
  const computer = new FakeComputer({ sessions: [aSession()], approvals: [anApproval()] })
  const device = await pairedDevice(computer)
  await launch(<App device={device} />)
  await pass(3000)
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))
  await press(/Machines/)
  await press(/Studio/)
  return { computer, device }
}

async function remove() {
  await press('Remove')
  await act(
    async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1)),
  )
}

const keysThatMention = ({ values, secrets }, { id }) =>
  [...values, ...secrets].filter((entry) => entry.join().includes(id)).map(([key]) => key)

test('a new name is checked, tidied and kept across launches', async () => {
  const { device } = await openMachine()
  await press('Rename')
  fireEvent.changeText(screen.getByLabelText('Name'), '   ')
  await press('Save')
  expect(screen.getByText('Enter a name.')).toBeVisible()

  fireEvent.changeText(screen.getByLabelText('Name'), ' Under  the stairs ')
  await press('Save')
  screen.unmount()
  await launch(<App device={device} />)
  expect(screen.getByText('on Under the stairs')).toBeVisible()
})

test('an edited address finds a computer that moved', async () => {
  const { computer } = await openMachine()
  computer.address = { host: 'moved.test', port: 9000 }
  act(() => computer.goOffline())
  computer.comeBack()
  await pass(10_000)
  expect(screen.getByText('Offline')).toBeVisible()

  await press('Edit the address')
  fireEvent.changeText(screen.getByLabelText('Address'), 'moved.test:9000')
  await press('Save')
  expect(screen.getByText(/^Connected/)).toBeVisible()
})

test('removing revokes the phone and leaves nothing of the machine', async () => {
  const { computer, device } = await openMachine()
  expect(keysThatMention(device, computer)).toEqual(expect.arrayContaining(['sessions', 'links']))
  await remove()

  expect(screen.getByText('No computers yet')).toBeVisible()
  expect(screen.queryByText(/farnod unpair/)).toBeNull()
  expect(computer.calls).toContainEqual({ name: 'phone.unpair', params: {} })
  expect(keysThatMention(device, computer)).toEqual([])
})

test.each(['goOffline', 'dropHeartbeats'])(
  'after %s, removing still works, and says what is left to do',
  async (fail) => {
    const { computer, device } = await openMachine()
    act(() => computer[fail]())
    await remove()
    await pass(5000)

    expect(screen.getByText('farnod unpair phone-1')).toBeVisible()
    expect(keysThatMention(device, computer)).toEqual([])
  },
)

test('a key that cannot be deleted keeps its machine listed', async () => {
  const { device } = await openMachine()
  device.keyVault.remove = () => Promise.reject(new Error('locked'))
  await remove()

  expect(screen.getByText(/couldn't delete its key/)).toBeVisible()
})
