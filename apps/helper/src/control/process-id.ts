import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { logFault } from '../log'
import type { Settings } from '../settings'

// The file only names a helper that hangs. Whether one runs is the control socket's to say.
const pathOf = (settings: Settings) => join(settings.socketFolder, 'helper.pid')

export function noteProcessId(settings: Settings): void {
  try {
    writeFileSync(pathOf(settings), `${process.pid}\n`, { mode: 0o600 })
  } catch (error) {
    logFault('noting the process id', error)
  }
}

export function readProcessId(settings: Settings): number | null {
  try {
    return Number(readFileSync(pathOf(settings), 'utf8')) || null
  } catch {
    return null
  }
}
