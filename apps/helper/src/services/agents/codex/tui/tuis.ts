import { once } from 'node:events'
import { connect, type Socket } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'
import type { Pane } from '../../../tmux/pane'
import type { Connection } from '../server/connection'
import { findPane } from './find-pane'
import { listenerTty } from './listener-tty'

/** The Codex that someone runs in a terminal. Its threads live in the server, and outlast it. */
export type Tui = { pane: Pane | null; exitedAt?: number }

const TUI_SERVER = 'codex_tui'
const RECHECK_MS = 200
const LONGEST_PAUSE_MS = 60_000

/**
 * The server names no client, and says nothing when one quits. But each TUI listens on a port of
 * its own, which leads to its pane, and a silent connection to that port ends when the TUI does.
 */
export class Tuis {
  private readonly byPort = new Map<number, Promise<Tui>>()
  private readonly sockets = new Set<Socket>()

  constructor(
    private readonly connection: Connection,
    private readonly onChange: (tui: Tui) => void,
  ) {
    connection.once('closed', () => this.sockets.forEach((socket) => socket.destroy()))
  }

  /** Null for a thread of another kind of client, such as an editor. */
  async behind(threadId: string): Promise<Tui | null> {
    const query = { threadId, serverName: TUI_SERVER, detail: 'toolsAndAuthOnly' }
    const { data } = await this.connection.call('mcpServerStatus/list', query)
    const origin = data.find(({ name }) => name === TUI_SERVER)?.httpOrigin
    const port = Number(origin?.match(/^http:\/\/127\.0\.0\.1:(\d+)$/)?.[1])
    if (!port) return null
    const tui = this.byPort.get(port) ?? this.meet(port)
    this.byPort.set(port, tui)
    return tui
  }

  private async meet(port: number): Promise<Tui> {
    const tty = await listenerTty(port)
    const tui: Tui = { pane: null }
    if (tty) await this.place(tui, tty)
    await this.hold(port, tui)
    return tui
  }

  private async place(tui: Tui, tty: string, pauseMs = RECHECK_MS): Promise<void> {
    const pane = await findPane(tty)
    if (pane !== 'unanswered') {
      tui.pane = pane
      this.onChange(tui)
    } else if (!tui.exitedAt && this.connection.isOpen) {
      const again = () => this.place(tui, tty, Math.min(2 * pauseMs, LONGEST_PAUSE_MS))
      setTimeout(again, pauseMs).unref()
    }
  }

  private async hold(port: number, tui: Tui): Promise<void> {
    if (!this.connection.isOpen) return
    const socket = connect(port, '127.0.0.1').resume()
    this.sockets.add(socket)
    socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket))
    try {
      await once(socket, 'connect')
    } catch {
      tui.exitedAt = Date.now()
      this.byPort.delete(port)
      return this.onChange(tui)
    }
    // A TUI that still runs may have dropped the idle connection.
    socket.on('close', () => void delay(RECHECK_MS).then(() => this.hold(port, tui)))
  }
}
