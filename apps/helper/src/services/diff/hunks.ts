import type { DiffLine, Hunk } from '@farnod/shared/schema'

const HUNK_HEADER = /^@@ -(\d{1,15})(?:,\d+)? \+(\d{1,15})(?:,\d+)? @@(.*)$/s
const LINE_TYPES: Record<string, DiffLine['type']> = { ' ': 'ctx', '+': 'add', '-': 'del' }

/** Where a hunk begins, and the enclosing function that git names in its header. */
export type HunkStart = { oldStart: number; newStart: number; section: string }

export const FILE_START: HunkStart = { oldStart: 1, newStart: 1, section: '' }

export function countLines(lines: DiffLine[], type: DiffLine['type']): number {
  return lines.reduce((count, line) => count + Number(line.type === type), 0)
}

/** Builds hunks from the lines of a unified diff, which may begin and end inside a hunk. */
export class HunkBuilder {
  private readonly hunks: Hunk[] = []
  private lines: DiffLine[] = []
  private start: HunkStart

  constructor(start: HunkStart) {
    this.start = start
  }

  /** A line with no known sign is kept whole, as context. */
  add(raw: string, omitted?: DiffLine['omitted']): void {
    const header = HUNK_HEADER.exec(raw)
    const previous = this.lines.at(-1)
    if (header) {
      this.closeHunk()
      const [, oldStart, newStart, section = ''] = header
      this.start = { oldStart: Number(oldStart), newStart: Number(newStart), section }
    } else if (previous && raw.startsWith('\\ ')) {
      previous.noNewline = true
    } else {
      const type = LINE_TYPES[raw.charAt(0)]
      const text = type ? raw.slice(1) : raw
      this.lines.push({ type: type ?? 'ctx', text, wordSpans: [], ...(omitted && { omitted }) })
    }
  }

  /** `rest` is where the line after the last one would begin. */
  finish(): { hunks: Hunk[]; rest: HunkStart } {
    this.closeHunk()
    return { hunks: this.hunks, rest: this.start }
  }

  private closeHunk(): void {
    const { lines } = this
    if (lines.length === 0) return
    const { oldStart, newStart, section } = this.start
    const oldCount = lines.length - countLines(lines, 'add')
    const newCount = lines.length - countLines(lines, 'del')
    const id = `-${oldStart},${oldCount} +${newStart},${newCount}`
    this.hunks.push({ id, header: `@@ ${id} @@${section}`, oldStart, newStart, lines })
    this.start = { oldStart: oldStart + oldCount, newStart: newStart + newCount, section: '' }
    this.lines = []
  }
}
