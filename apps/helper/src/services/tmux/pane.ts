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

export async function paneExists(pane: Pane): Promise<boolean> {
  const panes = await runTmux(pane.socket, ['list-panes', '-a', '-F', '#{pane_id}']).catch(() => '')
  return panes.split('\n').includes(pane.id)
}
