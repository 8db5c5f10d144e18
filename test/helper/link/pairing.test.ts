import { setTimeout as delay } from 'node:timers/promises'
import { acceptPairing, createIdentity, readGreeting, startPairing } from '@farnod/shared/crypto'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createLinkHub } from '../../../apps/mobile/src/services/link/create-link-hub'
import { CODE, opener, pairAt, startLocalLink, takeOverTimers } from './local-link'
import { deadAddress, openRawSocket, serveWebSockets, startGoBetween } from './sockets'

const faultOf = (attempt) =>
  attempt.then(
    () => 'paired',
    ({ code, message }) => `${code}: ${message}`,
  )

async function guess(port, code) {
  const socket = await openRawSocket(port)
  const { request, finish } = startPairing(code, null)
  socket.send(request)
  const reply = readGreeting(await socket.next())
  return {
    socket,
    kind: reply.kind,
    exchange: reply.kind === 'pair_share' && finish(reply, await socket.next()),
  }
}

test('a wrong code stores nothing, the right one pairs, and it works once', async () => {
  const helper = await startLocalLink()
  const { invitation, outcome } = helper.openPairing()
  expect(invitation).toEqual({
    host: '127.0.0.1',
    port: helper.port,
    fingerprint: helper.fingerprint,
    code: CODE,
  })

  expect(await faultOf(pairAt(helper.addresses(), { code: '000000' }))).toMatch(/^wrong_code/)
  expect(helper.phones.list()).toEqual([])

  const { fingerprint, hello } = await pairAt(helper.addresses())
  expect(fingerprint).toBe(helper.fingerprint)
  expect(await outcome).toEqual({ result: 'paired', phone: { id: hello.phoneId, name: 'Pixel' } })

  expect(await faultOf(pairAt(helper.addresses()))).toMatch(
    /^no_code.*already been used.*farnod pair/,
  )
  expect(helper.phones.list()).toHaveLength(1)
})

test('a code that was never made, or was replaced or cancelled, pairs nobody', async () => {
  const codes = [CODE, '111111']
  const helper = await startLocalLink({ makeCode: () => codes.shift() })
  expect(await faultOf(pairAt(helper.addresses()))).toMatch(/^no_code.*isn't waiting/)

  const [first, second] = [helper.openPairing(), helper.openPairing()]
  first.cancel()
  expect(await first.outcome).toEqual({ result: 'replaced' })
  expect(await faultOf(pairAt(helper.addresses()))).toMatch(/^wrong_code/)

  second.cancel()
  expect(await second.outcome).toEqual({ result: 'cancelled' })
  expect(await faultOf(pairAt(helper.addresses(), { code: '111111' }))).toMatch(/^no_code/)
})

test.each([
  ['awake', () => vi.advanceTimersByTime(600_000)],
  ['asleep', () => vi.setSystemTime(Date.now() + 600_000)],
])('a code expires after ten minutes %s', async (_, passTime) => {
  takeOverTimers()
  const helper = await startLocalLink()
  const { outcome } = helper.openPairing()
  passTime()
  expect(await faultOf(pairAt(helper.addresses()))).toMatch(/^no_code.*expired.*farnod pair/)
  expect(await outcome).toEqual({ result: 'expired' })
})

test('parallel guesses get five tries in all', async () => {
  takeOverTimers()
  const helper = await startLocalLink()
  const { outcome } = helper.openPairing()
  const guesses = await Promise.all(
    Array.from({ length: 20 }, (_, number) => guess(helper.port, String(100_000 + number))),
  )

  expect(guesses.filter(({ kind }) => kind === 'pair_share')).toHaveLength(5)
  expect(await faultOf(pairAt(helper.addresses()))).toMatch(/^no_code.*too many times/)
  for (const { socket } of guesses) socket.terminate()
  expect(await outcome).toEqual({ result: 'exhausted' })
})

test('the fifth try can still pair', async () => {
  const helper = await startLocalLink()
  helper.openPairing()
  for (let tries = 0; tries < 4; tries++)
    await faultOf(pairAt(helper.addresses(), { code: '000000' }))
  expect(await faultOf(pairAt(helper.addresses()))).toBe('paired')
})

test('of two phones that start with the right code, one pairs', async () => {
  const helper = await startLocalLink()
  helper.openPairing()
  const both = await Promise.all([guess(helper.port, CODE), guess(helper.port, CODE)])
  for (const { socket, exchange } of both) socket.send(exchange.introduce(createIdentity(), 'Twin'))
  await Promise.all(both.map(({ socket }) => socket.closed))
  expect(helper.phones.list()).toHaveLength(1)
})

function startImpostor(code) {
  const heard = []
  const address = serveWebSockets((socket) =>
    socket.on('message', (frame) => {
      if (heard.push(frame) > 1) return
      for (const reply of acceptPairing(createIdentity(), code, readGreeting(frame)).replies)
        socket.send(reply)
    }),
  )
  return { heard, address }
}

test('a go-between that lacks the code pairs with neither side', async () => {
  const helper = await startLocalLink()
  helper.openPairing()
  const impostor = startImpostor('000000')
  expect(await faultOf(pairAt([await impostor.address]))).toMatch(/^wrong_code/)
  expect(impostor.heard).toHaveLength(1)

  // It passes the phone's request on, and hands the helper its own proof back.
  const socket = await openRawSocket(helper.port)
  socket.send(impostor.heard[0])
  await socket.next()
  socket.send(await socket.next())
  expect(await socket.closed).toHaveLength(2)
  expect(helper.phones.list()).toEqual([])
})

test.each([
  ['phone', 0],
  ['helper', 0],
  ['helper', 1],
  ['phone', 1],
])("a change to the %s's frame %i pairs nobody", async (side, target) => {
  const helper = await startLocalLink()
  helper.openPairing()
  const address = await startGoBetween(helper.port, {
    [side]: (frame, index) => [
      frame.map((byte, at) => (index === target && at === 9 ? byte ^ 1 : byte)),
    ],
  })
  expect(await faultOf(pairAt([address]))).toMatch(/^(wrong_code|unreachable)/)
  expect(helper.phones.list()).toEqual([])
})

test('a scanned fingerprint must match, even where the code does', async () => {
  const helper = await startLocalLink()
  helper.openPairing()
  const scanned = { fingerprint: 'ab'.repeat(32) }
  expect(await faultOf(pairAt([await startImpostor(CODE).address], scanned))).toMatch(
    /^wrong_key.*fingerprint/,
  )

  for (let tries = 0; tries < 5; tries++) {
    expect(await faultOf(pairAt(helper.addresses(), scanned))).toMatch(/^wrong_key/)
  }
  expect(await faultOf(pairAt(helper.addresses(), { fingerprint: helper.fingerprint }))).toBe(
    'paired',
  )
})

test('pairing finds the computer behind dead addresses and another helper', async () => {
  const [helper, other] = [await startLocalLink(), await startLocalLink()]
  helper.openPairing()
  const addresses = [
    await deadAddress('silent'),
    await deadAddress('refusing'),
    await serveWebSockets(() => undefined),
    ...other.addresses(),
    ...helper.addresses(),
  ]
  const { address } = await pairAt(addresses, { fingerprint: helper.fingerprint })
  expect(address.port).toBe(helper.port)
})

test('many slow addresses of one computer use one try between them', async () => {
  const helper = await startLocalLink()
  helper.openPairing()
  let greetings = 0
  const slow = await startGoBetween(helper.port, {
    phone(frame, index) {
      if (index === 0) greetings++
      return delay(100, [frame])
    },
  })
  takeOverTimers()
  const attempt = pairAt(Array(8).fill(slow))
  vi.advanceTimersByTime(4_000)

  expect(await faultOf(attempt)).toBe('paired')
  expect(greetings).toBe(1)
})

test.each([
  [[0, 0], /^incompatible.*Update the helper/],
  [[2, 0, 7], /^incompatible.*Update the app/],
  [[1, 200], /^unreachable.*other than the helper/],
])('the reply %j gets its own message', async (reply, fault) => {
  const address = await serveWebSockets((socket) => socket.send(Uint8Array.from(reply)))
  expect(await faultOf(pairAt([address]))).toMatch(fault)
})

test("a pairing that can't be saved is refused, and costs no earlier one", async () => {
  const helper = await startLocalLink()
  const earlier = await helper.pair()
  const mendDisk = helper.breakDisk()
  expect(await faultOf(helper.pair())).toMatch(/^not_saved.*phones\.json/)
  expect(helper.phones.list()).toHaveLength(1)
  expect(await (await helper.connect(earlier)).call('hello', {})).toMatchObject({ name: 'Studio' })

  mendDisk()
  expect(await faultOf(pairAt(helper.addresses()))).toBe('paired')
})

test("a phone's name is stored as one printable line", async () => {
  const helper = await startLocalLink()
  helper.openPairing()
  await pairAt(helper.addresses(), { phoneName: 'My\nphone\x1b[2J' })
  expect(helper.phones.list()[0].name).toBe('My phone⟨ESC⟩[2J')
})

test('pairing again leaves one entry for the phone', async () => {
  const helper = await startLocalLink()
  const hub = createLinkHub(opener)
  onTestFinished(hub.close)
  hub.connect('studio', helper.addresses(), await helper.pair())
  const again = await helper.pair()
  hub.connect('studio', helper.addresses(), again)

  await expect.poll(() => helper.phones.list().map(({ id }) => id)).toEqual([again.hello.phoneId])
  await expect.poll(helper.connectedPhoneIds).toEqual([again.hello.phoneId])
})
