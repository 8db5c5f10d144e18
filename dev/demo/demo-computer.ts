import { AGENT_NAMES, formatAddress, type AgentKind } from '@farnod/shared/schema'
import type { Computer, ComputerOptions } from '../rig'
import type { Action, ComputerView } from './control-api'
import { checkOutProject } from './project'
import { ERRANDS, replyTo } from './replies'
import { openSeat, viewSeats } from './seat'
import { keepPairingOpen } from './standing-offer'
import { billingApi } from './stories/billing-api'
import { ingest } from './stories/ingest'
import { storefront } from './stories/storefront'
import type { Story } from './story'

/** Each agent takes a few hundred megabytes. */
const MAX_LIVE_SEATS = 7

type Cast = { id: string; name: string; stories: [Story, ...Story[]] }

export const CASTS: Cast[] = [
  { id: 'studio', name: 'Studio', stories: [storefront, billingApi] },
  { id: 'build-box', name: 'Build box', stories: [ingest] },
]

/** The agents edit and test freely, as most people let them, and ask about the rest. */
export const DEMO_OPTIONS: ComputerOptions = {
  claudeSettings: {
    permissions: { allow: ['Edit(./**)', 'Bash(npm test)'], ask: ['Bash(git log *)'] },
  },
  codexConfig: 'sandbox_mode = "workspace-write"',
}

/** Plays a computer's stories up to the present, and gives the panel its controls. */
export async function stageComputer(computer: Computer, { id, name, stories }: Cast) {
  const { model, network } = computer
  const [mainStory, ...otherStories] = stories

  model.script(/^/, [
    (request) => {
      const isTold = ({ scenes }: Story) =>
        scenes.some(({ prompt }) => request.prompts.includes(prompt))
      return replyTo(request, stories.find(isTold) ?? mainStory)
    },
  ])
  for (const { prompt, steps, title } of [
    ...Object.values(ERRANDS),
    ...stories.flatMap(({ scenes }) => scenes),
  ]) {
    model.script(prompt, steps, { title })
  }

  async function stage(story: Story) {
    const repo = await checkOutProject(computer, story)
    const staging = story.scenes.map(async (scene) => {
      const seat = await openSeat(computer, repo, scene.agent, scene.title)
      await seat.play(scene)
      scene.opens?.open()
      return seat
    })
    return { repo, seats: await Promise.all(staging) }
  }
  const [main, ...others] = await Promise.all([stage(mainStory), ...otherStories.map(stage)])
  const seats = [main, ...others].flatMap((staged) => staged.seats)
  const invitation = keepPairingOpen(computer)
  const { code, fingerprint, ...address } = await invitation()

  async function freeSeat(agent: AgentKind, title: string) {
    const views = await viewSeats(computer, seats)
    const idle = seats[views.findIndex((view) => view.agent === agent && view.state === 'idle')]
    if (idle) return idle
    if (views.filter(({ state }) => state !== 'ended').length >= MAX_LIVE_SEATS) {
      throw new Error(`No ${AGENT_NAMES[agent]} on ${name} is idle. Answer a request first.`)
    }
    const seat = await openSeat(computer, main.repo, agent, title)
    seats.push(seat)
    return seat
  }

  async function perform(action: Action): Promise<void> {
    switch (action.do) {
      case 'cut':
      case 'restore':
        return network[action.do]()
      case 'raise': {
        const { prompt, title } = ERRANDS[action.tier]
        return (await freeSeat(action.agent, title)).raise(prompt)
      }
      case 'answer': {
        const views = await viewSeats(computer, seats)
        const seat =
          seats[views.findIndex((view) => view.id === action.seatId && view.state === 'waiting')]
        if (!seat) throw new Error('That request is no longer open.')
        return seat.answer(action.reply)
      }
    }
  }

  let busy = Promise.resolve()
  return {
    id,
    invitation,
    view: async (): Promise<ComputerView> => ({
      id,
      name,
      address: formatAddress(address),
      code,
      fingerprint,
      network: network.isCut() ? 'cut' : 'up',
      seats: await viewSeats(computer, seats),
    }),
    /** One at a time, as there is one keyboard. */
    act(action: Action) {
      const done = busy.then(() => perform(action))
      busy = done.catch(() => {})
      return done
    },
  }
}
export type DemoComputer = Awaited<ReturnType<typeof stageComputer>>
