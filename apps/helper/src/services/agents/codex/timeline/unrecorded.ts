import type { Item } from '../wire/item'
import { entryId, lastingId, type Entry } from './entry'

const MAX_CUT_OFF_ITEMS = 100
const MAX_LIVE_OUTPUT_LENGTH = 1_000_000

/** A thread's items that Codex's history lacks: those still running, and those cut off for good. */
export class Unrecorded {
  cutOff: Entry<Item>[] = []
  private readonly open = new Map<string, Entry<Item>>()
  private lastAt = 0

  get running(): Entry<Item>[] {
    return [...this.open.values()]
  }

  /** Times never go backwards, even where two items start together. */
  place(at: number): number {
    this.lastAt = Math.max(this.lastAt, at)
    return this.lastAt
  }

  note(turnId: string, item: Item, phase: 'started' | 'completed', now: number): Entry<Item> {
    const id = entryId(turnId, lastingId(item))
    const known = this.open.get(id) ?? this.cutOff.find((entry) => entry.id === id)
    const entry = { id, at: known?.at ?? this.place(item.startedAtMs ?? now), item }
    this.cutOff = this.cutOff.filter((other) => other !== known)
    if (phase === 'started') this.open.set(id, entry)
    else this.open.delete(id)
    return entry
  }

  /** Gives the entry, and where the text went in it. */
  addText(id: string, text: string): { entry: Entry; offset: number } | null {
    const entry = this.open.get(id)
    if (!entry || !('text' in entry.item)) return null
    const offset = entry.item.text.length
    entry.item.text += text
    return { entry, offset }
  }

  addOutput(id: string, text: string): void {
    const item = this.open.get(id)?.item
    if (item?.type !== 'commandExecution') return
    const output = item.aggregatedOutput ?? ''
    if (output.length < MAX_LIVE_OUTPUT_LENGTH) item.aggregatedOutput = output + text
  }

  /** Codex never completes what a turn's end cuts short. */
  abandon(isOver: (item: Item) => boolean): Entry<Item>[] {
    const over = this.running.filter(({ item }) => isOver(item))
    for (const { id, item } of over) {
      if ('status' in item) item.status = item.type === 'fileChange' ? 'declined' : 'failed'
      this.open.delete(id)
    }
    this.cutOff = [...this.cutOff, ...over].slice(-MAX_CUT_OFF_ITEMS)
    return over
  }
}
