import { outgoingMessageSchema, type OutgoingMessage, type Receipt } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { create } from 'zustand'
import { didNothing } from '../services/call-failure'
import type { LinkHub } from '../services/link/link-hub'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

const progressSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['sending', 'unconfirmed', 'queued']) }),
  z.object({ status: z.literal('dropped'), reason: z.string() }),
])
type Progress = z.infer<typeof progressSchema>

const parcelSchema = z.object({
  message: outgoingMessageSchema,
  progress: progressSchema,
  /** On the phone's clock. */
  sentAt: z.number(),
})
export type Parcel = z.infer<typeof parcelSchema>

const stateSchema = z.record(z.string(), z.array(parcelSchema))

/** By machine: every message that was sent, until its agent is known to have it. */
export const useOutboxStore = create<z.infer<typeof stateSchema>>(() => ({}))

const parcelsOn = (machineId: string) => useOutboxStore.getState()[machineId] ?? []

/** Moves a message on, provided that it is still at one of the given stages. */
function advance(machineId: string, id: string, from: Progress['status'][], progress: Progress) {
  const parcels = parcelsOn(machineId)
  const parcel = parcels.find(({ message }) => message.id === id)
  if (!parcel || !from.includes(parcel.progress.status)) return
  useOutboxStore.setState({
    [machineId]: parcels.map((each) => (each === parcel ? { ...parcel, progress } : each)),
  })
}

export function hasParcel(machineId: string, id: string): boolean {
  return parcelsOn(machineId).some(({ message }) => message.id === id)
}

export function discardParcel(machineId: string, id: string) {
  const parcels = parcelsOn(machineId)
  const others = parcels.filter(({ message }) => message.id !== id)
  if (others.length < parcels.length) useOutboxStore.setState({ [machineId]: others })
}

/** The helper's word holds over whatever the phone had concluded. */
function takeReceipt(machineId: string, { id, delivery }: Receipt) {
  if (delivery.status === 'delivered') return discardParcel(machineId, id)
  advance(machineId, id, ['sending', 'unconfirmed', 'queued', 'dropped'], delivery)
}

async function askReceipts(hub: LinkHub, machineId: string) {
  const ids = parcelsOn(machineId).map(({ message }) => message.id)
  if (ids.length === 0) return
  const receipts = await hub.call(machineId, 'message.receipts', { ids }).catch(() => null)
  if (!receipts) return
  for (const receipt of receipts) takeReceipt(machineId, receipt)
  for (const id of ids.filter((each) => !receipts.some((receipt) => receipt.id === each))) {
    const reason = 'It never reached the computer.'
    advance(machineId, id, ['unconfirmed'], { status: 'dropped', reason })
    const forgotten = 'The helper has no record of it. Check the conversation before you resend it.'
    advance(machineId, id, ['queued'], { status: 'dropped', reason: forgotten })
  }
}

/** Only a press calls this. The helper knows a message by its id, so a second press is harmless. */
export async function sendMessage(
  hub: LinkHub,
  machineId: string,
  call: 'turn.start' | 'turn.join',
  message: OutgoingMessage,
) {
  const others = parcelsOn(machineId).filter((parcel) => parcel.message.id !== message.id)
  const parcel: Parcel = { message, progress: { status: 'sending' }, sentAt: Date.now() }
  useOutboxStore.setState({ [machineId]: [...others, parcel] })
  try {
    takeReceipt(machineId, await hub.call(machineId, call, message))
  } catch (error) {
    const progress: Progress = didNothing(error)
      ? { status: 'dropped', reason: error.message }
      : { status: 'unconfirmed' }
    advance(machineId, message.id, ['sending'], progress)
    // The link may be up all the same, as after a reply that couldn't be read.
    if (progress.status === 'unconfirmed') await askReceipts(hub, machineId)
  }
}

export function startOutbox({ hub, storage }: Runtime) {
  storage.bind(useOutboxStore, {
    key: 'outbox',
    label: 'your undelivered messages',
    version: 1,
    schema: stateSchema,
    kind: 'user',
  })
  for (const [machineId, parcels] of Object.entries(useOutboxStore.getState())) {
    for (const { message } of parcels) {
      advance(machineId, message.id, ['sending'], { status: 'unconfirmed' })
    }
  }
  hub.on('link.opened', (machineId) => void askReceipts(hub, machineId))
  hub.on('message.settled', takeReceipt)
  hub.on('machine.forgotten', (machineId) =>
    useOutboxStore.setState((outbox) => without(outbox, machineId), true),
  )
}
