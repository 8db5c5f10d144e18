import { join } from 'node:path'
import type { Environment } from './environment'
import type { Host } from './host'
import { noteDescendants } from './sweep'
import { matches, waitUntil, type Pattern } from './wait'

export type PaneOptions = {
  cwd?: string
  env?: Environment
  columns?: number
  rows?: number
  /** Flags that pick another tmux server than the default one, such as `['-L', 'work']`. */
  server?: string[]
}

export type Pane = {
  /** tmux's own ids, such as `%3` and `$3`. */
  id: string
  sessionId: string
  server: string[]
  /** Types the text as it stands, with no Enter. */
  type(text: string): Promise<void>
  paste(text: string): Promise<void>
  /** Takes tmux's key names: `Enter`, `Escape`, `C-c`, `Down`. */
  press(...keys: string[]): Promise<void>
  /** Types a line and presses Enter. */
  enter(line: string): Promise<void>
  screen(): Promise<string>
  /** Gives the first screen that shows the pattern. */
  waitFor(pattern: Pattern): Promise<string>
  waitForGone(pattern: Pattern): Promise<string>
  close(): Promise<void>
}

async function startPane(host: Host, command: string[], options: PaneOptions): Promise<Pane> {
  const { cwd = host.folders.home, columns = 120, rows = 40, server = [] } = options
  const tmux = (args: string[], input?: string) =>
    host.output('tmux', [...server, ...args], { input })
  const variables = Object.entries(options.env ?? {}).map(([name, value]) => `${name}=${value}`)

  const ids = await tmux([
    ...['-f', '/dev/null', 'new-session', '-d', '-P', '-F', '#{pane_id} #{session_id} #{pane_pid}'],
    ...['-c', cwd.replaceAll('#', '##'), '-x', String(columns), '-y', String(rows)],
    ...['env', ...variables, ...command],
  ])
  const [id = '', sessionId = '', pid] = ids.trim().split(' ')

  const screen = () => tmux(['capture-pane', '-p', '-J', '-t', id])
  const press = async (...keys: string[]) => void (await tmux(['send-keys', '-t', id, ...keys]))
  async function feed(text: string, flags: string) {
    const buffer = ['-b', `rig${id}`]
    await tmux(
      ['load-buffer', ...buffer, '-', ';', 'paste-buffer', flags, ...buffer, '-t', id],
      text,
    )
  }
  async function waitForScreen(pattern: Pattern, shown: boolean) {
    let last = ''
    await waitUntil(
      async () => matches((last = await screen()), pattern) === shown,
      () => `${pattern} to ${shown ? 'show on' : 'leave'} this screen:\n${last.trimEnd()}`,
    )
    return last
  }

  return {
    id,
    sessionId,
    server,
    screen,
    press,
    type: (text) => feed(text, '-dr'),
    paste: (text) => feed(text, '-drp'),
    enter: (line) => feed(`${line}\r`, '-dr'),
    waitFor: (pattern) => waitForScreen(pattern, true),
    waitForGone: (pattern) => waitForScreen(pattern, false),
    async close() {
      await noteDescendants(host.folders.root, Number(pid))
      await tmux(['kill-pane', '-t', id])
    },
  }
}

export async function openShell(host: Host, options: PaneOptions = {}): Promise<Pane> {
  const pane = await startPane(host, ['PS1=\\W $ ', 'bash', '--noprofile', '--norc'], options)
  await pane.waitFor(' $')
  return pane
}

/**
 * A real tmux client attached to the pane's session, so that its keys count as a person's.
 * Its terminal is a pane of a second server, which lies where the helper doesn't look.
 */
export async function attachClient(
  host: Host,
  pane: Pane,
  size: Pick<PaneOptions, 'columns' | 'rows'> = {},
): Promise<Pane> {
  const countClients = async () => {
    const question = ['display-message', '-p', '-t', pane.id, '#{session_attached_list}']
    return (await host.output('tmux', [...pane.server, ...question])).split('/dev/').length
  }
  const before = await countClients()
  const client = await startPane(
    host,
    ['env', '-u', 'TMUX', 'tmux', ...pane.server, 'attach-session', '-t', pane.sessionId],
    // One row more than a pane has, for the status line.
    { rows: 41, ...size, server: ['-S', join(host.folders.temp, 'desk')] },
  )
  await waitUntil(async () => (await countClients()) > before, 'the tmux client to attach')
  return client
}
