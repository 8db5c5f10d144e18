import { isClosed } from '@farnod/shared/schema'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { startDesk, type Desk } from './codex/desk'

let desk: Desk
beforeAll(async () => void (desk = await startDesk()))
afterEach(() => desk.waitForState('idle'))
afterAll(() => desk.computer.stop())

test('with three prompts at once, one from a sub-agent, each answer reaches only its own', async () => {
  const { phone, repo } = desk
  await desk.raise(desk.subAgent([{ run: 'touch three-child' }]), [
    { run: 'touch three-first' },
    { run: 'touch three-second' },
  ])
  const find = (name: string) => phone.waitForApproval({ body: { command: `touch three-${name}` } })
  const [child, first, second] = await Promise.all([find('child'), find('first'), find('second')])
  expect(phone.sessions()).toHaveLength(1)
  expect(child.sessionId).toBe(desk.sessionId)
  expect(child.body!.details[0]).toEqual({
    label: 'Asked by',
    text: expect.stringMatching(/sub-agent/),
  })

  await phone.answer(second, 'allow')
  await expect.poll(() => repo.has('three-second')).toBe(true)
  expect([child, first].map((request) => isClosed(desk.stateOf(request)))).toEqual([false, false])
  await phone.answer(first, 'deny')
  await phone.answer(child, 'allow')
  await expect.poll(() => repo.has('three-child')).toBe(true)
  expect(await repo.has('three-first')).toBe(false)
})

test("a sub-agent's patch can be answered after a helper restart", async () => {
  const { computer, phone, repo } = desk
  const request = await desk.raise(desk.subAgent([{ write: 'child.txt', content: 'text' }]))
  await computer.helper.kill()
  await desk.startHelperAgain()
  await phone.waitForState(request.id, 'pending')
  expect(phone.sessions()).toMatchObject([{ id: desk.sessionId }])
  await phone.answer(request, 'allow')
  await expect.poll(() => repo.has('child.txt')).toBe(true)
})

test('Stop also ends the turn of a sub-agent', async () => {
  const request = await desk.raise(desk.subAgent([{ run: 'touch stopped' }]))
  await desk.phone.call('turn.stop', { sessionId: desk.sessionId })
  await desk.waitForState('idle')
  expect(desk.stateOf(request)).toMatchObject({ reason: 'The turn was stopped from a phone.' })
  expect(desk.computer.helper.output()).not.toContain('Failed while')
})
