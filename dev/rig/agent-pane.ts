import { setTimeout as sleep } from 'node:timers/promises'
import type { Pane } from './pane'

export type AgentPane = Pane & {
  /** Submits a prompt at the keyboard. */
  prompt(text: string): Promise<void>
  hasDialog(): Promise<boolean>
  waitForDialog(): Promise<string>
  waitForNoDialog(): Promise<string>
  /** Waits until the dialog would take a single Enter as yes. */
  readDialog(): Promise<void>
  /** Waits for the permission dialog and answers it at the keyboard. */
  answer(reply: 'yes' | 'no'): Promise<void>
}

/** Claude Code ignores an Enter that comes right after its dialog, and shows no sign of it. */
const READING_TIME_MS = 300

const choice = (number: number) => new RegExp(`^\\s*[❯›] ${number}\\. `, 'm')
const dialog = /^\s*[❯›] 1\. (Yes|Allow)/m

export const showsDialog = (screen: string) => dialog.test(screen)

export function asAgentPane(pane: Pane): AgentPane {
  async function readDialog() {
    await pane.waitFor(dialog)
    // A cursor that moves proves that the agent takes keys, however busy the machine is.
    await pane.press('Down')
    await pane.waitFor(choice(2))
    await pane.press('Up')
    await pane.waitFor(choice(1))
    await sleep(READING_TIME_MS)
  }

  return {
    ...pane,
    async prompt(text) {
      await pane.paste(text)
      await pane.press('Enter')
    },
    hasDialog: async () => showsDialog(await pane.screen()),
    waitForDialog: () => pane.waitFor(dialog),
    waitForNoDialog: () => pane.waitForGone(dialog),
    readDialog,
    async answer(reply) {
      await (reply === 'yes' ? readDialog() : pane.waitFor(dialog))
      await pane.press(reply === 'yes' ? 'Enter' : 'Escape')
    },
  }
}
