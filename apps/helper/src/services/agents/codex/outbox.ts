import type { AgentHost } from '../agent'
import type { Connection } from './server/connection'
import { ServerError, TieCut } from './server/errors'
import type { Thread } from './threads/thread'
import type { Entry } from './timeline/entry'
import { searchHistory } from './timeline/history'
import { clientIdFor, messageIdOf } from './wire/client-id'

/** `turnId` is the turn that Codex took the message for, once it has said so. */
type Pending = { thread: Thread; at: number; turnId: string | null }

// Codex's history keeps whole seconds for turns.
const CLOCK_SLACK_MS = 1000

const NEVER_READ = 'The turn ended before Codex read it.'
const LOST = 'Codex has no record of it, after the helper lost its tie to Codex.'

/** Messages on their way. Codex reads one between steps, and forgets it if the turn is cut short. */
export class Outbox {
  private readonly pending = new Map<string, Pending>()

  constructor(
    private readonly connection: Connection,
    private readonly host: AgentHost,
  ) {}

  /** On a busy thread `turn/start` joins the turn, so a turn that ends meanwhile loses nothing. */
  async send(thread: Thread, { id, text }: { id: string; text: string }): Promise<void> {
    const message: Pending = { thread, at: this.host.now(), turnId: null }
    this.pending.set(id, message)
    try {
      const input = [{ type: 'text', text }]
      const query = { threadId: thread.id, input, clientUserMessageId: clientIdFor(id) }
      message.turnId = (await this.connection.call('turn/start', query)).turn.id
      if (message.turnId === thread.lastEndedTurnId) await this.settle(id, message, NEVER_READ)
    } catch (error) {
      if (error instanceof ServerError) this.pending.delete(id)
      // It may have arrived. It stays queued, and the next connection finds out.
      if (!(error instanceof TieCut)) throw error
    }
  }

  arrived({ id: itemId, item }: Entry): void {
    const id = messageIdOf(item)
    if (id === null) return
    this.pending.delete(id)
    this.host.messageSettled(id, { status: 'delivered', itemId })
  }

  /** Looks a thread's messages up in its history, and gives up on those whose turn is over. */
  async review(thread: Thread, isOver: (turnId: string) => boolean): Promise<void> {
    for (const [id, message] of [...this.pending]) {
      if (message.thread !== thread) continue
      await this.settle(id, message, message.turnId && isOver(message.turnId) ? NEVER_READ : null)
    }
  }

  /** Settles what an earlier connection passed on. Nothing is sent again. */
  async recover(thread: Thread): Promise<void> {
    for (const { id, at } of this.host.unsettled(thread.id).messages) {
      if (this.pending.has(id)) continue
      const { turn } = thread
      // The turn that it joined or began may still hold it unread.
      const turnId = turn && (turn.startedAt <= at || !turn.hasItems) ? turn.id : null
      const message = { thread, at, turnId }
      this.pending.set(id, message)
      await this.settle(id, message, turnId ? null : LOST)
    }
  }

  private async settle(id: string, message: Pending, reason: string | null): Promise<void> {
    const found = await searchHistory(
      this.connection,
      message.thread.id,
      message.at - CLOCK_SLACK_MS,
      ({ item }) => messageIdOf(item) === id,
    )
    if (found) return this.arrived(found)
    if (!reason || this.pending.get(id) !== message) return
    this.pending.delete(id)
    this.host.messageSettled(id, { status: 'dropped', reason })
  }
}
