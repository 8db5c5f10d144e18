import { execFile } from 'node:child_process'
import { readdir, readFile, readlink } from 'node:fs/promises'
import { promisify } from 'node:util'
import { coalesce } from '../../../../coalesce'

const LSOF_TIMEOUT_MS = 5000
const LISTENING = '0A'

const readOrEmpty = (path: string) => readFile(path, 'utf8').catch(() => '')
const linkOrEmpty = (path: string) => readlink(path).catch(() => '')

/** The port of each listening socket, by the name that a process's descriptor gives it. */
async function listeningPorts(): Promise<Map<string, number>> {
  const rows = (await readOrEmpty('/proc/net/tcp'))
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , , state]) => state === LISTENING)
  const portOf = (address = '') => Number.parseInt(address.slice(-4), 16)
  return new Map(rows.map((columns) => [`socket:[${columns[9]}]`, portOf(columns[1])]))
}

/** It crosses every process that has a terminal, so sessions that ask together share it. */
const ttysFromProc = coalesce(async () => {
  const ports = await listeningPorts()
  const ttys = new Map<number, string>()
  const pids = (await readdir('/proc')).filter((name) => /^\d+$/.test(name))
  const inputs = await Promise.all(pids.map((pid) => linkOrEmpty(`/proc/${pid}/fd/0`)))
  for (const [index, tty] of inputs.entries()) {
    if (!tty.startsWith('/dev/pts/')) continue
    const folder = `/proc/${pids[index]}/fd`
    const descriptors = await readdir(folder).catch(() => [])
    const files = await Promise.all(descriptors.map((name) => linkOrEmpty(`${folder}/${name}`)))
    for (const port of files.flatMap((file) => ports.get(file) ?? [])) {
      if (!ttys.has(port)) ttys.set(port, tty)
    }
  }
  return ttys
})

/** macOS ships lsof in a folder that a service's PATH may lack. */
export async function ttyFromLsof(port: number, lsof = '/usr/sbin/lsof'): Promise<string | null> {
  const field = async (letter: string, filters: string[]) => {
    const args = ['-nP', '-a', ...filters, `-F${letter}`]
    const run = promisify(execFile)(lsof, args, { timeout: LSOF_TIMEOUT_MS })
    const lines = (await run.catch(() => null))?.stdout.split('\n')
    return lines?.find((line) => line.startsWith(letter))?.slice(1) ?? null
  }
  const pid = await field('p', [`-iTCP:${port}`, '-sTCP:LISTEN'])
  return pid && field('n', ['-p', pid, '-d', '0'])
}

/** The terminal of the process that listens on a port. */
export async function listenerTty(port: number): Promise<string | null> {
  return process.platform === 'darwin'
    ? ttyFromLsof(port)
    : ((await ttysFromProc()).get(port) ?? null)
}
