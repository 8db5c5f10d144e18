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

  async function readState(): Promise<SeatView['state']> {
    const program = await computer.tmux(
      'display-message',
      '-p',
      '-t',
      pane.id,
      '#{pane_current_command}',
    )
    if (program.trim() === 'bash') return 'ended'
    const screen = await pane.screen()
    if (showsDialog(screen)) return 'waiting'
    return /esc to interrupt/i.test(screen) ? 'running' : 'idle'
  }
  // A visitor who took over the terminal may have closed the pane.
  const state = () => readState().catch(() => 'ended' as const)

  return {
    id: pane.id,
    agent,
    state,
    view: async (): Promise<SeatView> => ({ id: pane.id, agent, title, state: await state() }),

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

    async answer(reply: 'yes' | 'no') {
      if ((await state()) !== 'waiting') throw new Error('That request is no longer open.')
      await pane.answer(reply)
    },
  }
}
export type Seat = Awaited<ReturnType<typeof openSeat>>
