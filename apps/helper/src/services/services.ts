import type { Emit, Fleet } from '@farnod/shared/schema'
import type { Settings } from '../settings'
import { announceApprovals } from './approvals/announce'
import { Approvals } from './approvals/approvals'
import { openRequestJournal, toApproval } from './approvals/request-journal'
import { Messages } from './conversation/messages'
import { openMessageJournal } from './conversation/sent-message'
import { Timelines } from './conversation/timelines'
import { Sessions } from './sessions/sessions'

export type Services = ReturnType<typeof createServices>

export function createServices(settings: Settings, broadcast: Emit, now: () => number) {
  const requestJournal = openRequestJournal(settings.stateFolder)
  const messageJournal = openMessageJournal(settings.stateFolder)
  const sessions = new Sessions(broadcast, now)
  const approvals = new Approvals(requestJournal, sessions, settings, now)
  announceApprovals(approvals, sessions, broadcast)
  const messages = new Messages(messageJournal, sessions, broadcast, now)
  return {
    settings,
    now,
    sessions,
    approvals,
    messages,
    timelines: new Timelines(sessions, approvals, messages),
    fleet: (): Fleet => ({
      sessions: sessions.list(),
      approvals: approvals.openRequests().map(toApproval),
    }),
    problems: () => [...requestJournal.problems(), ...messageJournal.problems()],
  }
}
