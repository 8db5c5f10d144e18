import type { UserCheckResult } from '../services/device'
import { linkOf, useLinkStore } from '../stores/links'
import { useDevice } from './use-runtime'

const RECONNECT_WAIT_MS = 2000

/** Android's passcode screen sends the app to the background, which renews its links. */
function linkRenewed(machineId: string): Promise<void> {
  const renewing = () => linkOf(useLinkStore.getState(), machineId).state === 'connecting'
  if (!renewing()) return Promise.resolve()
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer)
      unsubscribe()
      resolve()
    }
    const timer = setTimeout(finish, RECONNECT_WAIT_MS)
    const unsubscribe = useLinkStore.subscribe(() => renewing() || finish())
  })
}

/** Biometrics or the passcode, before an act on this machine. */
export function useUserCheck(machineId: string): (reason: string) => Promise<UserCheckResult> {
  const { checkUser } = useDevice()
  return async (reason) => {
    const result = await checkUser(reason).catch((): UserCheckResult => 'failed')
    if (result === 'passed') await linkRenewed(machineId)
    return result
  }
}
