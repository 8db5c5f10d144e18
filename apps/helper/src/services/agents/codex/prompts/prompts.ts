import { Refusal, type Answer, type Effect } from '@farnod/shared/schema'
import type { AgentHost, Closing } from '../../agent'
import type { Connection } from '../server/connection'
import { isBusy, type Thread } from '../threads/thread'
import type { RequestId, ServerRequest } from '../wire/events'
import type { Item } from '../wire/item'
import type { Turn } from '../wire/thread'
import {
  answered,
  INTERRUPTED,
  outcomeOf,
  STOPPED,
  TIMED_OUT,
  TURN_ENDED,
  WITHDRAWN,
} from './closings'
import { Doubts } from './doubts'
import { hasLapsed } from './memo'
import { showRequest, type Shown } from './show-request'

/** A request, from its arrival until its outcome is known. */
type Asked = Shown & {
  requestId: RequestId
  thread: Thread
  state: 'open' | 'resolved'
  sent: Effect | null
  /** Why it would close now if nobody answered it. */
  doom: Closing | null
}

/**
 * Carries requests to the host and answers back. `serverRequest/resolved` follows an answer and a
 * withdrawal alike, but only an answer comes before the end of the request's item and turn.
 */
export class Prompts {
  private readonly asked = new Map<string, Asked>()
  private readonly doubts = new Doubts((key, closing) => this.host.promptClosed(key, closing))

  constructor(
    private readonly connection: Connection,
    private readonly host: AgentHost,
  ) {}

  has(key: string): boolean {
    return this.asked.has(key)
  }

  anyOpenIn(thread: Thread): boolean {
    return this.of(thread).some(({ state }) => state === 'open')
  }

  awaitsOutcomeIn(thread: Thread): boolean {
    return this.of(thread).some(({ state }) => state === 'resolved')
  }

  opened(thread: Thread, request: ServerRequest): void {
    const requestId = request.id
    if (this.of(thread).some((asked) => asked.requestId === requestId)) return
    // An item that asks again was allowed the first time, whatever its final status will be.
    if (request.params.itemId) this.itemRuns(thread, request.params.itemId)
    const shown = showRequest(request, thread, this.connection.serverId, this.host)
    if (shown.card.choices.length === 0) this.connection.emit('unknown', request.name)
    this.asked.set(shown.key, {
      ...shown,
      requestId,
      thread,
      state: 'open',
      sent: null,
      doom: null,
    })
  }

  answer(key: string, { optionId, replies = {} }: Answer): void {
    const asked = this.asked.get(key)
    if (asked?.state !== 'open' || asked.sent) {
      throw new Refusal('closed', 'Codex is no longer waiting for this answer.')
    }
    const choice = asked.card.choices.find(({ id }) => id === optionId)
    if (!choice) throw new Refusal('not_offered', 'Codex did not offer that choice.')
    this.connection.reply(asked.requestId, choice.result(replies))
    asked.sent = choice.effect
    if (choice.effect === 'allow') return
    // A denial can end the turn before a command that was just allowed has started.
    for (const other of this.of(asked.thread)) {
      if (other.sent === 'allow') other.doom ??= INTERRUPTED
    }
  }

  /** Gives the way to take it back, should the turn go on. */
  stopping(thread: Thread): () => void {
    const affected = this.of(thread)
    affected.forEach((asked) => (asked.doom = STOPPED))
    return () => affected.forEach((asked) => (asked.doom = null))
  }

  resolved(thread: Thread, requestId: RequestId): void {
    const asked = this.of(thread).find((other) => other.requestId === requestId)
    if (asked?.state !== 'open') return
    const { key, memo, sent, doom } = asked
    if (!isBusy(thread) && memo.turnId) return this.close(asked, doom ?? TURN_ENDED)

    const unanswered = hasLapsed(memo, this.host.now()) ? TIMED_OUT : doom
    asked.state = 'resolved'
    if (!memo.witness) this.asked.delete(key)
    if (!sent && unanswered) this.host.promptClosed(key, unanswered)
    else if (!sent && asked.card.closesEarly) this.doubts.raise(thread, key)
    else this.host.promptClosed(key, answered(null))
  }

  itemStarted(thread: Thread): void {
    this.doubts.workWentOn(thread)
  }

  itemRuns(thread: Thread, itemId: string): void {
    for (const asked of this.witnessedBy(thread, itemId)) {
      if (asked.state === 'resolved') this.close(asked, answered('allow'))
    }
  }

  itemEnded(thread: Thread, item: Item): void {
    if (item.type === 'commandExecution' && item.status !== 'completed') {
      this.doubts.workCutShort(thread)
    }
    const outcome = outcomeOf(item)
    for (const asked of this.witnessedBy(thread, item.id)) {
      const { state, sent, doom } = asked
      if (outcome === 'allow') this.close(asked, answered(outcome))
      else if (state === 'open') this.close(asked, doom ?? WITHDRAWN)
      else this.close(asked, doom && sent !== 'deny' ? doom : answered(outcome))
    }
  }

  turnEnded(thread: Thread, { id, status }: Pick<Turn, 'id' | 'status'>): void {
    if (status !== 'completed') this.doubts.workCutShort(thread)
    for (const asked of this.of(thread)) {
      if (asked.state !== 'open' || (asked.memo.turnId ?? id) !== id) continue
      this.close(asked, asked.doom ?? (status === 'interrupted' ? INTERRUPTED : TURN_ENDED))
    }
  }

  threadUnloaded(thread: Thread): void {
    for (const asked of this.of(thread)) {
      if (asked.state === 'open') this.host.promptClosed(asked.key, WITHDRAWN)
      this.asked.delete(asked.key)
    }
  }

  private of(thread: Thread): Asked[] {
    return [...this.asked.values()].filter((asked) => asked.thread === thread)
  }

  private witnessedBy(thread: Thread, itemId: string): Asked[] {
    return this.of(thread).filter(({ memo }) => memo.witness === itemId)
  }

  private close({ key }: Asked, closing: Closing): void {
    this.asked.delete(key)
    this.host.promptClosed(key, closing)
  }
}
