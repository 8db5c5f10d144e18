import { expect, onTestFinished, test, vi } from 'vitest'
import { createLinkHub } from '../../../apps/mobile/src/services/link/create-link-hub'
import { createLinkOpener } from '../../../apps/mobile/src/services/link/link-opener'
import { startComputer } from '../../../dev/rig'
import { opener, pairAt, startLocalLink, takeOverTimers } from './local-link'
import { deadAddress, serveWebSockets } from './sockets'

test('the hub follows a real helper through a reset, a crash and `farnod unpair`', async () => {
  const { helper, network, stop } = await startComputer({ clockSkewMs: 600_000 })
  onTestFinished(stop)
  const credentials = await pairAt([helper.address], { code: (await helper.invite()).code })
  const hub = createLinkHub(opener)
  onTestFinished(hub.close)
  const reach = (state) =>
    new Promise((resolve) =>
      hub.on('link.changed', (_, health) => health.state === state && resolve(health)),
    )

  hub.connect('studio', [await deadAddress('silent'), helper.address], credentials)
  expect(Math.round((await reach('connected')).clockOffset / 60_000)).toBe(10)

  await Promise.all([reach('offline'), network.reset()])
  await reach('connected')

  await Promise.all([reach('offline'), helper.kill()])
  await Promise.all([reach('connected'), helper.start()])
  expect(await hub.call('studio', 'sessions.list', {})).toEqual({ sessions: [], approvals: [] })

  await Promise.all([reach('unpaired'), helper.cli(['unpair', credentials.hello.phoneId])])
  await expect(hub.call('studio', 'sessions.list', {})).rejects.toMatchObject({ code: 'not_sent' })
})

test('a reported host that is no URL never reaches the socket', async () => {
  const Socket = vi.fn()
  const addresses = ['my mac.local', 'fe80::1%en0', '(none)'].map((host) => ({ host, port: 1 }))
  const attempt = createLinkOpener(Socket).open(addresses, {}, new AbortController().signal)
  await expect(attempt).rejects.toMatchObject({ code: 'unreachable' })
  expect(Socket).not.toHaveBeenCalled()
})

test('a silent address is given up after five seconds', async () => {
  takeOverTimers()
  const address = await deadAddress('silent')
  const attempt = pairAt([address])
  vi.advanceTimersByTime(5_000)
  await expect(attempt).rejects.toThrow(`Can't reach the computer at 127.0.0.1:${address.port}`)
})

test.each([
  ['after ten seconds', () => vi.advanceTimersByTime(10_000)],
  ['when the app cancels', (cancel) => cancel.abort()],
])('a stalled handshake ends %s, and leaves no socket open', async (_, end) => {
  takeOverTimers()
  const credentials = await (await startLocalLink()).pair()
  const cancel = new AbortController()
  let closed
  const address = await serveWebSockets((socket) => {
    closed = new Promise((resolve) => socket.on('close', resolve))
    socket.on('message', () => end(cancel))
  })
  await expect(opener.open([address], credentials, cancel.signal)).rejects.toMatchObject({
    code: 'unreachable',
  })
  await closed
})
