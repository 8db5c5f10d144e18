import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { basename, dirname } from 'node:path'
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
        ],
        {
          encoding: 'utf8',
          timeout: GIT_TIMEOUT_MS,
        },
      )
    : null
  const [worktree, gitFolder] = git?.status === 0 ? git.stdout.split('\n') : []
  if (!worktree || !gitFolder) return { worktree: null, project: projectAt(folder) }

  const mainWorktree = basename(gitFolder) === '.git' ? dirname(gitFolder) : worktree
  return { worktree, project: projectAt(mainWorktree) }
}

function projectAt(path: string): Project {
  return { id: digest(path), path, name: basename(path) || path }
}
