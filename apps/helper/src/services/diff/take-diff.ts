import { randomUUID } from 'node:crypto'
import { type Diff, type PagedFile, Refusal } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'
import { describeFile } from './describe-file'
import { HunkPages } from './hunk-pages'
import { readWorktree, type WorktreeQuery, type WorktreeReading } from './read-worktree'
import { type PatchFile, splitPatch } from './split-patch'

const MAX_LISTED_FILES = 5000

type DiffRequest = Pick<Diff, 'sessionId' | 'at'> & WorktreeQuery

/** Pages are served from this reading alone, so no path that a phone names ever reaches git. */
export type DiffSnapshot = { diff: Diff; pagesByPath: Map<string, HunkPages> }

/** What a comparison of the files can't show, though a commit might take it in. */
function listUnseen(reading: WorktreeReading, changed: PatchFile[]): PagedFile[] {
  const shown = new Set(changed.flatMap(({ oldPath, path }) => [oldPath, path]))
  const list = (paths: string[], change: PagedFile['change'], note: string) =>
    paths.map((path) => ({ path, change, note, added: 0, removed: 0, hunks: [], next: null }))
  const onlyStaged = reading.stagedPaths.filter((path) => !shown.has(path))
  const known = new Set([...shown, ...onlyStaged])
  const unread = reading.untrackedPaths.filter((path) => !known.has(path))
  return [
    ...list(unread, 'added', "Git won't take this file's name, or the file has just gone."),
    ...list(onlyStaged, 'modified', "Git's index holds a change that the file no longer has."),
    ...list(reading.nestedRepositories, 'added', 'A git repository of its own, not shown here.'),
  ]
}

async function read({ sessionId, at, ...query }: DiffRequest): Promise<DiffSnapshot> {
  const reading = await readWorktree(query)
  const changed = await splitPatch(reading.patch)
  const pagesByPath = new Map<string, HunkPages>()
  const files: PagedFile[] = []
  for (const file of changed.slice(0, MAX_LISTED_FILES)) {
    const pages = file.section?.body.length ? new HunkPages(file.section.body) : null
    if (pages) pagesByPath.set(file.path, pages)
    const firstPage = files.length === 0 ? pages?.read(0) : null
    files.push({ ...(await describeFile(query.worktree, file)), next: pages && 0, ...firstPage })
  }
  const leftOut = changed.length - files.length + reading.untrackedLeftOut
  const diff = {
    sessionId,
    at,
    id: randomUUID(),
    base: reading.base,
    headMoved: reading.headMoved,
    files: [...files, ...listUnseen(reading, changed)],
    note: leftOut > 0 ? `The list is too long, and leaves out ${countOf(leftOut, 'file')}.` : null,
  }
  return { diff, pagesByPath }
}

/** Tries twice, since an agent at work can remove a file from under git. */
export function takeDiff(request: DiffRequest): Promise<DiffSnapshot> {
  return read(request).catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'failed') return read(request)
    throw error
  })
}
