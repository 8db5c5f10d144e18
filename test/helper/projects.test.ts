import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { findRepository } from '../../apps/helper/src/services/sessions/repository'
import { startComputer } from '../../dev/rig'

test('subfolders and worktrees share their project, and any other folder is its own', async () => {
  const computer = await startComputer({ helper: false })
  onTestFinished(computer.stop)
  const shop = await computer.makeRepo('shop', { 'src/a.txt': 'a' })
  const linked = `${shop.path}-fix`
  await shop.git('worktree', 'add', linked)
  const elsewhere = await computer.makeRepo('elsewhere', { 'src/a.txt': 'a' })
  await elsewhere.git('config', 'core.worktree', shop.path)

  const { temp } = computer.folders
  const misled = join(elsewhere.path, 'src')
  const found = [shop.path, join(shop.path, 'src'), linked, temp, misled].map(findRepository)
  expect(found.map(({ worktree, project }) => [worktree, project.path])).toEqual([
    [shop.path, shop.path],
    [shop.path, shop.path],
    [linked, shop.path],
    [null, temp],
    [null, misled],
  ])
})
