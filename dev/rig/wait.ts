import { setTimeout as sleep } from 'node:timers/promises'

const TIMEOUT_MS = 45_000
const INTERVAL_MS = 25

type Absent = false | null | undefined

/** Polls until `look` finds something, and returns it. `what` words the failure. */
export async function waitUntil<T>(
  look: () => T | Absent | Promise<T | Absent>,
  what: string | (() => string),
  timeoutMs = TIMEOUT_MS,
): Promise<T> {
  const deadline = Date.now() + timeoutMs
  for (;;) {
    const found = await look()
    if (found !== false && found !== null && found !== undefined) return found
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${typeof what === 'string' ? what : what()}`)
    }
    await sleep(INTERVAL_MS)
  }
}

export type Pattern = string | RegExp

export function matches(text: string, pattern: Pattern): boolean {
  return typeof pattern === 'string' ? text.includes(pattern) : text.search(pattern) >= 0
}
