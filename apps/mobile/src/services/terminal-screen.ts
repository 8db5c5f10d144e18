import type { TerminalFrame, TerminalRow } from '@farnod/shared/schema'

export type TerminalScreen = Omit<TerminalFrame, 'rows'> & { rows: TerminalRow[] }

/** A row that didn't change stays the same object, so it isn't drawn again. */
export function applyFrame(screen: TerminalScreen | null, frame: TerminalFrame): TerminalScreen {
  const changed = new Map(frame.rows)
  const rows = Array.from(
    { length: frame.height },
    (_, y) => changed.get(y) ?? screen?.rows[y] ?? [],
  )
  return { ...frame, rows }
}
