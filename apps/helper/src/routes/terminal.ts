import { keysCanReach, Refusal } from '@farnod/shared/schema'
import type { Approvals } from '../services/approvals/approvals'
import type { Sessions } from '../services/sessions/sessions'
import { readOnly, type Terminal } from '../services/terminal/terminal'
import { TerminalSeat } from '../services/terminal/terminal-seat'
import { perCaller } from './per-caller'
import type { RouteFamily } from './route'

type Needs = { sessions: Sessions; approvals: Pick<Approvals, 'openRequests' | 'notePhoneKeys'> }

export function terminalRoutes({ sessions, approvals }: Needs): RouteFamily<'terminal'> {
  const seatOf = perCaller(({ emit, closed }) => new TerminalSeat(emit, closed))

  /** Refuses unless the check covers all that a key could approve. */
  function admit(sessionId: string, { pane }: Terminal, checked: string[]): void {
    for (const { id, asked } of approvals.openRequests()) {
      if (asked.tier !== 'destructive' || checked.includes(id)) continue
      const asking = sessions.shown(asked.sessionId)
      if (asking?.tmuxTarget !== pane.id && !keysCanReach(sessions.shown(sessionId), asking))
        continue
      throw new Refusal(
        'check_needed',
        "A destructive request is open, and a key could approve it. Confirm it's you first.",
      )
    }
  }

  return {
    'terminal.attach': async ({ sessionId }, caller) => {
      const { facts, ended } = sessions.require(sessionId)
      if (!facts.pane) throw new Refusal('not_offered', 'This session is not running inside tmux.')
      const endedAt = ended ? sessions.shown(sessionId)?.updatedAt : undefined
      await seatOf(caller).attach(sessionId, facts.pane, endedAt)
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
      admit(sessionId, terminal, checked)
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
        admit(sessionId, terminal, checked)
        approvals.notePhoneKeys(terminal.pane, caller.phone)
      })
      return {}
    },
  }
}
