import { networkInterfaces } from 'node:os'
import { createIdentity } from '@farnod/shared/crypto'
import { describe, expect, test, vi } from 'vitest'
import { openPhones } from '../../../apps/helper/src/storage/phones'
import { aSession } from '../../../dev/fake-link/samples'
import { connectAt, opener, startLocalLink, takeOverTimers } from './local-link'
import { deadAddress, openRawSocket, startGoBetween } from './sockets'

const stop = (phone, sessionId) => phone.call('turn.stop', { sessionId })

/** Holds a side's frames back, from the given one on, until `release`. */
function holdFrom(first) {
  let release
  const released = new Promise((resolve) => (release = resolve))
  return {
    release,
    meddle: (frame, index) => (index < first ? [frame] : released.then(() => [frame])),
  }
}

test("the fleet answers the phone's first frame, and no event after it is lost", async () => {
  const helper = await startLocalLink()
  const hold = holdFrom(1)
  const phone = await connectAt(
    [await startGoBetween(helper.port, { phone: hold.meddle })],
    await helper.pair(),
  )
  expect(phone.snapshot.fleet).toEqual({ sessions: [], approvals: [] })
  expect(helper.connectedPhoneIds()).toEqual([])

  helper.broadcast('session.removed', { sessionId: 'early' })
  hold.release()
  await phone.call('hello', {})
  expect(phone.events).toEqual([{ name: 'session.removed', data: { sessionId: 'early' } }])
  expect(helper.connectedPhoneIds()).toEqual([phone.snapshot.hello.phoneId])
})

test('a phone that dials while the helper still looks for sessions gets them all', async () => {
  const sessions = [aSession({ id: 'found-late' })]
  const served = vi.fn(async () => ({}))
  const helper = await startLocalLink({ served })
  const credentials = await helper.pair()
  let endSearch
  served.mockImplementation(() => new Promise((resolve) => (endSearch = resolve)))

  const dialling = helper.connect(credentials)
  await vi.waitUntil(() => endSearch)
  endSearch({ fleet: () => ({ sessions, approvals: [] }) })
  expect((await dialling).snapshot.fleet.sessions).toEqual(sessions)
})

test('events that come before the app listens are kept for it', async () => {
  const helper = await startLocalLink()
  const link = await opener.open(
    helper.addresses(),
    await helper.pair(),
    new AbortController().signal,
  )
  helper.broadcast('session.removed', { sessionId: 'early' })
  await link.call('hello', {})
  const onEvent = vi.fn()
  link.listen(onEvent, vi.fn())
  expect(onEvent).toHaveBeenCalledWith({ name: 'session.removed', data: { sessionId: 'early' } })
})

describe('keys', () => {
  test('an unknown key is told that it is unpaired', async () => {
    const helper = await startLocalLink()
    const stranger = { ...(await helper.pair()), secretKey: createIdentity().secretKey }
    await expect(helper.connect(stranger)).rejects.toMatchObject({ code: 'unpaired' })
  })

  test('unpairing cuts that phone off at once, and no other', async () => {
    const helper = await startLocalLink()
    const credentials = await helper.pair()
    const [lost, other] = [await helper.connect(credentials), await helper.connect()]
    const onItsWay = stop(lost, 'lost')
    helper.unpair(credentials.hello.phoneId)

    await expect(onItsWay).rejects.toMatchObject({ code: 'lost' })
    await expect(helper.connect(credentials)).rejects.toMatchObject({ code: 'unpaired' })
    await stop(other, 'other')
    expect(helper.stopped).toEqual(['other'])
    expect(openPhones(helper.folder).list()).toHaveLength(1)
  })

  test("unpairing that can't be saved says so, and still keeps the phone out", async () => {
    const helper = await startLocalLink()
    const credentials = await helper.pair()
    const mendDisk = helper.breakDisk()
    expect(() => helper.unpair(credentials.hello.phoneId)).toThrow(
      /only until the helper stops.*phones\.json/,
    )
    mendDisk()
    await expect(helper.connect(credentials)).rejects.toMatchObject({ code: 'unpaired' })
  })

  test('a phone can revoke itself', async () => {
    const helper = await startLocalLink()
    const phone = await helper.connect()
    expect(await phone.call('phone.unpair', {})).toEqual({})
    await phone.closed
    expect(helper.phones.list()).toEqual([])
  })

  test('another key at the old address is refused, and the computer is found at its next one', async () => {
    const [helper, other] = [await startLocalLink(), await startLocalLink()]
    const credentials = await helper.pair()
    const wrong = [await deadAddress('refusing'), ...other.addresses()]
    await expect(connectAt(wrong, credentials)).rejects.toMatchObject({
      code: 'wrong_key',
      message: expect.stringContaining(`another key answers at 127.0.0.1:${other.port}`),
    })

    const phone = await connectAt(
      [await deadAddress('silent'), ...wrong, ...helper.addresses()],
      credentials,
    )
    expect(phone.snapshot.address.port).toBe(helper.port)
  })
})

describe('meddling', () => {
  function swapWithNext() {
    let held
    return (frame, offset) => {
      if (offset === 0) held = frame
      return offset === 0 ? [] : [frame, held]
    }
  }
  const atFirst = (change) => () => (frame, offset) => (offset === 0 ? change(frame) : [frame])
  const MEDDLING = [
    ['replayed', atFirst((frame) => [frame, frame]), ['a']],
    ['reordered', swapWithNext, []],
    ['dropped', atFirst(() => []), []],
    ['changed', atFirst((frame) => [frame.map((byte, at) => (at === 20 ? byte ^ 1 : byte))]), []],
    ['cut', atFirst((frame) => [frame.subarray(0, -1)]), []],
  ]
  // Each side's first two frames are the handshake.
  const afterHandshake = (meddle) => (frame, index) =>
    index < 2 ? [frame] : meddle(frame, index - 2)

  test.each(MEDDLING)(
    'a %s call closes the link, and does nothing',
    async (_, makeMeddler, done) => {
      takeOverTimers()
      const helper = await startLocalLink()
      const address = await startGoBetween(helper.port, { phone: afterHandshake(makeMeddler()) })
      const phone = await connectAt([address], await helper.pair())
      await Promise.allSettled([stop(phone, 'a'), stop(phone, 'b'), phone.closed])
      expect(helper.stopped).toEqual(done)
    },
  )

  test.each(MEDDLING)(
    'a %s event closes the link, and is not believed',
    async (_, makeMeddler, believed) => {
      takeOverTimers()
      const helper = await startLocalLink()
      const address = await startGoBetween(helper.port, { helper: afterHandshake(makeMeddler()) })
      const phone = await connectAt([address], await helper.pair())
      for (const sessionId of ['a', 'b']) helper.broadcast('session.removed', { sessionId })
      await phone.closed
      expect(phone.events.map(({ data }) => data.sessionId)).toEqual(believed)
    },
  )

  test('a replayed connection does nothing and drops no other, also after a restart', async () => {
    const identity = createIdentity()
    const helper = await startLocalLink({ identity })
    const restarted = await startLocalLink({ identity, phones: helper.phones })
    const credentials = await helper.pair()
    const recording = []
    const address = await startGoBetween(helper.port, {
      phone: (frame) => recording.push(frame) && [frame],
    })
    await stop(await connectAt([address], credentials), 'recorded')

    for (const target of [helper, restarted]) {
      const phone = await target.connect(credentials)
      const replayer = await openRawSocket(target.port)
      for (const frame of recording) replayer.send(frame)
      await replayer.closed
      await stop(phone, 'live')
    }
    expect([helper.stopped, restarted.stopped]).toEqual([['recorded', 'live'], ['live']])
  })
})

describe('no late acts', () => {
  async function sendHeldStop() {
    takeOverTimers()
    const helper = await startLocalLink()
    const credentials = await helper.pair()
    const hold = holdFrom(3)
    const phone = await connectAt(
      [await startGoBetween(helper.port, { phone: hold.meddle })],
      credentials,
    )
    await phone.call('hello', {})
    const outcome = stop(phone, 'held').then(
      () => 'done',
      ({ code }) => code,
    )
    return { helper, credentials, phone, outcome, release: hold.release }
  }

  test.each([
    ['9.9 s late is done', () => vi.advanceTimersByTime(9_900), 'done'],
    ['10 s late is refused', () => vi.advanceTimersByTime(10_000), 'stale'],
    ['after the computer slept is refused', () => vi.setSystemTime(Date.now() + 60_000), 'stale'],
    [
      'late on a clock that was set back is refused',
      () => vi.setSystemTime(Date.now() - 600_000).advanceTimersByTime(12_000),
      'stale',
    ],
  ])('a stop that arrives %s', async (_, passTime, expected) => {
    const { helper, outcome, release } = await sendHeldStop()
    passTime()
    release()
    expect(await outcome).toBe(expected)
    expect(helper.stopped).toEqual(expected === 'done' ? ['held'] : [])
  })

  test('a later stop cites a later heartbeat', async () => {
    const { helper, phone, outcome, release } = await sendHeldStop()
    vi.advanceTimersByTime(21_000)
    release()
    await outcome
    await stop(phone, 'fresh')
    expect(helper.stopped).toEqual(['fresh'])
  })

  test('a stop on a connection that was replaced does nothing', async () => {
    const { helper, credentials, outcome, release } = await sendHeldStop()
    await stop(await helper.connect(credentials), 'new')
    release()
    expect(await outcome).toBe('lost')
    expect(helper.stopped).toEqual(['new'])
  })

  test('a connection whose first sealed frame comes late replaces no newer one', async () => {
    const helper = await startLocalLink()
    const credentials = await helper.pair()
    const hold = holdFrom(1)
    const old = await connectAt(
      [await startGoBetween(helper.port, { phone: hold.meddle })],
      credentials,
    )
    const outcome = stop(old, 'held').catch(({ code }) => code)
    await stop(await helper.connect(credentials), 'new')
    hold.release()
    expect(await outcome).toBe('lost')
    expect(helper.stopped).toEqual(['new'])
  })
})

describe('listening', () => {
  test('a busy port is named', async () => {
    const { port } = await startLocalLink()
    await expect(startLocalLink({ settings: { host: '127.0.0.1', port } })).rejects.toThrow(
      `Port ${port} is in use`,
    )
  })

  const hasIpv6 = Object.values(networkInterfaces())
    .flat()
    .some(({ address }) => address === '::1')
  test.runIf(hasIpv6)('pairs and connects over IPv6', async () => {
    const helper = await startLocalLink({ settings: { host: '::1', port: 0 } })
    expect((await helper.connect()).snapshot.hello.addresses).toEqual([
      { host: '::1', port: helper.port },
    ])
  })

  test("a phone of another version is told the helper's", async () => {
    const socket = await openRawSocket((await startLocalLink()).port)
    socket.send(Uint8Array.of(9, 1, 2, 3))
    expect(await socket.closed).toEqual([Buffer.of(1, 0)])
  })
})
