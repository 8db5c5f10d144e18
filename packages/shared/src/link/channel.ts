import { concatBytes, createView } from '@noble/ciphers/utils.js'
import type { Sealer } from '../crypto'
import type { Lane } from '../schema'
import { MAX_BACKLOG_BYTES, MAX_FRAME_BYTES } from './limits'
import { Outbox } from './outbox'

/** Heartbeats and the snapshot take the `instant` lane, which never waits. */
export type ChannelLane = 'instant' | Lane

const ACKNOWLEDGEMENT = 0
const MORE_FOLLOWS = 0x80

/** A full frame's plain text: one byte of header and a piece of a message. */
const FULL_FRAME_BYTES = 16 * 1024

/**
 * A lane sends only while fewer bytes than its window, over all lanes, are unacknowledged. The peer
 * acknowledges what it has decrypted, so this also bounds what lies in TCP's buffers and its own.
 */
function createLane(header: number, window: number) {
  const pieces: Uint8Array[] = []
  return { header, window, outbox: new Outbox(), pieces }
}

type Options = {
  sealer: Sealer
  transmit: (frame: Uint8Array) => void
  maxIncomingBytes: number
}

export type Channel = {
  /** False when the backlog is full. The message is dropped then, so the link must close. */
  send(lane: ChannelLane, message: Uint8Array): boolean
  /** Gives the message that this frame completes. After a throw the link must close. */
  receive(frame: Uint8Array): Uint8Array | null
}

/** Carries whole messages in small sealed frames, in order within each lane. */
export function createChannel({ sealer, transmit, maxIncomingBytes }: Options): Channel {
  const lanes = {
    instant: createLane(1, Infinity),
    urgent: createLane(2, 6 * FULL_FRAME_BYTES),
    bulk: createLane(3, 4 * FULL_FRAME_BYTES),
  }
  const byPriority = [lanes.instant, lanes.urgent, lanes.bulk]
  let backlog = 0
  let inFlight = 0
  let owed = 0

  function flush(): void {
    for (const { header, window, outbox } of byPriority) {
      while (inFlight < window) {
        const next = outbox.take(FULL_FRAME_BYTES - 1)
        if (!next) break
        const plain = new Uint8Array(1 + next.piece.length)
        plain[0] = next.isLast ? header : header | MORE_FOLLOWS
        plain.set(next.piece, 1)
        backlog -= next.piece.length
        inFlight += plain.length
        transmit(sealer.seal(plain))
      }
    }
  }

  function acknowledge(): void {
    const plain = Uint8Array.of(ACKNOWLEDGEMENT, 0, 0, 0, 0)
    createView(plain).setUint32(1, owed, true)
    owed = 0
    transmit(sealer.seal(plain))
  }

  function takeAcknowledgement(plain: Uint8Array): null {
    const count = createView(plain).getUint32(1, true)
    if (count > inFlight) throw new Error('More was acknowledged than was sent')
    inFlight -= count
    flush()
    return null
  }

  function takePiece(header: number, plain: Uint8Array): Uint8Array | null {
    const lane = byPriority[(header & ~MORE_FOLLOWS) - 1]
    if (!lane) throw new Error('The frame names no lane')
    const isLast = header === lane.header
    const piece = plain.subarray(1)
    if (!isLast && plain.length !== FULL_FRAME_BYTES) throw new Error('The frame is not full')
    if (lane.pieces.length * (FULL_FRAME_BYTES - 1) + piece.length > maxIncomingBytes) {
      throw new Error('The message is too large')
    }

    // Acknowledging each heartbeat is how the phone shows that it is still there.
    owed += plain.length
    if (owed >= FULL_FRAME_BYTES || lane === lanes.instant) acknowledge()

    if (isLast && lane.pieces.length === 0) return piece
    lane.pieces.push(piece)
    return isLast ? concatBytes(...lane.pieces.splice(0)) : null
  }

  return {
    send(lane, message) {
      if (backlog + message.length > MAX_BACKLOG_BYTES) return false
      backlog += message.length
      lanes[lane].outbox.add(message)
      flush()
      return true
    },
    receive(frame) {
      if (frame.length > MAX_FRAME_BYTES) throw new Error('The frame is too large')
      const plain = sealer.open(frame)
      const header = plain[0]
      if (header === undefined) throw new Error('The frame is empty')
      return header === ACKNOWLEDGEMENT ? takeAcknowledgement(plain) : takePiece(header, plain)
    },
  }
}
