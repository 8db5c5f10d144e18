import Biometrics from 'react-native-biometrics'
import { isPasscodeAuthAvailable } from 'react-native-keychain'
import type { UserCheckResult } from '../services/device'

const biometrics = new Biometrics({ allowDeviceCredentials: true })

export async function checkUser(reason: string): Promise<UserCheckResult> {
  try {
    // A cancelled prompt resolves too.
    const { success } = await biometrics.simplePrompt({ promptMessage: reason })
    return success ? 'passed' : 'failed'
  } catch {
    // A lock-out and a phone with no lock both reject with translated text and no code.
    const hasLock = await isPasscodeAuthAvailable().catch(() => true)
    return hasLock ? 'failed' : 'unavailable'
  }
}
