import { existsSync, lstatSync, readlinkSync, realpathSync } from 'node:fs'
import { basename, dirname, join, resolve } from 'node:path'

const MAX_STEPS = 64

/** Where a write to a path would land, also when the path or a link's target doesn't exist yet. */
export function followLinks(path: string): string | null {
  let head = path
  let tail = ''
  for (let step = 0; step < MAX_STEPS; step++) {
    if (existsSync(head)) return join(realpathSync.native(head), tail)
    if (isLink(head)) {
      head = resolve(realpathSync.native(dirname(head)), readlinkSync(head))
    } else {
      tail = join(basename(head), tail)
      head = dirname(head)
    }
  }
  return null
}

function isLink(path: string): boolean {
  try {
    return lstatSync(path, { throwIfNoEntry: false })?.isSymbolicLink() ?? false
  } catch {
    // It lies in a folder that is closed to us, and so to the agent.
    return false
  }
}
