import type { Closing } from '../../agent'
import type { Thread } from '../threads/thread'
import { answered, CLOSED_WITH_ITS_CAUSE } from './closings'

// Short enough that a real answer at the keyboard still shows within a second.
const CREDIT_AFTER_MS = 800
const CORRECT_WITHIN_MS = 4000

/** Requests that closed in a way that fits an answer and a withdrawal alike. What follows tells. */
export class Doubts {
  private readonly open = new Map<string, Thread>()

  constructor(private readonly close: (key: string, closing: Closing) => void) {}

  raise(thread: Thread, key: string): void {
    this.open.set(key, thread)
    setTimeout(() => {
      if (this.open.has(key)) this.close(key, answered(null))
    }, CREDIT_AFTER_MS).unref()
    setTimeout(() => this.open.delete(key), CORRECT_WITHIN_MS).unref()
  }

  workWentOn(thread: Thread): void {
    this.settle(thread, answered(null))
  }

  workCutShort(thread: Thread): void {
    this.settle(thread, CLOSED_WITH_ITS_CAUSE)
  }

  private settle(thread: Thread, closing: Closing): void {
    for (const [key, owner] of this.open) {
      if (owner === thread && this.open.delete(key)) this.close(key, closing)
    }
  }
}
