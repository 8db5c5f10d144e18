import { showsPrompt, type Status } from '../status'
import type { HeldPrompt } from './held-prompt'
import { RECORD_LAG_MS } from './judge'

// Right after a hook arrives, the status may still be that of the dialog before.
const STATUS_LAG_MS = 100

/** Works out whose dialog is on the screen, which the status doesn't say. */
export function markShown(open: HeldPrompt[], status: Status, quiet: number): void {
  if (!showsPrompt(status)) return
  for (const prompt of open) {
    // Only a sub-agent in the foreground has a dialog beside its hook, and both come together.
    const inDoubt = prompt.fromSubAgent && ['held', 'answered'].includes(prompt.phase)
    const cameWithIt = Math.abs(status.statusUpdatedAt - prompt.trace.openedAt) < RECORD_LAG_MS
    if (inDoubt && !(open.length === 1 && cameWithIt)) prompt.shown = false
    else if (quiet >= (inDoubt ? RECORD_LAG_MS : STATUS_LAG_MS)) prompt.noteDialog()
  }
}
