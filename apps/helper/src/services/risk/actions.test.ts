import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { PLACE } from '../../../../../test/support/risk'
import { rateActions, rateGrant } from './rate'
import type { Action, Grant } from './subject'

const edit = (path: string): Action => ({ kind: 'edit', path, change: 'modify' })
const tool = (name: string, input = {}): Action => ({
  kind: 'tool',
  server: 'a',
  tool: name,
  input,
})

describe('requests that are not commands', () => {
  it.each<[Action, string]>([
    [{ kind: 'read', path: '/etc/hosts' }, 'read'],
    [{ kind: 'access', path: '/opt/sdk', mode: 'read' }, 'read'],
    [{ kind: 'question' }, 'read'],
    [{ kind: 'read', path: '~/.ssh/id_rsa' }, 'write'],
    [{ kind: 'access', path: '/', mode: 'read' }, 'write'],
    [{ kind: 'access', path: '/home/dev/shop', mode: 'write' }, 'write'],
    [edit('src/a.ts'), 'write'],
    [edit('/tmp/a'), 'write'],
    [{ kind: 'move', from: 'a', to: 'b' }, 'write'],
    [{ kind: 'fetch', url: 'not an address' }, 'write'],
    [{ kind: 'search' }, 'write'],
    [{ kind: 'network', host: null }, 'write'],
    [{ kind: 'plan' }, 'write'],
    [tool('list_deleted_issues'), 'write'],
    [tool('get_merge_request'), 'write'],
    [tool('search_docs', { query: 'drop table syntax' }), 'write'],
    [edit('../other/a.ts'), 'destructive'],
    [edit('.claude/settings.json'), 'destructive'],
    [edit('.git/hooks/pre-push'), 'destructive'],
    [{ kind: 'edit', path: 'a', change: 'delete' }, 'destructive'],
    [{ kind: 'move', from: '~/.zshrc', to: 'a' }, 'destructive'],
    [{ kind: 'access', path: '/home/dev', mode: 'write' }, 'destructive'],
    [{ kind: 'unknown', name: 'Teleport' }, 'destructive'],
    [tool('deleteRepository'), 'destructive'],
    [tool('merge_pull_request'), 'destructive'],
    [tool('query', { sql: 'TRUNCATE users' }), 'destructive'],
    [tool('manage', { steps: [{ action: 'delete' }] }), 'destructive'],
    [tool('write_file', { path: '~/.zshrc' }), 'destructive'],
    [tool('run', { command: ['rm', 'a'] }), 'destructive'],
  ])('rates %j as %s', (action, tier) => {
    expect(rateActions([action], PLACE).tier).toBe(tier)
  })

  it('takes the highest of several, and no actions as destructive', () => {
    expect(rateActions([edit('a'), edit('/etc/hosts')], PLACE).tier).toBe('destructive')
    expect(rateActions([], PLACE).tier).toBe('destructive')
  })

  it("marks nothing for a command inside a tool's arguments", () => {
    const [reason] = rateActions([tool('run', { command: 'rm a' })], PLACE).reasons
    expect(reason).toEqual({ text: 'Deletes a', tier: 'destructive', spans: [] })
  })

  it('follows links out of the project', () => {
    const home = mkdtempSync(join(tmpdir(), 'farnod-risk-'))
    onTestFinished(() => rmSync(home, { recursive: true }))
    mkdirSync(join(home, 'shop/src'), { recursive: true })
    mkdirSync(join(home, 'other'))
    const links = {
      alias: 'shop',
      'shop/inside': 'src',
      'shop/outside': '../other',
      'shop/dangling': '../.zshrc',
      'shop/notes': '../.ssh/id_rsa',
      'shop/loop': 'loop',
    }
    for (const [link, target] of Object.entries(links)) symlinkSync(target, join(home, link))
    const root = join(home, 'alias')
    const tierOf = (action: Action) =>
      rateActions([action], { cwd: root, projectRoot: root, home, guardedFolders: [] }).tier

    expect(tierOf(edit('inside/new/a.ts'))).toBe('write')
    expect(tierOf(edit(join(home, 'shop/a.ts')))).toBe('write')
    expect(tierOf({ kind: 'read', path: 'notes' })).toBe('write')
    for (const path of ['outside/new/a.ts', 'outside/../a', 'dangling', 'loop']) {
      expect(tierOf(edit(path)), path).toBe('destructive')
    }
  })
})

describe('standing grants', () => {
  const prefixes = (list: string) => list.split(/,\s+/)

  it.each(
    prefixes(`ls, cat, rg, touch x, mkdir, git status, git add, git commit, git log, git fetch,
      npm install, npm test, npm run build, npm run dev, npx vitest, npx tsc, pnpm add, yarn test,
      cargo test, go test, pytest, python -m pytest, python3 report.py, node build.mjs, uv run pytest,
      make test, gh pr view, docker ps, docker compose logs, kubectl get, timeout 60 npm test,
      ./scripts/check.sh, pip install`),
  )('takes the write gesture for %s', (prefix) => {
    expect(rateGrant({ kind: 'prefix', prefix }, PLACE)).toBe('write')
  })

  it.each([
    '',
    ...prefixes(`rm, mv, git, git -C a, git push, git push origin, git reset, git checkout, git branch,
      git stash, git config, bash, bash -lc, python3, python3 -c, python -m, node, node -e, find, find .,
      xargs, env, timeout 5, sudo, npx, npm, npm run, uv run, make, docker, docker exec, docker compose,
      kubectl, gh, gh api, curl, ssh host, psql, awk, sed, acme, A=1, time, echo "`),
  ])('takes the hold for %j', (prefix) => {
    expect(rateGrant({ kind: 'prefix', prefix }, PLACE)).toBe('destructive')
  })

  it.each<[Grant, string]>([
    [{ kind: 'repeat', action: { kind: 'read', path: 'a' } }, 'write'],
    [{ kind: 'repeat', action: { kind: 'command', command: 'git push' } }, 'write'],
    [{ kind: 'repeat', action: edit('/etc/hosts') }, 'destructive'],
    [{ kind: 'tool', server: 'a', tool: 'get_issue' }, 'write'],
    [{ kind: 'tool', server: 'a', tool: 'execute_sql' }, 'destructive'],
    [{ kind: 'tool', server: 'a', tool: null }, 'destructive'],
    [{ kind: 'unbounded' }, 'destructive'],
  ])('rates %j as %s', (grant, tier) => {
    expect(rateGrant(grant, PLACE)).toBe(tier)
  })
})
