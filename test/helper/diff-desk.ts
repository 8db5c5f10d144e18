import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Diff, DiffScope } from '@farnod/shared/schema'
import { afterAll, beforeAll } from 'vitest'
import { startComputer, type Computer, type Files, type Repository } from '../../dev/rig'
import { pairPhone, type Phone } from '../support/phone'

export let computer: Computer
export let repo: Repository
export let phone: Phone
export let sessionId: string

/** One session serves a whole file of tests, each of which makes its repository anew. */
export function shareSession() {
  beforeAll(async () => {
    computer = await startComputer()
    repo = await computer.makeRepo('my: shop')
    await computer.openClaude(repo)
    phone = await pairPhone(computer)
    sessionId = (await phone.waitForSession()).id
  })
  afterAll(() => computer.stop())
}

export const inRepo = (path: string) => join(repo.path, path)
export const numbered = (count: number, word = 'line') =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}\n`).join('')

/** Makes the session's folder a new repository, whose only commit is older than the session. */
export async function startWith(files: Files | null) {
  for (const name of await readdir(repo.path)) await rm(inRepo(name), { recursive: true })
  await repo.git('init', '--quiet')
  if (!files) return
  await repo.write(files)
  await repo.git('add', '--all')
  const env = { GIT_COMMITTER_DATE: '2020-01-01T00:00:00Z' }
  await computer.run('git', ['commit', '--message', 'Begin'], { cwd: repo.path, env })
}

export const getDiff = (scope?: DiffScope) => phone.call('diff.get', { sessionId, scope })

export async function hunksOf(diff: Diff, path: string) {
  let { hunks, next } = diff.files.find((file) => file.path === path)!
  while (next !== null) {
    const page = await phone.call('diff.hunks', { diffId: diff.id, path, page: next })
    hunks = [...hunks, ...page.hunks]
    next = page.next
  }
  return hunks
}
export const linesOf = async (diff: Diff, path: string) =>
  (await hunksOf(diff, path)).flatMap((hunk) => hunk.lines)
