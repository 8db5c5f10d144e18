import { expect, test } from 'vitest'
import { hidesDialog, judgeByStatus } from './judge'

const held = { phase: 'held', fromSubAgent: false, guarded: false, shown: true, phaseAge: 9000 }
const hidden = { fromSubAgent: true, shown: false }

test.each([
  ['a dialog that still shows', {}, 'waiting', 9000, undefined],
  ['a closed dialog whose record may yet come', {}, 'busy', 100, undefined],
  ['a dialog that closed under a waiting hook', {}, 'busy', 500, 'keyboard'],
  ['a dialog that closed with its hook', { phase: 'cut' }, 'busy', 500, undefined],
  ['the same, when no record comes', { phase: 'cut' }, 'busy', 3000, 'agent'],
  ['a removal that may have timed out', { phase: 'yielded', guarded: true }, 'busy', 3000, 'agent'],
  ['a hidden prompt, when another dialog closes', hidden, 'busy', 9000, undefined],
  ['a hidden prompt of an idle session', hidden, 'idle', 3000, 'agent'],
  ['an answer that left the dialog open', { phase: 'answered' }, 'waiting', 9000, undefined],
  ['an answer after which the dialog closed', { phase: 'answered' }, 'busy', 500, 'unknown'],
])('by the status alone: %s', (_name, standing, status, sinceDialog, by) => {
  expect(judgeByStatus({ ...held, ...standing }, { status, sinceDialog })?.by).toBe(by)
})

test('any hook whose dialog never shows counts as hiding it', () => {
  expect(hidesDialog(held)).toBe(false)
  expect(hidesDialog({ ...held, shown: false, phaseAge: 50 })).toBe(false)
  expect(hidesDialog({ ...held, shown: false })).toBe(true)
})
