import { connect, createServer, type Socket } from 'node:net'
import type { Address } from '@farnod/shared/schema'
import { listenOnLoopback, LOOPBACK } from './loopback'

type Tap = (bytes: Buffer, from: 'phone' | 'helper') => void

/** The network between a phone and the helper: a TCP proxy that can fail as real ones do. */
export async function startNetwork(findHelperPort: () => Promise<number | null>) {
  const sockets = new Set<Socket>()
  const taps = new Set<Tap>()
  /** What a cut holds back, in order. Null while the network works. */
  let held: (() => void)[] | null = null

  const carry = (deliver: () => void) => (held ? held.push(deliver) : deliver())

  function track(socket: Socket): Socket {
    sockets.add(socket)
    // A failure reaches the other side through `close`.
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket))
  }

  function forward(source: Socket, target: Socket, from: Parameters<Tap>[1]) {
    source.on('data', (bytes: Buffer) => {
      for (const tap of taps) tap(bytes, from)
      carry(() => target.write(bytes) || source.pause())
    })
    target.on('drain', () => source.resume())
    source.on('close', () => carry(() => target.destroySoon()))
  }

  async function join(phone: Socket) {
    const port = await findHelperPort().catch(() => null)
    if (phone.destroyed) return
    if (port === null) return void phone.resetAndDestroy()
    const helper = track(connect({ host: LOOPBACK, port, noDelay: true }))
    forward(phone, helper, 'phone')
    forward(helper, phone, 'helper')
  }

  const server = createServer({ noDelay: true }, (phone) => {
    track(phone)
    carry(() => void join(phone))
  })
  const address: Address = { host: LOOPBACK, port: await listenOnLoopback(server) }

  function reset() {
    held &&= []
    for (const socket of sockets) {
      if (socket.readyState === 'open') socket.resetAndDestroy()
      else socket.destroy()
    }
  }

  return {
    address,
    isCut: () => held !== null,
    /** Goes silent both ways, for new connections too. Neither side is told. */
    cut: () => void (held ??= []),
    /** Ends a cut. What was sent during it arrives late, as with TCP, unless `reset` came first. */
    restore() {
      const late = held ?? []
      held = null
      for (const deliver of late) deliver()
    },
    /** Breaks every connection at once, and loses whatever a cut held back. */
    reset,
    /** Shows a listener the raw bytes, until the returned function is called. */
    tap(listener: Tap) {
      taps.add(listener)
      return () => void taps.delete(listener)
    },
    close() {
      server.close()
      reset()
    },
  }
}
