import { expect, test } from 'vitest'
import { hasPassedOnItsId } from './process'

test('without /proc, a process that began after its status file is another program', () => {
  const status = { pid: process.pid, procStart: '' }
  expect(hasPassedOnItsId({ ...status, startedAt: Date.now() })).toBe(false)
  expect(hasPassedOnItsId({ ...status, startedAt: Date.parse('2020-01-01') })).toBe(true)
})
