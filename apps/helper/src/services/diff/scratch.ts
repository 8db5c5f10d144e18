import { copyFile, readFile, realpath, stat, utimes } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { errorCode } from '../../problem'

/** A linked worktree keeps the way to its git folders in files. Null where there is no such file. */
async function followPointer(folder: string, name: string): Promise<string | null> {
  const text = await readFile(join(folder, name), 'utf8').catch(() => null)
  return text && resolve(await realpath(folder), text.replace(/^gitdir: |[\r\n]+$/g, ''))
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

/** Gives the variables with which git writes its index and objects to `scratch` alone. */
export async function prepareScratch(
  worktree: string,
  scratch: string,
): Promise<NodeJS.ProcessEnv> {
  const gitFolder = (await followPointer(worktree, '.git')) ?? join(worktree, '.git')
  const commonFolder = (await followPointer(gitFolder, 'commondir')) ?? gitFolder
  const index = join(scratch, 'index')
  await copyIndex(join(gitFolder, 'index'), index)
  return {
    GIT_INDEX_FILE: index,
    GIT_OBJECT_DIRECTORY: scratch,
    // Quoted, since a colon would split the path.
    GIT_ALTERNATE_OBJECT_DIRECTORIES: JSON.stringify(join(commonFolder, 'objects')),
  }
}
