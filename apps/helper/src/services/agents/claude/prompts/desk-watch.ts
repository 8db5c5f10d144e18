import { setTimeout as sleep } from 'node:timers/promises'
import { runTmux, type Pane } from '../../../tmux/pane'

const LOOK_MS = 300
const LOOK_UNATTENDED_MS = 1000

// tmux stops drawing a client's panes under a message, so other panes get a short and rare one.
const IN_PANE = {
  text: 'Farnod: a Claude Code prompt waits. Press the right arrow to see it here.',
  showMs: 1500,
  everyMs: 900,
}
const ELSEWHERE = {
  text: 'Farnod: a Claude Code prompt waits in #{session_name}:#{window_index}. Press a key there to see it.',
  showMs: 3000,
  everyMs: 30_000,
}

const CLIENT_FORMAT =
  '#{client_flags} #{client_created} #{client_activity} #{pane_id} #{client_name}'

/** Times are in seconds. */
async function listPeople(socket: string) {
  const output = await runTmux(socket, ['list-clients', '-F', CLIENT_FORMAT])
  return [...output.matchAll(/^(\S*) (\d+) (\d+) (\S+) (.+)$/gm)].flatMap(
    ([, flags = '', created, activity, paneId, name = '']) => {
      // Unlike the pane's own activity, this moves for real keys only, and not for `send-keys`.
      const lastKey = activity === created ? 0 : Number(activity)
      if (!flags.includes('control-mode')) return { name, paneId, lastKey }
      // The phone's terminal has no size. Any other, such as iTerm2's, shows no status line and
      // types with `send-keys`, so someone may be there at any time.
      return flags.includes('ignore-size') ? [] : { name, paneId, lastKey: Infinity }
    },
  )
}

/**
 * Says on the status line that a prompt waits, and changes no tmux option. Resolves when someone
 * presses a key in the pane, or when tmux can no longer tell.
 */
async function waitForPerson(pane: Pane, signal: AbortSignal): Promise<void> {
  const since = Math.floor(Date.now() / 1000)
  const toldAt = new Map<string, number>()

  while (!signal.aborted) {
    const people = await listPeople(pane.socket).catch(() => null)
    if (!people || people.some(({ paneId, lastKey }) => paneId === pane.id && lastKey >= since)) {
      return
    }
    for (const { name, paneId } of people) {
      const { text, showMs, everyMs } = paneId === pane.id ? IN_PANE : ELSEWHERE
      if (signal.aborted || Date.now() - (toldAt.get(name) ?? 0) < everyMs) continue
      toldAt.set(name, Date.now())
      const command = ['display-message', '-c', name, '-t', pane.id, '-d', String(showMs), text]
      // The client may just have detached.
      await runTmux(pane.socket, command).catch(() => '')
    }
    await sleep(people.length > 0 ? LOOK_MS : LOOK_UNATTENDED_MS, undefined, { ref: false })
  }
}

/** Runs only while a hook hides a dialog. */
export class DeskWatch {
  private watching: AbortController | null = null

  constructor(private readonly onPerson: () => void) {}

  start(pane: Pane): void {
    if (this.watching) return
    this.watching = new AbortController()
    const { signal } = this.watching
    void waitForPerson(pane, signal).then(() => signal.aborted || this.onPerson())
  }

  stop(): void {
    this.watching?.abort()
    this.watching = null
  }
}
