import { createHash } from 'node:crypto'
import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { DiffScope } from '@farnod/shared/schema'
import { type Basis, findBasis } from './base'
import { disarmingSettings, type Git, gitIn, type GitOutput } from './git'
import { prepareScratch } from './scratch'

export const MAX_FILE_BYTES = 16_000_000
const MAX_UNTRACKED_FILES = 2000
const SHA1_LENGTH = 40

const DIFF_SETTINGS = [
  `core.bigFileThreshold=${MAX_FILE_BYTES}`,
  'core.ignoreStat=false',
  'core.safecrlf=false',
  'core.sparseCheckout=false',
  'core.splitIndex=false',
  // Leaves out files that were only touched. It refreshes the index, which is our copy.
  'diff.autoRefreshIndex=true',
  'diff.suppressBlankEmpty=false',
]

const DIFF_OPTIONS = [
  ...['--raw', '-z', '--patch', '--unified=3', '--find-renames', '--submodule=short'],
  ...['--no-color', '--no-ext-diff', '--no-textconv', '-O/dev/null'],
  // Looking inside a submodule would run git under that repository's config.
  '--ignore-submodules=dirty',
]

export type WorktreeQuery = {
  worktree: string
  scope: DiffScope
  startedAt: number
  scratchFolder: string
}

export type WorktreeReading = Basis & {
  patch: GitOutput
  stagedPaths: string[]
  untrackedPaths: string[]
  /** Untracked folders that are repositories of their own. */
  nestedRepositories: string[]
  untrackedLeftOut: number
}

const decodePath = (path: string) => Buffer.from(path, 'latin1').toString()

async function listUntracked(git: Git) {
  const { bytes } = await git(['ls-files', '--others', '--exclude-standard', '-z'])
  // Latin-1 takes any name back to git byte for byte.
  const paths = bytes.toString('latin1').split('\0').slice(0, -1)
  // Where there are too many, the deep ones are the likeliest to be installed or generated.
  const byDepth: string[][] = []
  const folders: string[] = []
  for (const path of paths) {
    if (path.endsWith('/')) folders.push(decodePath(path))
    else (byDepth[path.split('/').length] ??= []).push(path)
  }
  return { files: byDepth.flat(), folders }
}

async function emptyTree(git: Git): Promise<string> {
  return (await git(['hash-object', '-t', 'tree', '--stdin'])).bytes.toString().trim()
}

/** Unlike `add --intent-to-add`, this touches no object, and passes over a name that git refuses. */
async function listAsEmpty(git: Git, env: NodeJS.ProcessEnv, paths: string[], tree: string) {
  const emptyBlob = createHash(tree.length === SHA1_LENGTH ? 'sha1' : 'sha256')
    .update('blob 0\0')
    .digest('hex')
  const entries = paths.map((path) => `100644 ${emptyBlob}\t${path}\0`).join('')
  await git(['update-index', '-z', '--index-info'], { env, input: Buffer.from(entries, 'latin1') })
}

/** Git works on a scratch index and object folder, so the repository's own are never written. */
export async function readWorktree(query: WorktreeQuery): Promise<WorktreeReading> {
  const { worktree, scope, startedAt, scratchFolder } = query
  await mkdir(scratchFolder, { recursive: true, mode: 0o700 })
  const scratch = await mkdtemp(join(scratchFolder, 'diff-'))
  const preparing = prepareScratch(worktree, scratch)
  try {
    const probe = gitIn(worktree)
    const [env, untracked, basis, disarming] = await Promise.all([
      preparing,
      listUntracked(probe),
      findBasis(probe, scope, startedAt),
      disarmingSettings(probe),
    ])
    const git = gitIn(worktree, [...DIFF_SETTINGS, ...disarming])
    const added = untracked.files.slice(0, MAX_UNTRACKED_FILES)
    const tree = basis.base?.commit ?? (await emptyTree(git))
    if (added.length > 0) await listAsEmpty(git, env, added, tree)
    const [patch, staged] = await Promise.all([
      git(['diff', ...DIFF_OPTIONS, tree, '--'], { env }),
      git(['diff-index', '--cached', '--name-only', '-z', tree, '--']),
    ])
    return {
      ...basis,
      patch,
      stagedPaths: staged.bytes.toString().split('\0').slice(0, -1),
      untrackedPaths: added.map(decodePath),
      nestedRepositories: untracked.folders,
      untrackedLeftOut: untracked.files.length - added.length,
    }
  } finally {
    await preparing.finally(() => rm(scratch, { recursive: true, force: true }))
  }
}
