type Entry = { rest: Uint8Array; next: Entry | null }

/** One lane's waiting messages. A linked list, so that a long backlog drains in linear time. */
export class Outbox {
  private first: Entry | null = null
  private last: Entry | null = null

  add(message: Uint8Array): void {
    const entry = { rest: message, next: null }
    if (this.last) this.last.next = entry
    else this.first = entry
    this.last = entry
  }

  /** The next piece of the oldest message, or null when nothing waits. */
  take(maxBytes: number): { piece: Uint8Array; isLast: boolean } | null {
    const entry = this.first
    if (!entry) return null
    const { rest } = entry
    if (rest.length > maxBytes) {
      entry.rest = rest.subarray(maxBytes)
      return { piece: rest.subarray(0, maxBytes), isLast: false }
    }
    this.first = entry.next
    if (!this.first) this.last = null
    return { piece: rest, isLast: true }
  }
}
