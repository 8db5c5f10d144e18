import { readlinkSync, realpathSync } from 'node:fs'
import { basename, dirname, join, resolve } from 'node:path'

const MAX_STEPS = 256

function attempt(look: () => string): string | null {
  try {
    return look()
  } catch {
    return null
  }
}

/** Where a write to a path would land, also when the path or a link's target doesn't exist yet. */
export function followLinks(path: string): string | null {
  let head = path
  let tail = ''
  for (let step = 0; step < MAX_STEPS; step++) {
    const real = attempt(() => realpathSync.native(head))
    if (real !== null) return join(real, tail)
    const target = attempt(() => resolve(realpathSync.native(dirname(head)), readlinkSync(head)))
    if (target === null) tail = join(basename(head), tail)
    head = target ?? dirname(head)
  }
  return null
}
