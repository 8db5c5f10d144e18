import { execFile } from 'node:child_process'
import { readdir, readFile, readlink } from 'node:fs/promises'
import { promisify } from 'node:util'

const LSOF_TIMEOUT_MS = 5000
const LISTENING = '0A'

const readOrEmpty = (path: string) => readFile(path, 'utf8').catch(() => '')
const linkOrEmpty = (path: string) => readlink(path).catch(() => '')

async function listeningSockets(port: number): Promise<string[]> {
  const suffix = `:${port.toString(16).toUpperCase().padStart(4, '0')}`
  return (await readOrEmpty('/proc/net/tcp'))
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, local, , state]) => local?.endsWith(suffix) && state === LISTENING)
    .map((columns) => `socket:[${columns[9]}]`)
}

async function ttyFromProc(port: number): Promise<string | null> {
  const sockets = await listeningSockets(port)
  if (sockets.length === 0) return null
  const pids = (await readdir('/proc')).filter((name) => /^\d+$/.test(name))
  const inputs = await Promise.all(pids.map((pid) => linkOrEmpty(`/proc/${pid}/fd/0`)))
  for (const [index, tty] of inputs.entries()) {
    if (!tty.startsWith('/dev/pts/')) continue
    const folder = `/proc/${pids[index]}/fd`
    const descriptors = await readdir(folder).catch(() => [])
    const files = await Promise.all(descriptors.map((name) => linkOrEmpty(`${folder}/${name}`)))
    if (files.some((file) => sockets.includes(file))) return tty
  }
  return null
}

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
export function listenerTty(port: number): Promise<string | null> {
  return process.platform === 'darwin' ? ttyFromLsof(port) : ttyFromProc(port)
}
