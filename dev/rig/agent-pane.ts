import { setTimeout as sleep } from 'node:timers/promises'
import type { Pane } from './pane'
import { waitUntil } from './wait'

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
const PRESS_AGAIN_MS = 2000

const choice = (number: number) => new RegExp(`^\\s*[❯›] ${number}\\. `, 'm')
const dialog = /^\s*[❯›] 1\. (Yes|Allow)/m

export const showsDialog = (screen: string) => dialog.test(screen)

export function asAgentPane(pane: Pane): AgentPane {
  /** A Codex that nobody has typed in yet drops the keys that come just after it draws a dialog. */
  async function pressUntil(key: string, pattern: RegExp) {
    let pressedAt = -Infinity
    await waitUntil(async () => {
      if (pattern.test(await pane.screen())) return true
      if (Date.now() - pressedAt < PRESS_AGAIN_MS) return false
      await pane.press(key)
      pressedAt = Date.now()
      return false
    }, `${key} to move the dialog's cursor to ${pattern}`)
  }

  /** A cursor that moves proves that the agent takes keys, however busy the machine is. */
  async function tryKeys() {
    await pane.waitFor(dialog)
    await pressUntil('Down', choice(2))
    await pressUntil('Up', choice(1))
  }

  const readDialog = () => tryKeys().then(() => sleep(READING_TIME_MS))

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
      await (reply === 'yes' ? readDialog() : tryKeys())
      await pane.press(reply === 'yes' ? 'Enter' : 'Escape')
    },
  }
}
