import { randomUUID } from 'node:crypto'
import { setTimeout as delay } from 'node:timers/promises'
import type { AgentHost } from '../../agent'
import { keyboardCard } from '../cards/card'
import type { Connection } from '../server/connection'
import { attempt } from '../server/errors'
import type { Subscriptions } from '../threads/subscriptions'
import type { Thread } from '../threads/thread'
import { DIALOG_GONE } from './closings'
import type { Prompts } from './prompts'
import { toPrompt } from './show-request'

const REQUEST_WAIT_MS = 700

/** Gives a card to a thread that waits on something which Codex sends only to its own TUI. */
export class UnseenDialogs {
  private readonly waits = new Map<Thread, { key: string; openedAt: number }>()

  constructor(
    private readonly connection: Connection,
    private readonly prompts: Prompts,
    private readonly subscriptions: Subscriptions,
    private readonly host: AgentHost,
  ) {}

  has(key: string): boolean {
    return [...this.waits.values()].some((wait) => wait.key === key)
  }

  update(thread: Thread): void {
    const wait = this.waits.get(thread)
    const unexplained = thread.status === 'waiting' && !this.prompts.anyOpenIn(thread)
    if (unexplained && !wait) void attempt('showing a Codex dialog', this.showSoon(thread))
    else if (!unexplained && wait) {
      this.waits.delete(thread)
      this.host.promptClosed(wait.key, DIALOG_GONE)
    }
  }

  private async showSoon(thread: Thread): Promise<void> {
    const wait = { key: randomUUID(), openedAt: thread.updatedAt }
    this.waits.set(thread, wait)
    await delay(REQUEST_WAIT_MS, null, { ref: false })
    if (this.waits.get(thread) === wait) await this.subscriptions.awaitReplay(thread)
    if (this.waits.get(thread) !== wait || !this.connection.isOpen) return

    const card = keyboardCard('dialog', '', thread.cwd)
    this.host.promptOpened({ ...toPrompt(card, thread), ...wait })
  }
}
