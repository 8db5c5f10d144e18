import type { AgentFactory } from './host'

export const AGENT_FACTORIES: AgentFactory[] = []
