import { once } from 'node:events'
import { connect } from 'node:net'
import {
  acceptConnecting,
  badgeKeyOf,
  createIdentity,
  createSealer,
  readGreeting,
  startConnecting,
} from '@farnod/shared/crypto'
import { createChannel, MAX_FRAME_BYTES } from '@farnod/shared/link'
import { calls, events } from '@farnod/shared/schema'
import fc from 'fast-check'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { MAX_SIGNED_REFUSALS_A_SECOND } from '../../../apps/helper/src/link/door'
import { MAX_STRANGERS } from '../../../apps/helper/src/link/lobby'
import { connectAt, startLocalLink, takeOverTimers } from './local-link'
import { openRawSocket, serveWebSockets } from './sockets'

const times = (count, make) => Promise.all(Array.from({ length: count }, make))

async function openTcp(port) {
  const socket = connect(port, '127.0.0.1')
    .on('error', () => undefined)
    .resume()
  const ended = new Promise((resolve) => socket.on('close', resolve))
  onTestFinished(() => void socket.destroy())
  await once(socket, 'connect')
  return Object.assign(socket, { ended })
}

function sealedSender(socket, keys) {
  const channel = createChannel({
    sealer: createSealer(keys),
    transmit: (frame) => socket.send(frame),
    maxIncomingBytes: Infinity,
  })
  const send = (value) =>
    channel.send(
      'instant',
      value instanceof Uint8Array ? value : Buffer.from(JSON.stringify(value)),
    )
  return { channel, send }
}

/** A paired phone that is not bound by the app's good manners. */
async function openRawPhone(helper) {
  const { secretKey, helperKey } = await helper.pair()
  const socket = await openRawSocket(helper.port)
  const { request, finish } = startConnecting(secretKey, helperKey)
  socket.send(request)
  const { channel, send } = sealedSender(socket, finish(readGreeting(await socket.next())))

  async function ask(call) {
    send(call)
    for (;;) {
      const reply = JSON.parse(Buffer.from(channel.receive(await socket.next()) ?? '{}'))
      if (reply.id === call.id) return reply
    }
  }
  await ask({ id: 0, call: 'hello', params: {} })
  return { socket, send, ask }
}

describe('strangers', () => {
  test('have ten seconds, however they stall', async () => {
    takeOverTimers()
    const helper = await startLocalLink()
    const phone = await helper.connect()
    const [silent, slow] = await times(2, () => openTcp(helper.port))
    slow.write('GET / HTTP/1.1\r\nHost: ')
    const upgraded = await openRawSocket(helper.port)

    vi.advanceTimersByTime(10_000)
    await Promise.all([silent.ended, slow.ended, upgraded.closed])
    expect(await phone.call('hello', {})).toMatchObject({ name: 'Studio' })
  })

  test('are bounded in number, and keep no paired phone out', async () => {
    takeOverTimers()
    const helper = await startLocalLink()
    const [connected, credentials] = [await helper.connect(), await helper.pair()]
    const crowd = []
    for (let count = 0; count < MAX_STRANGERS + 60; count++) crowd.push(await openTcp(helper.port))
    await Promise.all(crowd.slice(0, 60).map(({ ended }) => ended))

    for (const phone of [connected, await helper.connect(credentials)]) {
      expect(await phone.call('hello', {})).toMatchObject({ name: 'Studio' })
    }
  })

  test('get few signatures a second, while a paired phone connects as ever', async () => {
    takeOverTimers()
    const helper = await startLocalLink()
    const credentials = await helper.pair()
    const { request } = startConnecting(createIdentity().secretKey, credentials.helperKey)
    async function knock() {
      const socket = await openRawSocket(helper.port)
      socket.send(request)
      return socket.closed
    }

    expect((await times(60, knock)).flat()).toHaveLength(MAX_SIGNED_REFUSALS_A_SECOND)
    expect((await helper.connect(credentials)).snapshot.hello.name).toBe('Studio')
    vi.advanceTimersByTime(1000)
    expect(await knock()).toHaveLength(1)
  })

  test.each([
    ['an oversized frame', (socket) => socket.send(new Uint8Array(MAX_FRAME_BYTES + 1))],
    ['a call in clear', (socket) => socket.send('{"id":1,"call":"sessions.list","params":{}}')],
    ['endless pings', (socket) => times(1000, () => socket.ping())],
    ['endless fragments', (socket) => times(1000, () => socket.send(Buffer.of(), { fin: false }))],
  ])('are dropped without a word for %s', async (_, misbehave) => {
    takeOverTimers()
    const socket = await openRawSocket((await startLocalLink()).port)
    misbehave(socket)
    expect(await socket.closed).toEqual([])
  })
})

describe('a paired phone', () => {
  test("that stops reading is dropped at the backlog's limit, and slows no other", async () => {
    takeOverTimers()
    const text = 'x'.repeat(1024 * 1024)
    let served = 0
    const helper = await startLocalLink({
      routes: { 'timeline.text': () => ({ text, next: ++served }) },
    })
    const [deaf, other] = [await openRawPhone(helper), await helper.connect()]
    for (let id = 1; id <= 100; id++) {
      deaf.send({ id, call: 'timeline.text', params: { sessionId: 's', itemId: 'i', offset: 0 } })
    }
    expect(Buffer.concat(await deaf.socket.closed).length).toBeLessThan(100_000)
    expect(served).toBe(33)
    await other.call('hello', {})
    expect(helper.connectedPhoneIds()).toEqual([other.snapshot.hello.phoneId])
  })

  test('is dropped after 30 s of silence, while one that only listens stays', async () => {
    takeOverTimers()
    const helper = await startLocalLink()
    const [silent, listening] = [await openRawPhone(helper), await helper.connect()]
    const witness = await helper.connect()
    for (let beat = 1; beat <= 12; beat++) {
      // Two round trips leave time for the listener's acknowledgement to arrive.
      for (let trips = 0; trips < 2; trips++) await witness.call('hello', {})
      vi.advanceTimersByTime(3000)
    }
    await silent.socket.closed
    expect(helper.connectedPhoneIds()).toContain(listening.snapshot.hello.phoneId)
  })

  test('is dropped for a message over the limit', async () => {
    takeOverTimers()
    const helper = await startLocalLink()
    const phone = await openRawPhone(helper)
    phone.send({
      id: 1,
      call: 'turn.stop',
      beat: 0,
      params: { sessionId: 's', padding: 'x'.repeat(3_000_000) },
    })
    await phone.socket.closed
    expect(helper.stopped).toEqual([])
  })

  test('is refused an unknown call, and a timely one that cites no real heartbeat', async () => {
    const phone = await openRawPhone(await startLocalLink())
    const params = { sessionId: 's' }
    expect(await phone.ask({ id: 1, call: 'constructor', params })).toEqual({
      id: 1,
      error: 'unknown_call',
      message: 'Update the helper on the computer.',
    })
    expect(await phone.ask({ id: 2, call: 'turn.stop', params })).toMatchObject({ error: 'stale' })
    expect(await phone.ask({ id: 3, call: 'turn.stop', params, beat: 999 })).toMatchObject({
      error: 'stale',
    })
  })
})

describe('seeded random input', () => {
  const bytesOf = (length) => fc.uint8Array({ minLength: length, maxLength: length })

  test('before the handshake harms nothing', async () => {
    const helper = await startLocalLink()
    const credentials = await helper.pair()
    const upgrade = `GET / HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: ${'A'.repeat(22)}==\r\n\r\n`
    const streams = fc.tuple(fc.constantFrom('', upgrade, upgrade.slice(0, 60)), bytesOf(200))
    for (const [start, noise] of fc.sample(streams, { seed: 7, numRuns: 100 })) {
      await (await openTcp(helper.port)).end(Buffer.concat([Buffer.from(start), noise])).ended
    }

    const greetings = fc.oneof(
      fc.uint8Array(),
      bytesOf(128).map((body) => Uint8Array.of(1, 1, ...body)),
      bytesOf(48).map((body) => Uint8Array.of(1, 4, ...body, ...new Uint8Array(32))),
    )
    for (const frame of fc.sample(greetings, { seed: 8, numRuns: 150 })) {
      helper.openPairing()
      const socket = await openRawSocket(helper.port)
      socket.send(frame)
      socket.send(frame)
      await socket.closed
    }
    expect(helper.phones.list()).toHaveLength(1)
    expect((await helper.connect(credentials)).snapshot.hello.name).toBe('Studio')
  })

  test("inside the helper's sealed frames is refused or ignored", async () => {
    const routes = Object.fromEntries(Object.keys(calls).map((name) => [name, () => ({})]))
    const helper = await startLocalLink({ routes })
    const phone = await openRawPhone(helper)
    const call = fc.record({
      id: fc.nat(1000),
      call: fc.oneof(
        fc.constantFrom(...Object.keys(routes).filter((name) => name !== 'phone.unpair')),
        fc.string(),
      ),
      params: fc.jsonValue(),
      beat: fc.nat(1),
    })
    fc.sample(fc.oneof(fc.uint8Array(), fc.jsonValue(), call), { seed: 9, numRuns: 1500 }).forEach(
      phone.send,
    )

    expect(await phone.ask({ id: 5000, call: 'hello', params: {} })).toHaveProperty(
      'result.name',
      'Studio',
    )
    expect(helper.logged()).not.toContain('Failed')
  })

  test("inside the phone's sealed frames is ignored, as are unknown events and fields", async () => {
    const [identity, phoneIdentity] = [createIdentity(), createIdentity()]
    const { hello } = await (await startLocalLink()).pair()
    const bulkEvents = Object.keys(events).filter((name) => events[name].lane === 'bulk')
    const noise = fc.oneof(
      fc.uint8Array(),
      fc.jsonValue(),
      fc.record({ id: fc.nat(), result: fc.jsonValue() }),
      fc.record({
        event: fc.oneof(fc.string(), fc.constantFrom(...bulkEvents)),
        data: fc.jsonValue(),
      }),
    )
    const address = await serveWebSockets((socket) =>
      socket.once('message', (request) => {
        const keysOfPhone = { ...phoneIdentity, badgeKey: badgeKeyOf(phoneIdentity.secretKey) }
        const { reply, keys } = acceptConnecting(identity, keysOfPhone, readGreeting(request))
        socket.send(reply)
        const { send } = sealedSender(socket, keys)
        send({ hello, fleet: { sessions: [], approvals: [] }, fromNewerHelper: true })
        fc.sample(noise, { seed: 10, numRuns: 1500 }).forEach(send)
        send({ event: 'session.removed', data: { sessionId: 'last', fromNewerHelper: true } })
      }),
    )
    const phone = await connectAt([address], { ...phoneIdentity, helperKey: identity.publicKey })
    await expect
      .poll(() => phone.events)
      .toEqual([{ name: 'session.removed', data: { sessionId: 'last' } }])
  })
})
