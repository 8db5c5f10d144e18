import { setTimeout as delay } from 'node:timers/promises'
import { AGENT_NAMES } from '@farnod/shared/schema'
import { logFault } from '../../log'
import type { Services } from '../services'
import { endVanishedSessions, hostAgent, type AgentFactory } from './host'

const DISCOVERY_WAIT_MS = 3000

/** Starts every adapter, and waits for the sessions that already run. */
export async function attachAgents(agentFactories: AgentFactory[], services: Services) {
  const agents = agentFactories.map((createAgent) => hostAgent(createAgent, services))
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
  await Promise.race([discovery, delay(DISCOVERY_WAIT_MS, null, { ref: false })])

  return {
    problems: () => [...startProblems, ...agents.flatMap((agent) => agent.problems())],
    close: () => Promise.allSettled(agents.map((agent) => agent.close())),
  }
}
