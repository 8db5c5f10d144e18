import { AppState } from 'react-native'
import { LinkFault } from './daemon-link'

const PROMPT_SHOWS_WITHIN_MS = 500

function untilActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve()
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return
      subscription.remove()
      resolve()
    })
  })
}

/**
 * iOS fails an app's first connection to the local network, and only then asks the user. The app is
 * inactive under that prompt, so an attempt that failed this way is made once more after it.
 */
export async function retryAfterNetworkPrompt<T>(attempt: () => Promise<T>): Promise<T> {
  let wasPrompted = false
  const subscription = AppState.addEventListener('change', (state) => {
    wasPrompted ||= state === 'inactive'
  })
  try {
    return await attempt()
  } catch (error) {
    if (!(error instanceof LinkFault) || error.code !== 'unreachable') throw error
    await new Promise<void>((resolve) => setTimeout(resolve, PROMPT_SHOWS_WITHIN_MS))
    if (!wasPrompted) throw error
    await untilActive()
    return await attempt()
  } finally {
    subscription.remove()
  }
}
