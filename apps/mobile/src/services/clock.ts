const TICK_MS = 1000

const listeners = new Set<() => void>()
let timer: ReturnType<typeof setInterval> | undefined
let reading: number | null = null

/** The phone's time. It holds still until the current task ends, so one render sees one time. */
export function readClock(): number {
  if (reading === null) {
    reading = Date.now()
    void Promise.resolve().then(() => (reading = null))
  }
  return reading
}

function tick() {
  reading = null
  listeners.forEach((listener) => listener())
}

/** One timer serves every age on the screen, and runs only while there is one. */
export function onTick(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(tick, TICK_MS)
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) clearInterval(timer)
  }
}
