import { mkdirSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileProblem } from '../../../problem'
import type { Settings } from '../../../settings'
import { writeWholeFile } from '../../../storage/whole-file'
import { readSmallFile } from './files'
import { placesOf } from './places'
import { pluginFiles } from './plugin-files'

function compareFiles(settings: Settings) {
  const places = placesOf(settings)
  return Object.entries(pluginFiles(places)).map(([name, wanted]) => {
    const path = join(places.plugin, name)
    return { path, wanted, found: readSmallFile(path) }
  })
}

export function pluginState(settings: Settings): 'current' | 'outdated' | 'missing' {
  const files = compareFiles(settings)
  if (files.every(({ found }) => found === null)) return 'missing'
  return files.every(({ found, wanted }) => found === wanted) ? 'current' : 'outdated'
}

/** Claude Code loads a plugin from its skills folder with no change to its settings. */
export function installPlugin(settings: Settings): { folder: string; changed: boolean } {
  const places = placesOf(settings)
  const outdated = compareFiles(settings).filter(({ found, wanted }) => found !== wanted)
  for (const { path, wanted } of outdated) {
    try {
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 })
      writeWholeFile(path, wanted)
    } catch (error) {
      throw fileProblem('write', path, error)
    }
  }
  return { folder: places.plugin, changed: outdated.length > 0 }
}
