import { spawnSync } from 'node:child_process'
import { existsSync, realpathSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import type { Project } from '@farnod/shared/schema'
import { digest } from '../../digest'

export type Repository = {
  /** Null for a folder that is in no repository. */
  worktree: string | null
  /** All worktrees of one repository share a project. */
  project: Project
}

const GIT_TIMEOUT_MS = 2000

export function findRepository(folder: string): Repository {
  // The usual case needs no git, whose start holds up the whole helper.
  if (existsSync(join(folder, '.git/HEAD'))) {
    const top = realpathSync.native(folder)
    return { worktree: top, project: projectAt(top) }
  }
  const git = existsSync(folder)
    ? spawnSync(
        'git',
        [
          '-C',
          folder,
          'rev-parse',
          '--path-format=absolute',
          '--show-toplevel',
          '--git-common-dir',
          '--is-inside-work-tree',
        ],
        {
          encoding: 'utf8',
          timeout: GIT_TIMEOUT_MS,
        },
      )
    : null
  const [worktree, gitFolder, isInside] = git?.status === 0 ? git.stdout.split('\n') : []
  // With `core.worktree`, git can name a folder that the session isn't in.
  if (!worktree || !gitFolder || isInside !== 'true') {
    return { worktree: null, project: projectAt(folder) }
  }

  const mainWorktree = basename(gitFolder) === '.git' ? dirname(gitFolder) : worktree
  return { worktree, project: projectAt(mainWorktree) }
}

function projectAt(path: string): Project {
  return { id: digest(path), path, name: basename(path) || path }
}
