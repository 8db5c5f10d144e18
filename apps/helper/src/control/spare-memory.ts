import { Session } from 'node:inspector'
import { performance } from 'node:perf_hooks'

const CHECK_MS = 10_000
const SPARE_BYTES = 4 * 1024 * 1024
const MAX_IDLE_UTILIZATION = 0.01

/**
 * V8 keeps the 40 MB or more that a busy spell needed until its next collection, which an idle
 * helper may not reach for hours. The session is inside this process, and opens no port.
 */
export function returnSpareMemoryWhenIdle(): void {
  let restingBytes = process.memoryUsage.rss()
  let lastCheck = performance.eventLoopUtilization()
  setInterval(() => {
    const isIdle = performance.eventLoopUtilization(lastCheck).utilization < MAX_IDLE_UTILIZATION
    lastCheck = performance.eventLoopUtilization()
    if (!isIdle || process.memoryUsage.rss() < restingBytes + SPARE_BYTES) return
    const session = new Session()
    session.connect()
    session.post('HeapProfiler.collectGarbage', () => {
      restingBytes = process.memoryUsage.rss()
      setImmediate(() => session.disconnect())
    })
  }, CHECK_MS).unref()
}
