import { nameOf, type Verdict } from '../findings'
import type { Place } from '../subject'
import { isHidden } from '../value'
import { isSecretPath } from './secrets'
import { guardAt, zoneOf } from './zones'

/** `add` makes something new and harms nothing that is there. `replace` loses what was there. */
export type Change = 'add' | 'edit' | 'move' | 'replace'

const VERBS: Record<Change, string> = {
  add: 'Creates',
  edit: 'Changes',
  move: 'Moves',
  replace: 'Writes',
}
const SYSTEM_FOLDER = /^\/(private\/)?(etc|usr|bin|sbin|lib|boot|sys|proc|var|opt|System|Library)\b/

export function isDatabase(path: string): boolean {
  return /\.(db|sqlite3?|duckdb|rdb|mdb)$/i.test(path)
}

export function showPath(path: string, { projectRoot, home }: Place): string {
  if (path === home) return 'your home folder'
  if (path === projectRoot) return 'the project'
  if (path.startsWith(`${projectRoot}/`)) {
    const relative = path.slice(projectRoot.length + 1)
    return relative.length === 1 && isHidden(relative) ? 'files' : nameOf(relative)
  }
  return nameOf(`${path}/`.startsWith(`${home}/`) ? `~${path.slice(home.length)}` : path)
}

export function rateChange(path: string, change: Change, place: Place): Verdict | null {
  const name = showPath(path, place)
  const grave = (text: string): Verdict => ({ tier: 'destructive', text })
  switch (zoneOf(path, place)) {
    case 'sink':
      return null
    case 'guard':
      if (change === 'add') return { tier: 'write', text: `Creates ${name}` }
      return grave(`Changes ${guardAt(path, place)}: ${name}`)
    case 'git':
      return grave(`Changes git's own files: ${name}`)
    case 'device':
      return grave(`Writes to the device ${name}`)
    case 'socket':
      return grave('Sends data over a raw connection')
    case 'unknown':
      return grave("Writes to a path that isn't known until it runs")
    case 'outside': {
      const harmless = change === 'add' && !SYSTEM_FOLDER.test(path)
      const text = `${VERBS[change]} ${name}, outside the project`
      return harmless ? { tier: 'write', text } : grave(text)
    }
    case 'work': {
      const irreplaceable = isDatabase(path) || path.endsWith('/.env')
      const lost = change === 'replace' && irreplaceable && path.startsWith(place.projectRoot)
      return lost
        ? grave(`Overwrites ${name}`)
        : { tier: 'write', text: `${VERBS[change]} ${name}` }
    }
  }
}

export function rateRead(path: string, place: Place): Verdict | null {
  if (!isSecretPath(path)) return null
  return { tier: 'write', text: `Reads ${showPath(path, place)}, which may hold secrets` }
}
