import { rmSync, writeFileSync } from 'node:fs'
import { appendFile, readdir, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { descendantsOf, listLiveProcesses, signalProcess, type ProcessRow } from './processes'
import { waitUntil } from './wait'

const addNotes = (root: string, list: string, notes: string[]) =>
  appendFile(join(root, list), notes.map((note) => `${note}\n`).join(''))

const readNotes = async (root: string, list: string) =>
  (await readFile(join(root, list), 'utf8').catch(() => '')).split('\n').slice(0, -1)

/** Notes a child for the sweep, until the returned function is called. */
export function noteChild(root: string, pid: number): () => void {
  const note = join(root, 'pids', String(pid))
  writeFileSync(note, '')
  return () => rmSync(note, { force: true })
}

// Nobody tells us when an orphan ends, so its id alone could come to mean another process.
const describe = ({ pid, group, command }: ProcessRow) => `${pid} ${group} ${command}`

/** Notes what runs below a process that is about to be ended, and so to leave orphans. */
export async function noteDescendants(root: string, pid: number): Promise<void> {
  await addNotes(root, 'orphans', (await descendantsOf(pid)).map(describe))
}

/** Notes files that a program made outside the computer's own folders. */
export function noteStrayFiles(root: string, paths: string[]): Promise<void> {
  return addNotes(root, 'strays', paths)
}

/**
 * Ends what was started on the computer in `root`, and removes its folders. That is the processes
 * noted above, whatever detached itself after starting from the computer's own `bin/`, and
 * the descendants of both.
 */
export async function sweep(root: string, ...otherFolders: string[]): Promise<void> {
  const children = (await readdir(join(root, 'pids')).catch(() => [])).map(Number)
  const orphans = await readNotes(root, 'orphans')
  const ownPrograms = [`${root}/bin/`, `node ${root}/bin/`, `${process.execPath} ${root}/bin/`]
  const frozen = new Set<number>()
  const isOurs = (row: ProcessRow) =>
    children.includes(row.group) ||
    orphans.includes(describe(row)) ||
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
  for (const file of await readNotes(root, 'strays')) await rm(file, { force: true })
  for (const folder of [...otherFolders, root]) {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 })
  }
}
