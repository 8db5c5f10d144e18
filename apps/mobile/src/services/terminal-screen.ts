import type { TerminalFrame, TerminalRow } from '@farnod/shared/schema'

export type TerminalScreen = Omit<TerminalFrame, 'rows'> & { rows: TerminalRow[] }

/** A row that didn't change stays the same object, so it isn't drawn again. */
export function applyFrame(screen: TerminalScreen | null, frame: TerminalFrame): TerminalScreen {
  const rows = screen?.rows.slice(0, frame.height) ?? []
  while (rows.length < frame.height) rows.push([])
  for (const [y, row] of frame.rows) if (y < frame.height) rows[y] = row
  return { ...frame, rows }
}
