import { chmodSync, existsSync, lstatSync, mkdirSync, statSync } from 'node:fs'
import { fileProblem, Problem } from '../problem'

const STICKY_BIT = 0o1000

/** In a shared place such as /tmp, another user could have made the folder first. */
export function checkFolderIsOurs(path: string): void {
  if (!existsSync(path)) return
  if ([lstatSync(path), statSync(path)].some(({ uid }) => uid !== process.getuid?.())) {
    throw new Problem(`${path} belongs to another user. Set FARNOD_HOME to a folder of your own.`)
  }
  // Root owns /tmp itself, and making that private would break the system.
  if (statSync(path).mode & STICKY_BIT) {
    throw new Problem(`${path} is shared between users. Set FARNOD_HOME to a folder of your own.`)
  }
}

export function ensurePrivateFolder(path: string): void {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 })
  } catch (error) {
    throw fileProblem('create', path, error)
  }
  checkFolderIsOurs(path)
  chmodSync(path, 0o700)
}
