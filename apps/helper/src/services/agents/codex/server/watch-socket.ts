import { existsSync, lstatSync, readlinkSync, watch, type FSWatcher } from 'node:fs'
import { basename, dirname, resolve } from 'node:path'

/** Watches the deepest folder that exists on the way to a path, for the next step or its own end. */
function watchTowards(path: string, onChange: () => void): FSWatcher {
  const folder = dirname(path)
  if (!existsSync(folder)) {
    const watcher = watchTowards(folder, onChange)
    if (existsSync(folder)) setImmediate(onChange)
    return watcher
  }
  const names = [null, basename(path), basename(folder)]
  return watch(folder, { persistent: false }, (_change, name) => {
    if (names.includes(name)) onChange()
  }).on('error', onChange)
}

/**
 * Calls back when the socket may have appeared, and gives the way to stop, or null where the system
 * won't watch. A new server keeps the link that a killed one left, so its target is watched too.
 */
export function watchSocket(link: string, onChange: () => void): (() => void) | null {
  const watchers: FSWatcher[] = []
  const stop = () => watchers.forEach((watcher) => watcher.close())
  try {
    watchers.push(watchTowards(link, onChange))
    if (lstatSync(link, { throwIfNoEntry: false })?.isSymbolicLink()) {
      watchers.push(watchTowards(resolve(dirname(link), readlinkSync(link)), onChange))
    }
    return stop
  } catch {
    stop()
    return null
  }
}
