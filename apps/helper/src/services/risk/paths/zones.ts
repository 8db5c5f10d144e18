import { posix } from 'node:path'
import type { Place } from '../subject'
import { UNKNOWN } from '../value'

/** `work` is the project and the temp folder. A `sink` keeps nothing. */
type Zone = 'work' | 'sink' | 'guard' | 'git' | 'device' | 'socket' | 'outside' | 'unknown'

const SINK = /^\/dev\/(null|zero|stdout|stderr|stdin|tty|u?random|fd\/\d+)$/
const TEMP = /^\/(tmp|var\/tmp|var\/folders|dev\/shm)(\/|$)/
const GIT_INTERNALS = /\/\.git(\/(?!info\/exclude$|commit_editmsg$)|$)/
const HOME_SETTINGS = /^\/(\.|(library|bin|applications)(\/|$))/

const GUARDS: [RegExp, string][] = [
  [/\/\.claude(\/(settings[^/]*|[^/]*[*?][^/]*|(hooks|plugins)(\/.*)?))?$/s, "an agent's settings"],
  [
    /\/(\.claude\.json|\.mcp\.json|managed-settings\.json|opencode\.jsonc?)$/,
    "an agent's settings",
  ],
  [/\/\.codex(\/([^/]*\.(toml|json)|[^/]*[*?]|(rules|hooks)(\/.*)?))?$/s, "an agent's settings"],
  [/\/\.(gemini|cursor|qwen|copilot)\/(settings|cli|hooks|mcp)\.json$/, "an agent's settings"],
  [/\/(\.git\/hooks|\.husky|\.githooks|\.lefthook)(\/|$)/, 'git hooks'],
  [/\/(\.?lefthook(-local)?\.\w+|\.pre-commit-config\.ya?ml|\.huskyrc[.\w]*)$/, 'git hooks'],
  [/\/\.(c|co|cl|cla|g|gi|h|hu)?[*?[][^/]{0,20}\//, 'hidden settings'],
  [/\/\.farnod(\/|$)/, "Farnod's own state"],
]

export function resolvePath(path: string, cwd: string): string {
  if (path.startsWith(UNKNOWN)) return path
  if (path.startsWith('/') || !cwd.startsWith(UNKNOWN)) return posix.resolve('/', cwd, path)
  return `${cwd}/${path}`
}

/** One spelling for the paths that macOS takes as the same. */
function fold(path: string): string {
  return unalias(path).toLowerCase()
}

function unalias(path: string): string {
  return path.replace(/^(\/System\/Volumes\/Data(?=\/))?(\/private(?=\/(tmp|var|etc)\b))?/i, '')
}

function isWithin(path: string, folder: string): boolean {
  return path === folder || path.startsWith(folder.endsWith('/') ? folder : `${folder}/`)
}

/** What an absolute path guards the user with, if anything. */
export function guardAt(path: string, place: Place): string | null {
  const folded = fold(path)
  const named = GUARDS.find(([pattern]) => pattern.test(folded))
  if (named) return named[1]
  const guarded = place.guardedFolders.map(fold).some((folder) => {
    if (!isWithin(folded, folder)) return false
    // Codex keeps its worktrees inside its own folder.
    const root = fold(place.projectRoot)
    return !(isWithin(root, `${folder}/worktrees`) && isWithin(folded, root))
  })
  return guarded ? "Farnod's or an agent's own files" : null
}

export function zoneOf(path: string, place: Place): Zone {
  if (SINK.test(path)) return 'sink'
  if (guardAt(path, place)) return 'guard'
  if (GIT_INTERNALS.test(fold(path))) return 'git'
  if (path.startsWith(UNKNOWN)) return 'unknown'

  // Case counts from here on: on Linux, another spelling of the project is another folder.
  const real = unalias(path)
  const home = unalias(place.home)
  const root = unalias(place.projectRoot)
  const rootHoldsHome = isWithin(home, root)
  if (!rootHoldsHome && isWithin(real, root)) return 'work'
  if (home !== '/' && isWithin(fold(real), fold(home))) {
    return rootHoldsHome && !HOME_SETTINGS.test(fold(real).slice(home.length)) ? 'work' : 'outside'
  }
  if (TEMP.test(real)) return 'work'
  if (/^\/dev\/(tcp|udp)\//.test(real)) return 'socket'
  return real.startsWith('/dev/') ? 'device' : 'outside'
}
