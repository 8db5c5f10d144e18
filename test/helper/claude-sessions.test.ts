import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { TimelineItem } from '@farnod/shared/schema'
import { expect, test } from 'vitest'
import { createGate, startComputer } from '../../dev/rig'
import { pairPhone } from '../support/phone'
import { openDesk, shareDesk } from './claude-desk'

const desk = shareDesk()

function line(item: TimelineItem) {
  if (item.kind === 'approval') return `approval: ${item.approval.state.status}`
  if (item.kind === 'tool') return `${item.action} ${item.status}: ${item.text}`
  return `${item.kind === 'message' ? item.author : item.kind}: ${item.text}`
}

const open = async (sessionId = desk.sessionId) =>
  (await desk.phone.call('timeline.open', { sessionId })).items
const timeline = async (sessionId?: string) => (await open(sessionId)).map(line)

test('a session is found by itself, with its project, pane, title and state', async () => {
  const id = desk.sessionId
  expect(await desk.phone.waitForSession({ id, tmuxTarget: desk.pane.id })).toMatchObject({
    agent: 'claude',
    project: { name: 'shop' },
    state: 'idle',
    notice: null,
    capabilities: { send: { on: true }, stop: { on: false }, terminal: { on: true } },
  })
  expect(await timeline()).toEqual([])

  const gate = createGate()
  await desk.begin({ wait: gate }, { say: 'Hello.' })
  await desk.phone.waitForSession({ id, state: 'running', title: /job 1/ })
  gate.open()
  await desk.phone.waitForSession({ id, state: 'idle', turnStartedAt: null })
})

test('live items add up to the same timeline as a fresh page', async () => {
  const earlier = await open()
  const card = await desk.ask(
    { say: 'Let me **look**.' },
    { read: 'README.md' },
    { run: 'ls missing' },
    { run: 'touch refused' },
  )
  await desk.pane.answer('no')
  await desk.expectState(card, { outcome: 'deny' })
  await desk.begin({ fail: 400, message: 'Out of credit' })

  const expected = [
    'keyboard: Do job 2 now',
    'agent: Let me **look**.',
    'read done: README.md',
    'run failed: ls missing',
    'run declined: touch refused',
    'approval: answered_keyboard',
    'system: The turn was interrupted.',
    'keyboard: Do job 3 now',
    expect.stringMatching(/^system: API Error.*Out of credit/),
  ]
  // Not by opening it again: what lands during an opening comes in that page, ahead of its event.
  const live = () => {
    const items = [...earlier, ...desk.phone.heard('timeline.items').flatMap(({ items }) => items)]
    return [...new Map(items.map((item) => [item.id, line(item)])).values()].sort()
  }
  await expect.poll(live).toEqual(expect.arrayContaining(expected))
  const fresh = await timeline()
  expect(fresh.slice(-9)).toEqual(expected)
  expect(live()).toEqual(fresh.sort())
})

test('a tool’s long output comes in pieces', async () => {
  const content = Array.from({ length: 2500 }, (_, n) => `row ${n} é`).join('\n')
  await desk.repo.write({ 'rows.txt': content })
  await desk.begin({ run: 'cat rows.txt' })
  await expect.poll(timeline).toContain('run done: cat rows.txt')

  const itemId = (await open()).findLast(({ kind }) => kind === 'tool')!.id
  const pieces = []
  for (let offset: number | null = 0; offset !== null; offset = pieces.at(-1)!.next) {
    pieces.push(
      await desk.phone.call('timeline.text', { sessionId: desk.sessionId, itemId, offset }),
    )
  }
  expect(pieces.length).toBeGreaterThan(2)
  expect(pieces.map(({ text }) => text).join('')).toBe(`$ cat rows.txt\n\n${content}`)
})

test('compaction keeps the history, and hides its summary', async () => {
  await desk.idle()
  await expect.poll(async () => (await timeline()).at(-1)).toBe('agent: Done.')
  const before = await timeline()
  await desk.pane.prompt('/compact')
  await expect.poll(timeline).toContain('system: Ran /compact')

  const after = await timeline()
  expect(after.slice(0, before.length)).toEqual(before)
  expect(after).toContain('system: The conversation was compacted.')
  expect(after.slice(before.length).filter((text) => !text.startsWith('system'))).toEqual([])
})

test('/clear and /resume change the conversation, but not the session', async () => {
  const { sessionId: conversation } = desk.status()
  await desk.idle()
  await desk.pane.prompt('/clear')
  await desk.phone.waitForEvent('timeline.reset')
  await desk.begin({ say: 'A fresh start.' })
  await expect
    .poll(timeline)
    .toEqual(['system: Ran /clear', expect.stringMatching(/^keyboard/), 'agent: A fresh start.'])

  await desk.idle()
  await desk.pane.prompt(`/resume ${conversation}`)
  await expect.poll(timeline).toContain('approval: answered_keyboard')
  await desk.begin({ say: 'Back again.' })
  await expect.poll(async () => (await timeline()).at(-1)).toBe('agent: Back again.')
  expect((await timeline()).filter((text) => text === 'agent: Hello.')).toHaveLength(1)
  expect(desk.phone.sessions().map(({ id }) => id)).toEqual([desk.sessionId])
})

test('a session keeps its id, name and pane across a helper restart', async () => {
  await desk.idle()
  await desk.pane.prompt('/rename Checkout work')
  await desk.phone.waitForSession({ title: 'Checkout work' })
  await desk.computer.helper.stop()
  await desk.startHelper()
  expect(desk.phone.sessions()).toMatchObject([
    { id: desk.sessionId, title: 'Checkout work', tmuxTarget: desk.pane.id, notice: null },
  ])
})

test('claude -p is neither shown nor held, also when a session started it', async () => {
  const prompt = desk.script([{ run: 'touch headless' }, { say: 'Gave up.' }])
  const shell = await desk.computer.openShell(desk.repo)
  await shell.enter(
    `CLAUDE_CODE_ENTRYPOINT=cli CLAUDE_PID=${desk.pid} claude --permission-mode manual -p '${prompt}'`,
  )
  await shell.waitFor('Gave up.')
  expect(desk.phone.sessions()).toHaveLength(1)
})

test('kill -9 ends the session, its card and its hook, and the conversation stays readable', async () => {
  const card = await desk.ask({ run: 'touch never' })
  await expect.poll(timeline).toContain('run running: touch never')
  process.kill(desk.pid, 'SIGKILL')

  await desk.phone.waitForSession({ id: desk.sessionId, state: 'ended' })
  await desk.expectState(card, { status: 'expired_session', reason: 'The session ended.' })
  expect(await timeline()).toContain('run failed: touch never')
  await expect.poll(desk.hookCount).toBe(0)
  await expect.poll(desk.notes).toEqual([])
})

test('a status file that another program’s id now fits is no session, and an old version is named', async () => {
  const { pid } = desk.computer.spawn('sleep', ['60'], {})
  const path = join(desk.computer.folders.claudeConfig, 'sessions', `${pid}.json`)
  const status = { ...desk.status(), pid, status: 'idle' }
  await writeFile(path, JSON.stringify(status))
  await desk.computer.helper.stop()
  await desk.startHelper()
  expect(desk.phone.sessions()).toEqual([])

  const old = { ...status, procStart: undefined, startedAt: Date.now(), version: '2.1.220' }
  await writeFile(path, JSON.stringify(old))
  const { id } = await desk.phone.waitForSession({
    notice: /2\.1\.220 is too old/,
    capabilities: { send: { on: false } },
  })
  expect((await desk.computer.helper.cli(['status'])).stdout).toContain('2.1.220 is too old')
  await rm(path)
  await desk.phone.waitForSession({ id, state: 'ended' })
})

test('the transcript of a project with a very long path is found', async () => {
  const repo = await desk.computer.makeRepo(`café ${'long-'.repeat(42)}`, { 'README.md': '' })
  const other = await openDesk(desk.computer, desk.phone, repo)
  await other.begin({ say: 'Found.' })
  await expect.poll(() => timeline(other.sessionId)).toContain('agent: Found.')

  await other.pane.prompt('/exit')
  await desk.phone.waitForSession({ id: other.sessionId, state: 'ended' })
})

test('a session that began before the plugin shows its prompts, and says to reload', async ({
  onTestFinished,
}) => {
  const computer = await startComputer({ helper: false })
  onTestFinished(computer.stop)
  const repo = await computer.makeRepo('early', { 'README.md': '' })
  computer.model.script('Leave a mark', [{ run: 'touch mark' }])
  const pane = await computer.openClaude(repo)
  await pane.prompt('Leave a mark')
  await pane.waitForDialog()
  await computer.helper.start()
  const phone = await pairPhone(computer)

  await phone.waitForSession({ state: 'waiting', notice: /\/reload-plugins/ })
  await phone.waitForApproval({ kind: 'other', state: { status: 'fallback_keyboard' } })
  await pane.answer('no')
  await phone.waitForSession({ state: 'idle' })
  await pane.prompt('/reload-plugins')
  await phone.waitForSession({ state: 'idle', notice: null, tmuxTarget: pane.id })

  await pane.prompt('Leave a mark')
  await phone.answer(await phone.waitForApproval({ kind: 'command' }), 'allow')
  await expect.poll(() => repo.has('mark')).toBe(true)
})
