import type { Pane } from '../../../tmux/pane'
import type { Connection } from '../server/connection'
import { attempt, patiently } from '../server/errors'
import { Tuis, type Tui } from '../tui/tuis'
import { isTop, type Thread } from './thread'
import type { Threads } from './threads'

/** Whether anybody has a thread open. `left` means that its TUI quit, or went on to another. */
export type Attendance = {
  state: 'unknown' | 'open' | 'left'
  pane: Pane | null
  leftPaneAt?: number
}

type Seat = { tui: Tui | null; takenAt: number; doubt?: NodeJS.Timeout; held?: true }

// Codex unloads a thread that nobody has had open for a minute.
const UNLOAD_MS = 75_000

/** Tells a session that is in use from one that the server merely hasn't unloaded yet. */
export class Presence {
  private readonly seats = new WeakMap<Thread, Seat>()
  private readonly tuis: Tuis

  constructor(
    connection: Connection,
    private readonly threads: Threads,
    private readonly onChange: (thread: Thread) => void,
  ) {
    this.tuis = new Tuis(connection, (tui) => this.seatedAt(tui).forEach(onChange))
  }

  /** Of the threads that one TUI has loaded, it shows the one with the latest `takenAt`. */
  async locate(thread: Thread, takenAt: number): Promise<void> {
    const seat: Seat = { tui: null, takenAt }
    const search = patiently(() => this.tuis.behind(thread.id)).then((tui) => (seat.tui = tui))
    await attempt("looking for a Codex session's terminal", search)
    this.seats.set(thread, seat)
    const affected = seat.tui ? this.seatedAt(seat.tui) : [thread]
    affected.forEach(this.onChange)
  }

  /** A resume or a new turn in a thread that seemed left shows that someone has it open. */
  attended(thread: Thread, at: number): void {
    const tui = this.seats.get(thread)?.tui
    if (!tui || this.of(thread).state !== 'left') return
    this.seats.set(thread, { tui: tui.exitedAt ? null : tui, takenAt: at })
    new Set([thread, ...this.seatedAt(tui)]).forEach(this.onChange)
  }

  /** So does a thread that stays loaded: Codex keeps naming the first TUI when a second joins. */
  expectUnloading(thread: Thread): void {
    const seat = this.seats.get(thread)
    if (!seat || thread.status === 'unloaded') return clearTimeout(seat?.doubt)
    seat.doubt ??= setTimeout(() => {
      seat.held = true
      if (this.threads.get(thread.id) === thread) this.onChange(thread)
    }, UNLOAD_MS).unref()
  }

  of(thread: Thread): Attendance {
    const seat = this.seats.get(thread)
    if (!seat) return { state: 'unknown', pane: null }
    const { tui, takenAt, held } = seat
    if (!tui) return { state: 'open', pane: null }
    const isLater = (other: Thread) => (this.seats.get(other)?.takenAt ?? 0) > takenAt
    const isLatest = !this.seatedAt(tui).some(isLater)
    if (isLatest && !tui.exitedAt) return { state: 'open', pane: tui.pane }
    if (held) return { state: 'open', pane: null }
    return { state: 'left', pane: isLatest ? tui.pane : null, leftPaneAt: tui.exitedAt }
  }

  private seatedAt(tui: Tui): Thread[] {
    return this.threads
      .all()
      .filter((thread) => isTop(thread) && this.seats.get(thread)?.tui === tui)
  }
}
