import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { writeFiles, type Files } from './files'
import type { Host } from './host'

/** A real git repository at `~/code/<name>`, with `files` as its first commit. */
export async function makeRepository(host: Host, name: string, files?: Files) {
  const path = join(host.folders.home, 'code', name)
  const git = (...args: string[]) => host.output('git', args, { cwd: path })
  const write = (changes: Files) => writeFiles(path, changes)
  async function commit(message: string) {
    await git('add', '--all')
    await git('commit', '--quiet', '--allow-empty', '--message', message)
  }

  await write(files ?? { 'README.md': `# ${name}\n` })
  await git('init', '--quiet')
  await commit('Start the project')

  return {
    name,
    path,
    git,
    write,
    commit,
    has: (file: string) => existsSync(join(path, file)),
    read: (file: string) => readFile(join(path, file), 'utf8'),
  }
}
export type Repository = Awaited<ReturnType<typeof makeRepository>>
