import { STALE_AFTER_MS } from '@farnod/shared/link'
import { formatDuration } from '@farnod/shared/text'
import type { LinkHealth } from './link-hub'

function describeSilence(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / 1000)
  return `No heartbeat for ${seconds < 60 ? `${seconds} s` : formatDuration(milliseconds)}`
}

/** Why approve, send, stop and take over are off, or null while they are on. `now` is the phone's. */
export function linkBlockReason({ state, heardAt, fault }: LinkHealth, now: number): string | null {
  const silence = heardAt === null ? 0 : now - heardAt
  switch (state) {
    case 'connected':
      // Timers stand still in the background, so the state alone can be out of date.
      return silence < STALE_AFTER_MS ? null : describeSilence(silence)
    case 'stale':
      return describeSilence(Math.max(silence, STALE_AFTER_MS))
    case 'connecting':
      return 'Connecting to the computer'
    case 'unpaired':
      return 'The computer has unpaired this phone'
    case 'offline':
      if (fault?.code === 'wrong_key') return 'A computer with another key answers at this address'
      if (fault?.code === 'incompatible')
        return "The versions of the app and the helper don't match"
      return "Can't reach the computer"
  }
}
