import type { DiffLine, Hunk } from '@farnod/shared/schema'
import { lineSegments, safeCut, type Segment } from './line-segments'

/** A phone draws nothing at all of a text that is many screens wide, so longer lines wrap. */
export const ROW_LENGTH = 200

/** `number` is null where a row continues the line above. */
export type Row = { type: DiffLine['type']; number: number | null; segments: Segment[] }
export type HunkLayout = { hunk: Hunk; isCrlf: boolean; rows: Row[] }

function* wrap(segments: Iterable<Segment>): Generator<Segment[]> {
  let row: Segment[] = []
  let room = ROW_LENGTH
  for (const segment of segments) {
    let rest = segment.text
    while (rest) {
      if (room <= 0) {
        yield row
        row = []
        room = ROW_LENGTH
      }
      const text = segment.form === 'plain' ? rest.slice(0, safeCut(rest, room)) : rest
      row.push({ ...segment, text })
      room -= text.length
      rest = rest.slice(text.length)
    }
  }
  yield row
}

function* rowsOf(hunk: Hunk, isCrlf: boolean): Generator<Row> {
  let { oldStart: oldNumber, newStart: newNumber } = hunk
  for (const line of hunk.lines) {
    const { type } = line
    const text = isCrlf && !line.noNewline ? line.text.slice(0, -1) : line.text
    let number: number | null = type === 'del' ? oldNumber : newNumber
    for (const segments of wrap(lineSegments({ ...line, text }))) {
      yield { type, number, segments }
      number = null
    }
    if (type !== 'add') oldNumber += 1
    if (type !== 'del') newNumber += 1
  }
}

/** Where every line ends so, the header says it once. Otherwise each carriage return shows. */
function endsInCrlf({ lines }: Hunk): boolean {
  const ended = lines.filter((line) => !line.noNewline)
  return ended.length > 0 && ended.every((line) => line.text.endsWith('\r'))
}

/** Lays out the first `maxRows` rows, and says whether more follow. */
export function layOutHunks(hunks: Hunk[], maxRows: number) {
  const layouts: HunkLayout[] = []
  let rowCount = 0
  for (const hunk of hunks) {
    const layout: HunkLayout = { hunk, isCrlf: endsInCrlf(hunk), rows: [] }
    for (const row of rowsOf(hunk, layout.isCrlf)) {
      if (rowCount === maxRows) return { layouts, hasMore: true }
      if (layout.rows.length === 0) layouts.push(layout)
      layout.rows.push(row)
      rowCount += 1
    }
  }
  return { layouts, hasMore: false }
}
