import { Refusal } from '@farnod/shared/schema'
import { expect, test } from 'vitest'
import { MAX_OPEN_CALLS_A_LANE } from '../../../apps/helper/src/link/dispatch'
import { startLocalLink } from './local-link'

const readText = (phone, offset = 0) =>
  phone.call('timeline.text', { sessionId: 's', itemId: 'i', offset })
const send = (phone, text) =>
  phone.call('turn.start', { sessionId: 's', id: 'm', text, comment: null })
const textOfLength = ({ offset }) => ({ text: 'x'.repeat(offset), next: null })

test('the longest message and a long result arrive whole', async () => {
  const text = '\x00é😀\ud800'.repeat(20_000)
  let received
  const helper = await startLocalLink({
    routes: {
      'turn.start'(message) {
        received = message.text
        return { id: 'm', at: 0, delivery: { status: 'queued' } }
      },
      'timeline.text': async () => ({ text: received.repeat(5), next: null }),
    },
  })
  const phone = await helper.connect()
  await send(phone, text)
  expect((await readText(phone)).text === text.repeat(5)).toBe(true)
})

test('calls start in the order they were made', async () => {
  const helper = await startLocalLink()
  const phone = await helper.connect()
  const ids = Array.from({ length: 1000 }, (_, number) => String(number))
  await Promise.all(ids.map((sessionId) => phone.call('turn.stop', { sessionId })))
  expect(helper.stopped).toEqual(ids)
})

test('an urgent reply and an urgent event overtake bulk data', async () => {
  const helper = await startLocalLink({ routes: { 'timeline.text': textOfLength } })
  const phone = await helper.connect()
  const bulk = readText(phone, 4_000_000).then(() => 'bulk')
  await phone.call('hello', {})
  helper.broadcast('session.removed', { sessionId: 's' })

  expect(await Promise.race([bulk, phone.call('hello', {}).then(() => 'urgent')])).toBe('urgent')
  expect(phone.events).toHaveLength(1)
  await bulk
})

test('a refusal keeps its words, and a fault shows nothing of its own', async () => {
  const helper = await startLocalLink({
    routes: {
      'turn.start': async ({ text }) => JSON.parse(text),
      'timeline.text': () => ({ text: 1n }),
      'turn.stop'() {
        throw new Refusal('not_found', 'That session has ended.')
      },
    },
  })
  const phone = await helper.connect()
  await expect(phone.call('turn.stop', { sessionId: 's' })).rejects.toEqual(
    new Refusal('not_found', 'That session has ended.'),
  )
  await expect(send(phone, 'private')).rejects.toMatchObject({
    code: 'failed',
    message: expect.not.stringContaining('private'),
  })
  await expect(readText(phone)).rejects.toMatchObject({ code: 'failed' })
  expect(helper.logged()).toContain('Failed while serving turn.start: SyntaxError')
  expect(helper.logged()).not.toContain('"private"')
})

test('what is malformed or too large is refused, and the link lives on', async () => {
  const helper = await startLocalLink({ routes: { 'timeline.text': textOfLength } })
  const phone = await helper.connect()
  await expect(readText(phone, -1)).rejects.toMatchObject({ code: 'bad_request' })
  await expect(readText(phone, 17_000_000)).rejects.toMatchObject({ code: 'too_large' })
  await expect(send(phone, 'x'.repeat(100_001))).rejects.toMatchObject({ code: 'too_large' })
  await expect(send(phone, 'x'.repeat(3_000_000))).rejects.toMatchObject({ code: 'too_large' })
  expect(await phone.call('turn.stop', { sessionId: 's', fromNewerApp: true })).toEqual({})
})

test('stuck bulk calls keep no urgent call out, and are lost when the link closes', async () => {
  let closed
  const helper = await startLocalLink({
    routes: { 'timeline.text': (_, caller) => new Promise(() => (closed = caller.closed)) },
  })
  const phone = await helper.connect()
  const stuck = Array.from({ length: MAX_OPEN_CALLS_A_LANE }, () =>
    readText(phone).catch(({ code }) => code),
  )
  await expect(readText(phone)).rejects.toMatchObject({ code: 'too_many' })
  expect(await phone.call('turn.stop', { sessionId: 's' })).toEqual({})

  phone.close()
  expect(new Set(await Promise.all(stuck))).toEqual(new Set(['lost']))
  await expect(readText(phone)).rejects.toMatchObject({ code: 'not_sent' })
  await expect.poll(() => closed.aborted).toBe(true)
})

test("the app believes nothing that it can't read", async () => {
  const helper = await startLocalLink({ routes: { 'timeline.text': () => ({ text: 5 }) } })
  const phone = await helper.connect()
  helper.broadcast('timeline.reset', {})
  await expect(readText(phone)).rejects.toMatchObject({
    code: 'lost',
    message: expect.stringContaining('Update'),
  })

  helper.broadcast('approval.opened', {})
  await phone.closed
  expect(phone.events).toEqual([])
})
