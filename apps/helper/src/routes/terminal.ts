import { Refusal } from '@farnod/shared/schema'
import type { Approvals } from '../services/approvals/approvals'
import type { Sessions } from '../services/sessions/sessions'
import { readOnly } from '../services/terminal/terminal'
import { TerminalSeat } from '../services/terminal/terminal-seat'
import { perCaller } from './per-caller'
import type { RouteFamily } from './route'

type Needs = { sessions: Sessions; approvals: Pick<Approvals, 'openRequests' | 'notePhoneKeys'> }

export function terminalRoutes({ sessions, approvals }: Needs): RouteFamily<'terminal'> {
  const seatOf = perCaller(({ emit, closed }) => new TerminalSeat(emit, closed))

  /** Keys can reach any session, through a shell or Codex's list of agents. */
  function admit(checked: string[]): void {
    for (const { id, asked } of approvals.openRequests()) {
      if (asked.tier !== 'destructive' || checked.includes(id)) continue
      throw new Refusal(
        'check_needed',
        "A destructive request is open, and a key could approve it. Confirm it's you first.",
      )
    }
  }

  return {
    'terminal.attach': async ({ sessionId }, caller) => {
      const { pane } = sessions.require(sessionId).facts
      if (!pane) throw new Refusal('not_offered', 'This session is not running inside tmux.')
      await seatOf(caller).attach(sessionId, pane, sessions.leftPaneAt(sessionId))
      return {}
    },
    'terminal.detach': ({ sessionId }, caller) => {
      seatOf(caller).detach(sessionId)
      return {}
    },
    'terminal.ack': ({ sessionId, frame }, caller) => {
      seatOf(caller).find(sessionId)?.acknowledge(frame)
      return {}
    },
    'terminal.scrollback': ({ sessionId, page }, caller) =>
      seatOf(caller).require(sessionId).scrollback.read(page),

    'terminal.control': ({ sessionId, checked }, caller) => {
      const terminal = seatOf(caller).require(sessionId)
      admit(checked)
      for (const { agent, facts } of sessions.inPane(terminal.pane)) agent.yieldToKeyboard(facts.id)
      terminal.takeControl()
      return {}
    },
    'terminal.release': ({ sessionId }, caller) => {
      seatOf(caller).find(sessionId)?.release()
      return {}
    },
    'terminal.keys': async ({ sessionId, checked, input }, caller) => {
      const terminal = seatOf(caller).find(sessionId)
      if (!terminal?.hasControl) throw readOnly()
      await terminal.send(input, () => {
        admit(checked)
        approvals.notePhoneKeys(terminal.pane, caller.phone)
      })
      return {}
    },
  }
}
