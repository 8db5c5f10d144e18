import { performance } from 'node:perf_hooks'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, onTestFinished, test, vi } from 'vitest'
import { returnSpareMemoryWhenIdle } from './spare-memory'

test('what a busy spell left behind is collected once the process is idle', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization: 0 })
  returnSpareMemoryWhenIdle()

  const spell = [Array.from({ length: 500_000 }, (_, index) => ({ index }))]
  const leftOver = new WeakRef(spell[0])
  await nextTurn()
  spell.pop()
  vi.advanceTimersToNextTimer()
  await expect.poll(() => leftOver.deref() === undefined, { timeout: 5000 }).toBe(true)
})
