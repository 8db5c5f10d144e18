import { expect, test } from 'vitest'
import { cardFor } from './card-for'

const card = (name: string, params: object) =>
  cardFor(
    { name, params: { threadId: 't', itemId: 'i', ...params } },
    { cwd: '/shop', running: [] },
  )
const command = (params: object) =>
  card('item/commandExecution/requestApproval', {
    command: '/bin/bash -lc ls',
    availableDecisions: ['accept', 'cancel'],
    ...params,
  })
const mcp = (params: object) =>
  card('mcpServer/elicitation/request', {
    mode: 'form',
    serverName: 'press',
    message: 'Go on?',
    requestedSchema: { properties: {} },
    ...params,
  })
const rule = (...words: string[]) => ({
  acceptWithExecpolicyAmendment: { execpolicy_amendment: words },
})
const hostRule = (action: string) => ({
  applyNetworkPolicyAmendment: { network_policy_amendment: { host: 'example.com', action } },
})

test('decisions keep their order, and go back as they came', () => {
  const availableDecisions = ['cancel', rule('git'), 'decline', rule('ls'), 'acceptForSession']
  const { choices } = command({ availableDecisions })
  expect(choices.map((choice) => choice.result({}))).toEqual(
    availableDecisions.map((decision) => ({ decision })),
  )
  expect(new Set(choices.map(({ id }) => id)).size).toBe(5)
  expect(choices.flatMap(({ grants }) => grants)).toEqual([
    { kind: 'prefix', prefix: 'git' },
    { kind: 'prefix', prefix: 'ls' },
    { kind: 'repeat', action: { kind: 'command', command: 'ls' } },
  ])
})

test.each([
  [['accept'], /^$/],
  [['cancel'], /The turn ends/],
  [['decline'], /carries on without it/],
  [['decline', 'cancel'], /differently" also ends the turn/],
])('the effect of denying is true of %j', (availableDecisions, effect) => {
  expect(command({ availableDecisions }).denyEffect).toMatch(effect)
})

test("a network request has the words of Codex's dialog", () => {
  const { choices, ...rest } = command({
    command: null,
    networkApprovalContext: { host: 'example.com', protocol: 'https' },
    availableDecisions: ['accept', 'acceptForSession', hostRule('allow'), hostRule('deny')],
  })
  expect(rest).toMatchObject({ kind: 'network', command: 'example.com', witness: null })
  expect(choices.map(({ effect, label }) => `${effect}: ${label}`)).toEqual([
    'allow: Yes, just this once',
    'allow: Yes, and allow this host for this conversation',
    'allow: Yes, and allow this host in the future',
    'deny: No, and block this host in the future',
  ])
})

test('patterns and special places are rated by all that they can reach', () => {
  const entries = [
    { access: 'read', path: { type: 'glob_pattern', pattern: '/**/*.pem' } },
    { access: 'read', path: { type: 'glob_pattern', pattern: 'src/*.ts' } },
    { access: 'write', path: { type: 'special', value: { kind: 'root' } } },
    { access: 'deny', path: { type: 'path', path: '/secret' } },
  ]
  expect(command({ additionalPermissions: { fileSystem: { entries } } }).actions.slice(1)).toEqual([
    { kind: 'access', path: '/', mode: 'read' },
    { kind: 'access', path: '/shop/src', mode: 'read' },
    { kind: 'access', path: '/', mode: 'write' },
  ])
})

test('input for a running command is not rated as a command, and another machine is named', () => {
  const params = { kind: 'writeStdin', command: `write_stdin --session-id 7 'ls\n'` }
  expect(command({ ...params, environmentId: 'staging' })).toMatchObject({
    command: 'ls\n',
    actions: [{ kind: 'unknown' }],
    details: [{ text: 'staging' }, { text: '7' }],
    witness: null,
  })
})

test.each([
  ['an unknown permission', command({ additionalPermissions: { camera: true } })],
  ['a rule with more terms', command({ availableDecisions: [{ ...rule('ls'), everywhere: 1 }] })],
  ['an unknown kind of command', command({ kind: 'humanCommand' })],
  ['no list of decisions', command({ availableDecisions: null })],
  ['a patch whose changes are unknown', card('item/fileChange/requestApproval', {})],
  ['a link to open', mcp({ mode: 'url' })],
  ['an unknown kind of MCP approval', mcp({ _meta: { codex_approval_kind: 'tool_suggestion' } })],
])('a request with %s is left to the keyboard', (_name, found) => {
  expect(found).toMatchObject({ kind: 'other', choices: [] })
})

test.each([
  [{ type: 'integer' }, ['1.5'], 'a whole number'],
  [{ type: 'number', maximum: 9 }, ['10'], 'at most 9'],
  [{ type: 'string', minLength: 3 }, ['ab'], 'at least 3 characters'],
  [{ type: 'array', maxItems: 1, items: { enum: ['a', 'b'] } }, ['a', 'b'], 'at most 1'],
])('a form field %j refuses %j', (size, reply, need) => {
  const [submit] = mcp({ requestedSchema: { properties: { size } } }).choices
  expect(() => submit!.result({ 0: reply })).toThrow(`"size" needs ${need}`)
})
