import { setMaxListeners } from 'node:events'
import type { Sealer } from '@farnod/shared/crypto'
import {
  callEnvelopeSchema,
  createChannel,
  decodeEnvelope,
  encodeEnvelope,
  eventRows,
  HANDSHAKE_TIMEOUT_MS,
  MAX_HELPER_MESSAGE_BYTES,
  MAX_PHONE_MESSAGE_BYTES,
  OFFLINE_AFTER_MS,
  type ChannelLane,
  type SnapshotEnvelope,
} from '@farnod/shared/link'
import type { Emit, PhoneRef } from '@farnod/shared/schema'
import { log } from '../log'
import type { Routes } from '../routes/route'
import { createDispatcher } from './dispatch'
import { startHeartbeat } from './heartbeat'
import type { Peer } from './server'

export type Connection = { phone: PhoneRef; emit: Emit; close(): void }

export type ConnectionOptions = {
  peer: Peer
  sealer: Sealer
  phone: PhoneRef
  snapshot: SnapshotEnvelope
  routes: Routes
  now: () => number
  /** The first sealed frame came, so this is the phone itself and no replay. */
  onProven: () => void
  onClosed: () => void
}

/** Sends the snapshot at once. Events may follow it straight away, since only the phone can read them. */
export function openConnection(options: ConnectionOptions): Connection {
  const { peer, sealer, phone, routes } = options
  const snapshot = encodeEnvelope(options.snapshot)
  const channel = createChannel({
    sealer,
    transmit: peer.send,
    maxIncomingBytes: MAX_PHONE_MESSAGE_BYTES,
  })
  const lifetime = new AbortController()
  const closed = lifetime.signal
  // Every open timeline and terminal listens for the end.
  setMaxListeners(0, closed)

  function send(lane: ChannelLane, message: Uint8Array): void {
    if (closed.aborted) return
    if (message.length <= MAX_HELPER_MESSAGE_BYTES && channel.send(lane, message)) return
    log(`Phone ${phone.id} has more waiting for it than the link holds`)
    close()
  }

  const emit: Emit = (event, data) =>
    send(event === 'heartbeat' ? 'instant' : eventRows[event].lane, encodeEnvelope({ event, data }))

  const heartbeat = startHeartbeat(emit, options.now)
  const caller = { phone, emit, closed }
  const dispatch = createDispatcher({ routes, caller, isFresh: heartbeat.isFresh, send })
  let silence = setTimeout(close, HANDSHAKE_TIMEOUT_MS)
  let isProven = false

  function close(): void {
    if (closed.aborted) return
    heartbeat.stop()
    clearTimeout(silence)
    peer.close()
    lifetime.abort()
    options.onClosed()
  }

  peer.onClose(close)
  peer.read((frame) => {
    const message = channel.receive(frame)
    if (!isProven) {
      isProven = true
      clearTimeout(silence)
      silence = setTimeout(close, OFFLINE_AFTER_MS)
      options.onProven()
    }
    silence.refresh()
    const call = message && decodeEnvelope(callEnvelopeSchema, message)
    if (call) dispatch(call)
  })
  channel.send('instant', snapshot)
  return { phone, emit, close }
}
