import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Approval } from '@farnod/shared/schema'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { choicesOn, startDesk, type Desk } from './codex/desk'

const codexConfig = `
suppress_unstable_features_warning = true
[features]
request_permissions_tool = true
exec_permission_approvals = true
[mcp_servers.press]
command = ${JSON.stringify(process.execPath)}
args = [${JSON.stringify(join(import.meta.dirname, 'codex/mcp-server.mjs'))}]
required = true
`

let desk: Desk
beforeAll(async () => void (desk = await startDesk({ codexConfig })))
afterEach(() => desk.rest())
afterAll(() => desk.computer.stop())

const option = ({ body }: Approval, id: string) => body!.options.find((one) => one.id === id)!
const lastResult = () => desk.computer.model.requests.flatMap(({ results }) => results).at(-1)!.text
const mcp = (tool: string, input: object) => ({ tool, namespace: 'mcp__press', input })

async function expectSameChoices({ body }: Approval) {
  await desk.pane.waitForDialog()
  const labels = body!.options.map(({ label }) => label)
  await expect.poll(async () => choicesOn(await desk.pane.screen())).toEqual(labels)
}

test('a command shows whole, with its shell, and offers what the dialog does', async () => {
  const command = `printf '%s' "it's" 'a b' é > 'odd name'; echo $HOME \\\\ ^ !`
  const request = await desk.raise({ run: command, reason: 'To try quoting' })
  expect(request).toMatchObject({
    kind: 'command',
    body: {
      title: 'Run this command?',
      command,
      cwd: desk.repo.path,
      agentReason: 'To try quoting',
      details: [{ label: 'Shell', text: expect.stringMatching(/sh -lc$/) }],
      denyEffect: expect.stringContaining('The turn ends'),
    },
  })
  await expectSameChoices(request)

  await expect(desk.phone.answer(request, 'decline')).rejects.toMatchObject({ code: 'not_offered' })
  expect(await desk.pane.hasDialog()).toBe(true)
  await desk.phone.answer(request, 'deny')
})

test.each([`touch "it's" 'a b' a=b,c`, 'touch one\ntouch two > three'])(
  'the choices for %j read as in the dialog',
  async (run) => {
    const request = await desk.raise({ run })
    await expectSameChoices(request)
    await desk.phone.answer(request, 'deny')
  },
)

test('a saved rule has the scope that the card states', async () => {
  const request = await desk.raise({ run: 'mkdir first', input: { prefix_rule: ['mkdir'] } })
  await expectSameChoices(request)
  expect(option(request, 'saveRule').scope).toMatch(/lasting rule for every project/)
  await desk.phone.answer(request, 'saveRule')
  await desk.rest()

  const rules = await readFile(join(desk.computer.folders.codexHome, 'rules/default.rules'), 'utf8')
  expect(rules.trim()).toBe('prefix_rule(pattern=["mkdir"], decision="allow")')
  await desk.send(desk.script([{ run: 'mkdir -p second/third' }]))
  await expect.poll(() => desk.repo.has('second/third')).toBe(true)
})

test("a command's additional permissions are shown and rated", async () => {
  const keys = join(desk.computer.folders.home, '.ssh')
  const input = {
    sandbox_permissions: 'with_additional_permissions',
    additional_permissions: { network: { enabled: true }, file_system: { write: [keys] } },
  }
  const request = await desk.raise({ run: 'ls', input })
  expect(request.body!.details[0]).toEqual({
    label: 'Also allowed to',
    text: `Reach the network\nWrite to ${keys}`,
  })
  expect(request.tier).toBe('destructive')
  await expectSameChoices(request)
  await desk.phone.answer(request, 'deny')
})

test('a patch shows the diff of each file, and is applied once allowed', async () => {
  const input = [
    '*** Begin Patch',
    ...['*** Update File: a.txt', '*** Move to: b.txt', '@@', '-two', '+three'],
    ...['*** Add File: new.txt', '+hello', '*** Delete File: old.txt'],
    '*** End Patch',
  ].join('\n')
  const request = await desk.raise({ tool: 'apply_patch', input })
  const files = request.body!.files.map(({ path, change, hunks }) => [
    `${change} ${path}`,
    ...hunks.flatMap(({ lines }) => lines.map(({ type, text }) => `${type} ${text}`)),
  ])
  expect(files).toEqual([
    ['renamed b.txt', 'ctx one', 'del two', 'add three'],
    ['added new.txt', 'add hello'],
    ['deleted old.txt', 'del old'],
  ])
  await expectSameChoices(request)
  await desk.phone.answer(request, 'acceptForSession')
  await desk.rest()
  expect(await desk.repo.read('b.txt')).toBe('one\nthree\n')

  const other = await desk.raise(
    { edit: 'new.txt', from: 'hello', to: 'again' },
    { write: 'other.txt', content: 'text' },
  )
  expect(await desk.repo.read('new.txt')).toBe('again\n')
  expect(other.body!.command).toBe('other.txt')
  await desk.phone.answer(other, 'deny')
})

test.each([
  ['decline', false],
  ['turn', true],
])('answering a request for permissions with "%s"', async (optionId, granted) => {
  const permissions = { file_system: { write: [desk.repo.path] } }
  const request = await desk.raise({ tool: 'request_permissions', input: { permissions } })
  expect(request).toMatchObject({
    kind: 'permission',
    body: { command: `Write to ${desk.repo.path}` },
  })
  await expectSameChoices(request)
  await desk.phone.answer(request, optionId)
  await desk.rest()
  expect(lastResult().includes(desk.repo.path)).toBe(granted)
})

test('permissions granted at the keyboard are credited to it', async () => {
  const permissions = { network: { enabled: true } }
  const request = await desk.raise({ tool: 'request_permissions', input: { permissions } })
  await desk.pane.answer('yes')
  await desk.rest()
  expect(desk.stateOf(request).status).toBe('answered_keyboard')
})

test("an MCP tool shows its arguments, and the keyboard's Cancel is a denial", async () => {
  const request = await desk.raise(mcp('publish', { title: 'News' }))
  expect(request).toMatchObject({
    kind: 'tool',
    body: { command: 'press.publish {\n  "title": "News"\n}' },
  })
  await expectSameChoices(request)
  await desk.pane.answer('no')
  await desk.rest()
  expect(desk.stateOf(request)).toMatchObject({ status: 'answered_keyboard', outcome: 'deny' })
})

test('an MCP tool is refused without ending the turn, and can be allowed for good', async () => {
  const first = await desk.raise(mcp('publish', { title: 'One' }), mcp('publish', { title: 'Two' }))
  await desk.phone.answer(first, 'deny')
  await desk.phone.answer(await desk.phone.waitForApproval({ body: { command: /Two/ } }), 'always')
  await desk.rest()

  expect(desk.stateOf(first)).toMatchObject({ status: 'answered_app', outcome: 'deny' })
  expect(lastResult()).toContain('published')
  const config = await readFile(join(desk.computer.folders.codexHome, 'config.toml'), 'utf8')
  expect(config).toContain('approval_mode = "approve"')
})

const form = mcp('ask', {
  message: 'How many copies?',
  requestedSchema: {
    type: 'object',
    properties: {
      colour: { type: 'boolean' },
      copies: { type: 'integer', title: 'Copies', minimum: 1 },
      paper: { type: 'string', enum: ['a4', 'a5'], enumNames: ['Large', 'Small'] },
    },
    required: ['copies'],
  },
})

test("an MCP server's form is checked, and reaches it with its own types", async () => {
  const request = await desk.raise(form)
  const submit = (copies: string) =>
    desk.phone.answer(request, 'submit', { replies: { 0: ['False'], 1: [copies], 2: ['Small'] } })
  await expect(submit('few')).rejects.toThrow('"Copies" needs a number')
  await submit(' 3 ')
  await desk.rest()
  expect(lastResult().replaceAll('\\', '')).toContain('{"colour":false,"copies":3,"paper":"a5"}')
})

test("an MCP server's plain request offers what the dialog does", async () => {
  const requestedSchema = { type: 'object', properties: {} }
  const request = await desk.raise(mcp('ask', { message: 'Go on?', requestedSchema }))
  await expectSameChoices(request)
  await desk.phone.answer(request, 'decline')
  await desk.rest()
  expect(lastResult()).toContain('decline')
})

test.each([
  ['a tool', mcp('retract', {})],
  ['a form', form],
  [
    'permissions',
    { tool: 'request_permissions', input: { permissions: { network: { enabled: true } } } },
  ],
  ['a patch', { write: 'interrupted', content: 'text' }],
  ['a command', { run: 'touch interrupted' }],
])("another client's interrupt of %s is never credited to the keyboard", async (_name, call) => {
  const request = await desk.raise(call)
  const other = await desk.joinServer()
  const threadId = desk.sessionId
  const { data } = await other.call('thread/turns/list', { threadId, limit: 1 })
  await other.call('turn/interrupt', { threadId, turnId: data[0]!.id })
  other.close()
  await desk.phone.waitForState(request.id, 'expired_session')
  expect(desk.phone.heard('approval.answered').map(({ id }) => id)).not.toContain(request.id)
})

test('questions take a choice or typed text, and a sent message answers none', async () => {
  await desk.pane.prompt('/plan')
  await desk.pane.waitFor(/Plan mode/)
  const options = ['Red', 'Blue'].map((label) => ({ label, description: `In ${label}` }))
  const questions = ['door', 'roof'].map((id) => ({ id, header: id, question: `${id}?`, options }))
  await desk.pane.prompt(desk.script([{ tool: 'request_user_input', input: { questions } }]))
  const request = await desk.phone.waitForApproval({ body: { title: 'Codex has questions' } })
  const labels = request.body!.questions[0]!.choices.map(({ label }) => label)
  expect(choicesOn(await desk.pane.waitFor('None of the above'))).toEqual(labels)

  await desk.send('1')
  const state = await desk.phone.answer(request, 'submit', {
    replies: { 0: ['Blue'], 1: ['Teal'] },
  })
  expect(state.status).toBe('answered_app')
  await desk.rest()
  expect(JSON.parse(lastResult()).answers).toEqual({
    door: { answers: ['Blue'] },
    roof: { answers: ['None of the above', 'user_note: Teal'] },
  })
})
