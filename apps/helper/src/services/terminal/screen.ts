import type { TerminalFrame } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'
import type { CellWidths } from './cell-widths'
import { parseTouchedRows } from './parse-rows'

const GEOMETRY = '#{pane_width} #{pane_height} #{cursor_x} #{cursor_y} #{cursor_flag}'

type ScreenChange = Omit<TerminalFrame, 'frame'>

/** Reads tmux's own picture of a pane, which is right however late in a program the phone comes. */
export class Screen {
  private geometry = ''
  private lines: string[] = []
  private readonly rowKeys: string[] = []

  constructor(
    private readonly tmux: ControlClient,
    private readonly paneId: string,
    private readonly widths: CellWidths,
  ) {}

  /** Gives the rows that differ from the last read. */
  async read(): Promise<{ change: ScreenChange; isSame: boolean }> {
    const [lines = [], [geometry = ''] = []] = await this.tmux.run([
      `capture-pane -p -e -N -t ${this.paneId}`,
      `display-message -p -t ${this.paneId} '${GEOMETRY}'`,
    ])
    await this.widths.learn(lines)
    const rows: ScreenChange['rows'] = []
    for (const [index, row] of parseTouchedRows(lines, this.lines, this.widths)) {
      const key = JSON.stringify(row)
      if (key !== this.rowKeys[index]) rows.push([index, row])
      this.rowKeys[index] = key
    }
    const isSame = rows.length === 0 && geometry === this.geometry
    this.rowKeys.length = lines.length
    this.lines = lines
    this.geometry = geometry

    const [width = 0, height = 0, x = 0, y = 0, shown] = geometry.split(' ').map(Number)
    return { change: { width, height, cursor: { x, y, visible: shown === 1 }, rows }, isSame }
  }
}
