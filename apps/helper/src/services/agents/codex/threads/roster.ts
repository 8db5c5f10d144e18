import type { AgentHost, AgentSession } from '../../agent'
import { TIE_CUT } from '../server/errors'

const SERVER_GONE = "Codex's server stopped."

/** The sessions that the host shows as live. It outlasts each connection to the server. */
export class Roster {
  private readonly shown = new Map<string, AgentSession>()

  constructor(private readonly host: AgentHost) {}

  ids(): string[] {
    return [...this.shown.keys()]
  }

  has(id: string): boolean {
    return this.shown.has(id)
  }

  show(session: AgentSession): void {
    this.shown.set(session.id, session)
    this.host.sessionChanged(session)
  }

  end(id: string): void {
    if (this.shown.delete(id)) this.host.sessionEnded(id)
  }

  tieCut(): void {
    const off = { on: false, reason: TIE_CUT } as const
    for (const session of this.shown.values()) {
      this.show({ ...session, send: off, stop: off, notice: TIE_CUT })
      for (const { key } of this.host.unsettled(session.id).prompts) {
        this.host.promptOutOfReach(key, TIE_CUT)
      }
    }
  }

  serverGone(): void {
    for (const id of this.ids()) {
      for (const { key } of this.host.unsettled(id).prompts) {
        this.host.promptClosed(key, { by: 'agent', reason: SERVER_GONE, outcome: null })
      }
      this.end(id)
    }
  }
}
