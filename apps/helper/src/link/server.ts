import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'
import { MAX_BACKLOG_BYTES, MAX_FRAME_BYTES } from '@farnod/shared/link'
import { WebSocketServer, type WebSocket } from 'ws'
import { logFault } from '../log'
import { errorCode, Problem } from '../problem'
import type { Settings } from '../settings'
import { createLobby } from './lobby'

const MAX_STRANGER_BYTES = 4096

/** One WebSocket, as a carrier of binary frames. */
export type Peer = {
  send(frame: Uint8Array): void
  /** Sets who takes the frames from now on. When it throws, the socket closes. */
  read(takeFrame: (frame: Uint8Array) => void): void
  /** Lifts the limits that hold for strangers. */
  trust(): void
  onClose(listener: () => void): void
  /** Sends a last frame, and closes once it is out. */
  end(frame: Uint8Array): void
  close(): void
}

type Place = Pick<Settings, 'host' | 'port'>

export function describeListenError(error: unknown, { host, port }: Place): Problem {
  const code = errorCode(error)
  if (code === 'EADDRINUSE') {
    return new Problem(
      `Port ${port} is in use. Stop the program that has it, or set FARNOD_PORT to a free one.`,
    )
  }
  if (code === 'EACCES' || host === null) {
    return new Problem(`Can't listen on port ${port} (${code}). Set FARNOD_PORT to one above 1023.`)
  }
  return new Problem(
    `FARNOD_HOST is "${host}", which is not an address of this computer (${code}). Correct it, or unset it.`,
  )
}

function createPeer(webSocket: WebSocket, socket: Duplex, onTrusted: () => void): Peer {
  let takeFrame: ((frame: Uint8Array) => void) | undefined
  let strangerBytes = 0
  const close = () => webSocket.terminate()
  const countBytes = ({ length }: Buffer) => {
    strangerBytes += length
    if (strangerBytes > MAX_STRANGER_BYTES) close()
  }

  socket.on('data', countBytes)
  webSocket.on('error', close)
  webSocket.on('message', (frame: Buffer, isBinary) => {
    if (webSocket.readyState !== webSocket.OPEN || !isBinary) return close()
    try {
      takeFrame?.(frame)
    } catch {
      close()
    }
  })
  return {
    // Only a peer that acknowledges what it never read can fill the socket's own buffer.
    send: (frame) =>
      webSocket.bufferedAmount > MAX_BACKLOG_BYTES ? close() : webSocket.send(frame),
    read: (reader) => (takeFrame = reader),
    trust() {
      socket.off('data', countBytes)
      onTrusted()
    },
    onClose: (listener) => webSocket.once('close', listener),
    end(frame) {
      webSocket.send(frame)
      webSocket.close()
    },
    close,
  }
}

/** With no host, Node listens on IPv6 and IPv4, or on IPv4 alone where IPv6 is off. */
export async function startServer<Served>(
  place: Place,
  ready: () => Promise<Served>,
  onPeer: (peer: Peer, served: Served) => void,
) {
  const lobby = createLobby()
  // Pongs would pile up for a peer that pings and never reads.
  const webSockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    autoPong: false,
  })
  const server = createServer((_, response) => {
    response.writeHead(426, { connection: 'close', 'content-type': 'text/plain' })
    response.end('This is a Farnod helper. Pair with it from the app.\n')
  })
  server.on('connection', (socket) => lobby.enter(socket, socket.remoteAddress ?? ''))
  server.on('upgrade', async (request, socket, head) => {
    socket.on('error', () => socket.destroy())
    const served = await ready().catch(() => null)
    if (!served) return socket.destroy()
    webSockets.handleUpgrade(request, socket, head, (webSocket) =>
      onPeer(
        createPeer(webSocket, socket, () => lobby.leave(socket)),
        served,
      ),
    )
  })

  try {
    await once(server.listen({ port: place.port, host: place.host ?? undefined }), 'listening')
  } catch (error) {
    throw describeListenError(error, place)
  }
  server.on('error', (error) => logFault('accepting a connection', error))

  const { address, port } = server.address() as AddressInfo
  return {
    boundTo: address,
    port,
    close: () =>
      new Promise<void>((resolve) => {
        server.close(() => resolve())
        lobby.close()
        for (const webSocket of webSockets.clients) webSocket.terminate()
      }),
  }
}
