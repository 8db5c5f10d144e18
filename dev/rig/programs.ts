import { accessSync, constants } from 'node:fs'
import { delimiter, join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { Problem } from '../../apps/helper/src/problem'

export const CHECKOUT = resolve(fileURLToPath(import.meta.url), '../../..')

export function isProgram(path: string): boolean {
  try {
    accessSync(path, constants.X_OK)
    return true
  } catch {
    return false
  }
}

export function findProgram(name: string): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean)
  return folders.map((folder) => resolve(folder, name)).find(isProgram)
}

function systemProgram(name: string): string {
  const path = findProgram(name)
  if (path) return path
  throw new Problem(`Farnod needs ${name}, which is not on PATH. Install it and try again.`)
}

function pinnedProgram(name: string): string {
  const path = join(CHECKOUT, 'node_modules/.bin', name)
  if (isProgram(path)) return path
  throw new Problem(`The project's copy of ${name} is missing. Run npm ci and try again.`)
}

/** What a demo computer has on its PATH besides the system's own folders. */
export function locatePrograms(): Record<string, string> {
  return {
    node: process.execPath,
    tmux: systemProgram('tmux'),
    git: systemProgram('git'),
    curl: systemProgram('curl'),
    ps: systemProgram('ps'),
    npm: systemProgram('npm'),
    claude: pinnedProgram('claude'),
    codex: pinnedProgram('codex'),
  }
}
