import { type HunkPage, Refusal } from '@farnod/shared/schema'
import type { DiffSnapshot } from './take-diff'

const KEEP_UNREAD_MS = 10 * 60_000

/** Keeps one connection's newest diff for paging, until it goes unread or the connection closes. */
export class DiffShelf {
  private readonly closed: AbortSignal
  private snapshot: DiffSnapshot | null = null
  private expiry: NodeJS.Timeout | undefined

  constructor(closed: AbortSignal) {
    this.closed = closed
    closed.addEventListener('abort', () => this.clear())
  }

  put(snapshot: DiffSnapshot): void {
    if (this.closed.aborted) return
    this.clear()
    this.snapshot = snapshot
    this.expiry = setTimeout(() => this.clear(), KEEP_UNREAD_MS).unref()
  }

  readPage(diffId: string, path: string, page: number): HunkPage {
    if (this.snapshot?.diff.id !== diffId) {
      throw new Refusal('closed', 'This diff is out of date. Refresh it.')
    }
    const pages = this.snapshot.pagesByPath.get(path)
    if (!pages) throw new Refusal('not_found', 'That file has no hunks in this diff.')
    this.expiry?.refresh()
    return pages.read(page)
  }

  private clear(): void {
    clearTimeout(this.expiry)
    this.snapshot = null
  }
}
