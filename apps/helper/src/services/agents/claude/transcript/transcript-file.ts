import { open, type FileHandle } from 'node:fs/promises'
import { basename } from 'node:path'
import { entriesOf, type Entry } from './entries'
import { findLineStart, readLinesBefore, readLinesFrom, type Line } from './lines'
import { parseRecord, type TranscriptRecord } from './record'

const LONG_ROW_BYTES = 64 * 1024
const MAX_LONG_ROWS = 200

type Row = { start: number; end: number; entries: Entry[] }

/** Walks a transcript's records in either direction, between byte offsets. */
export class TranscriptFile {
  /** By their end. A screenshot or a huge output is crossed once, and stepped over from then on. */
  private readonly longRows = new Map<number, Row>()
  private readonly name: string

  constructor(readonly path: string) {
    this.name = basename(path, '.jsonl')
  }

  async *rowsBefore(end: number): AsyncGenerator<Row> {
    if (end === 0) return
    const file = await open(this.path)
    try {
      while (end > 0) {
        const known = this.longRows.get(end)
        if (known) {
          yield known
          end = known.start
          continue
        }
        for (const line of (await readLinesBefore(file, end)).reverse()) {
          yield this.toRow(line)
          end = line.start
        }
      }
    } finally {
      await file.close()
    }
  }

  /** In batches, so that a listener hears of records that were written together at once. */
  async *rowsFrom(start: number, limit: number): AsyncGenerator<Row[]> {
    for await (const lines of this.linesFrom(start, limit)) {
      yield lines.map((line) => this.toRow(line))
    }
  }

  /** Parses no further than the first row that has a wanted entry. */
  async findRow(start: number, limit: number, isWanted: (entry: Entry) => boolean) {
    for await (const lines of this.linesFrom(start, limit)) {
      for (const line of lines) {
        const row = this.toRow(line)
        if (row.entries.some(isWanted)) return row
      }
    }
    return null
  }

  async recordAt(start: number, limit: number): Promise<TranscriptRecord | null> {
    if (start >= limit) return null
    const [line] = await this.withFile((file) => readLinesFrom(file, start, limit))
    return parseRecord(line?.text ?? null)
  }

  endOfWholeRows(size: number): Promise<number> {
    return this.withFile((file) => findLineStart(file, size))
  }

  /** An item's id says where its record lies, so that finding its text needs no index. */
  locate(itemId: string): { start: number; block: number } | null {
    const [, name, start, block] = itemId.match(/^(.*):(\d{1,15}):(\d+)$/) ?? []
    return name === this.name ? { start: Number(start), block: Number(block) } : null
  }

  forgetRows(): void {
    this.longRows.clear()
  }

  private async *linesFrom(start: number, limit: number): AsyncGenerator<Line[]> {
    if (start >= limit) return
    const file = await open(this.path)
    try {
      while (start < limit) {
        const lines = await readLinesFrom(file, start, limit)
        const last = lines.at(-1)
        if (!last) return
        yield lines
        start = last.end
      }
    } finally {
      await file.close()
    }
  }

  private async withFile<T>(use: (file: FileHandle) => Promise<T>): Promise<T> {
    const file = await open(this.path)
    return use(file).finally(() => file.close())
  }

  private toRow({ start, end, text }: Line): Row {
    const record = parseRecord(text)
    const entries = record ? entriesOf(record, `${this.name}:${start}`) : []
    const row = { start, end, entries }
    if (end - start >= LONG_ROW_BYTES) {
      this.longRows.set(end, row)
      if (this.longRows.size > MAX_LONG_ROWS) {
        this.longRows.delete(Math.min(...this.longRows.keys()))
      }
    }
    return row
  }
}
