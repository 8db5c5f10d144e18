import { chmodSync, lstatSync, mkdirSync, statSync } from 'node:fs'
import { fileProblem, Problem } from '../problem'

/** Makes a folder that only this user can enter, and refuses one that another user put there. */
export function ensurePrivateFolder(path: string): void {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 })
  } catch (error) {
    throw fileProblem('create', path, error)
  }
  if ([lstatSync(path), statSync(path)].some(({ uid }) => uid !== process.getuid?.())) {
    throw new Problem(`${path} belongs to another user. Set FARNOD_HOME to a folder of your own.`)
  }
  chmodSync(path, 0o700)
}
