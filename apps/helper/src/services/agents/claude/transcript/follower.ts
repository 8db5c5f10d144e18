import { basename, dirname } from 'node:path'
import { coalesce } from '../../../../coalesce'
import { logFault } from '../../../../log'
import type { AgentItem } from '../../agent'
import { statOf } from '../files'
import { watchFolder } from '../watch-folder'
import { Calls } from './calls'
import type { Entry } from './entries'
import { TranscriptFile } from './transcript-file'

// A little more than a page, so that the newest page finds its long records already crossed.
const MIN_RECALLED_ITEMS = 60
const MAX_RECALLED_ITEMS = 5000
const RECALL_SLACK_MS = 60_000

type Listener = {
  /** `items` is empty for what was written before the follower began. */
  onEntries(entries: Entry[], items: AgentItem[]): void
  onRewritten?(): void
}

/** Reads the recent past of a transcript, and then each record as it lands. */
export class Follower {
  readonly file: TranscriptFile
  calls = new Calls()
  /** Everything before this offset has been reported. */
  end = 0
  /** Resolves once all that has been written so far is reported. */
  readonly catchUp = coalesce(() =>
    this.read().catch((error) => logFault('reading a Claude Code transcript', error)),
  )

  private recalled = false
  private readonly unwatch: () => void

  /** The past is read at least as far back as the time `since`. */
  constructor(
    path: string,
    private readonly since: number,
    private listener: Listener | null,
  ) {
    this.file = new TranscriptFile(path)
    this.unwatch = watchFolder(dirname(path), (name) => {
      if (name === null || name === basename(path)) void this.catchUp()
    })
    void this.catchUp()
  }

  stop(): void {
    this.unwatch()
    this.listener = null
  }

  private async read(): Promise<void> {
    if (!this.listener) return
    const size = statOf(this.file.path)?.size ?? this.end
    if (!this.recalled) return this.recall(size)
    if (size < this.end) {
      this.file.forgetRows()
      this.calls = new Calls()
      await this.recall(size)
      return this.listener?.onRewritten?.()
    }
    for await (const rows of this.file.rowsFrom(this.end, size)) {
      this.end = rows.at(-1)?.end ?? this.end
      const entries = rows.flatMap((row) => row.entries)
      const items = entries.flatMap((entry) => this.calls.apply(entry))
      const latest = new Map(items.map((item) => [item.id, item]))
      if (entries.length > 0) this.listener?.onEntries(entries, [...latest.values()])
      this.calls.trim()
    }
  }

  private async recall(size: number): Promise<void> {
    const end = size === 0 ? 0 : await this.file.endOfWholeRows(size)
    const newestFirst: Entry[][] = []
    let itemCount = 0
    let reached = Infinity
    for await (const { entries } of this.file.rowsBefore(end)) {
      newestFirst.push(entries)
      const items = entries.flatMap((entry) => ('item' in entry ? [entry.item] : []))
      itemCount += items.length
      reached = items[0]?.at ?? reached
      const wanted =
        reached < this.since - RECALL_SLACK_MS ? MIN_RECALLED_ITEMS : MAX_RECALLED_ITEMS
      if (itemCount >= wanted) break
    }
    const entries = newestFirst.reverse().flat()
    entries.forEach((entry) => this.calls.apply(entry))
    this.end = end
    this.recalled = true
    this.listener?.onEntries(entries, [])
  }
}
