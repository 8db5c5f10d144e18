import { jest } from '@jest/globals'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { AppProviders } from '../../apps/mobile/src/AppProviders'
import { startRuntime } from '../../apps/mobile/src/start-runtime'
import { pairMachine } from '../../apps/mobile/src/stores/machines'
import type { FakeComputer } from './fake-computer'
import { createFakeDevice, type FakeDevice } from './fake-device'

/** A device that was paired with these computers in an earlier launch. */
export async function pairedDevice(...computers: FakeComputer[]): Promise<FakeDevice> {
  const device = createFakeDevice(computers)
  const { runtime, stop } = startRuntime(device, device.store)
  for (const { address, code } of computers) {
    const input = { addresses: [address], code, fingerprint: null }
    await pairMachine(runtime, input, new AbortController().signal)
  }
  stop()
  return device
}

/** Renders `<App>` or anything else, and lets the stores load and the links open. */
export async function launch(app: ReactElement) {
  render(app)
  await act(async () => {})
}

/** Renders one component inside all of the app's providers. */
export function launchPart(device: FakeDevice, part: ReactElement) {
  return launch(<AppProviders device={device}>{part}</AppProviders>)
}

export function press(name: string | RegExp) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })))
}

/** Lets time pass under `jest.useFakeTimers()`. */
export function pass(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds))
}
