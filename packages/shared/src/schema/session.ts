import * as z from 'zod/mini'
import { idSchema, timeSchema } from './basics'

export const AGENT_NAMES = { claude: 'Claude Code', codex: 'Codex' } as const

export const agentKindSchema = z.enum(['claude', 'codex'])
export type AgentKind = z.infer<typeof agentKindSchema>

const capabilitySchema = z.discriminatedUnion('on', [
  z.object({ on: z.literal(true) }),
  z.object({ on: z.literal(false), reason: z.string() }),
])
export type Capability = z.infer<typeof capabilitySchema>

const projectSchema = z.object({ id: idSchema, path: z.string(), name: z.string() })
export type Project = z.infer<typeof projectSchema>

export const sessionSchema = z.object({
  id: idSchema,
  project: projectSchema,
  agent: agentKindSchema,
  title: z.string(),
  state: z.enum(['idle', 'running', 'waiting', 'ended']),
  turnStartedAt: z.nullable(timeSchema),
  tmuxTarget: z.nullable(z.string()),
  /** With `turns`, a message starts or joins a turn. With `queue`, the agent takes it in time. */
  steering: z.enum(['turns', 'queue']),
  capabilities: z.object({
    send: capabilitySchema,
    stop: capabilitySchema,
    terminal: capabilitySchema,
  }),
  /** What the user should know now, such as a cut tie to the agent or a command left running. */
  notice: z.nullable(z.string()),
  updatedAt: timeSchema,
})
export type Session = z.infer<typeof sessionSchema>
