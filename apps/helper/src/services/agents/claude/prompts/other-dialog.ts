import type { AgentHost } from '../../agent'
import { showsMenu, type Status } from '../status'
import { RECORD_LAG_MS, SILENCE_MS } from './judge'

const ASKS = new Map([
  ['permission prompt', 'Claude Code asks for permission'],
  ['input needed', 'Claude Code asks for input'],
])

const memoFor = (status: Status) => `dialog ${status.statusUpdatedAt}`

/** The card for a dialog that no hook told of, so that a blocked session never lacks one. */
export class OtherDialog {
  private open: { key: string; memo: string | null } | null = null

  constructor(
    private readonly host: AgentHost,
    private readonly sessionId: string,
  ) {}

  restore(prompt: { key: string; memo: string | null }): void {
    this.close()
    this.open = prompt
  }

  /** `covered` means that a request's own card accounts for the dialog. */
  review(
    { status, announcedAt }: { status: Status; announcedAt: number },
    { covered, quiet }: { covered: boolean; quiet: number },
  ): void {
    const waiting = status.status === 'waiting'
    if (!waiting || this.open?.memo !== memoFor(status)) this.close()
    if (covered) return this.close('The request now has a card of its own.')
    const hookMayCome = announcedAt > status.statusUpdatedAt - SILENCE_MS && !showsMenu(status)
    const due = quiet >= (hookMayCome ? SILENCE_MS : RECORD_LAG_MS)
    if (waiting && due && !this.open) this.show(status)
  }

  private show(status: Status): void {
    this.open = { key: `${this.sessionId} dialog ${Date.now()}`, memo: memoFor(status) }
    this.host.promptOpened({
      key: this.open.key,
      memo: memoFor(status),
      sessionId: this.sessionId,
      openedAt: status.statusUpdatedAt || Date.now(),
      kind: 'other',
      title: ASKS.get(status.waitingFor) ?? 'Claude Code shows a dialog',
      command: '',
      cwd: status.cwd,
      actions: [showsMenu(status) ? { kind: 'question' } : { kind: 'unknown', name: 'dialog' }],
      options: [],
      denyEffect: '',
    })
  }

  /** Nothing records who closed such a dialog, so nobody gets the credit. */
  private close(reason = 'The dialog closed on the computer.'): void {
    if (this.open) this.host.promptClosed(this.open.key, { by: 'agent', reason, outcome: null })
    this.open = null
  }
}
