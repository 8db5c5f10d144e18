import { expandHome } from '../../expand-home'
import { rateCommand } from './command'
import { nameOf, type Findings, type Verdict } from './findings'
import { rateTool } from './mcp'
import { rateChange, rateRead, showPath } from './paths/effects'
import { followLinks } from './paths/links'
import { guardAt, resolvePath, zoneOf } from './paths/zones'
import { Unreadable } from './shell/limits'
import type { Action, Place } from './subject'

const MAX_PATH_LENGTH = 4096

/** A path as it is written, and where the links in it lead. */
type Target = { path: string; real: string }

function realOf(path: string): string {
  const real = path.length > MAX_PATH_LENGTH ? null : followLinks(path)
  if (real === null) throw new Unreadable("Names a path that can't be followed")
  return real
}

function locate(given: string, { cwd, home }: Place): Target {
  const path = expandHome(given, home)
  // `link/..` is the parent of the link's target, so links are followed before dots are dropped.
  return {
    real: realOf(path.startsWith('/') ? path : `${cwd}/${path}`),
    path: resolvePath(path, cwd),
  }
}

/** A patch may name hundreds of files, all in one place. */
const realPlaces = new WeakMap<Place, Place>()

function realPlace(place: Place): Place {
  const real = realPlaces.get(place) ?? {
    cwd: place.cwd,
    home: realOf(place.home),
    projectRoot: realOf(place.projectRoot),
    guardedFolders: place.guardedFolders.map(realOf),
  }
  realPlaces.set(place, real)
  return real
}

function rateEdit({ path, real }: Target, verb: string, place: Place): Verdict {
  const written = rateChange(path, 'edit', place)
  if (written && guardAt(path, place)) return written
  const landed = rateChange(real, 'edit', realPlace(place))
  if (landed?.tier === 'destructive') {
    if (written?.tier === 'destructive') return written
    return { ...landed, text: `${landed.text}, through a link` }
  }
  return { tier: 'write', text: `${verb} ${showPath(path, place)}` }
}

function rateLook({ path, real }: Target, place: Place): Verdict {
  const plain: Verdict = { tier: 'read', text: `Reads ${showPath(path, place)}` }
  return rateRead(path, place) ?? rateRead(real, place) ?? plain
}

function rateAccess(target: Target, mode: 'read' | 'write', place: Place): Verdict {
  const name = showPath(target.path, place)
  const real = realPlace(place)
  const holdsHome = `${real.home}/`.startsWith(target.real.replace(/\/?$/, '/'))
  if (mode === 'read') {
    if (!holdsHome) return rateLook(target, place)
    return { tier: 'write', text: `Allows reading all of ${name}, secrets included` }
  }
  return holdsHome || zoneOf(target.real, real) !== 'work'
    ? { tier: 'destructive', text: `Allows writing to ${name}, beyond the project's own files` }
    : { tier: 'write', text: `Allows writing to ${name}` }
}

function hostOf(url: string): string {
  return nameOf((URL.canParse(url) && new URL(url).host) || url)
}

export function rateAction(action: Action, place: Place, findings: Findings): void {
  switch (action.kind) {
    case 'command': {
      // Git reports the project's real path, which a shell may have reached through a link.
      const cwd = place.cwd.startsWith(place.projectRoot) ? place.cwd : realOf(place.cwd)
      return rateCommand(action.command, { ...place, cwd }, findings)
    }
    case 'edit': {
      const target = locate(action.path, place)
      if (action.change === 'delete') {
        return findings.add({
          tier: 'destructive',
          text: `Deletes ${showPath(target.path, place)}`,
        })
      }
      return findings.add(rateEdit(target, action.change === 'create' ? 'Creates' : 'Edits', place))
    }
    case 'move':
      findings.add(rateEdit(locate(action.from, place), 'Moves', place))
      return findings.add(rateEdit(locate(action.to, place), 'Writes', place))
    case 'read':
      return findings.add(rateLook(locate(action.path, place), place))
    case 'access':
      return findings.add(rateAccess(locate(action.path, place), action.mode, place))
    case 'tool':
      return rateTool(action, place, findings)
    case 'fetch':
      return findings.add({ tier: 'write', text: `Fetches a page from ${hostOf(action.url)}` })
    case 'search':
      return findings.add({ tier: 'write', text: 'Sends a search to the web' })
    case 'network': {
      const host = action.host === null ? 'any host' : nameOf(action.host)
      return findings.add({ tier: 'write', text: `Allows network access to ${host}` })
    }
    case 'plan':
      return findings.add({ tier: 'write', text: 'Lets the agent start on its plan' })
    case 'question':
      return findings.add({ tier: 'read', text: 'Only asks a question' })
    default:
      throw new Unreadable("Is a kind of request that Farnod doesn't know")
  }
}
