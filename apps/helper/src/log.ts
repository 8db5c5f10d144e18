import { copyFileSync, statSync, truncateSync } from 'node:fs'
import { join } from 'node:path'
import { errorCode } from './problem'

export const MAX_LOG_BYTES = 1_000_000

export const logPathIn = (stateFolder: string) => join(stateFolder, 'helper.log')

let boundedPath: string | null = null

/** A background helper's stderr appends to this file, for months on end. */
export function boundLogFile(path: string): void {
  boundedPath = path
}

/** Copies and empties the file, since stderr would follow it through a rename. */
function rotateIfFull(path: string): void {
  try {
    if (statSync(path).size < MAX_LOG_BYTES) return
    copyFileSync(path, `${path}.old`)
    truncateSync(path)
  } catch {
    // A helper in the foreground has no such file, and on a full disk it can't grow.
  }
}

/** Never give it a command, a message or code. */
export function log(line: string): void {
  if (boundedPath) rotateIfFull(boundedPath)
  console.error(`${new Date().toISOString()} ${line}`)
}

/** Leaves the error's message out, since it may quote what an agent or the user wrote. */
export function logFault(activity: string, error: unknown): void {
  if (!(error instanceof Error)) return log(`Failed while ${activity}`)
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? []
  log([`Failed while ${activity}: ${errorCode(error) ?? error.name}`, ...frames].join('\n'))
}
