import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { Refusal } from '@farnod/shared/schema'
import { coalesce } from '../../coalesce'

/** A pane id such as `%2` means something only together with its server's socket. */
export type Pane = { socket: string; id: string }

const TMUX_TIMEOUT_MS = 5000

export async function runTmux(socket: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('tmux', ['-u', '-S', socket, ...args], {
    timeout: TMUX_TIMEOUT_MS,
  })
  return stdout
}

type PaneFacts = {
  id: string
  sessionId: string
  pid: number
  tty: string
  serverStartedAt: number
}

async function readPanes(socket: string): Promise<PaneFacts[]> {
  const format = '#{pane_id} #{session_id} #{pane_pid} #{pane_tty} #{start_time}'
  const listing = await runTmux(socket, ['list-panes', '-a', '-F', format]).catch(() => '')
  return (listing.match(/.+/g) ?? []).map((line) => {
    const [id = '', sessionId = '', pid, tty = '', began] = line.split(' ')
    return { id, sessionId, pid: Number(pid), tty, serverStartedAt: Number(began) * 1000 }
  })
}

const listers = new Map<string, () => Promise<PaneFacts[]>>()

/**
 * None for a server that is gone, and a refusal for one that hangs. Sessions that ask together
 * share one tmux process.
 */
export function listPanes(socket: string): Promise<PaneFacts[]> {
  const list = listers.get(socket) ?? coalesce(() => readPanes(socket))
  listers.set(socket, list)
  return new Promise((resolve, reject) => {
    const refuse = () => reject(new Refusal('unavailable', 'tmux on the computer does not answer.'))
    const timer = setTimeout(refuse, TMUX_TIMEOUT_MS)
    void list()
      .then(resolve)
      .finally(() => clearTimeout(timer))
  })
}

/** Undefined for a pane that is gone. */
export async function describePane({ socket, id }: Pane): Promise<PaneFacts | undefined> {
  return (await listPanes(socket)).find((pane) => pane.id === id)
}

/**
 * The id of a tmux session that shows the pane, or null when the pane is gone. A server that began
 * after `knownAt` has the same pane ids for other panes.
 */
export async function findPaneSession(pane: Pane, knownAt = Infinity): Promise<string | null> {
  const found = await describePane(pane)
  return found && found.serverStartedAt <= knownAt ? found.sessionId : null
}
