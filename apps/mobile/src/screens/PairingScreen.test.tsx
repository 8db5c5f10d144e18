import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  createFakeDevice,
  FakeComputer,
  launch,
  pairedDevice,
  press,
} from '../../../../dev/fake-link'
import { App } from '../App'
import { faults } from '../services/link/faults'
import { renameMachine, useMachineStore } from '../stores/machines'

jest.useFakeTimers()

const qrOf = ({ address, id, code }) => JSON.stringify({ ...address, fingerprint: id, code })

async function openPairing(device) {
  await launch(<App device={device} />)
  await press('Pair a computer')
}

async function type(address, code) {
  fireEvent.changeText(screen.getByLabelText('Address'), address)
  fireEvent.changeText(screen.getByLabelText('Pairing code'), code)
  await press('Pair')
}

function expectNothingStored(device) {
  expect([...device.secrets.keys()]).toEqual([])
  expect(device.values.has('machines')).toBe(false)
}

test('a typed address and code pair, and the key goes to the vault alone', async () => {
  const computer = new FakeComputer()
  const device = createFakeDevice([computer])
  await openPairing(device)
  await type(' WS://Studio.test ', '123 456')

  expect(screen.getByText('0 sessions on 1 computer')).toBeVisible()
  expect([...device.secrets.values()]).toEqual(['secret'])
  expect([...device.values.values()].join()).not.toContain('secret')
})

test.each([
  ['a wrong code', 'studio.test', '654321', null, /^Wrong code/],
  ['a short code', 'studio.test', '1234', null, /has six digits/],
  ['no address', '', '123456', null, /^Enter the computer.s address/],
  ['an unreachable address', 'nowhere.test', '123456', null, /reach the computer at nowhere/],
  ['an incompatible helper', 'studio.test', '123456', faults.incompatible(0), /Update the helper/],
  ['an expired code', 'studio.test', '123456', faults.noCode('code_expired'), /has expired/],
])('%s gets its own message and stores nothing', async (_, address, code, fault, message) => {
  const computer = Object.assign(new FakeComputer(), { fault })
  const device = createFakeDevice([computer])
  await openPairing(device)
  await type(address, code)

  expect(await screen.findByText(message)).toBeVisible()
  expect(screen.getByLabelText('Address')).toHaveDisplayValue(address)
  expectNothingStored(device)
})

test('a vault that takes no key leaves no machine', async () => {
  const device = createFakeDevice([new FakeComputer()])
  device.keyVault.write = () => Promise.reject(new Error('locked'))
  await openPairing(device)
  await type('studio.test', '123456')

  expect(screen.getByText(/couldn't store its key/)).toBeVisible()
  expectNothingStored(device)
})

test('the camera stays on after a foreign QR code, and a repeated one pairs once', async () => {
  const computer = new FakeComputer()
  const device = createFakeDevice([computer])
  const pair = jest.spyOn(device.linkOpener, 'pair')
  await openPairing(device)
  await press('Scan the code')

  act(() => device.camera.onScan('WIFI:S:cafe;;'))
  expect(screen.getByText(/isn.t a Farnod pairing code/)).toBeVisible()

  await act(async () => {
    device.camera.onScan(qrOf(computer))
    device.camera.onScan(qrOf(computer))
  })
  expect(pair).toHaveBeenCalledTimes(1)
  expect(device.camera).toBeNull()
  expect(screen.getByText('0 sessions on 1 computer')).toBeVisible()
})

test('leaving the screen gives up the attempt', async () => {
  const device = createFakeDevice([])
  const pair = jest.spyOn(device.linkOpener, 'pair').mockReturnValue(new Promise(() => {}))
  await openPairing(device)
  await type('studio.test', '123456')
  await press('Back')

  expect(pair.mock.calls[0][1].aborted).toBe(true)
})

test('a known fingerprint updates its record and keeps its name', async () => {
  const computer = new FakeComputer()
  const device = await pairedDevice(computer)
  await openPairing(device)
  act(() => renameMachine(computer.id, 'Attic'))
  computer.address = { host: 'moved.test', port: 9000 }
  await type('moved.test:9000', '123-456')

  expect(Object.values(useMachineStore.getState())).toEqual([
    expect.objectContaining({ name: 'Attic', address: computer.address }),
  ])
})
