import { isDeepStrictEqual } from 'node:util'
import type { TerminalFrame, TerminalRow } from '@farnod/shared/schema'

/** Printable ASCII but for the backslash, with which tmux reports everything else. */
const PLAIN_TEXT = /^[ -[\]-~]+$/

export type CursorRow = Pick<TerminalFrame, 'width' | 'height' | 'cursor'> & { row: TerminalRow }

function continueRow(row: TerminalRow, gap: number, text: string): TerminalRow {
  const last = row.at(-1) ?? ''
  const runs = row.slice(0, -1)
  const plain = `${' '.repeat(gap)}${text}`.trimEnd()
  if (typeof last === 'string') runs.push(last + plain)
  else if (gap > 0 || last.cells) runs.push(last, plain)
  else runs.push({ ...last, text: last.text + text })
  return runs.filter(Boolean)
}

/** Null unless the output is plain text that fits into the blank end of the row. */
function append({ width, height, cursor, row }: CursorRow, output: string): CursorRow | null {
  let gap = cursor.x
  for (const run of row)
    gap -= typeof run === 'string' ? run.length : (run.cells ?? run.text.length)
  const x = cursor.x + output.length
  if (gap < 0 || x >= width || !PLAIN_TEXT.test(output)) return null

  const moved = { x, y: cursor.y, visible: cursor.visible }
  return { width, height, cursor: moved, row: continueRow(row, gap, output) }
}

/**
 * Spares a shell's echo the read of a whole screen. Once a read has shown that plain output
 * continued its row, the style is known and no escape code is half sent, so more can only do the same.
 */
export class PlainEcho {
  private expected: CursorRow | null = null
  private hasOutput = false
  private isProven = false

  /** Gives the cursor's row after this output, where that is certain. */
  noteOutput(output: string): CursorRow | null {
    this.expected &&= append(this.expected, output)
    this.hasOutput = true
    return this.isProven ? this.expected : null
  }

  /** Takes null for a read that proves nothing. */
  noteRead(found: CursorRow | null): void {
    const isAsExpected = found !== null && isDeepStrictEqual(found, this.expected)
    this.isProven = isAsExpected && (this.isProven || this.hasOutput)
    this.hasOutput = false
    this.expected = found
  }
}
