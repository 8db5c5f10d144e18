import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

/** A pane id such as `%2` means something only together with its server's socket. */
export type Pane = { socket: string; id: string }

const TMUX_TIMEOUT_MS = 5000

export async function runTmux(socket: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('tmux', ['-u', '-S', socket, ...args], {
    timeout: TMUX_TIMEOUT_MS,
  })
  return stdout
}

/**
 * The id of a tmux session that shows the pane, or null when the pane is gone. A server that began
 * after `knownAt` has the same pane ids for other panes.
 */
export async function findPaneSession(pane: Pane, knownAt = Infinity): Promise<string | null> {
  const question = ['list-panes', '-a', '-F', '#{session_id} #{pane_id} #{start_time}']
  const panes = await runTmux(pane.socket, question).catch(() => '')
  const rows = panes.split('\n').map((line) => line.split(' '))
  return (
    rows.find(([, id, began]) => id === pane.id && Number(began) * 1000 <= knownAt)?.[0] ?? null
  )
}

export async function paneExists(pane: Pane): Promise<boolean> {
  return (await findPaneSession(pane)) !== null
}
