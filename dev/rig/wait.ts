import { setTimeout as sleep } from 'node:timers/promises'

const TIMEOUT_MS = 45_000
const INTERVAL_MS = { first: 25, longest: 200 }

type Absent = false | null | undefined

/** Polls until `look` finds something, and returns it. `what` words the failure. */
export async function waitUntil<T>(
  look: () => T | Absent | Promise<T | Absent>,
  what: string | (() => string),
  timeoutMs = TIMEOUT_MS,
): Promise<T> {
  const deadline = Date.now() + timeoutMs
  // Most looks start a process, so a long wait must not take the CPU from what it waits for.
  for (let interval = INTERVAL_MS.first; ; interval *= 1.2) {
    const found = await look()
    if (found !== false && found !== null && found !== undefined) return found
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${typeof what === 'string' ? what : what()}`)
    }
    await sleep(Math.min(interval, INTERVAL_MS.longest))
  }
}

export type Pattern = string | RegExp

export function matches(text: string, pattern: Pattern): boolean {
  return typeof pattern === 'string' ? text.includes(pattern) : text.search(pattern) >= 0
}
