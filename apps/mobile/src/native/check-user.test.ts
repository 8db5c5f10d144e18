import { NativeModules } from 'react-native'
import { isPasscodeAuthAvailable } from 'react-native-keychain'

jest.mock('react-native-keychain', () => ({ isPasscodeAuthAvailable: jest.fn() }))

const simplePrompt = jest.fn()
NativeModules.ReactNativeBiometrics = { simplePrompt }
const { checkUser } = require('./check-user')

test('passes on success, with the passcode on offer', async () => {
  simplePrompt.mockResolvedValue({ success: true })

  expect(await checkUser('Allow this command')).toBe('passed')
  expect(simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Allow this command', allowDeviceCredentials: true }),
  )
})

test('fails when the user cancels', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' })

  expect(await checkUser('Allow')).toBe('failed')
})

test('fails on a lock-out', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'))
  isPasscodeAuthAvailable.mockResolvedValue(true)

  expect(await checkUser('Allow')).toBe('failed')
})

test('is unavailable only when the phone is known to have no lock', async () => {
  simplePrompt.mockRejectedValue(new Error('No PIN, pattern, or password set.'))

  isPasscodeAuthAvailable.mockResolvedValue(false)
  expect(await checkUser('Allow')).toBe('unavailable')

  isPasscodeAuthAvailable.mockRejectedValue(new Error('E_INTERNAL_ERROR'))
  expect(await checkUser('Allow')).toBe('failed')
})
