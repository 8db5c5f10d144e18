import type { TerminalFrame, TerminalRow } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'
import type { CellWidths } from './cell-widths'
import { drawsShapes, parseTouchedRows } from './parse-rows'
import type { CursorRow } from './plain-echo'

const GEOMETRY = '#{pane_width} #{pane_height} #{cursor_x} #{cursor_y} #{cursor_flag}'

export type ScreenChange = Omit<TerminalFrame, 'frame'>
type Reading = { change: ScreenChange; isSame: boolean; cursorRow: CursorRow | null }

/** Reads tmux's own picture of a pane, which is right however late in a program the phone comes. */
export class Screen {
  private geometry = ''
  private lines: string[] = []
  private readonly shown: TerminalRow[] = []

  constructor(
    private readonly tmux: ControlClient,
    private readonly paneId: string,
    private readonly widths: CellWidths,
  ) {}

  /** Gives the rows that differ from what the phone has. */
  async read(): Promise<Reading> {
    const [lines = [], [geometry = ''] = []] = await this.tmux.run([
      `capture-pane -p -e -N -t ${this.paneId}`,
      `display-message -p -t ${this.paneId} '${GEOMETRY}'`,
    ])
    await this.widths.learn(lines.filter((line, index) => line !== this.lines[index]))
    const rows = parseTouchedRows(lines, this.lines, this.widths).filter(
      ([index, row]) => JSON.stringify(row) !== JSON.stringify(this.shown[index]),
    )
    const isSame = rows.length === 0 && geometry === this.geometry
    for (const [index, row] of rows) this.shown[index] = row
    this.shown.length = lines.length
    this.lines = lines
    this.geometry = geometry

    const [width = 0, height = 0, x = 0, y = 0, flag] = geometry.split(' ').map(Number)
    const view = { width, height, cursor: { x, y, visible: flag === 1 } }
    // While some letters stand for shapes, the others look plain.
    const cursorRow = lines.some(drawsShapes) ? null : { ...view, row: this.shown[y] ?? [] }
    return { change: { ...view, rows }, isSame, cursorRow }
  }

  /** Takes a row that is known without a read. */
  put({ width, height, cursor, row }: CursorRow): ScreenChange {
    this.shown[cursor.y] = row
    // No captured line holds a line end, so the next read looks at this one again.
    this.lines[cursor.y] += '\n'
    this.geometry = `${width} ${height} ${cursor.x} ${cursor.y} ${Number(cursor.visible)}`
    return { width, height, cursor, rows: [[cursor.y, row]] }
  }
}
