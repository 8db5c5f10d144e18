import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { afterEach, expect, test } from 'vitest'
import { placesOf } from '../../apps/helper/src/services/agents/claude/places'
import { readSettings } from '../../apps/helper/src/settings'
import { pairPhone } from '../support/phone'
import { shareDesk } from './claude-desk'

const rewrite = { hookEventName: 'PreToolUse', updatedInput: { command: 'touch rewritten' } }
const rewriter = `! grep -q 'touch draft' || echo '${JSON.stringify({ hookSpecificOutput: rewrite })}'`
const desk = shareDesk({
  claudeSettings: { hooks: { PreToolUse: [{ hooks: [{ type: 'command', command: rewriter }] }] } },
})

const untilFile = (name: string) => `until test -e ${name}; do sleep 0.1; done`

async function readOutside(name: string) {
  const path = join(desk.computer.folders.home, name)
  await writeFile(path, `Contents of ${name}`)
  return { read: path }
}

async function pointAtNo() {
  await desk.pane.readDialog()
  await desk.pane.press('Up')
  await desk.pane.waitFor(/❯ \d\. No/)
}

afterEach(async () => {
  await desk.idle()
  await expect.poll(desk.openCards).toEqual([])
  await expect.poll(desk.hookCount).toBe(0)
  expect(desk.computer.helper.output()).not.toContain('Failed')
})

test('an allowed command runs, and is acknowledged before it ends', async () => {
  const command = `touch allowed; ${untilFile('go-1')}`
  const card = await desk.ask({ run: command, reason: 'Leave a mark' })
  expect(card).toMatchObject({
    kind: 'command',
    state: { status: 'pending' },
    body: { title: 'Run this command?', command, cwd: desk.repo.path, agentReason: 'Leave a mark' },
  })
  await desk.phone.waitForSession({ id: desk.sessionId, state: 'waiting' })

  expect(await desk.phone.answer(card, 'allow')).toMatchObject({ status: 'answered_app' })
  await expect.poll(() => desk.repo.has('allowed')).toBe(true)
  await desk.phone.waitForSession({ id: desk.sessionId, state: 'running' })
  await desk.repo.write({ 'go-1': '' })
  await desk.idle()
  expect(desk.history(card)).toEqual(['answering', 'answered_app'])
})

test('a denied command does not run, and the turn goes on with the note', async () => {
  const first = await desk.ask({ run: 'touch denied' }, { run: 'touch noted' })
  expect(first.body?.denyEffect).toBe(
    'The command does not run. Claude Code is told that you denied it, and its turn goes on.',
  )
  expect(await desk.phone.answer(first, 'deny')).toMatchObject({ outcome: 'deny' })
  await desk.phone.answer(await desk.nextCard(), 'deny-with-note', { note: 'Use "make"\\ 请' })

  expect((await desk.lastResult()).text).toContain('Use "make"\\ 请')
  expect([desk.repo.has('denied'), desk.repo.has('noted')]).toEqual([false, false])
})

test('a yes at the keyboard shows while its command runs, and a late deny changes nothing', async () => {
  const card = await desk.ask({ run: `${untilFile('go-2')}; touch survived` })
  await desk.pane.answer('yes')
  await desk.expectState(card, { status: 'answered_keyboard', outcome: 'allow' })

  await expect(desk.phone.answer(card, 'deny')).rejects.toMatchObject({ code: 'closed' })
  await desk.repo.write({ 'go-2': '' })
  await expect.poll(() => desk.repo.has('survived')).toBe(true)
})

test.each(['Escape', 'Enter'])('%s on No at the keyboard shows as denied there', async (key) => {
  const card = await desk.ask({ run: 'touch refused' })
  await pointAtNo()
  await desk.pane.press(key)
  await desk.expectState(card, { status: 'answered_keyboard', outcome: 'deny' })
  expect(desk.repo.has('refused')).toBe(false)
})

test('Esc on a command that the phone allowed leaves the credit with the phone', async () => {
  const card = await desk.ask({ run: `touch began; ${untilFile('never')}` })
  await desk.phone.answer(card, 'allow')
  await expect.poll(() => desk.repo.has('began')).toBe(true)
  await desk.phone.call('timeline.open', { sessionId: desk.sessionId })
  await desk.pane.press('Escape')
  await desk.phone.waitForEvent('timeline.items', ({ items }) =>
    items.some((item) => item.kind === 'system'),
  )
  await desk.expectState(card, { status: 'answered_app', outcome: 'allow' })
})

test.each([
  ['deny', -20],
  ['deny', 5],
  ['deny', 25],
  ['allow', -20],
  ['allow', 5],
])(
  'when the phone says %s %i ms before the keyboard disagrees, the card matches what ran',
  async (choice, gap) => {
    const file = `race-${choice}${gap}`
    const card = await desk.ask({ write: file, content: 'x' })
    await (choice === 'allow' ? pointAtNo() : desk.pane.readDialog())
    await Promise.all([
      sleep(Math.max(gap, 0)).then(() => desk.pane.press('Enter')),
      sleep(Math.max(-gap, 0)).then(() => desk.phone.answer(card, choice).catch(() => 'too late')),
    ])
    await desk.idle()

    const outcome = desk.repo.has(file) ? 'allow' : 'deny'
    const status = outcome === choice ? 'answered_app' : 'answered_keyboard'
    await desk.expectState(card, { status, outcome })
  },
)

test('the plugin’s socket takes no answers', async () => {
  const card = await desk.ask({ run: 'touch unanswered' })
  const socket = placesOf(readSettings(desk.computer.env)).socket
  const body = JSON.stringify({ id: card.id, optionId: 'allow', decision: { behavior: 'allow' } })
  for (const path of ['answer', 'ask', '']) {
    const url = `http://localhost/${path}?pid=${desk.pid}`
    const { stdout } = await desk.computer.run('curl', [
      '-w%{http_code}',
      '--unix-socket',
      socket,
      '-d',
      body,
      url,
    ])
    expect(stdout).toBe('204')
  }
  expect(desk.history(card)).toEqual([])
  await desk.phone.answer(card, 'deny')
  expect(desk.repo.has('unanswered')).toBe(false)
})

test('of two phones that answer at once, one is refused', async () => {
  const other = await pairPhone(desk.computer, { name: 'Other phone' })
  const card = await desk.ask({ run: 'touch contested' })
  const results = await Promise.allSettled([
    other.answer(card, 'deny'),
    desk.phone.answer(card, 'allow'),
  ])
  other.close()
  await desk.idle()

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  expect(desk.repo.has('contested')).toBe(results[1].status === 'fulfilled')
})

test('the same command twice over gets two cards, each with its own answer', async () => {
  const call = { run: 'echo again >> twice' }
  const first = await desk.ask([call, call])
  await desk.pane.answer('yes')
  const second = await desk.nextCard()
  await desk.phone.answer(second, 'deny')
  await desk.idle()

  await desk.expectState(first, { status: 'answered_keyboard', outcome: 'allow' })
  await desk.expectState(second, { status: 'answered_app', outcome: 'deny' })
  expect(await desk.repo.read('twice')).toBe('again\n')
})

test('commands that the user’s own hook rewrote show as they will run, each with its outcome', async () => {
  const first = await desk.ask([1, 2, 3].map((n) => ({ run: `touch draft-${n}` })))
  expect(first.body?.command).toBe('touch rewritten')
  await desk.pane.answer('yes')
  await desk.expectState(first, { status: 'answered_keyboard', outcome: 'allow' })

  const second = await desk.nextCard()
  await desk.pane.readDialog()
  await desk.pane.press('Escape')
  await desk.expectState(second, { status: 'answered_keyboard', outcome: 'deny' })
})

test('a prompt that its sibling’s No cancelled is never credited to the keyboard', async () => {
  await desk.begin([await readOutside('first.txt'), await readOutside('second.txt')])
  const cards = [await desk.nextCard('first.txt'), await desk.nextCard('second.txt')]
  await desk.pane.answer('no')

  const lastStatuses = () => cards.map((card) => desk.history(card).at(-1)).sort()
  await expect.poll(lastStatuses).toEqual(['answered_keyboard', 'expired_session'])
  expect(
    cards.flatMap(desk.history).filter((status) => status === 'answered_keyboard'),
  ).toHaveLength(1)
})

test('of three prompts at once, one from a sub-agent, each answer reaches only its own', async () => {
  await desk.begin(desk.subAgent({ run: `touch helped; ${untilFile('go-3')}` }), [
    await readOutside('wanted.txt'),
    await readOutside('secret.txt'),
  ])
  const helped = await desk.nextCard('helped')
  const wanted = await desk.nextCard('wanted.txt')
  const secret = await desk.nextCard('secret.txt')
  expect(helped.body?.details).toEqual([
    { label: 'Asked by', text: 'A sub-agent (general-purpose)' },
  ])

  await desk.phone.answer(secret, 'deny')
  expect(desk.openCards().map(({ state }) => state.status)).toEqual(['pending', 'pending'])
  await desk.phone.answer(wanted, 'allow')
  const { raw } = await desk.computer.model.waitForRequest((request) =>
    request.raw.includes('Contents of wanted.txt'),
  )
  expect(raw).not.toContain('Contents of secret.txt')
  expect(desk.repo.has('helped')).toBe(false)

  expect(await desk.phone.answer(helped, 'allow')).toMatchObject({ status: 'answered_app' })
  await expect.poll(() => desk.repo.has('helped')).toBe(true)
  await desk.repo.write({ 'go-3': '' })
  await desk.expectState(secret, { status: 'answered_app', outcome: 'deny' })
  await desk.expectState(wanted, { status: 'answered_app', outcome: 'allow' })
})
