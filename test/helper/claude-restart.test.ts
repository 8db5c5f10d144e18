import { setTimeout as sleep } from 'node:timers/promises'
import { afterEach, expect, test } from 'vitest'
import { shareDesk } from './claude-desk'

const desk = shareDesk()

afterEach(async () => {
  await desk.idle()
  await expect.poll(desk.openCards).toEqual([])
  await expect.poll(desk.hookCount).toBe(0)
  expect(await desk.pane.screen()).not.toMatch(/error|failed|curl/i)
})

test('with the helper killed mid-prompt, the dialog still works and nothing was answered', async () => {
  const card = await desk.ask({ run: 'touch by-hand' })
  await desk.computer.helper.kill()
  await desk.pane.readDialog()
  expect(desk.repo.has('by-hand')).toBe(false)
  expect(desk.computer.model.requests.flatMap(({ results }) => results)).toEqual([])

  await desk.pane.press('Enter')
  await expect.poll(() => desk.repo.has('by-hand')).toBe(true)
  await desk.startHelper()
  await desk.expectState(card, { status: 'answered_keyboard', outcome: 'allow' })
})

test.each(['stop', 'kill'] as const)(
  'a prompt outlives the helper’s %s with its id and wait',
  async (end) => {
    const card = await desk.ask({ run: `touch after-${end}` })
    await desk.computer.helper[end]()
    await desk.startHelper()

    await expect.poll(desk.openCards).toEqual([card])
    expect(await desk.phone.answer(card, 'allow')).toMatchObject({ status: 'answered_app' })
    await expect.poll(() => desk.repo.has(`after-${end}`)).toBe(true)
  },
)

test('of prompts that opened while the helper was down, only the open one gets a card, with its true wait', async () => {
  await desk.computer.helper.stop()
  await desk.begin({ run: 'touch earlier' }, { run: 'touch later' })
  await desk.pane.answer('yes')
  await desk.pane.waitFor('touch later')
  await desk.pane.readDialog()
  const { statusUpdatedAt } = desk.status()
  // The wait that the card must count, though no helper saw it.
  await sleep(2000)
  const restartedAt = Date.now()
  await desk.startHelper()

  const card = await desk.nextCard()
  expect(desk.phone.approvals().map(({ body }) => body?.command)).not.toContain('touch earlier')
  expect(card.openedAt).toBeGreaterThan(statusUpdatedAt - 1000)
  expect(card.openedAt).toBeLessThan(restartedAt - 1000)
  await desk.phone.answer(card, 'allow')
  await expect.poll(() => desk.repo.has('later')).toBe(true)
})

test('a No while the helper was down shows as denied at the keyboard', async () => {
  const card = await desk.ask({ run: 'touch refused' })
  await desk.computer.helper.kill()
  await desk.pane.answer('no')
  await desk.idle()
  await desk.startHelper()
  await desk.expectState(card, { status: 'answered_keyboard', outcome: 'deny' })
})

test('a sub-agent’s prompt goes to the keyboard when the helper dies, and its outcome is completed after another restart', async () => {
  const card = await desk.ask(
    desk.subAgent({ run: 'until test -e go; do sleep 0.1; done; touch slow' }),
  )
  await desk.computer.helper.kill()
  await desk.pane.waitForDialog()
  await desk.startHelper()

  const reason = expect.stringMatching(/restarted.*keyboard/)
  await desk.expectState(card, { status: 'fallback_keyboard', reason })
  await desk.pane.answer('yes')
  await desk.expectState(card, { status: 'answered_keyboard', outcome: null })

  await desk.computer.helper.kill()
  await desk.startHelper()
  await desk.repo.write({ go: '' })
  await desk.expectState(card, { status: 'answered_keyboard', outcome: 'allow' })
})

test('a helper that hangs gives a hidden dialog back', async () => {
  const card = await desk.ask(desk.subAgent({ run: 'touch despite-hang' }))
  process.kill(desk.computer.helper.pid()!, 'SIGSTOP')
  try {
    await desk.pane.waitForDialog()
  } finally {
    process.kill(desk.computer.helper.pid()!, 'SIGCONT')
  }
  await desk.phone.reconnect()

  await desk.expectState(card, { status: 'fallback_keyboard' })
  await desk.pane.answer('no')
  await desk.expectState(card, { status: 'answered_keyboard', outcome: 'deny' })
})
