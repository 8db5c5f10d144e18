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

/** The id of a tmux session that shows the pane, or null when the pane is gone. */
export async function findPaneSession(pane: Pane): Promise<string | null> {
  const question = ['list-panes', '-a', '-F', '#{pane_id} #{session_id}']
  const panes = await runTmux(pane.socket, question).catch(() => '')
  const rows = panes.split('\n').map((line) => line.split(' '))
  return rows.find(([id]) => id === pane.id)?.[1] ?? null
}

export async function paneExists(pane: Pane): Promise<boolean> {
  return (await findPaneSession(pane)) !== null
}
