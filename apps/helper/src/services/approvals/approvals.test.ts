import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { readSettings } from '../../settings'
import { createServices } from '../services'
import { isTooLargeToDiff } from './fit-prompt'
import { toApproval } from './request-journal'

const option = (id, effect, label = id) => ({
  id,
  label,
  effect,
  scope: null,
  input: null,
  grants: [],
})
const ALLOW = option('allow', 'allow')
const DENY = option('deny', 'deny')
const HUGE = 'x'.repeat(2_000_001)

function start() {
  const folder = mkdtempSync(join(tmpdir(), 'farnod-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const settings = readSettings({ HOME: '/nowhere', FARNOD_HOME: folder })
  const { sessions, approvals } = createServices(settings, () => {}, Date.now)
  const cwd = '/nowhere/shop'
  sessions.update({ kind: 'codex' }, { id: 'session', conversationId: 'one', cwd, updatedAt: 1 })

  function open(facts) {
    const { command = 'ls' } = facts
    const asked = { title: 'Run?', command, cwd, actions: [{ kind: 'command', command }] }
    const fixed = { key: 'key', sessionId: 'session', kind: 'command', openedAt: 1 }
    approvals.open({ ...fixed, ...asked, options: [ALLOW, DENY], denyEffect: '', ...facts })
    const [card, ...others] = approvals.openRequests('session').map(toApproval)
    expect(others).toEqual([])
    return { ...card, body: approvals.bodyOf(card.id) }
  }
  return { approvals, open }
}

test('a prompt that changes and changes back has a new open card each time', () => {
  const { open } = start()
  const forms = [[DENY], [ALLOW, DENY], [DENY], [DENY]]
  const ids = forms.map((options) => open({ options }).id)
  expect(new Set(ids).size).toBe(3)
  expect(ids[3]).toBe(ids[2])
})

test('a very long command within the limit is served whole', () => {
  const command = `echo ${'x'.repeat(1_900_000)}`
  const { body } = start().open({ command })
  expect(body.command === command).toBe(true)
  expect(body).toMatchObject({ options: [{ id: 'allow' }, { id: 'deny' }], notice: null })
})

const choices = Array.from({ length: 2000 }, () => ({ label: 'a', description: null }))
test.for([
  ['command', { command: HUGE }],
  ['argument', { details: [{ label: 'Input', text: HUGE }] }],
  ['edit', { tooLarge: true }],
  ['folder', { cwd: HUGE }],
  ['question', { questions: [{ header: null, text: 'Which?', choices }] }],
])('an outsize %s is not shown in part, and can only be denied', async ([, facts]) => {
  const { approvals, open } = start()
  const card = open(facts)
  expect(card).toMatchObject({
    summary: { text: 'This request is too large for a phone' },
    state: { status: 'pending' },
    body: { command: '', details: [], questions: [], options: [{ id: 'deny' }] },
  })
  expect(JSON.stringify(card).length).toBeLessThan(2000)
  const answer = approvals.answer({ id: card.id, optionId: 'allow' }, { id: 'a', name: 'Phone' })
  await expect(answer).rejects.toMatchObject({ code: 'not_offered' })
})

test('an outsize reason or choice leaves the rest answerable, and the card says so', () => {
  const options = [ALLOW, option('rule', 'allow', HUGE), DENY]
  const { body } = start().open({ agentReason: HUGE, options })
  expect(body.options.map(({ id }) => id)).toEqual(['allow', 'deny'])
  expect(body.agentReason).toMatch(/^x{3999}…$/)
  expect(body.notice).toMatch(/reason is too long.*choice that is too long/)
})

test('an edit is too large to diff by its length or by its lines', () => {
  const texts = [HUGE, '\n'.repeat(60_000), 'a line of code\n'.repeat(20_000)]
  expect(texts.map(isTooLargeToDiff)).toEqual([true, true, false])
})
