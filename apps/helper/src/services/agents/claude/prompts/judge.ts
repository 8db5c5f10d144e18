import type { Closing } from '../../agent'
import type { Status } from '../status'

/** Time for a record to follow the change of status that it explains. */
export const RECORD_LAG_MS = 400
/** After this long with no news, none is coming. */
export const SILENCE_MS = 2500

export type Phase =
  /** The hook waits for the phone. */
  | 'held'
  | 'answered'
  /** The hook is gone, and the dialog belongs to the keyboard. */
  | 'yielded'
  /** The hook hung up, or belonged to the helper's last run. It may come back. */
  | 'cut'

export type Standing = {
  phase: Phase
  fromSubAgent: boolean
  /** A removal in auto mode, which Claude Code may deny by itself. */
  guarded: boolean
  /** Whether its dialog has been on the screen. */
  shown: boolean
  phaseAge: number
}

type Desk = { status: Status['status']; sinceDialog: number }

/** What the status file alone proves about an open prompt, while the transcript says nothing. */
export function judgeByStatus(prompt: Standing, desk: Desk): Closing | null {
  const { phase, shown } = prompt
  const quiet = desk.status === 'waiting' ? 0 : Math.min(desk.sinceDialog, prompt.phaseAge)

  if (phase === 'answered') {
    // A hidden prompt had no dialog that could close, and its call leaves no record until it ends.
    const waited = prompt.fromSubAgent && !shown ? prompt.phaseAge : quiet
    return waited >= RECORD_LAG_MS ? { by: 'unknown', outcome: null } : null
  }
  // Withdrawing a prompt kills its hook, so one that outlives its dialog means an answer.
  const answered = shown && phase !== 'cut' && !prompt.guarded && desk.status === 'busy'
  if (answered && quiet >= RECORD_LAG_MS) return { by: 'keyboard', outcome: null }

  const gone = shown || phase === 'cut' || desk.status === 'idle'
  if (!gone || quiet < SILENCE_MS) return null
  return { by: 'agent', reason: 'The prompt closed on the computer.', outcome: null }
}

/** Whether the waiting hook may be all that keeps the dialog from the person at the desk. */
export function hidesDialog({ phase, shown, fromSubAgent, guarded, phaseAge }: Standing): boolean {
  return phase === 'held' && !shown && (fromSubAgent || guarded || phaseAge >= SILENCE_MS)
}
