import { execFile, spawnSync } from 'node:child_process'
import { promisify } from 'node:util'
import { coalesce } from '../../../coalesce'
import { listPanes, type Pane } from '../../tmux/pane'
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

const readParents = coalesce(async () => {
  const listing = promisify(execFile)('ps', ['-A', '-o', 'pid=', '-o', 'ppid='])
  const rows = (await listing.catch(() => null))?.stdout.matchAll(/(\d+) +(\d+)/g) ?? []
  return new Map([...rows].map(([, child, parent]) => [Number(child), Number(parent)]))
})

/**
 * An editor that was opened from a pane hands that pane's variables on to its own terminals, whose
 * keys tmux never sees. False also when tmux or ps can't tell.
 */
export async function runsOutside(pane: Pane, pid: number): Promise<boolean> {
  const [panes, parents] = await Promise.all([
    listPanes(pane.socket).catch(() => null),
    readParents(),
  ])
  if (!panes?.length) return false
  const panePid = panes.find(({ id }) => id === pane.id)?.pid
  for (let id: number | undefined = pid; id; id = parents.get(id)) {
    if (id === panePid) return false
  }
  return parents.has(pid)
}
