import { linkBlockReason } from './block-reason'
import { createLinkHub } from './create-link-hub'
import { faults } from './faults'

const [HOME, VPN, OFFICE] = ['home', 'vpn', 'office'].map((host) => ({ host, port: 1 }))
const CREDENTIALS = { fingerprint: 'f', helperKey: 'h', secretKey: 's' }
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds)

let hub, attempts, health

/** An attempt to connect, which the test settles. */
function open(addresses, credentials, signal) {
  return new Promise((resolve, reject) => {
    async function succeed({ address = addresses[0], learned = [], skew = 0 } = {}) {
      const link = {
        snapshot: { address, hello: { addresses: learned, at: Date.now() + skew }, fleet: {} },
        call: jest.fn(async () => ({})),
        listen: (emit, drop) => Object.assign(link, { emit, drop }),
        close: jest.fn(() => link.drop?.()),
        beat: (delay = 0) =>
          link.emit({ name: 'heartbeat', data: { beat: 1, at: Date.now() + skew - delay } }),
      }
      resolve(link)
      await pass(0)
      return link
    }
    function fail(fault = faults.unreachable()) {
      reject(fault)
      return pass(0)
    }
    attempts.push({ addresses, credentials, signal, succeed, fail })
  })
}

const attempt = () => attempts.at(-1)
const reason = () => linkBlockReason(health.studio, Date.now())
const stop = () => hub.call('studio', 'turn.stop', { sessionId: 's' })

async function waitForRetry() {
  const [count, start] = [attempts.length, Date.now()]
  while (attempts.length === count && Date.now() - start < 60_000) jest.advanceTimersByTime(10)
  return Date.now() - start
}

beforeEach(() => {
  jest.useFakeTimers()
  attempts = []
  health = {}
  hub = createLinkHub({ open })
  hub.on('link.changed', (machineId, changed) => (health[machineId] = changed))
  hub.connect('studio', [HOME], CREDENTIALS)
})
afterEach(() => {
  hub.close()
  jest.useRealTimers()
})

test('calls work from the moment the link opens, and not before', async () => {
  expect(reason()).toBe('Connecting to the computer')
  await expect(stop()).rejects.toMatchObject({ code: 'not_sent' })

  hub.on('link.opened', stop)
  const link = await attempt().succeed()
  expect(reason()).toBeNull()
  expect(link.call).toHaveBeenCalledTimes(1)
})

test('silence makes the link stale after 10 s and offline after 30 s', async () => {
  const link = await attempt().succeed()
  await pass(9_000)
  link.beat()
  await pass(9_999)
  expect(reason()).toBeNull()

  await pass(1)
  expect(health.studio.state).toBe('stale')
  expect(link.close).toHaveBeenCalled()
  await expect(stop()).rejects.toMatchObject({ code: 'not_sent' })

  await attempt().fail()
  await pass(4_000)
  expect(reason()).toBe('No heartbeat for 14 s')
  await pass(16_000)
  expect(health.studio.state).toBe('offline')
  expect(reason()).toBe("Can't reach the computer")
})

test('a stale link comes back through a new snapshot, not through a late heartbeat', async () => {
  const old = await attempt().succeed()
  await pass(25_000)
  old.beat(22_000)
  expect(health.studio.state).toBe('stale')

  await attempt().succeed()
  await pass(9_000)
  expect(health.studio.state).toBe('connected')
})

test('a socket error is offline at once, and no call is sent again', async () => {
  const first = await attempt().succeed()
  first.call.mockRejectedValue(faults.lost())
  const outcome = stop()
  first.drop()
  expect(health.studio.state).toBe('offline')
  await expect(outcome).rejects.toMatchObject({ code: 'lost' })

  await waitForRetry()
  const second = await attempt().succeed()
  expect(health.studio).toMatchObject({ state: 'connected', fault: null })
  expect(second.call).not.toHaveBeenCalled()
})

test('retries for ever, after 0.5 to 5 s with jitter', async () => {
  const delays = []
  for (let count = 0; count < 300; count++) {
    await attempt().fail()
    delays.push(await waitForRetry())
  }
  expect(delays[0]).toBeLessThan(1_000)
  expect(Math.min(...delays)).toBeGreaterThanOrEqual(500)
  expect(Math.max(...delays)).toBeLessThanOrEqual(5_000)
  expect(new Set(delays).size).toBeGreaterThan(100)
})

test('a socket that died in the background never reads as connected', async () => {
  const link = await attempt().succeed()
  jest.setSystemTime(Date.now() + 300_000)
  expect(reason()).toBe('No heartbeat for 5m')
  await expect(stop()).rejects.toMatchObject({ code: 'not_sent' })

  hub.wake()
  link.beat()
  expect(health.studio.state).toBe('connecting')
  expect(attempts).toHaveLength(2)
})

test('waking gives up a hanging attempt or a wait, and tries at once', async () => {
  hub.wake()
  expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true, false])
  expect((await attempts[0].succeed()).close).toHaveBeenCalled()

  await attempt().fail()
  hub.wake()
  expect(attempts).toHaveLength(3)
  await pass(60_000)
  expect(attempts).toHaveLength(3)
})

test('measures a clock ten minutes apart, unmoved by a delayed heartbeat', async () => {
  const link = await attempt().succeed({ skew: -600_000 })
  await pass(8_000)
  link.beat(5_000)
  expect(health.studio).toMatchObject({ clockOffset: -600_000, heardAt: Date.now() })
})

test.each([3_600_000, -3_600_000])('follows a clock that is set by %i ms at once', async (jump) => {
  const link = await attempt().succeed()
  link.beat(-jump)
  expect(health.studio).toMatchObject({ state: 'connected', clockOffset: jump })
})

test('tries the last good address first, then the given and the learned ones', async () => {
  await attempt().succeed({ learned: [OFFICE, VPN, HOME] })
  hub.wake()
  expect(attempt().addresses).toEqual([HOME, OFFICE, VPN])
  await attempt().succeed({ address: VPN, learned: [VPN] })
  hub.wake()
  expect(attempt().addresses).toEqual([VPN, HOME, OFFICE])
})

test('once unpaired, it tries again only on waking', async () => {
  await attempt().fail(faults.unpaired())
  await pass(60_000)
  expect(attempts).toHaveLength(1)

  hub.wake()
  await attempt().fail()
  expect(reason()).toBe('The computer has unpaired this phone')
  hub.wake()
  await attempt().succeed()
  expect(reason()).toBeNull()
})

test('another key at the address is reported, and the search goes on', async () => {
  await attempt().fail(faults.wrongKey(HOME))
  expect(reason()).toMatch(/another key/)
  expect(await waitForRetry()).toBeLessThan(1_000)
})

test('a dead computer slows no other, and events name their machine', async () => {
  const onRemoved = jest.fn()
  const unsubscribe = hub.on('session.removed', onRemoved)
  hub.connect('laptop', [OFFICE], CREDENTIALS)
  const link = await attempt().succeed()
  link.emit({ name: 'session.removed', data: { sessionId: 'a' } })
  unsubscribe()
  link.emit({ name: 'session.removed', data: { sessionId: 'b' } })

  expect(health).toMatchObject({ studio: { state: 'connecting' }, laptop: { state: 'connected' } })
  expect(onRemoved.mock.calls).toEqual([['laptop', { sessionId: 'a' }]])
})

test('an edited address is tried at once, and revokes nothing', async () => {
  const link = await attempt().succeed()
  hub.connect('studio', [OFFICE], { ...CREDENTIALS })
  expect(link.close).toHaveBeenCalled()
  expect(attempts.map(({ addresses }) => addresses)).toEqual([[HOME], [OFFICE]])
})

test('a forgotten machine is closed, announced and never tried again', async () => {
  const onForgotten = jest.fn()
  hub.on('machine.forgotten', onForgotten)
  const link = await attempt().succeed()
  health = {}
  hub.forget('studio')
  hub.wake()
  await pass(60_000)

  expect(link.close).toHaveBeenCalled()
  expect(onForgotten).toHaveBeenCalledWith('studio', null)
  expect([attempts.length, health]).toEqual([1, {}])
})
