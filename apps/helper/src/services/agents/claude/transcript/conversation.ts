import { shorten } from '@farnod/shared/text'
import { logFault } from '../../../../log'
import type { AgentItem } from '../../agent'
import { MAX_TITLE_LENGTH } from '../../limits'
import type { Entry, MessageItem } from './entries'
import { Follower } from './follower'
import { readFirstPrompt } from './item-text'

type Source = { path: string; since: number; processStartedAt: number }
type Listener = { onChange(items: AgentItem[]): void; onRewritten(): void }

/** A session's main transcript, with the facts that the fleet shows of it. */
export class Conversation {
  readonly follower: Follower
  /** Resolves once the past has been read. */
  readonly ready: Promise<void>
  lastPromptAt = 0
  lastActivityAt = 0
  lastFromPhone: Pick<MessageItem, 'id' | 'at'> | null = null

  private givenTitle: string | null = null
  private firstPrompt: string | null = null

  constructor(source: Source, { onChange, onRewritten }: Listener) {
    this.follower = new Follower(source.path, source.since, {
      onEntries: (entries, items) => {
        entries.forEach((entry) => this.note(entry))
        this.follower.calls.abandon(source.processStartedAt)
        onChange(items)
      },
      onRewritten,
    })
    this.ready = this.follower
      .catchUp()
      .then(async () => {
        const text = await readFirstPrompt(this.follower)
        if (text) this.firstPrompt = shorten(text, MAX_TITLE_LENGTH)
        onChange([])
      })
      .catch((error) => logFault('reading a Claude Code transcript', error))
  }

  get title(): string | null {
    return this.givenTitle ?? this.firstPrompt
  }

  private note(entry: Entry): void {
    if (entry.type === 'title') {
      this.givenTitle = shorten(entry.text, MAX_TITLE_LENGTH)
      return
    }
    const at = 'item' in entry ? entry.item.at : entry.at
    this.lastActivityAt = Math.max(this.lastActivityAt, at)
    if (entry.type !== 'prompt') return
    this.lastPromptAt = at
    this.firstPrompt ??= shorten(entry.item.text, MAX_TITLE_LENGTH)
    if (entry.item.author === 'user') this.lastFromPhone = { id: entry.item.id, at }
  }
}
