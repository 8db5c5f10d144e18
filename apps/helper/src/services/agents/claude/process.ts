import { execFile, spawnSync } from 'node:child_process'
import { promisify } from 'node:util'
import { runTmux, type Pane } from '../../tmux/pane'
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

/**
 * An editor that was opened from a pane hands that pane's variables on to its own terminals, whose
 * keys tmux never sees. False also when tmux or ps can't tell.
 */
export async function runsOutside(pane: Pane, pid: number): Promise<boolean> {
  const [panePid, table] = await Promise.all([
    runTmux(pane.socket, ['display-message', '-p', '-t', pane.id, '#{pane_pid}']),
    promisify(execFile)('ps', ['-A', '-o', 'pid=', '-o', 'ppid=']).then(({ stdout }) => stdout),
  ]).catch(() => [])
  const rows = [...(table ?? '').matchAll(/(\d+) +(\d+)/g)]
  const parents = new Map(rows.map(([, child, parent]) => [Number(child), Number(parent)]))
  for (let id: number | undefined = pid; id; id = parents.get(id)) {
    if (id === Number(panePid)) return false
  }
  return parents.has(pid)
}
