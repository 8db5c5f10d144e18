import { setTimeout as delay } from 'node:timers/promises'
import {
  Refusal,
  type Delivery,
  type Emit,
  type OutgoingMessage,
  type PhoneRef,
  type Receipt,
} from '@farnod/shared/schema'
import type { Journal } from '../../storage/journal'
import type { Sessions } from '../sessions/sessions'
import { isQueued, wordForAgent, type SentMessage } from './sent-message'

export const MAX_QUEUED_MESSAGES = 50
/** An agent that is slower than this to take a message doesn't hold up the phone's receipt. */
const HAND_OVER_PATIENCE_MS = 5000

/** Hands each message from a phone to its agent once and in order, and follows its delivery. */
export class Messages {
  private readonly lastHandOver = new Map<string, Promise<unknown>>()
  private readonly awaitingHandOver = new Set<string>()

  constructor(
    private readonly journal: Journal<SentMessage>,
    private readonly sessions: Sessions,
    private readonly broadcast: Emit,
    private readonly now: () => number,
  ) {}

  async send(outgoing: OutgoingMessage, phone: PhoneRef): Promise<Receipt> {
    const { id, sessionId } = outgoing
    const known = this.journal.get(id)
    if (
      known &&
      (known.sessionId !== sessionId || wordForAgent(known) !== wordForAgent(outgoing))
    ) {
      throw new Refusal('bad_request', 'Another message has its id. Put it back, and send it anew.')
    }
    if (known && known.delivery.status !== 'dropped') return toReceipt(known)
    if (!outgoing.text.trim()) throw new Refusal('bad_request', 'Write a message first.')
    this.sessions.agentAbleTo('send', sessionId)
    if (this.queued(sessionId).length >= MAX_QUEUED_MESSAGES) {
      throw new Refusal(
        'too_many',
        `${MAX_QUEUED_MESSAGES} messages are waiting already. Send it once the agent has read some.`,
      )
    }

    const delivery: Delivery = { status: 'queued' }
    const message = { ...outgoing, phone, at: this.now(), delivery }
    this.journal.save(message)
    this.awaitingHandOver.add(id)

    const earlier = this.lastHandOver.get(sessionId)
    const handOver = Promise.allSettled([earlier]).then(() => this.handOver(message))
    this.lastHandOver.set(sessionId, handOver)
    const handedOver = handOver.finally(() => {
      if (this.lastHandOver.get(sessionId) === handOver) this.lastHandOver.delete(sessionId)
    })
    await Promise.race([handedOver, delay(HAND_OVER_PATIENCE_MS, null, { ref: false })])
    return toReceipt(this.journal.get(id) ?? message)
  }

  settle(id: string, delivery: Delivery): void {
    const message = this.journal.get(id)
    if (!message || message.delivery.status === 'delivered') return
    const settled = { ...message, delivery }
    this.journal.save(settled)
    this.broadcast('message.settled', toReceipt(settled))
  }

  receiptOf(id: string): Receipt | undefined {
    const message = this.journal.get(id)
    return message && toReceipt(message)
  }

  /** Queued messages that an adapter has been given, in this run or the last. */
  withAgent(sessionId?: string): SentMessage[] {
    return this.queued(sessionId).filter(({ id }) => !this.awaitingHandOver.has(id))
  }

  deliveredAs(itemId: string): SentMessage | undefined {
    return this.journal
      .list()
      .find(({ delivery }) => delivery.status === 'delivered' && delivery.itemId === itemId)
  }

  private queued(sessionId?: string): SentMessage[] {
    return this.journal
      .list()
      .filter((message) => isQueued(message) && (!sessionId || message.sessionId === sessionId))
  }

  private async handOver(message: SentMessage): Promise<void> {
    const { id, sessionId } = message
    this.awaitingHandOver.delete(id)
    try {
      const agent = this.sessions.agentAbleTo('send', sessionId)
      await agent.send(sessionId, { id, text: wordForAgent(message) })
    } catch (error) {
      const reason = error instanceof Refusal ? error.message : 'The helper failed to pass it on.'
      this.settle(id, { status: 'dropped', reason })
      throw error
    }
  }
}

function toReceipt({ id, delivery, at }: SentMessage): Receipt {
  return { id, delivery, at }
}
