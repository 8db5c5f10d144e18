import { HEARTBEAT_INTERVAL_MS, STALE_AFTER_MS } from '@farnod/shared/link'
import type { Emit } from '@farnod/shared/schema'

// Forgetting older ones keeps them stale even if the clock is set back.
const BEATS_KEPT = Math.ceil(STALE_AFTER_MS / HEARTBEAT_INTERVAL_MS)

/** One connection's heartbeats. Its snapshot counts as number 0. */
export function startHeartbeat(emit: Emit, now: () => number) {
  let beat = 0
  const sentAt = new Map([[beat, now()]])
  const timer = setInterval(() => {
    const at = now()
    sentAt.set(++beat, at)
    sentAt.delete(beat - BEATS_KEPT)
    emit('heartbeat', { beat, at })
  }, HEARTBEAT_INTERVAL_MS)

  return {
    isFresh(cited: number | undefined): boolean {
      const at = cited === undefined ? undefined : sentAt.get(cited)
      return at !== undefined && now() - at < STALE_AFTER_MS
    },
    stop: () => clearInterval(timer),
  }
}
