import { afterAll, beforeAll, expect, test } from 'vitest'
import { startDesk, type Desk } from './codex/desk'
import { outline, readPages } from './codex/timeline'

let desk: Desk
beforeAll(async () => void (desk = await startDesk()))
afterAll(() => desk.computer.stop())

async function deliveryOf({ id }: { id: string }) {
  const [receipt] = await desk.phone.call('message.receipts', { ids: [id] })
  return receipt!.delivery.status
}

test('with the helper killed mid-prompt, the dialog still works and nothing was answered', async () => {
  const { computer, pane, phone, repo } = desk
  const request = await desk.raise({ run: 'touch survived' })
  const message = await desk.send('Read while the helper was down')
  await computer.helper.kill()
  await pane.readDialog()
  expect(await repo.has('survived')).toBe(false)
  await pane.press('Enter')
  await computer.model.waitForRequest('Read while the helper was down')
  expect(await repo.has('survived')).toBe(true)

  await desk.startHelperAgain()
  const state = await phone.waitForState(request.id, 'answered_keyboard')
  expect(state).toMatchObject({ outcome: 'allow' })
  await expect.poll(() => deliveryOf(message)).toBe('delivered')
  const lines = (await readPages(phone, desk.sessionId)).flat().map(outline)
  expect(lines).toContain('answered_keyboard')
  expect(lines).toContain('user: Read while the helper was down')
  await desk.rest()
})

test('a prompt and a queued message outlive a restart, with the true wait', async () => {
  const { computer, phone, repo } = desk
  const request = await desk.raise({ write: 'kept.txt', content: 'kept' })
  const message = await desk.send('Still waiting')
  await computer.helper.stop()
  await desk.startHelperAgain()

  await phone.waitForState(request.id, 'pending')
  expect((await phone.call('sessions.list', {})).approvals).toEqual([request])
  expect(await deliveryOf(message)).toBe('queued')
  await phone.answer(request, 'allow')
  expect((await desk.settled(message)).status).toBe('delivered')
  await desk.rest()
  expect(await repo.has('kept.txt')).toBe(true)
  const { prompts } = computer.model.requests.at(-1)!
  expect(prompts.filter((text) => text === 'Still waiting')).toHaveLength(1)
})

test('what was denied and what was asked while the helper was down both come out right', async () => {
  const { computer, pane, phone, repo } = desk
  const denied = await desk.raise({ run: 'touch denied' })
  const message = await desk.send('Never read')
  await computer.helper.kill()
  await pane.answer('no')
  await pane.waitFor('Conversation interrupted')
  await pane.prompt(desk.script([{ run: 'touch later' }]))
  await pane.waitFor('$ touch later')
  const shownAt = Date.now()
  await desk.startHelperAgain()

  await phone.waitForApproval({ id: denied.id, state: { outcome: 'deny' } })
  await expect.poll(() => deliveryOf(message)).toBe('dropped')
  const later = await phone.waitForApproval({ body: { command: 'touch later' } })
  expect(later.openedAt).toBeLessThanOrEqual(shownAt)
  await phone.answer(later, 'allow')
  await desk.rest()
  expect([await repo.has('denied'), await repo.has('later')]).toEqual([false, true])
})

test('an outcome that the helper died too early to see is filled in', async () => {
  const { computer, pane, phone, repo } = desk
  const { id } = await desk.raise({ run: 'until [ -e go ]; do sleep 0.1; done' })
  const killed = phone.waitForState(id, 'answered_keyboard').then(computer.helper.kill)
  await pane.answer('yes')
  await killed
  await desk.startHelperAgain()
  await expect
    .poll(() => phone.call('approval.states', { ids: [id] }))
    .toMatchObject([{ state: { status: 'answered_keyboard', outcome: 'allow' } }])
  await repo.write({ go: '' })
  await desk.rest()
})

test('a prompt that was given up while Codex was out of sight gets a new card', async () => {
  const { computer, phone } = desk
  const first = await desk.raise({ run: 'touch overlooked' })
  await computer.helper.stop()
  await computer.helper.start({ CODEX_HOME: computer.folders.temp })
  await phone.reconnect()
  await phone.waitForState(first.id, 'expired_session')
  await computer.helper.stop()
  await desk.startHelperAgain()

  const second = await phone.waitForApproval({ state: { status: 'pending' } })
  expect(second).toEqual({ ...first, id: expect.not.stringMatching(first.id) })
  await phone.answer(second, 'deny')
  await desk.rest()
})

test('a killed server cuts the tie, then ends its sessions, and the next one is joined', async () => {
  const { computer, phone, repo, sessionId: id } = desk
  const request = await desk.raise({ run: 'touch lost' })
  await computer.codexServer.kill()

  const off = { on: false, reason: /lost its tie to Codex/ } as const
  await phone.waitForEvent('session.updated', {
    id,
    notice: off.reason,
    capabilities: { send: off, stop: off },
  })
  await phone.waitForEvent('approval.updated', {
    id: request.id,
    state: { status: 'fallback_keyboard' },
  })
  await desk.waitForState('ended')
  expect(desk.stateOf(request)).toMatchObject({ reason: "Codex's server stopped." })

  const pane = await computer.openCodex(repo)
  await pane.prompt(desk.script([{ run: 'touch anew' }]))
  await phone.answer(await phone.waitForApproval({ body: { command: 'touch anew' } }), 'allow')
  await expect.poll(() => repo.has('anew')).toBe(true)
  expect(await repo.has('lost')).toBe(false)
  expect(computer.helper.output()).not.toContain('Failed while')
})
