import type { Connection } from '../server/connection'
import { attempt, patiently } from '../server/errors'
import type { Turn } from '../wire/thread'
import { isBusy, type Thread } from './thread'

type Listener = {
  /** Whether an idle thread has something left to report. */
  lingers(thread: Thread): boolean
  /** `missedTurns` began while the helper wasn't subscribed, and `turn` is the latest of all. */
  joined(thread: Thread, turn: Turn | undefined, missedTurns: number): void
}

type Subscription = { active: boolean; missedTurns: number; echoes: number; work: Promise<void> }

/** Follows a thread only while it works: a subscriber keeps it loaded, and tied to its old TUI. */
export class Subscriptions {
  private readonly byThread = new WeakMap<Thread, Subscription>()

  constructor(
    private readonly connection: Connection,
    private readonly listener: Listener,
  ) {}

  /** A short turn can be over before the helper has joined, and must be fetched all the same. */
  turnBegan(thread: Thread): void {
    const subscription = this.of(thread)
    if (!subscription.active) subscription.missedTurns++
  }

  /** Resolves once the subscription matches the thread's state. */
  update(thread: Thread): Promise<void> {
    const subscription = this.of(thread)
    subscription.work = subscription.work.then(() =>
      attempt('subscribing to a Codex session', this.adjust(thread, subscription)),
    )
    return subscription.work
  }

  /** The server replays open requests after its reply to a resume, and before that to the next. */
  async awaitReplay(thread: Thread): Promise<void> {
    await this.update(thread)
    if (!isBusy(thread) || !this.of(thread).active) return
    await this.resume(thread, null)
  }

  /** Whether a resume that the server has just announced was the helper's own. */
  takeEcho(thread: Thread): boolean {
    const subscription = this.of(thread)
    if (subscription.echoes === 0) return false
    subscription.echoes--
    return true
  }

  private async resume(thread: Thread, initialTurnsPage: object | null): Promise<Turn | undefined> {
    const query = { threadId: thread.id, excludeTurns: true, initialTurnsPage }
    const result = await this.connection.call('thread/resume', query)
    this.of(thread).echoes++
    return result.initialTurnsPage?.data[0]
  }

  private of(thread: Thread): Subscription {
    const fresh = { active: false, missedTurns: 0, echoes: 0, work: Promise.resolve() }
    const subscription = this.byThread.get(thread) ?? fresh
    this.byThread.set(thread, subscription)
    return subscription
  }

  private async adjust(thread: Thread, subscription: Subscription): Promise<void> {
    const { id: threadId, status, turn } = thread
    const hasNews = isBusy(thread) || turn !== null || subscription.missedTurns > 0
    // Resuming an unloaded thread would load it again.
    const wanted = status !== 'unloaded' && (hasNews || this.listener.lingers(thread))
    if (wanted === subscription.active) return
    if (!wanted) {
      subscription.active = false
      await this.connection.call('thread/unsubscribe', { threadId })
      return
    }

    const latestTurn = await patiently(() => this.resume(thread, { limit: 1, itemsView: 'full' }))
    const { missedTurns } = subscription
    Object.assign(subscription, { active: true, missedTurns: 0 })
    this.listener.joined(thread, latestTurn, missedTurns)
  }
}
