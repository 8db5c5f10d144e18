import { createClaudeAgent } from './claude/claude-agent'
import { createCodexAgent } from './codex/codex-agent'
import type { AgentFactory } from './host'

export const AGENT_FACTORIES: AgentFactory[] = [createClaudeAgent, createCodexAgent]
