import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { statusOf } from '../../apps/mobile/src/services/request'
import { createAnswerWorld } from './answer-world'

const folder = mkdtempSync(join(tmpdir(), 'farnod-orders-'))
beforeAll(() => void vi.useFakeTimers())
afterAll(() => rmSync(folder, { recursive: true }))

const DELIVERIES = ['reachHelper', 'reachAgent', 'hearAgent', 'reachPhone']
const move = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...DELIVERIES) },
  { weight: 5, arbitrary: fc.constantFrom('allow', 'deny', 'reconnect') },
  {
    weight: 3,
    arbitrary: fc.constantFrom('drop', 'refuseNext', 'restartHelper', 'restartApp', 'wait'),
  },
  { weight: 1, arbitrary: fc.constantFrom('keyboardYes', 'keyboardNo') },
)

test('in any order of events, each answer has its gesture and the card ends as the agent did', async () => {
  const endings = { helper: 0, keyboard: 0, nobody: 0, lostRace: 0 }
  const property = fc.asyncProperty(
    fc.array(move, { maxLength: 50, size: 'max' }),
    async (moves) => {
      const world = createAnswerWorld(mkdtempSync(join(folder, 'state-')))
      async function play(name) {
        // A killed helper's timers die with it.
        if (name === 'restartHelper') vi.clearAllTimers()
        world.moves[name]?.()
        await vi.advanceTimersByTimeAsync(name === 'wait' ? 11_000 : 1)
        expect(world.tally.sent).toBe(world.tally.gestures)
        expect(world.tally.passedOn).toBeLessThanOrEqual(world.tally.sent)
        if (!world.winner()) expect(statusOf(world.card())).not.toMatch(/answered|expired/)
      }

      try {
        for (const name of [...moves, 'reconnect']) await play(name)
        while (!world.isQuiet()) for (const name of DELIVERIES) await play(name)
      } finally {
        world.close()
        vi.clearAllTimers()
      }

      const winner = world.winner()
      endings[winner?.by ?? 'nobody']++
      if (winner?.by === 'keyboard' && world.tally.passedOn > 0) endings.lostRace++
      if (!winner) return void expect(statusOf(world.card())).toBe('pending')
      expect(world.card().state).toMatchObject({
        status: winner.by === 'helper' ? 'answered_app' : 'answered_keyboard',
        outcome: winner.outcome,
      })
    },
  )

  await fc.assert(property, { seed: 20270107, numRuns: 1000 })
  expect(Math.min(...Object.values(endings))).toBeGreaterThan(20)
})
