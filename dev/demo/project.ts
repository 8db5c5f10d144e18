import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import type { Computer } from '../rig'
import type { Story } from './story'

/** The story's repository, with a short history and an origin on the same computer. */
export async function checkOutProject(computer: Computer, { project, uncommitted = {} }: Story) {
  const repo = await computer.makeRepo(project, { '.gitignore': 'node_modules/\ndist/\n.cache/\n' })
  await cp(new URL(`projects/${project}`, import.meta.url), repo.path, { recursive: true })
  await repo.git('add', '--', '.', ':!test')
  await repo.git('commit', '--message', 'Write the first version')
  await repo.commit('Add tests')

  const origin = join(computer.folders.home, 'origins', `${project}.git`)
  await repo.git('init', '--bare', origin)
  await repo.git('remote', 'add', 'origin', origin)
  await repo.git('push', '--set-upstream', 'origin', 'main')
  await repo.write(uncommitted)
  return repo
}
