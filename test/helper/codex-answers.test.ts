import { setTimeout as delay } from 'node:timers/promises'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { pairPhone } from '../support/phone'
import { startDesk, type Desk } from './codex/desk'

let desk: Desk
beforeAll(async () => void (desk = await startDesk()))
afterEach(() => desk.rest())
afterAll(() => desk.computer.stop())

test('an allowed command leaves its file, and a denied one does not', async () => {
  const { phone, repo } = desk
  const allowed = await desk.raise({ run: 'touch allowed' })
  await desk.waitForState('waiting')
  expect(await phone.answer(allowed, 'allow')).toMatchObject({ status: 'answered_app' })
  await desk.rest()
  const denied = await desk.raise({ run: 'touch denied' })
  await phone.answer(denied, 'deny')
  await desk.rest()

  expect([await repo.has('allowed'), await repo.has('denied')]).toEqual([true, false])
  expect(desk.stateOf(allowed)).toMatchObject({ status: 'answered_app', outcome: 'allow' })
  expect(desk.stateOf(denied)).toMatchObject({ status: 'answered_app', outcome: 'deny' })
})

test("the keyboard's yes shows while the command still runs, and a late answer changes nothing", async () => {
  const { phone, pane, repo } = desk
  const request = await desk.raise({ run: 'until [ -e go ]; do sleep 0.1; done; touch went' })
  await pane.answer('yes')
  const state = { status: 'answered_keyboard', outcome: 'allow' } as const
  await phone.waitForApproval({ id: request.id, state })

  await expect(phone.answer(request, 'deny')).rejects.toMatchObject({ code: 'closed' })
  await repo.write({ go: '' })
  await expect.poll(() => repo.has('went')).toBe(true)
  expect(desk.stateOf(request)).toMatchObject(state)
})

test.each([
  ['n', { run: 'touch refused' }],
  ['Escape', { run: 'touch refused' }],
  ['Escape', { write: 'refused', content: 'text' }],
])('%s at the keyboard denies %j', async (key, call) => {
  const request = await desk.raise(call)
  await desk.pane.readDialog()
  await desk.pane.press(key)
  await desk.rest()
  expect(desk.stateOf(request)).toMatchObject({ status: 'answered_keyboard', outcome: 'deny' })
  expect(await desk.repo.has('refused')).toBe(false)
})

test.each([{ run: 'touch stopped' }, { write: 'stopped', content: 'text' }])(
  'Stop withdraws %j, and nobody gets the credit',
  async (call) => {
    const request = await desk.raise(call)
    await desk.phone.call('turn.stop', { sessionId: desk.sessionId })
    await desk.rest()
    expect(desk.stateOf(request)).toMatchObject({
      status: 'expired_session',
      reason: 'The turn was stopped from a phone.',
    })
  },
)

test("the keyboard's no to one prompt withdraws the other", async () => {
  const { phone, pane } = desk
  await desk.raise([{ run: 'touch pair-1' }, { run: 'touch pair-2' }])
  const pair = await Promise.all(
    [1, 2].map((n) => phone.waitForApproval({ body: { command: `touch pair-${n}` } })),
  )
  await pane.answer('no')
  await desk.rest()
  const statuses = pair.map((request) => desk.stateOf(request).status)
  expect(statuses.sort()).toEqual(['answered_keyboard', 'expired_session'])
})

test.each([
  ['y', 'deny', 0],
  ['y', 'deny', 6],
  ['y', 'deny', 15],
  ['n', 'allow', 0],
  ['n', 'allow', 6],
  ['n', 'allow', 15],
])(
  "keyboard %s against the phone's %s %i ms later: the card matches what ran",
  async (key, effect, lag) => {
    const { phone, pane, repo } = desk
    const file = `race-${key}-${lag}`
    const request = await desk.raise({ run: `touch ${file}` })
    await pane.waitForDialog()
    await Promise.allSettled([
      pane.press(key),
      delay(lag).then(() => phone.answer(request, effect)),
    ])
    await desk.rest()

    const outcome = (await repo.has(file)) ? 'allow' : 'deny'
    const status = outcome === effect ? 'answered_app' : 'answered_keyboard'
    expect(desk.stateOf(request)).toMatchObject({ status, outcome })
    // A key that lost the race lands in the composer.
    await pane.press('BSpace')
  },
)

test('of two phones, only the first answer counts, and both learn whose it was', async () => {
  const second = await pairPhone(desk.computer, { name: 'Second phone' })
  const request = await desk.raise({ run: 'touch contested' })
  const [first, other] = await Promise.allSettled([
    desk.phone.answer(request, 'allow'),
    second.answer(request, 'deny'),
  ])
  await desk.rest()

  expect(first.status).not.toBe(other.status)
  const firstWon = first.status === 'fulfilled'
  expect(await desk.repo.has('contested')).toBe(firstWon)
  const credit = { phone: { name: firstWon ? 'Test phone' : 'Second phone' } }
  expect(desk.stateOf(request)).toMatchObject(credit)
  expect(await second.waitForState(request.id, 'answered_app')).toMatchObject(credit)
  second.close()
})
