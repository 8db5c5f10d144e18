import { on, once } from 'node:events'
import { createServer } from 'node:http'
import { formatAddress, type Address } from '@farnod/shared/schema'
import { onTestFinished } from 'vitest'
import WebSocket, { WebSocketServer } from 'ws'
import { listenOnLoopback, LOOPBACK } from '../../../dev/rig/loopback'
import { startNetwork } from '../../../dev/rig/network'

/** Gives the frames to pass on in place of this one. `index` counts one side's frames from 0. */
type Meddler = (frame: Buffer, index: number) => Uint8Array[] | Promise<Uint8Array[]>

/** A WebSocket that sends whatever the test likes. */
export async function openRawSocket(port: number) {
  const socket = new WebSocket(`ws://${formatAddress({ host: LOOPBACK, port })}`)
  const received: Buffer[] = []
  const frames = on(socket, 'message')
  socket.on('message', (frame: Buffer) => received.push(frame)).on('error', () => undefined)
  const closed = new Promise((resolve) => socket.on('close', () => resolve(received)))
  onTestFinished(() => socket.terminate())
  await once(socket, 'open')
  const next = async (): Promise<Buffer> => (await frames.next()).value[0]
  return Object.assign(socket, { closed, next })
}

export async function serveWebSockets(onSocket: (socket: WebSocket) => void): Promise<Address> {
  const server = createServer()
  const { clients } = new WebSocketServer({ server }).on('connection', onSocket)
  onTestFinished(() => {
    for (const client of clients) client.terminate()
    server.close()
  })
  return { host: LOOPBACK, port: await listenOnLoopback(server) }
}

/** A proxy that can drop, repeat, hold back and change single frames. */
export function startGoBetween(port: number, meddlers: { phone?: Meddler; helper?: Meddler }) {
  return serveWebSockets((phone) => {
    const helper = new WebSocket(`ws://${LOOPBACK}:${port}`)
    const opened = new Promise<void>((resolve) => helper.on('open', resolve))

    function forward(source: WebSocket, target: WebSocket, meddle: Meddler = (frame) => [frame]) {
      let queue = opened
      let index = 0
      source.on('error', () => undefined)
      source.on('close', () => void queue.then(() => target.close()))
      source.on('message', (frame: Buffer) => {
        queue = queue.then(async () => {
          for (const passed of await meddle(frame, index++)) target.send(passed)
        })
      })
    }
    forward(phone, helper, meddlers.phone)
    forward(helper, phone, meddlers.helper)
  })
}

/** A loopback port of the test's own that swallows everything, or breaks every connection. */
export async function deadAddress(manner: 'silent' | 'refusing'): Promise<Address> {
  const network = await startNetwork(async () => null)
  if (manner === 'silent') network.cut()
  onTestFinished(network.close)
  return network.address
}
