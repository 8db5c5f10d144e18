import { spawnSync } from 'node:child_process'
import { readSmallFile } from './files'
import type { Status } from './status'

type Process = Pick<Status, 'pid' | 'procStart' | 'startedAt'>

// Counted in /proc/<pid>/stat from the field after the program's name.
const START_TIME_FIELD = 19

/** Cheap enough to ask every few seconds. Linux also tells a zombie and a reused id. */
export function isRunning({ pid, procStart }: Process): boolean {
  const stat = readSmallFile(`/proc/${pid}/stat`)
  if (stat && /^\d+$/.test(procStart)) {
    const fields = stat.slice(stat.lastIndexOf(')') + 2).split(' ')
    return fields[0] !== 'Z' && fields[START_TIME_FIELD] === procStart
  }
  try {
    return process.kill(pid, 0)
  } catch {
    return false
  }
}

/** A killed session leaves its status file behind, and another program may have its id by now. */
export function hasPassedOnItsId({ pid, procStart, startedAt }: Process): boolean {
  if (process.platform === 'linux' && procStart) return false
  const { stdout } = spawnSync('ps', ['-o', 'lstart=', '-p', String(pid)], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, LC_ALL: 'C', TZ: 'UTC' },
  })
  return Date.parse(`${stdout} UTC`) > startedAt + 1000
}
