import { setTimeout as delay } from 'node:timers/promises'
import { AGENT_NAMES } from '@farnod/shared/schema'
import { startLink, type Link } from './link/listener'
import { logFault } from './log'
import { approvalRoutes } from './routes/approval'
import { diffRoutes } from './routes/diff'
import { terminalRoutes } from './routes/terminal'
import { timelineRoutes } from './routes/timeline'
import { turnRoutes } from './routes/turn'
import { endVanishedSessions, hostAgent, type AgentFactory } from './services/agents/host'
import { createServices } from './services/services'
import type { Settings } from './settings'
import { loadIdentity } from './storage/identity'
import { openPhones } from './storage/phones'
import type { Surroundings } from './surroundings'
import { HELPER_VERSION } from './version'

export type Helper = Awaited<ReturnType<typeof startHelper>>

const DISCOVERY_WAIT_MS = 3000

export async function startHelper(
  settings: Settings,
  { now, makeCode, computerName, advertise }: Surroundings,
  agentFactories: AgentFactory[],
) {
  const phones = openPhones(settings.stateFolder, now)
  const identity = loadIdentity(settings.stateFolder)

  const services = createServices(settings, (name, data) => link.broadcast(name, data), now)
  const agents = agentFactories.map((createAgent) => hostAgent(createAgent, services))

  const link: Link = await startLink({
    settings,
    identity,
    phones,
    now,
    makeCode,
    advertise,
    facts: {
      version: HELPER_VERSION,
      name: computerName,
      os: process.platform === 'darwin' ? 'macos' : 'linux',
    },
    fleet: services.fleet,
    ready: () => ready,
    routes: {
      'sessions.list': services.fleet,
      ...approvalRoutes(services),
      ...turnRoutes(services),
      ...timelineRoutes(services),
      ...diffRoutes(services),
      ...terminalRoutes(services),
    },
  })

  const startProblems: string[] = []
  const discovery = Promise.all(
    agents.map((agent) =>
      agent.start().catch((error: unknown) => {
        logFault(`attaching to ${agent.kind}`, error)
        startProblems.push(
          `The helper could not attach to ${AGENT_NAMES[agent.kind]}: see its log.`,
        )
      }),
    ),
  ).then(() => endVanishedSessions(services))
  // A phone's first snapshot should hold the running sessions, but a stuck agent mustn't hold it up.
  const ready = Promise.race([discovery, delay(DISCOVERY_WAIT_MS, undefined, { ref: false })])

  return {
    link,
    ready,
    phones,
    now,
    fleet: services.fleet,
    problems: () => [
      ...startProblems,
      ...agents.flatMap((agent) => agent.problems()),
      ...services.problems(),
    ],
    async close(): Promise<void> {
      await link.close()
      await Promise.allSettled(agents.map((agent) => agent.close()))
    },
  }
}
