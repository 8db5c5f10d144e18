import { keysCanReach, Refusal } from '@farnod/shared/schema'
import type { Approvals } from '../services/approvals/approvals'
import type { Sessions } from '../services/sessions/sessions'
import { readOnly, type Terminal } from '../services/terminal/terminal'
import { TerminalSeat } from '../services/terminal/terminal-seat'
import { perCaller } from './per-caller'
import type { RouteFamily } from './route'

type Needs = { sessions: Sessions; approvals: Pick<Approvals, 'openIn' | 'notePhoneKeys'> }

export function terminalRoutes({ sessions, approvals }: Needs): RouteFamily<'terminal'> {
  const seatOf = perCaller(({ emit, closed }) => new TerminalSeat(emit, closed))

  /** Refuses unless the check covers all that a key could approve. Gives the pane's own sessions. */
  function admit(sessionId: string, { pane }: Terminal, checked: string[]): string[] {
    const all = sessions.list()
    const attached = all.find(({ id }) => id === sessionId)
    const ids = all.flatMap(({ id, tmuxTarget }) => (tmuxTarget === pane.id ? id : []))
    const requests = all
      .filter((other) => ids.includes(other.id) || keysCanReach(attached, other))
      .flatMap(({ id }) => approvals.openIn(id))
    if (requests.some(({ id, tier }) => tier === 'destructive' && !checked.includes(id))) {
      throw new Refusal(
        'check_needed',
        "A destructive request is open, and a key could approve it. Confirm it's you first.",
      )
    }
    return ids
  }

  return {
    'terminal.attach': async ({ sessionId }, caller) => {
      const { pane } = sessions.require(sessionId).facts
      if (!pane) throw new Refusal('not_offered', 'This session is not running inside tmux.')
      const ended = sessions.list().find(({ id, state }) => id === sessionId && state === 'ended')
      await seatOf(caller).attach(sessionId, pane, ended?.updatedAt)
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
      for (const id of admit(sessionId, terminal, checked)) {
        sessions.require(id).agent.yieldToKeyboard(id)
      }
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
        for (const id of admit(sessionId, terminal, checked)) {
          approvals.notePhoneKeys(id, caller.phone)
        }
      })
      return {}
    },
  }
}
