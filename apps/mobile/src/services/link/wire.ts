import { HANDSHAKE_TIMEOUT_MS } from '@farnod/shared/link'
import { formatAddress, type Address } from '@farnod/shared/schema'
import { faults } from './faults'
import { findHostFault } from './pairing-input'

const CONNECT_TIMEOUT_MS = 5_000

/** What the WebSockets of React Native, browsers and the `ws` package have in common. */
export type WebSocketConstructor = new (url: string) => {
  binaryType?: string
  send(data: Uint8Array): void
  close(): void
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void
  addEventListener(type: 'open' | 'error' | 'close', listener: () => void): void
}

type Reader = { onFrame: (frame: Uint8Array) => void; onClose: () => void }

/** One socket's binary frames. A frame that comes while nobody reads is kept. */
export type Wire = {
  address: Address
  opened(): Promise<void>
  send(frame: Uint8Array): void
  /** Rejects once the socket closes or stays silent for too long. */
  next(): Promise<Uint8Array>
  /** Takes every further frame. */
  read(reader: Reader): void
  close(): void
}

export function openWire(WebSocketClass: WebSocketConstructor, address: Address): Wire {
  // A computer can report any host name, and on Android a malformed URL throws in native code.
  if (findHostFault(address.host.toLowerCase())) throw faults.unreachable(address)
  const socket = new WebSocketClass(`ws://${formatAddress(address)}`)
  const unread: Uint8Array[] = []
  let state: 'opening' | 'open' | 'closed' = 'opening'
  let reader: Reader | null = null
  let onChange: (() => void) | null = null

  function close(): void {
    if (state === 'closed') return
    state = 'closed'
    socket.close()
    onChange?.()
    reader?.onClose()
  }

  function nextChange(timeout: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(close, timeout)
      onChange = () => {
        onChange = null
        clearTimeout(timer)
        resolve()
      }
    })
  }

  socket.binaryType = 'arraybuffer'
  socket.addEventListener('error', close)
  socket.addEventListener('close', close)
  socket.addEventListener('open', () => {
    // Android ignores a close that comes while the socket is still connecting.
    if (state === 'closed') return socket.close()
    state = 'open'
    onChange?.()
  })
  socket.addEventListener('message', ({ data }) => {
    if (state === 'closed') return
    if (!(data instanceof ArrayBuffer)) return close()
    if (reader) return reader.onFrame(new Uint8Array(data))
    unread.push(new Uint8Array(data))
    onChange?.()
  })

  return {
    address,
    close,
    async opened() {
      if (state === 'opening') await nextChange(CONNECT_TIMEOUT_MS)
      if (state === 'closed') throw faults.unreachable(address)
    },
    send(frame) {
      if (state === 'open') socket.send(frame)
    },
    async next() {
      if (unread.length === 0 && state === 'open') await nextChange(HANDSHAKE_TIMEOUT_MS)
      const frame = unread.shift()
      if (!frame) throw faults.unreachable(address)
      return frame
    },
    read(newReader) {
      for (const frame of unread.splice(0)) newReader.onFrame(frame)
      reader = newReader
      if (state === 'closed') newReader.onClose()
    },
  }
}
