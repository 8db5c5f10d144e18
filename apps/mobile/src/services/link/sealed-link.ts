import type { Sealer } from '@farnod/shared/crypto'
import {
  callRows,
  createChannel,
  decodeEnvelope,
  encodeEnvelope,
  eventRows,
  helperEnvelopeSchema,
  isEventName,
  MAX_HELPER_MESSAGE_BYTES,
  MAX_PHONE_MESSAGE_BYTES,
  snapshotEnvelopeSchema,
  type Channel,
} from '@farnod/shared/link'
import { Refusal } from '@farnod/shared/schema'
import type { CallName, CallParams, CallResult, EventName, LinkEvent } from '@farnod/shared/schema'
import type { DaemonLink, Snapshot } from './daemon-link'
import { faults } from './faults'
import type { Wire } from './wire'

type OpenCall = { resolve: (result: unknown) => void; reject: (error: Error) => void }
type Listener = { onEvent: (event: LinkEvent) => void; onClose: () => void }

class SealedLink implements DaemonLink {
  readonly snapshot: Snapshot
  private readonly wire: Wire
  private readonly channel: Channel
  private readonly openCalls = new Map<number, OpenCall>()
  private readonly earlyEvents: LinkEvent[] = []
  private listener: Listener | null = null
  private isClosed = false
  private nextId = 0
  private lastBeat = 0

  constructor(wire: Wire, channel: Channel, snapshot: Snapshot) {
    this.wire = wire
    this.channel = channel
    this.snapshot = snapshot
    wire.read({ onFrame: (frame) => this.takeFrame(frame), onClose: () => this.close() })
  }

  listen(onEvent: Listener['onEvent'], onClose: Listener['onClose']): void {
    for (const event of this.earlyEvents.splice(0)) onEvent(event)
    this.listener = { onEvent, onClose }
    if (this.isClosed) onClose()
  }

  call<N extends CallName>(name: N, params: CallParams<N>): Promise<CallResult<N>> {
    return new Promise((resolve, reject) => {
      if (this.isClosed) throw faults.notSent()
      const row = callRows[name]
      const id = this.nextId++
      const beat = row.timely ? this.lastBeat : undefined
      const message = encodeEnvelope({ id, call: name, params, beat })
      if (message.length > MAX_PHONE_MESSAGE_BYTES) {
        throw new Refusal('too_large', 'That is too large to send to the computer.')
      }
      if (!this.channel.send('urgent', message)) throw faults.notSent()
      this.openCalls.set(id, {
        reject,
        resolve(result) {
          const parsed = row.result.safeParse(result)
          if (parsed.success) resolve(parsed.data)
          else reject(faults.unreadable('lost'))
        },
      })
    })
  }

  close(): void {
    if (this.isClosed) return
    this.isClosed = true
    this.wire.close()
    for (const { reject } of this.openCalls.values()) reject(faults.lost())
    this.openCalls.clear()
    this.listener?.onClose()
  }

  private takeFrame(frame: Uint8Array): void {
    if (this.isClosed) return
    let message: Uint8Array | null
    try {
      message = this.channel.receive(frame)
    } catch {
      return this.close()
    }
    const envelope = message && decodeEnvelope(helperEnvelopeSchema, message)
    if (!envelope) return
    if ('event' in envelope) {
      if (isEventName(envelope.event)) this.takeEvent(envelope.event, envelope.data)
      return
    }
    const call = this.openCalls.get(envelope.id)
    this.openCalls.delete(envelope.id)
    if ('error' in envelope) call?.reject(new Refusal(envelope.error, envelope.message))
    else call?.resolve(envelope.result)
  }

  private takeEvent(name: EventName, data: unknown): void {
    const row = eventRows[name]
    const parsed = row.data.safeParse(data)
    if (!parsed.success) {
      // Without an urgent event the fleet would be wrong and look fresh, so start from a snapshot.
      if (row.lane === 'urgent') this.close()
      return
    }
    // The compiler can't see that the row ties the name to its data.
    const event = { name, data: parsed.data } as LinkEvent
    if (event.name === 'heartbeat') this.lastBeat = event.data.beat
    if (this.listener) this.listener.onEvent(event)
    else this.earlyEvents.push(event)
  }
}

/** Reads the snapshot. Acknowledging it is the first sealed frame, which the helper waits for. */
export async function openSealedLink(wire: Wire, sealer: Sealer): Promise<DaemonLink> {
  const channel = createChannel({
    sealer,
    transmit: wire.send,
    maxIncomingBytes: MAX_HELPER_MESSAGE_BYTES,
  })
  let message: Uint8Array | null = null
  while (!message) message = channel.receive(await wire.next())
  const snapshot = decodeEnvelope(snapshotEnvelopeSchema, message)
  if (!snapshot) throw faults.unreadable('incompatible')
  return new SealedLink(wire, channel, { ...snapshot, address: wire.address })
}
