import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { expect, it, onTestFinished } from 'vitest'
import { listenOnLoopback } from './loopback'
import { startNetwork } from './network'

async function setUp() {
  const arrived: string[] = []
  const echo = createServer((socket) => {
    socket.on('data', (bytes) => arrived.push(String(bytes))).on('error', () => {})
    socket.pipe(socket)
  })
  const port = await listenOnLoopback(echo)
  const network = await startNetwork(async () => port)
  onTestFinished(() => {
    network.close()
    echo.close()
  })
  const dial = () => connect(network.address).on('error', () => {})
  const ask = async (socket, text) => {
    socket.write(text)
    return String(await once(socket, 'data'))
  }
  const send = (socket, text) =>
    new Promise((resolve) => {
      network.tap(resolve)
      socket.write(text)
    })
  return { network, arrived, dial, ask, send, direct: () => connect(port, '127.0.0.1').unref() }
}

it('holds everything back during a cut, and delivers it late', async () => {
  const { network, arrived, dial, ask, send, direct } = await setUp()
  const old = dial()
  await ask(old, 'before')

  network.cut()
  const fresh = ask(dial(), 'fresh')
  await send(old, 'late')
  await ask(direct(), 'the far side still runs')
  expect(arrived).toEqual(['before', 'the far side still runs'])

  network.restore()
  expect(await fresh).toBe('fresh')
  await expect.poll(() => arrived).toContain('late')
})

it('loses what a cut held back when it is reset', async () => {
  const { network, arrived, dial, ask, send } = await setUp()
  const old = dial()
  await ask(old, 'before')

  network.cut()
  await send(old, 'lost')
  network.reset()
  network.restore()
  await ask(dial(), 'after')
  expect(arrived).toEqual(['before', 'after'])
  await expect.poll(() => old.destroyed).toBe(true)
})
