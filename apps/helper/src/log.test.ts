import { appendFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { boundLogFile, log, logPathIn, MAX_LOG_BYTES } from './log'

test('the log of a running helper stays small, and keeps its newest lines', () => {
  const folder = mkdtempSync(join(tmpdir(), 'farnod-log-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const path = logPathIn(folder)
  vi.spyOn(console, 'error').mockImplementation((line) => appendFileSync(path, `${line}\n`))

  boundLogFile(path)
  for (let line = 1; line <= 45; line++) log(`#${line}`.padEnd(MAX_LOG_BYTES / 10))

  const linesIn = (name) => readFileSync(join(folder, name), 'utf8').match(/#\d+/g).join('')
  expect(readdirSync(folder).sort().map(linesIn)).toEqual([
    '#41#42#43#44#45',
    '#31#32#33#34#35#36#37#38#39#40',
  ])
})
