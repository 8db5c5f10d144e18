import { lstat } from 'node:fs/promises'
import { join } from 'node:path'
import type { DiffFile } from '@farnod/shared/schema'
import { formatSize } from '@farnod/shared/text'
import { MAX_OUTPUT_BYTES } from './git'
import { MAX_FILE_BYTES } from './read-worktree'
import type { PatchFile } from './split-patch'

const CHANGES: Record<string, DiffFile['change']> = { A: 'added', D: 'deleted', R: 'renamed' }

const PLAIN_FILE = '100644'
const KINDS: Record<string, string> = {
  [PLAIN_FILE]: 'a plain file',
  '100755': 'an executable file',
  '120000': 'a symbolic link',
  '160000': 'a submodule',
}

function describeMode({ oldMode, newMode }: PatchFile): string | null {
  const [before, after] = [KINDS[oldMode], KINDS[newMode]]
  if (before && after) return before === after ? null : `Changed from ${before} to ${after}.`
  if (oldMode === PLAIN_FILE || newMode === PLAIN_FILE) return null
  return after ? `It is ${after}.` : `It was ${before}.`
}

async function describeContent(worktree: string, file: PatchFile): Promise<string | null> {
  const { section, status } = file
  if (!section) return `Left out, as the whole diff is over ${formatSize(MAX_OUTPUT_BYTES)}.`
  if (section.binary) {
    // A deleted file's path may now lead through a link, out of the repository.
    const stats = status !== 'D' && (await lstat(join(worktree, file.path)).catch(() => null))
    if (!stats) return 'Git treats this file as binary.'
    return stats.size > MAX_FILE_BYTES
      ? `Too large to compare, at ${formatSize(stats.size)}.`
      : `Git treats this file as binary. It is now ${formatSize(stats.size)}.`
  }
  if (section.body.length > 0) return null
  return status === 'A' || status === 'D' ? 'An empty file.' : 'Its content is the same.'
}

/** All that the list says of a file: everything but its hunks. */
export async function describeFile(worktree: string, file: PatchFile): Promise<DiffFile> {
  const note = [describeMode(file), await describeContent(worktree, file)].filter(Boolean).join(' ')
  return {
    path: file.path,
    change: CHANGES[file.status] ?? 'modified',
    ...(file.oldPath !== file.path && { oldPath: file.oldPath }),
    added: file.section?.added ?? 0,
    removed: file.section?.removed ?? 0,
    ...(note && { note }),
    hunks: [],
  }
}
