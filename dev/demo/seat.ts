import type { AgentKind } from '@farnod/shared/schema'
import { waitUntil, type Computer, type Repository } from '../rig'
import { showsDialog } from '../rig/agent-pane'
import type { SeatView } from './control-api'
import type { Scene } from './story'

const PANE_SIZE = { columns: 80, rows: 36 }

/** One agent in one pane, as a person at the computer sees and uses it. */
export async function openSeat(
  computer: Computer,
  repo: Repository,
  agent: AgentKind,
  title: string,
) {
  const pane = await computer[agent === 'claude' ? 'openClaude' : 'openCodex'](repo, PANE_SIZE)

  return {
    id: pane.id,
    agent,
    title,
    answer: pane.answer,

    async play({ prompt, until }: Scene) {
      await pane.prompt(prompt)
      const countRequests = () =>
        computer.model.requests.filter(({ prompts }) => prompts.includes(prompt)).length
      let screen = ''
      await waitUntil(
        async () => {
          screen = await pane.screen()
          if (screen.includes(until)) return true
          if (!showsDialog(screen)) return false
          await pane.readDialog()
          if ((await pane.screen()).includes(until)) return true
          const before = countRequests()
          await pane.press('Enter')
          await waitUntil(() => countRequests() > before, `"${title}" to go on`)
          return false
        },
        () => `"${title}" to reach its place in the story:\n${screen}`,
      )
    },

    async raise(prompt: string) {
      const { requests } = computer.model
      const before = requests.length
      const hasRun = () =>
        requests
          .slice(before)
          .some((sent) => sent.prompt === null && sent.prompts.at(-1) === prompt)
      await pane.press('C-u')
      await pane.prompt(prompt)
      await waitUntil(() => hasRun() || pane.hasDialog(), 'the request')
      if (hasRun())
        throw new Error('The agent ran that without asking, under a rule that you granted.')
    },
  }
}
type Seat = Awaited<ReturnType<typeof openSeat>>

/** tmux searches each pane's screen itself, so that one call serves a whole computer. */
const PANE_FACTS = String.raw`#{pane_id} #{C/r:^ *(❯|›) 1\. (Yes|Allow)} #{C/i:esc to interrupt} #{pane_current_command}`

export async function viewSeats(computer: Computer, seats: Seat[]): Promise<SeatView[]> {
  // With its last pane closed from a terminal, tmux is gone too.
  const listing = await computer.tmux('list-panes', '-a', '-F', PANE_FACTS).catch(() => '')
  const panes = listing.split('\n').map((line) => line.split(' '))

  function stateOf(id: string): SeatView['state'] {
    const [, dialogLine, busyLine, program] = panes.find(([paneId]) => paneId === id) ?? []
    if (!program || program === 'bash') return 'ended'
    if (dialogLine !== '0') return 'waiting'
    return busyLine === '0' ? 'idle' : 'running'
  }

  return seats.map(({ id, agent, title }) => ({ id, agent, title, state: stateOf(id) }))
}
