import { expect, test } from 'vitest'
import { cardFor } from './card'
import { ACCEPT_EDITS } from './grants'

function card(tool_name, tool_input, ...permission_suggestions) {
  const request = { cwd: '/nowhere/shop', tool_name, tool_input, permission_suggestions }
  return cardFor(request, { guarded: false })
}
const rules = (...contents) => ({
  type: 'addRules',
  behavior: 'allow',
  destination: 'userSettings',
  rules: contents.map((ruleContent) => ({ toolName: 'Bash', ruleContent })),
})
const grantFor = (suggestion) => card('Bash', { command: 'x' }, suggestion).content.options[1]

test.each([
  ['npm run *', { kind: 'prefix', prefix: 'npm run' }],
  ['git:*', { kind: 'prefix', prefix: 'git' }],
  ['git * main', { kind: 'prefix', prefix: 'git' }],
  ['make test', { kind: 'repeat', action: { kind: 'command', command: 'make test' } }],
  ['r*', { kind: 'unbounded' }],
  ['* --version', { kind: 'unbounded' }],
  [undefined, { kind: 'unbounded' }],
])('the rule %s is rated by all that it admits', (content, grant) => {
  expect(grantFor(rules(content)).grants).toEqual([grant])
})

test('a scope names every rule, and how far it reaches', () => {
  expect(grantFor(rules('npm run *', 'make')).scope).toBe(
    'Allows `npm run *` and `make` in every project from now on (your Claude Code settings).',
  )
})

test('a scope says when it ends the session’s present mode', () => {
  const request = {
    cwd: '/nowhere/shop',
    permission_mode: 'plan',
    tool_name: 'Write',
    tool_input: { file_path: 'a', content: '' },
    permission_suggestions: [ACCEPT_EDITS],
  }
  expect(cardFor(request, { guarded: false }).content.options[1].scope).toMatch(
    /Turns plan mode off.$/,
  )
})

test.each([
  { type: 'setMode', mode: 'bypassPermissions', destination: 'session' },
  { type: 'removeRules', rules: [], destination: 'session' },
  { type: 'addDirectories', directories: ['/nowhere/shop'], destination: 'session' },
  { ...rules('make'), destination: 'elsewhere' },
  'nonsense',
])('the suggestion %j is not offered', (suggestion) => {
  expect(grantFor(suggestion).id).toBe('deny')
})

test('each option sends its own update alone, and a denial never interrupts', () => {
  const folder = { type: 'addDirectories', directories: ['/data'], destination: 'session' }
  const { content, replyFor } = card('Bash', { command: 'x' }, rules('x'), folder)
  const decisions = content.options.map(
    ({ id }) => replyFor({ optionId: id, note: 'Later' }).hookSpecificOutput.decision,
  )
  expect(decisions).toEqual([
    { behavior: 'allow' },
    { behavior: 'allow', updatedPermissions: [rules('x')] },
    { behavior: 'allow', updatedPermissions: [folder] },
    { behavior: 'deny', message: expect.any(String) },
    { behavior: 'deny', message: expect.stringContaining('Later') },
  ])
  expect(replyFor({ optionId: 'grant-3' })).toBeUndefined()
})

test('no input stays hidden, known or not', () => {
  const input = { command: 'x', dangerouslyDisableSandbox: true, allowed_domains: 'a.test' }
  expect(card('Bash', input).content.details).toEqual([
    { label: 'Sandbox', text: 'Off for this command' },
    { label: 'Allowed domains', text: 'a.test' },
  ])
})

test.each([
  ['Teleport', { to: 'Mars' }],
  ['Bash', { command: ['rm', '-rf'] }],
  ['Edit', { file_path: 'a' }],
])('%s with %j is an unknown action, shown whole', (name, input) => {
  expect(card(name, input).content).toMatchObject({
    command: `${name}\n${JSON.stringify(input, null, 2)}`,
    actions: [{ kind: 'unknown', name }],
  })
})

test('an edit of a file that can’t be read still shows its change, and says so', () => {
  const [file] = card('Edit', { file_path: 'a', old_string: 'x', new_string: 'y' }).content.files
  expect(file.note).toContain('could not be placed')
  expect(file.hunks[0].lines).toMatchObject([{ text: 'x' }, { text: 'y' }])
})

test.each([
  ['Write', { content: '\n'.repeat(5_000_000) }],
  ['Edit', { old_string: 'absent'.repeat(9), new_string: '\n'.repeat(100_000) }],
  ['Edit', { old_string: ' ', new_string: 'x'.repeat(1_500_000), replace_all: true }],
])('a huge %s is not diffed', (name, input) => {
  const { content } = card(name, { file_path: import.meta.filename, ...input })
  expect(content).toMatchObject({ tooLarge: true, files: [] })
})
