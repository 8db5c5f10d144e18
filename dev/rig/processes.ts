import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

export type ProcessRow = { pid: number; parent: number; group: number; command: string }

export async function listLiveProcesses(): Promise<ProcessRow[]> {
  const { stdout } = await promisify(execFile)(
    'ps',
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

export async function descendantsOf(ancestor: number): Promise<ProcessRow[]> {
  const rows = await listLiveProcesses()
  const below = (pid: number): ProcessRow[] =>
    rows.filter(({ parent }) => parent === pid).flatMap((row) => [row, ...below(row.pid)])
  return below(ancestor)
}
