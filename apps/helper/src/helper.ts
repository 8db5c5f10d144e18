import type { Emit } from '@farnod/shared/schema'
import { startLink, type Link } from './link/listener'
import { approvalRoutes } from './routes/approval'
import { diffRoutes } from './routes/diff'
import { terminalRoutes } from './routes/terminal'
import { timelineRoutes } from './routes/timeline'
import { turnRoutes } from './routes/turn'
import { attachAgents } from './services/agents/attach'
import type { AgentFactory } from './services/agents/host'
import { createServices } from './services/services'
import type { Settings } from './settings'
import { loadIdentity } from './storage/identity'
import { openPhones } from './storage/phones'
import type { Surroundings } from './surroundings'
import { HELPER_VERSION } from './version'

export type Helper = Awaited<ReturnType<typeof startHelper>>

export async function startHelper(
  settings: Settings,
  { now, makeCode, computerName, advertise }: Surroundings,
  agentFactories: AgentFactory[],
  onListening: (port: number) => void,
) {
  async function startServing(broadcast: Emit) {
    const services = createServices(settings, broadcast, now)
    const agents = await attachAgents(agentFactories, services)
    const routes = {
      'sessions.list': services.fleet,
      ...approvalRoutes(services),
      ...turnRoutes(services),
      ...timelineRoutes(services),
      ...diffRoutes(services),
      ...terminalRoutes(services),
    }
    const problems = () => [...agents.problems(), ...services.problems()]
    return { fleet: services.fleet, routes, problems, agents }
  }

  const phones = openPhones(settings.stateFolder, now)
  const link: Link = await startLink({
    settings,
    identity: loadIdentity(settings.stateFolder),
    phones,
    now,
    makeCode,
    advertise,
    facts: {
      version: HELPER_VERSION,
      name: computerName,
      os: process.platform === 'darwin' ? 'macos' : 'linux',
    },
    served: () => serving,
  })
  onListening(link.port)
  const serving = startServing(link.broadcast)
  const { fleet, problems, agents } = await serving.catch(async (error: unknown) => {
    await link.close()
    throw error
  })

  return {
    link,
    phones,
    now,
    fleet,
    problems,
    async close(): Promise<void> {
      await link.close()
      await agents.close()
    },
  }
}
