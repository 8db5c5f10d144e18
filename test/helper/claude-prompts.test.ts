import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterEach, expect, test } from 'vitest'
import type { Step } from '../../dev/rig/model/script'
import { shareDesk } from './claude-desk'

const load = (tool: string) => ({ tool: 'ToolSearch', input: { query: `select:${tool}` } })

const NOTES_SERVER = `
const tools = [{ name: 'save', description: 'Saves a note', inputSchema: { type: 'object' } }]
require('readline').createInterface({ input: process.stdin }).on('line', (line) => {
  const { id, method, params } = JSON.parse(line)
  const result = {
    initialize: { ...params, capabilities: { tools: {} }, serverInfo: { name: 'notes', version: '1' } },
    'tools/list': { tools },
    'tools/call': { content: [{ type: 'text', text: 'Saved ' + params?.arguments?.title }] },
  }[method]
  const reply = result ? { result } : { error: { code: -32601, message: 'Unknown method' } }
  if (id !== undefined) console.log(JSON.stringify({ jsonrpc: '2.0', id, ...reply }))
})`

const mcpServers = { notes: { command: 'node', args: ['notes.cjs'] } }
const desk = shareDesk({
  files: { 'notes.cjs': NOTES_SERVER, 'mcp.json': JSON.stringify({ mcpServers }) },
  args: ['--mcp-config', 'mcp.json'],
})

afterEach(async () => {
  await desk.idle()
  await expect.poll(desk.openCards).toEqual([])
})

test('a command’s card shows every input, and a long command whole', async () => {
  const command = `touch background # ${'long '.repeat(4000)}end`
  const card = await desk.ask({ run: command, input: { timeout: 90_000, run_in_background: true } })
  const body = await desk.phone.call('approval.get', { id: card.id })

  expect(body.command).toBe(command)
  expect(body.details).toEqual([
    { label: 'Time limit', text: '90 s' },
    { label: 'Runs', text: 'In the background, also after the turn ends' },
  ])
  await desk.phone.answer(card, 'deny')
})

test('a standing grant saves the rule that its scope names, and no other', async () => {
  const card = await desk.ask({ run: 'git tag one' }, { run: 'git tag two' })
  expect(card.body?.options.map(({ label }) => label)).toEqual([
    'Allow',
    "Allow and don't ask again",
    'Deny',
    'Deny with a note',
  ])
  expect(card.body?.options[1]?.scope).toBe(
    'Allows `git tag *` in this project from now on (.claude/settings.local.json).',
  )
  await desk.phone.answer(card, 'grant-1')
  await desk.idle()

  const settings = JSON.parse(await desk.repo.read('.claude/settings.local.json'))
  expect(settings.permissions).toEqual({ allow: ['Bash(git tag *)'] })
  expect(await desk.repo.git('tag')).toMatch(/one\ntwo/)
})

test('an edit shows its diff with the file’s own line numbers', async () => {
  const lines = Array.from({ length: 40 }, (_, index) => `line ${index + 1}\n`)
  await desk.repo.write({ 'list.txt': lines.join('') })
  const card = await desk.ask(
    { read: 'list.txt' },
    { edit: 'list.txt', from: 'line 30', to: 'cost $& 30' },
  )

  expect(card).toMatchObject({ kind: 'edit', tier: 'write', body: { title: 'Edit this file?' } })
  const [hunk] = card.body!.files[0]!.hunks
  const changed = hunk!.lines.filter(({ type }) => type !== 'ctx')
  expect(changed).toMatchObject([
    { type: 'del', text: 'line 30' },
    { type: 'add', text: 'cost $& 30' },
  ])
  expect(hunk!.oldStart + hunk!.lines.indexOf(changed[0]!)).toBe(30)

  await desk.phone.answer(card, 'allow')
  await expect.poll(() => desk.repo.read('list.txt')).toContain('line 29\ncost $& 30\nline 31')
})

test('a read names its file, and its grant the whole folder', async () => {
  const folder = join(desk.computer.folders.home, 'notes')
  await mkdir(folder)
  await writeFile(join(folder, 'a.txt'), 'Alpha')
  await writeFile(join(folder, 'b.txt'), 'Beta')
  const card = await desk.ask({ read: join(folder, 'a.txt') }, { read: join(folder, 'b.txt') })

  expect(card).toMatchObject({
    kind: 'read',
    tier: 'read',
    body: { command: join(folder, 'a.txt') },
  })
  expect(card.body?.options[1]?.scope).toBe(
    `Allows reading anything in ${folder} until the session ends.`,
  )
  await desk.phone.answer(card, 'grant-1')
  expect((await desk.lastResult()).text).toContain('Beta')
})

test('a fetch shows its address and its prompt', async () => {
  const input = { url: 'https://docs.shop.invalid/api?key=1', prompt: 'List the calls' }
  const card = await desk.ask(load('WebFetch'), { tool: 'WebFetch', input })

  expect(card).toMatchObject({
    kind: 'fetch',
    body: { command: input.url, details: [{ label: 'Prompt', text: input.prompt }] },
  })
  expect(card.body?.options[1]?.scope).toContain('fetching anything from docs.shop.invalid')
  expect(await desk.phone.answer(card, 'deny')).toMatchObject({ outcome: 'deny' })
})

test('an MCP tool shows all its arguments', async () => {
  const input = { title: 'Prices', tags: ['a', { deep: true }] }
  const card = await desk.ask(load('mcp__notes__save'), { tool: 'mcp__notes__save', input })

  expect(card.body?.command).toBe(`notes: save\n${JSON.stringify(input, null, 2)}`)
  expect(card.body?.options[1]?.scope).toContain('the tool save of notes with any arguments')
  await desk.phone.answer(card, 'allow')
  expect((await desk.lastResult()).text).toContain('Saved Prices')
})

test('questions take a single choice, several, and free text', async () => {
  const options = ['Red', 'Green', 'Blue'].map((label) => ({ label, description: `All ${label}` }))
  const questions = ['Which one?', 'Which ones?', 'What else?'].map((question, index) => ({
    question,
    header: `Part ${index}`,
    multiSelect: index === 1,
    options,
  }))
  const card = await desk.ask({ tool: 'AskUserQuestion', input: { questions } })
  expect(card.body?.questions.map(({ pick }) => pick)).toEqual(['one', 'many', 'one'])

  const replies = { 0: ['Green'], 1: ['Red', 'Blue'], 2: ['Mauve, please'] }
  expect(await desk.phone.answer(card, 'allow', { replies })).toMatchObject({
    status: 'answered_app',
  })
  expect((await desk.lastResult()).text).toContain(
    '"Which one?"="Green", "Which ones?"="Red, Blue", "What else?"="Mauve, please"',
  )
})

test('a denied plan stays in plan mode, and an allowed one leaves it', async () => {
  await desk.pane.prompt('/plan')
  await desk.pane.waitFor('plan mode on')
  const plan = '# Plan\n\n1. Add a cart\n'
  const propose =
    (content: string): Step =>
    ({ raw }) => [
      { write: raw.match(/\/[^\s"`]+\/plans\/[\w-]+\.md/)![0], content },
      { tool: 'ExitPlanMode', input: {} },
    ]
  const first = await desk.ask(load('ExitPlanMode'), propose(plan), propose(`${plan}2. Test it\n`))
  expect(first).toMatchObject({ kind: 'plan', body: { command: plan } })

  await desk.phone.answer(first, 'deny')
  const second = await desk.nextCard()
  expect(await desk.phone.answer(second, 'allow')).toMatchObject({ outcome: 'allow' })
  expect((await desk.lastResult()).text).toMatch(/approved/i)
  await desk.pane.waitForGone('plan mode on')
})

test('any other dialog has a card with no options, until it closes', async () => {
  await desk.pane.prompt('/theme')
  const card = await desk.nextCard()
  expect(card).toMatchObject({
    kind: 'other',
    state: { status: 'fallback_keyboard' },
    body: { options: [] },
  })

  await desk.pane.press('Escape')
  await desk.expectState(card, { status: 'expired_session' })
})

// Last, since it leaves the session in another mode.
test('accepting edits takes the hold, because it lets rm run unasked too', async () => {
  const card = await desk.ask({ write: 'new.txt', content: 'Hello\n' }, { run: 'rm README.md' })
  expect(card.body).toMatchObject({
    title: 'Create this file?',
    files: [{ path: 'new.txt', change: 'added' }],
  })
  expect(card.body?.options[1]).toMatchObject({
    label: 'Allow and accept edits',
    tier: 'destructive',
  })

  await desk.phone.answer(card, 'grant-1')
  await expect.poll(() => desk.repo.has('README.md')).toBe(false)
})
