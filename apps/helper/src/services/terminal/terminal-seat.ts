import { type Emit, Refusal } from '@farnod/shared/schema'
import { paneClosed } from '../tmux/control-client'
import { findPaneSession, type Pane } from '../tmux/pane'
import { Terminal } from './terminal'

type Attachment = { sessionId: string; terminal: Terminal | null }

/** Holds the one terminal that a connection watches, and lets it go with the connection. */
export class TerminalSeat {
  private attachment: Attachment | null = null

  constructor(
    private readonly emit: Emit,
    closed: AbortSignal,
  ) {
    closed.addEventListener('abort', () => this.vacate())
  }

  async attach(sessionId: string, pane: Pane, endedAt?: number): Promise<void> {
    this.vacate()
    const attachment: Attachment = { sessionId, terminal: null }
    this.attachment = attachment
    const tmuxSessionId = await findPaneSession(pane, endedAt)
    if (!tmuxSessionId) throw paneClosed()
    if (this.attachment !== attachment) return
    attachment.terminal = new Terminal(pane, tmuxSessionId, {
      onFrame: (frame) => this.emit('terminal.data', { sessionId, ...frame }),
      onEnd: () => {
        this.attachment = null
        this.emit('terminal.closed', { sessionId })
      },
    })
  }

  detach(sessionId: string): void {
    if (this.attachment?.sessionId === sessionId) this.vacate()
  }

  find(sessionId: string): Terminal | null {
    return this.attachment?.sessionId === sessionId ? this.attachment.terminal : null
  }

  require(sessionId: string): Terminal {
    const terminal = this.find(sessionId)
    if (!terminal) throw new Refusal('read_only', 'Open this terminal first.')
    return terminal
  }

  private vacate(): void {
    this.attachment?.terminal?.close()
    this.attachment = null
  }
}
