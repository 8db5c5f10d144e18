import { Refusal, type ScrollbackPage } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'
import type { CellWidths } from './cell-widths'
import { parseRows } from './parse-rows'

const PAGE_LINES = 100
/** tmux serves nobody else while it captures, so the copy has a limit. */
const MAX_PAGES = 50

/** A still copy of a pane's past. Pages of the live one would slip as new lines push old ones out. */
export class Scrollback {
  private pages: string[][] = []
  private leftOut = 0

  constructor(
    private readonly tmux: ControlClient,
    private readonly paneId: string,
    private readonly widths: CellWidths,
  ) {}

  async read(page: number): Promise<ScrollbackPage> {
    if (page === 0) await this.copy()
    const lines = this.pages[page]
    if (!lines) throw new Refusal('not_found', 'Open the scrollback again.')
    const next = page + 1 < this.pages.length ? page + 1 : null
    await this.widths.learn(lines)
    return { rows: parseRows(lines, this.widths), next, leftOut: this.leftOut }
  }

  /** Each page is its own capture, so that it begins with no style left over from the one above. */
  private async copy(): Promise<void> {
    const captures = Array.from({ length: MAX_PAGES }, (_, page) => {
      const range = `-S ${-(page + 1) * PAGE_LINES} -E ${page === 0 ? '-' : -page * PAGE_LINES - 1}`
      return `capture-pane -p -e -N -t ${this.paneId} ${range}`
    })
    const [[size] = [], ...pages] = await this.tmux.run([
      `display-message -p -t ${this.paneId} '#{history_size}'`,
      ...captures,
    ])
    this.pages = pages.slice(0, Math.ceil(Number(size) / PAGE_LINES) || 1)
    this.leftOut = Math.max(0, Number(size) - MAX_PAGES * PAGE_LINES)
  }
}
