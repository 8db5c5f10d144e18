import { fork } from 'node:child_process'
import { once } from 'node:events'
import { openSync } from 'node:fs'
import * as z from 'zod/mini'
import { logPathIn } from '../log'
import { fileProblem } from '../problem'
import { settingsAsEnv, type Settings } from '../settings'
import { ensurePrivateFolder } from '../storage/private-folder'
import { failureSchema } from './messages'

const startReportSchema = z.union([z.object({ news: z.array(z.string()) }), failureSchema])
type StartReport = z.infer<typeof startReportSchema>

/** Runs `start --foreground` apart from this terminal, and waits for it to listen or fail. */
export async function startInBackground(settings: Settings): Promise<StartReport> {
  ensurePrivateFolder(settings.stateFolder)
  const logPath = logPathIn(settings.stateFolder)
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

  const report = startReportSchema.safeParse(word).data
  return report ?? { problem: `The helper stopped while starting. See ${logPath}.` }
}

/** The child's half: does nothing unless `startInBackground` made this process. */
export function reportToStarter(report: StartReport): void {
  if (process.connected) process.send?.(report)
}

function openLog(path: string): number {
  try {
    return openSync(path, 'a', 0o600)
  } catch (error) {
    throw fileProblem('write', path, error)
  }
}
