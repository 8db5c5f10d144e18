import { chmod, mkdtemp, rm, symlink, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import {
  computer,
  getDiff,
  inRepo,
  linesOf,
  numbered,
  phone,
  repo,
  sessionId,
  shareSession,
  startWith,
} from './diff-desk'

shareSession()

describe('what a diff holds', () => {
  test('staged, unstaged and untracked changes, with the base and word marks', async () => {
    await startWith({
      'a.ts': 'if (total > 0) pay()\n',
      'b.ts': 'b\n',
      'same.ts': 's\n',
      '.gitignore': 'dist\n',
    })
    await repo.write({
      'a.ts': 'if (total >= 0) pay()\n',
      'b.ts': 'b\nmore\n',
      'c.ts': 'c\n',
      'dist/x': 'x',
    })
    await repo.git('add', 'b.ts')
    await utimes(inRepo('same.ts'), 1, 1)

    const diff = await getDiff()
    const commit = (await repo.git('rev-parse', 'HEAD')).trim()
    expect(diff).toMatchObject({ base: { commit, subject: 'Begin' }, headMoved: false, note: null })
    expect(diff.files).toMatchObject([
      { path: 'a.ts', change: 'modified', added: 1, removed: 1, next: null },
      { path: 'b.ts', change: 'modified', added: 1, removed: 0, hunks: [], next: 0 },
      { path: 'c.ts', change: 'added', added: 1, removed: 0, hunks: [], next: 0 },
    ])
    expect(diff.files[0]!.hunks[0]!.lines[1]).toEqual({
      type: 'add',
      text: 'if (total >= 0) pay()',
      wordSpans: [{ start: 11, end: 12 }],
    })
  })

  test('committed work, against where the session began, also after a restart', async () => {
    await startWith({ 'a.ts': 'a\n' })
    await repo.write({ 'a.ts': 'b\n' })
    const env = { GIT_COMMITTER_DATE: new Date(Date.now() + 2000).toUTCString() }
    await computer.run('git', ['commit', '-am', 'Work'], { cwd: repo.path, env })
    await repo.write({ 'later.ts': 'c\n' })
    await computer.helper.restart()
    await phone.reconnect()
    await phone.waitForSession({ id: sessionId })

    expect(await getDiff()).toMatchObject({
      base: { subject: 'Begin' },
      headMoved: true,
      files: [{ path: 'a.ts' }, { path: 'later.ts' }],
    })
    expect(await getDiff('uncommitted')).toMatchObject({
      base: { subject: 'Work' },
      headMoved: false,
      files: [{ path: 'later.ts' }],
    })
  })

  test('every file of a repository with no commit, and after its first one', async () => {
    await startWith(null)
    await repo.write({ 'a.ts': 'a\n' })
    const files = [{ path: 'a.ts', change: 'added' }]
    expect(await getDiff()).toMatchObject({ base: null, headMoved: false, files })

    await repo.git('add', '--all')
    const env = { GIT_COMMITTER_DATE: new Date(Date.now() + 2000).toUTCString() }
    await computer.run('git', ['commit', '-m', 'First'], { cwd: repo.path, env })
    expect(await getDiff()).toMatchObject({ base: null, headMoved: true, files })
  })

  test('the last commit as the base where there is no reflog', async () => {
    await startWith({ 'a.ts': 'a\n' })
    await rm(inRepo('.git/logs'), { recursive: true })
    expect(await getDiff()).toMatchObject({ base: { subject: 'Begin' }, files: [] })
  })

  test('renames, deletions, binaries, modes, links and nested repositories', async () => {
    await startWith({ gone: 'x\n', link: 'was text\n', old: numbered(20), run: 'echo\n', z: 'z\n' })
    await repo.write({ gone: null, link: null, old: null, new: numbered(21), empty: '', z: 'zz\n' })
    await writeFile(inRepo('image.png'), Buffer.alloc(12_000))
    await symlink('/nowhere', inRepo('link'))
    await chmod(inRepo('run'), 0o755)
    await repo.git('init', '--quiet', 'vendor')

    const diff = await getDiff()
    expect(diff.files).toMatchObject([
      { path: 'empty', change: 'added', note: 'An empty file.', next: null },
      { path: 'gone', change: 'deleted', removed: 1 },
      { path: 'image.png', note: 'Git treats this file as binary. It is now 12 KB.', next: null },
      { path: 'link', note: 'Changed from a plain file to a symbolic link.', added: 1, removed: 1 },
      { path: 'new', change: 'renamed', oldPath: 'old', added: 1, removed: 0 },
      {
        path: 'run',
        note: 'Changed from a plain file to an executable file. Its content is the same.',
      },
      { path: 'z', added: 1, removed: 1 },
      { path: 'vendor/', note: expect.stringContaining('repository of its own') },
    ])
    expect(await linesOf(diff, 'link')).toMatchObject([{ text: 'was text' }, { text: '/nowhere' }])
    expect(await linesOf(diff, 'z')).toMatchObject([{ text: 'z' }, { text: 'zz' }])
  })

  test('line ends, and content that looks like a patch', async () => {
    await startWith({ crlf: 'a\r\nb\r\n', end: 'a\n', patch: '-- a/x\n' })
    await repo.write({ crlf: 'a\r\nb\n', end: 'a', patch: 'diff --git a/x b/x\n@@ -1 +1 @@\n' })
    const diff = await getDiff()
    expect((await linesOf(diff, 'crlf')).map(({ text }) => text)).toEqual(['a\r', 'b\r', 'b'])
    expect((await linesOf(diff, 'end')).map(({ noNewline }) => noNewline)).toEqual([
      undefined,
      true,
    ])
    expect(await linesOf(diff, 'patch')).toMatchObject([
      { type: 'del', text: '-- a/x' },
      { type: 'add', text: 'diff --git a/x b/x' },
      { type: 'add', text: '@@ -1 +1 @@' },
    ])
  })

  test('paths with spaces, other scripts and signs that mean something to git', async () => {
    const paths = [
      'a b.txt',
      '文档/说明.md',
      'שלום',
      '"quoted"',
      'two\nlines',
      ':(top)*',
      '--output=x',
    ]
    await startWith({ keep: '' })
    await repo.write(Object.fromEntries(paths.map((path, index) => [path, `file ${index}\n`])))
    const diff = await getDiff()
    for (const [index, path] of paths.entries()) {
      expect(await linesOf(diff, path)).toMatchObject([{ text: `file ${index}` }])
    }
  })

  test('a staged change that the file has since undone', async () => {
    await startWith({ a: 'safe\n' })
    await repo.write({ a: 'hidden\n' })
    await repo.git('add', 'a')
    await repo.write({ a: 'safe\n' })
    expect((await getDiff()).files).toMatchObject([
      { path: 'a', note: expect.stringContaining('index') },
    ])
  })

  test('a merge conflict', async () => {
    await startWith({ a: 'base\n' })
    await repo.git('checkout', '--quiet', '-b', 'other')
    await repo.write({ a: 'theirs\n' })
    await repo.commit('Theirs')
    await repo.git('checkout', '--quiet', 'main')
    await repo.write({ a: 'ours\n' })
    await repo.commit('Ours')
    await computer.run('git', ['merge', 'other'], { cwd: repo.path })
    const lines = await linesOf(await getDiff('uncommitted'), 'a')
    expect(lines[0]).toMatchObject({ type: 'add', text: '<<<<<<< HEAD' })
  })

  test("a linked worktree's own changes, and nothing for a plain folder", async () => {
    await startWith({ a: 'a\n' })
    const linked = { path: `${repo.path}-linked` }
    await repo.git('worktree', 'add', '--quiet', '-b', 'linked', linked.path)
    await writeFile(join(linked.path, 'there'), 'x\n')
    await repo.write({ here: 'x\n' })
    const plain = { path: await mkdtemp(join(computer.folders.temp, 'plain-')) }

    const diffIn = async (place: { path: string }) => {
      const pane = await computer.openClaude(place)
      const { id } = await phone.waitForSession({ tmuxTarget: pane.id })
      return phone.call('diff.get', { sessionId: id }).finally(pane.close)
    }
    expect((await diffIn(linked)).files).toMatchObject([{ path: 'there' }])
    await expect(diffIn(plain)).rejects.toMatchObject({ code: 'not_offered' })
  })
})
