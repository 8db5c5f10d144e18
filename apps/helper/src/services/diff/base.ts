import type { Diff, DiffScope } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import type { Git } from './git'

type LogEntry = { commit: string; subject: string; action: string }

/** Empty where there is no such revision, as in a repository with no commit. */
async function readLog(git: Git, ...args: string[]): Promise<LogEntry[]> {
  const { bytes } = await git(
    ['log', '--no-show-signature', '--encoding=UTF-8', '--format=%H%x00%s%x00%gs', ...args, '--'],
    { mayFail: true },
  )
  return bytes
    .toString()
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [commit = '', subject = '', action = ''] = line.split('\0')
      return { commit, subject, action }
    })
}

async function readHead(git: Git): Promise<LogEntry | undefined> {
  return (await readLog(git, '-1', 'HEAD'))[0]
}

/** The reflog knows this even for a session that began before the helper did. */
async function readHeadAt(git: Git, time: number): Promise<LogEntry | undefined> {
  const [entry] = await readLog(
    git,
    '--walk-reflogs',
    '-1',
    `HEAD@{${new Date(time).toUTCString()}}`,
  )
  if (entry) return entry
  const oldest = (await readLog(git, '--walk-reflogs', 'HEAD')).at(-1)
  if (!oldest) return readHead(git)
  return oldest.action.startsWith('commit (initial)') ? undefined : oldest
}

export async function findBase(
  git: Git,
  scope: DiffScope,
  startedAt: number,
): Promise<Diff['base']> {
  const entry = await (scope === 'session' ? readHeadAt(git, startedAt) : readHead(git))
  return entry ? { commit: entry.commit, subject: shorten(entry.subject, 100) } : null
}
