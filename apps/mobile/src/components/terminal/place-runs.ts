import type { StyledRun, TerminalRow } from '@farnod/shared/schema'

/** A stretch that the code font surely has, or else one character, which another font may draw. */
const PIECES = /([ -~\u00a0-\u00ac\u00ae-\u0113\u0400-\u045f\u2500-\u259f]+)|[^]/g

/** With `isForeign` the text is one glyph whose own width can't be trusted. */
type PlacedRun = StyledRun & { column: number; cells: number; isForeign: boolean }

/** Gives every piece its column, so that no glyph can push the rest of its row out of line. */
export function placeRuns(row: TerminalRow): PlacedRun[] {
  const placed: PlacedRun[] = []
  let column = 0
  const place = (run: StyledRun, cells: number, isForeign: boolean) => {
    placed.push({ ...run, column, cells, isForeign })
    column += cells
  }
  for (const item of row) {
    const run: StyledRun = typeof item === 'string' ? { text: item } : item
    if (run.cells !== undefined) {
      place(run, run.cells, true)
      continue
    }
    for (const [text, stretch] of run.text.matchAll(PIECES)) {
      place({ ...run, text }, text.length, stretch === undefined)
    }
  }
  return placed
}
