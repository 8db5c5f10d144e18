import { fork } from 'node:child_process'
import { once } from 'node:events'
import { openSync, renameSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { fileProblem, Problem } from '../problem'
import { settingsAsEnv, type Settings } from '../settings'
import { ensurePrivateFolder } from '../storage/private-folder'
import { readStatus } from './client'
import { failureSchema, statusSchema, type Status } from './messages'

const MAX_LOG_BYTES = 1_000_000

/** Runs `start --foreground` apart from this terminal, and waits for it to listen or fail. */
export async function startInBackground(settings: Settings): Promise<Status> {
  ensurePrivateFolder(settings.stateFolder)
  const logPath = join(settings.stateFolder, 'helper.log')
  const logFile = openLog(logPath)
  const child = fork(process.argv[1] ?? '', ['start', '--foreground'], {
    cwd: '/',
    env: { ...process.env, ...settingsAsEnv(settings) },
    detached: true,
    stdio: ['ignore', 'ignore', logFile, 'ipc'],
  })
  const [word]: unknown[] = await Promise.race([once(child, 'message'), once(child, 'disconnect')])
  if (child.connected) child.disconnect()
  child.unref()

  // A start that lost to another one at the same moment has a running helper all the same.
  const status = statusSchema.safeParse(word).data ?? (await readStatus(settings))
  if (status) return status
  const failure = failureSchema.safeParse(word).data
  throw new Problem(failure?.problem ?? `The helper stopped while starting. See ${logPath}.`)
}

/** The child's half: does nothing unless `startInBackground` made this process. */
export function reportToStarter(word: Status | { problem: string }): void {
  if (process.connected) process.send?.(word)
}

function openLog(path: string): number {
  try {
    const size = statSync(path, { throwIfNoEntry: false })?.size ?? 0
    if (size > MAX_LOG_BYTES) renameSync(path, `${path}.old`)
    return openSync(path, 'a', 0o600)
  } catch (error) {
    throw fileProblem('write', path, error)
  }
}
