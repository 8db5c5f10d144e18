import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { watchSocket } from './watch-socket'

let folder: string
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'farnod-'))
  return () => rm(folder, { recursive: true })
})

async function expectWake(link: string, change: () => Promise<unknown>) {
  const onChange = vi.fn()
  onTestFinished(watchSocket(join(folder, link), onChange)!)
  await change()
  await expect.poll(() => onChange).toHaveBeenCalled()
}

test('wakes when the first missing folder appears', () =>
  expectWake('codex/control/link', () => mkdir(join(folder, 'codex'))))

test('wakes when the watched folder is removed', async () => {
  await mkdir(join(folder, 'codex'))
  await expectWake('codex/control/link', () => rm(join(folder, 'codex'), { recursive: true }))
})

test('wakes when a socket appears behind a link that was left', async () => {
  await mkdir(join(folder, 'elsewhere'))
  await symlink('elsewhere/socket', join(folder, 'link'))
  await expectWake('link', () => writeFile(join(folder, 'elsewhere/socket'), ''))
})
