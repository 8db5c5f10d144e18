import { readdir, realpath } from 'node:fs/promises'
import { userInfo } from 'node:os'
import { join } from 'node:path'
import { Refusal } from '@farnod/shared/schema'
import { listPanes, type Pane } from '../../../tmux/pane'

async function tmuxSockets({ TMUX, TMUX_TMPDIR }: NodeJS.ProcessEnv): Promise<string[]> {
  // As tmux spells it, so that one pane compares equal whichever agent runs in it.
  const temp = await realpath(TMUX_TMPDIR || '/tmp').catch(() => '/tmp')
  const folder = join(temp, `tmux-${userInfo().uid}`)
  const files = await readdir(folder, { withFileTypes: true }).catch(() => [])
  const named = files.filter((file) => file.isSocket()).map(({ name }) => join(folder, name))
  const own = TMUX ? [TMUX.replace(/,\d+,-?\d+$/, '')] : []
  return [...new Set([...own, ...named])]
}

/**
 * The pane with this terminal, on any of the user's tmux servers. One that hangs delays no other,
 * but may be the one that has it.
 */
export async function findPane(
  tty: string,
  env = process.env,
): Promise<Pane | null | 'unanswered'> {
  const searches = (await tmuxSockets(env)).map(async (socket) => {
    const pane = (await listPanes(socket)).find((listed) => listed.tty === tty)
    if (!pane) throw new Error('No pane of this server has the terminal')
    return { socket, id: pane.id }
  })
  return Promise.any(searches).catch(({ errors }: AggregateError) =>
    errors.some((error) => error instanceof Refusal) ? 'unanswered' : null,
  )
}
