import { expect, test } from 'vitest'
import { matchCall } from './match-call'

const openedAt = 100_000
const trace = { tool: 'Bash', fingerprint: 'make', openedAt }
const call = (fingerprint, at, decidedAt = null, by = 'unknown') => ({
  tool: 'Bash',
  fingerprint,
  item: { at: openedAt + at },
  decision: decidedAt === null ? null : { at: openedAt + decidedAt, closing: { by } },
})
const match = (calls, age = 0, rivals = []) =>
  calls.indexOf(matchCall(trace, calls, rivals, openedAt + age))

test('a prompt belongs to the equal call that was open when it opened', () => {
  expect(match([call('make', -900, -500), call('ls', -50), call('make', -50)])).toBe(2)
  expect(match([call('make', -50, 4000), call('make', 5000)], 9000)).toBe(0)
})

test('an earlier call doesn’t close a prompt whose own record may still be on its way', () => {
  expect(match([call('make', -900, -100), call('ls', -500, 20)], 100)).toBe(-1)
})

test('in time, a prompt goes to a call that was answered before its hook came', () => {
  expect(match([call('make', -900, -100)], 2500)).toBe(0)
  expect(match([call('make', -9000, -8000)], 2500)).toBe(-1)
})

test('in time, a rewritten input goes to the only open call of its tool', () => {
  expect(match([call('original', -50)], 2500)).toBe(0)
  expect(match([call('original', -50), call('another', -50)], 2500)).toBe(-1)
})

test('a rewritten input goes at once to an answered call that no other prompt could be about', () => {
  const calls = [call('unasked', -50, 10, 'agent'), call('original', -50, 500, 'keyboard')]
  const rival = (at) => ({ tool: 'Bash', openedAt: openedAt + at })
  expect(match(calls, 600)).toBe(1)
  expect(match(calls, 600, [rival(550)])).toBe(1)
  expect(match(calls, 600, [rival(20)])).toBe(-1)
})
