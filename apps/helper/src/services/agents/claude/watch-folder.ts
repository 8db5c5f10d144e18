import { watch, type FSWatcher } from 'node:fs'
import { dirname } from 'node:path'
import { statOf } from './files'

const REWATCH_MS = 1000

function nearestFolder(path: string): { path: string; identity: string } {
  const stat = statOf(path)
  if (!stat && path !== dirname(path)) return nearestFolder(dirname(path))
  return { path, identity: `${path} ${stat?.ino} ${stat?.birthtimeMs}` }
}

/**
 * Watches a folder that may not exist yet, or may be deleted and made again.
 * A null name means that anything in it may have changed.
 */
export function watchFolder(folder: string, onChange: (name: string | null) => void): () => void {
  let watcher: FSWatcher | undefined
  let retry: NodeJS.Timeout | undefined

  function stop() {
    watcher?.close()
    clearTimeout(retry)
  }

  function restart() {
    stop()
    start()
    onChange(null)
  }

  function start() {
    const watched = nearestFolder(folder)
    const moved = () => nearestFolder(folder).identity !== watched.identity
    try {
      watcher = watch(watched.path, (event, name) => {
        if (event === 'rename' && moved()) restart()
        else if (watched.path === folder) onChange(name)
      }).on('error', restart)
      if (moved()) retry = setTimeout(restart)
    } catch {
      // The system is out of watches. Each new try also looks for changes.
      retry = setTimeout(restart, REWATCH_MS)
    }
  }

  start()
  return stop
}
