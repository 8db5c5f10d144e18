import type { Diff, DiffScope } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import type { Git } from './git'

const MAX_SUBJECT_LENGTH = 100
const LOG = ['log', '--no-show-signature', '--encoding=UTF-8', '--decorate-refs=HEAD']

export type Basis = Pick<Diff, 'base' | 'headMoved'>
type LogEntry = { basis: Basis; action: string }

/** Empty where there is no such revision, as in a repository with no commit. */
async function readLog(git: Git, ...args: string[]): Promise<LogEntry[]> {
  const format = '--format=%H%x00%D%x00%s%x00%gs'
  const { bytes } = await git([...LOG, format, ...args, '--'], { mayFail: true })
  const lines = bytes.toString().split('\n').filter(Boolean)
  return lines.map((line) => {
    const [commit = '', names = '', subject = '', action = ''] = line.split('\0')
    const base = { commit, subject: shorten(subject, MAX_SUBJECT_LENGTH) }
    return { basis: { base, headMoved: !names.split(', ').includes('HEAD') }, action }
  })
}

async function readHead(git: Git): Promise<Basis> {
  const [head] = await readLog(git, '-1', 'HEAD')
  return head?.basis ?? { base: null, headMoved: false }
}

/** The reflog knows this even for a session that began before the helper did. */
async function readHeadAt(git: Git, time: number): Promise<Basis> {
  const revision = `HEAD@{${new Date(time).toUTCString()}}`
  const [entry] = await readLog(git, '--walk-reflogs', '-1', revision)
  if (entry) return entry.basis
  const oldest = (await readLog(git, '--walk-reflogs', 'HEAD')).at(-1)
  if (!oldest) return readHead(git)
  return oldest.action.startsWith('commit (initial)')
    ? { base: null, headMoved: true }
    : oldest.basis
}

export function findBasis(git: Git, scope: DiffScope, startedAt: number): Promise<Basis> {
  return scope === 'session' ? readHeadAt(git, startedAt) : readHead(git)
}
