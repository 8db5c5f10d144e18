import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readdir, readFile, rm, stat, symlink, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import {
  computer,
  getDiff,
  hunksOf,
  inRepo,
  linesOf,
  numbered,
  phone,
  repo,
  shareSession,
  startWith,
} from './diff-desk'

shareSession()

describe('large changes', () => {
  test('a long file comes in pages, with the right numbers, as it was when it was read', async () => {
    await startWith({ long: numbered(900) })
    await repo.write({ long: numbered(1000, 'row') })
    const diff = await getDiff()
    await repo.write({ long: 'changed meanwhile\n' })

    const hunks = await hunksOf(diff, 'long')
    expect(hunks.length).toBeGreaterThan(5)
    const added = hunks.flatMap(({ lines, newStart }) =>
      lines.filter(({ type }) => type === 'add').map(({ text }, index) => [text, newStart + index]),
    )
    expect(added).toEqual(Array.from({ length: 1000 }, (_, n) => [`row ${n + 1}`, n + 1]))
  })

  test('a 5 MB line shows the place where it changed, and says what is left out', async () => {
    const half = 'é;'.repeat(833_333)
    await startWith({ 'app.min.js': `${half}debug=false${half}` })
    await repo.write({ 'app.min.js': `${half}debug=true${half}` })
    const [before, after] = await linesOf(await getDiff(), 'app.min.js')
    expect(before!.text).toContain('debug=false')
    expect(after!.text).toMatch(/^[é;]+debug=true[é;]+$/)
    const marked = [before!, after!].map(({ text, wordSpans }) =>
      wordSpans.map(({ start, end }) => text.slice(start, end)),
    )
    expect(marked).toEqual([['falseé'], ['trueé']])
    const { omitted, text } = after!
    expect(omitted!.before + Buffer.byteLength(text) + omitted!.after).toBe(5_000_008)
  })

  test('a word that an excerpt cuts in half is not marked as changed', async () => {
    const rest = Array.from({ length: 500 }, (_, index) => `callNumber${index}();`).join('')
    await startWith({ 'app.min.js': `a=1;${rest}` })
    await repo.write({ 'app.min.js': `a=1000;${rest}` })
    const lines = await linesOf(await getDiff(), 'app.min.js')
    expect(lines.map(({ wordSpans }) => wordSpans)).toEqual([
      [{ start: 2, end: 3 }],
      [{ start: 2, end: 6 }],
    ])
  })

  test('too many untracked files and too large a file are each reported', async () => {
    await startWith({ keep: '' })
    const installed = Array.from({ length: 2001 }, (_, n) => [`modules/x/${n}`, `${n}\n`])
    await repo.write({
      ...Object.fromEntries(installed),
      'src/new.ts': 'x\n',
      big: 'x\n'.repeat(8_500_000),
    })
    const diff = await getDiff()
    expect(diff.note).toBe('The list is too long, and leaves out 3 files.')
    expect(diff.files[0]).toMatchObject({ path: 'big', note: 'Too large to compare, at 17 MB.' })
    expect(diff.files.at(-1)).toMatchObject({ path: 'src/new.ts' })
  })
})

describe('safety', () => {
  async function fingerprintGitFolder() {
    const entries = await readdir(inRepo('.git'), { recursive: true, withFileTypes: true })
    const hash = createHash('sha256')
    for (const entry of entries.filter((each) => each.isFile())) {
      const path = join(entry.parentPath, entry.name)
      // Any reading of a split index marks its shared part as still in use.
      const time = entry.name.startsWith('sharedindex') ? 0 : (await stat(path)).mtimeMs
      hash.update(`${path} ${time}`).update(await readFile(path))
    }
    return hash.digest('hex')
  }

  test('reading changes nothing in the repository, and needs no lock', async () => {
    await startWith({ a: 'a\n', touched: 't\n', empty: '' })
    await repo.git('config', 'core.splitIndex', 'true')
    await repo.git('update-index', '--split-index')
    await repo.write({ a: 'b\n', new: 'n\n', '.git/index.lock': '' })
    await utimes(inRepo('touched'), 1, 1)
    const before = await fingerprintGitFolder()
    expect((await getDiff()).files).toHaveLength(2)
    expect(await fingerprintGitFolder()).toBe(before)
  })

  test("reading runs no program from the repository's config, and ignores its formats", async () => {
    await startWith({
      a: 'a\n\nend\n',
      b: 'b\n',
      '.gitattributes': 'a filter=one diff=one\nb filter=T.w.o\n',
    })
    const proof = join(computer.folders.temp, 'ran')
    const program = join(computer.folders.temp, 'program')
    await writeFile(program, `#!/bin/sh\ntouch ${proof}\n`, { mode: 0o755 })
    await repo.write({ a: 'changed\n\nend\n', b: 'changed\n', new: 'n\n', '.git/hooks/keep': '' })
    await symlink(program, inRepo('.git/hooks/post-index-change'))
    const programKeys = ['core.fsmonitor', 'core.pager', 'diff.external', 'diff.one.textconv']
    for (const key of [
      ...programKeys,
      'diff.one.command',
      'filter.one.clean',
      'filter.T.w.o.process',
    ]) {
      await repo.git('config', key, program)
    }
    for (const key of ['filter.one.required', 'diff.noprefix', 'diff.suppressBlankEmpty']) {
      await repo.git('config', key, 'true')
    }
    await repo.git('config', 'color.ui', 'always')

    const lines = await linesOf(await getDiff(), 'a')
    expect(lines.map(({ text }) => text)).toEqual(['a', 'changed', '', 'end'])
    await repo.git('config', 'filter.x=y.clean', program)
    await expect(getDiff()).rejects.toThrow("can't be switched off")
    expect(existsSync(proof)).toBe(false)
  })

  test('nothing outside the repository is read, through its config or through a link', async () => {
    const outside = await computer.makeRepo('outside', { 'private.txt': 'p\n', image: 'i' })
    await startWith({ 'assets/image': '\0' })
    await rm(inRepo('assets'), { recursive: true })
    await symlink(outside.path, inRepo('assets'))
    await repo.git('config', 'core.worktree', outside.path)
    expect((await getDiff()).files).toMatchObject([
      { path: 'assets', note: 'It is a symbolic link.' },
      { path: 'assets/image', note: 'Git treats this file as binary.' },
    ])
  })

  test("a name that git refuses is listed, and doesn't hide the other changes", async () => {
    await startWith({ a: 'a\n' })
    await repo.write({ 'git~1/x': 'x\n', empty: '', new: 'n\n' })
    await repo.git('config', 'diff.orderFile', 'missing')
    await repo.git('config', 'core.ignoreStat', 'true')
    expect((await getDiff()).files).toMatchObject([
      { path: 'empty', note: 'An empty file.' },
      { path: 'new', added: 1 },
      { path: 'git~1/x', note: expect.stringMatching(/won't take/) },
    ])
  })

  test('no scratch copy outlasts a diff, or the start after a helper that was killed', async () => {
    const scratch = join(computer.env.FARNOD_HOME, 'diff-scratch')
    await computer.helper.kill()
    await mkdir(join(scratch, 'diff-left'), { recursive: true })
    await computer.helper.start()
    await phone.reconnect()
    await phone.waitForSession()
    await getDiff()
    expect(await readdir(scratch)).toEqual([])
  })

  test('a phone gets only the paths of its own newest diff', async () => {
    await startWith({ a: 'a\n', secret: 's\n' })
    await repo.write({ a: 'b\n' })
    const { id: diffId } = await getDiff()
    const ask = (path: string, page = 0) => phone.call('diff.hunks', { diffId, path, page })
    for (const path of ['secret', '../../.gitconfig', inRepo('a'), '*']) {
      await expect(ask(path)).rejects.toMatchObject({ code: 'not_found' })
    }
    await expect(ask('a', 1)).rejects.toMatchObject({ code: 'not_found' })
    await phone.reconnect()
    await expect(ask('a')).rejects.toMatchObject({ code: 'closed' })
  })
})
