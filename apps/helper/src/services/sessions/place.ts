import type { Settings } from '../../settings'
import type { Place } from '../risk/subject'
import { findRepository } from './repository'

/** Without a project root, this asks git for one. */
export function placeFor(
  cwd: string,
  settings: Settings,
  projectRoot = findRepository(cwd).worktree ?? cwd,
): Place {
  const { userHome, stateFolder, socketFolder, claudeConfigFolder, codexHome } = settings
  return {
    cwd,
    projectRoot,
    home: userHome,
    guardedFolders: [stateFolder, socketFolder, claudeConfigFolder, codexHome],
  }
}
