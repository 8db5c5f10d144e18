import { AppState } from 'react-native'
import { faults } from './faults'
import { retryAfterNetworkPrompt } from './network-prompt'

jest.useFakeTimers()

const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds)

function enter(state) {
  AppState.currentState = state
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
}

function failOnce(fault) {
  const attempt = jest.fn().mockRejectedValueOnce(fault).mockResolvedValue('paired')
  return { attempt, outcome: retryAfterNetworkPrompt(attempt).catch(({ code }) => code) }
}

test.each([
  ['is made again once the prompt is answered', faults.unreachable(), 'paired'],
  ['with a wrong code uses up no second try', faults.wrongCode(), 'wrong_code'],
])('an attempt under the local-network prompt %s', async (_, fault, expected) => {
  const { attempt, outcome } = failOnce(fault)
  await pass(200)
  enter('inactive')
  await pass(60_000)
  expect(attempt).toHaveBeenCalledTimes(1)

  enter('active')
  expect(await outcome).toBe(expected)
})

test('with no prompt, an unreachable computer is reported', async () => {
  const { outcome } = failOnce(faults.unreachable())
  await pass(500)
  expect(await outcome).toBe('unreachable')
})
