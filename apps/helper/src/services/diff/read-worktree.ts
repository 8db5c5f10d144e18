import { copyFile, mkdtemp, rm, stat, utimes } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import type { Diff, DiffScope } from '@farnod/shared/schema'
import { errorCode } from '../../problem'
import { findBase } from './base'
import { disarmingSettings, type Git, gitIn, type GitOutput } from './git'

export const MAX_FILE_BYTES = 16_000_000
const MAX_UNTRACKED_FILES = 2000

const DIFF_SETTINGS = [
  `core.bigFileThreshold=${MAX_FILE_BYTES}`,
  'core.safecrlf=false',
  'core.sparseCheckout=false',
  'core.splitIndex=false',
  // Leaves out files that were only touched. It refreshes the index, which is our copy.
  'diff.autoRefreshIndex=true',
  'diff.suppressBlankEmpty=false',
]

const DIFF_OPTIONS = [
  ...['--raw', '-z', '--patch', '--unified=3', '--find-renames', '--submodule=short'],
  ...['--no-color', '--no-ext-diff', '--no-textconv'],
  // Looking inside a submodule would run git under that repository's config.
  '--ignore-submodules=dirty',
]

export type WorktreeReading = Pick<Diff, 'base' | 'headMoved'> & {
  patch: GitOutput
  /** Untracked folders that are repositories of their own. */
  nestedRepositories: string[]
  untrackedLeftOut: number
}

async function locate(git: Git, worktree: string) {
  const { bytes } = await git(
    ['rev-parse', '--git-path', 'index', '--git-path', 'objects', '--verify', '--quiet', 'HEAD'],
    { mayFail: true },
  )
  const [index = '', objects = '', head] = bytes.toString().split('\n')
  return {
    index: resolve(worktree, index),
    objects: resolve(worktree, objects),
    head: head || null,
  }
}

async function listUntracked(git: Git) {
  const { bytes } = await git(['ls-files', '--others', '--exclude-standard', '-z'])
  // Latin-1 takes any name back to git byte for byte.
  const paths = bytes.toString('latin1').split('\0').slice(0, -1)
  // Where there are too many, the deep ones are the likeliest to be installed or generated.
  const byDepth: string[][] = []
  const folders: string[] = []
  for (const path of paths) {
    if (path.endsWith('/')) folders.push(Buffer.from(path, 'latin1').toString())
    else (byDepth[path.split('/').length] ??= []).push(path)
  }
  return { files: byDepth.flat(), folders }
}

/** Git trusts an entry only if it is older than the index, so the copy must not look newer. */
async function copyIndex(index: string, copy: string): Promise<void> {
  try {
    const seconds = Math.floor((await stat(index)).mtimeMs / 1000)
    await copyFile(index, copy)
    await utimes(copy, seconds, seconds)
  } catch (error) {
    if (errorCode(error) !== 'ENOENT') throw error
  }
}

async function emptyTree(git: Git): Promise<string> {
  return (await git(['hash-object', '-t', 'tree', '--stdin'])).bytes.toString().trim()
}

/** Git works on a scratch index and object folder, so the repository's own are never written. */
export async function readWorktree(
  worktree: string,
  scope: DiffScope,
  startedAt: number,
): Promise<WorktreeReading> {
  const probe = gitIn(worktree)
  const [untracked, base, disarming, { index, objects, head }] = await Promise.all([
    listUntracked(probe),
    findBase(probe, scope, startedAt),
    disarmingSettings(probe),
    locate(probe, worktree),
  ])
  const git = gitIn(worktree, [...DIFF_SETTINGS, ...disarming])
  const scratch = await mkdtemp(join(tmpdir(), 'farnod-diff-'))
  try {
    const env = {
      GIT_INDEX_FILE: join(scratch, 'index'),
      GIT_OBJECT_DIRECTORY: scratch,
      // Quoted, since a colon would split the path.
      GIT_ALTERNATE_OBJECT_DIRECTORIES: JSON.stringify(objects),
    }
    await copyIndex(index, env.GIT_INDEX_FILE)
    const added = untracked.files.slice(0, MAX_UNTRACKED_FILES)
    if (added.length > 0) {
      await git(['add', '--intent-to-add', '--pathspec-from-file=-', '--pathspec-file-nul'], {
        env,
        input: Buffer.from(added.join('\0'), 'latin1'),
      })
    }
    const tree = base?.commit ?? (await emptyTree(git))
    return {
      base,
      headMoved: head !== (base?.commit ?? null),
      patch: await git(['diff', ...DIFF_OPTIONS, tree, '--'], { env }),
      nestedRepositories: untracked.folders,
      untrackedLeftOut: untracked.files.length - added.length,
    }
  } finally {
    await rm(scratch, { recursive: true, force: true })
  }
}
