import { setTimeout as delay } from 'node:timers/promises'
import { HEARTBEAT_INTERVAL_MS, STALE_AFTER_MS } from '@farnod/shared/link'
import { Refusal, type TerminalFrame, type TerminalInput } from '@farnod/shared/schema'
import { logFault } from '../../log'
import { ControlClient } from '../tmux/control-client'
import type { Pane } from '../tmux/pane'
import { Burst } from './burst'
import { CellWidths } from './cell-widths'
import { FramePump } from './frame-pump'
import { Keyboard } from './keyboard'
import { Screen } from './screen'
import { Scrollback } from './scrollback'

/** A screen can change with no output, as when tmux itself clears it. */
const REREAD_MS = 1000

/** The user waits for a key's echo and not for its receipt, so the echo gets to go first. */
const ECHO_LEAD_MS = 4

export const readOnly = () =>
  new Refusal('read_only', 'The terminal is read-only. Take over to type.')

type Viewer = { onFrame(frame: TerminalFrame): void; onEnd(): void }

/** One phone's view of one pane. It is read-only but for the time that the phone has control. */
export class Terminal {
  readonly scrollback: Scrollback
  private readonly tmux: ControlClient
  private readonly keyboard: Keyboard
  private readonly pump: FramePump
  private readonly timers: NodeJS.Timeout[]
  private readonly mutedPanes = new Set<string>()
  private readonly burst = new Burst()
  private controlUntil = 0
  /** The end of the line, while inputs wait behind an Enter. */
  private turn: Promise<void> | null = null
  private isClosed = false

  constructor(
    readonly pane: Pane,
    tmuxSessionId: string,
    private readonly viewer: Viewer,
  ) {
    this.tmux = new ControlClient(pane.socket, tmuxSessionId, {
      onOutput: (id, output) => (id === pane.id ? this.pump.noteOutput(output) : this.mute(id)),
      onNotice: () => this.pump.request('read'),
      onExit: () => this.end(),
    })
    this.keyboard = new Keyboard(this.tmux, pane.id)
    const widths = new CellWidths(this.tmux)
    this.scrollback = new Scrollback(this.tmux, pane.id, widths)
    this.pump = new FramePump(new Screen(this.tmux, pane.id, widths), {
      send: (frame) => {
        this.burst.noteCursor(frame.cursor)
        viewer.onFrame(frame)
      },
      setReports: (state) => this.setReports(pane.id, state),
      onFailure: (error) => {
        if (!(error instanceof Refusal)) logFault('reading a pane', error)
        this.end()
      },
    })
    this.pump.request('frame')
    this.timers = [
      setInterval(() => this.pump.request('read'), REREAD_MS),
      // A phone keeps control by acknowledging frames, so it gets some on a still screen too.
      setInterval(() => this.hasControl && this.pump.request('frame'), HEARTBEAT_INTERVAL_MS),
    ]
  }

  get hasControl(): boolean {
    return Date.now() < this.controlUntil
  }

  takeControl(): void {
    this.controlUntil = Date.now() + STALE_AFTER_MS
  }

  release(): void {
    this.controlUntil = 0
  }

  acknowledge(frame: number): void {
    if (this.hasControl) this.takeControl()
    this.pump.acknowledge(frame)
  }

  /** Inputs keep their order. `admit` runs at the last moment, and stops the input by throwing. */
  async send(input: TerminalInput, admit: () => void): Promise<void> {
    const isEnter = 'key' in input && input.key === 'Enter'
    if (isEnter || this.turn) {
      const turn = Promise.resolve(this.turn).then(() => (isEnter ? this.burst.over : undefined))
      await (this.turn = turn)
      if (this.turn === turn) this.turn = null
    }
    if (!this.hasControl) throw readOnly()
    admit()
    if ('text' in input && input.text.length > 1) this.burst.begin()
    const sending = this.keyboard.send(input)
    this.pump.noteKeys()
    await sending
    await delay(ECHO_LEAD_MS)
  }

  close(): void {
    this.isClosed = true
    this.timers.forEach(clearInterval)
    this.pump.cancelWait()
    this.tmux.close()
  }

  private end(): void {
    if (this.isClosed) return
    this.close()
    this.viewer.onEnd()
  }

  /** tmux reports every pane of the session, and would hold a busy one back for our sake. */
  private mute(paneId: string): void {
    if (!this.mutedPanes.has(paneId)) this.setReports(paneId, 'pause')
    this.mutedPanes.add(paneId)
  }

  /** A failure here shows in the next read. */
  private setReports(paneId: string, state: 'pause' | 'continue'): void {
    this.tmux.run([`refresh-client -A '${paneId}:${state}'`]).catch(() => {})
  }
}
