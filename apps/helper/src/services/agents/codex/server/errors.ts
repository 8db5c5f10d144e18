import { setTimeout as delay } from 'node:timers/promises'
import { Refusal } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import { logFault } from '../../../../log'

export const TIE_CUT = 'The helper has lost its tie to Codex, and is trying to reconnect.'

const MAX_REASON_LENGTH = 300
const RETRY_DELAYS_MS = [20, 60, 200, 600, 2000]

export class TieCut extends Refusal {
  constructor() {
    super('unavailable', TIE_CUT)
  }
}

/** The server's own "no" to a call. */
export class ServerError extends Refusal {
  constructor(
    readonly rpcCode: number,
    reason: string,
  ) {
    super('failed', `Codex refused: ${shorten(reason, MAX_REASON_LENGTH)}`)
  }
}

/** For work that nobody waits on. A cut tie is no fault: the next connection starts afresh. */
export async function attempt(activity: string, work: Promise<unknown>): Promise<void> {
  try {
    await work
  } catch (error) {
    if (!(error instanceof TieCut)) logFault(activity, error)
  }
}

/** The server can announce a thread a moment before it will serve it. */
export async function patiently<Value>(call: () => Promise<Value>): Promise<Value> {
  for (const wait of RETRY_DELAYS_MS) {
    try {
      return await call()
    } catch (error) {
      if (!(error instanceof ServerError)) throw error
      await delay(wait, null, { ref: false })
    }
  }
  return call()
}
