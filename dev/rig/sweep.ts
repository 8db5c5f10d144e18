import { execFile } from 'node:child_process'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { waitUntil } from './wait'

type Row = { pid: number; parent: number; group: number; command: string }

async function listLiveProcesses(): Promise<Row[]> {
  const { stdout } = await promisify(execFile)(
    '/bin/ps',
    ['-A', '-ww', '-o', 'pid=', '-o', 'ppid=', '-o', 'pgid=', '-o', 'stat=', '-o', 'command='],
    { maxBuffer: Infinity },
  )
  return [...stdout.matchAll(/^ *(\d+) +(\d+) +(\d+) +[^Z\s]\S* +(.*)$/gm)].map((match) => ({
    pid: Number(match[1]),
    parent: Number(match[2]),
    group: Number(match[3]),
    command: match[4] ?? '',
  }))
}

/** A process that has ended already is as good as a signalled one. */
export function signalProcess(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal)
  } catch {
    // It is gone.
  }
}

/**
 * Ends what was started on the computer in `root`, and removes its folders. That is the children
 * noted in `pids/`, whatever detached itself after starting from the computer's own `bin/`, and
 * the descendants of both.
 */
export async function sweep(root: string, ...otherFolders: string[]): Promise<void> {
  const children = (await readdir(join(root, 'pids')).catch(() => [])).map(Number)
  const ownPrograms = [`${root}/bin/`, `node ${root}/bin/`, `${process.execPath} ${root}/bin/`]
  const frozen = new Set<number>()
  const isOurs = (row: Row) =>
    children.includes(row.group) ||
    frozen.has(row.parent) ||
    frozen.has(row.group) ||
    ownPrograms.some((start) => row.command.startsWith(start))

  // Killing a parent would orphan its children out of sight, so all are frozen before any dies.
  for (let known = -1; known < frozen.size;) {
    known = frozen.size
    for (const row of await listLiveProcesses()) {
      if (frozen.has(row.pid) || !isOurs(row)) continue
      signalProcess(row.pid, 'SIGSTOP')
      frozen.add(row.pid)
    }
  }
  for (const pid of frozen) signalProcess(pid, 'SIGKILL')
  await waitUntil(
    async () => !(await listLiveProcesses()).some((row) => frozen.has(row.pid)),
    `the processes of ${root} to end`,
  )
  for (const folder of [...otherFolders, root]) {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 })
  }
}
