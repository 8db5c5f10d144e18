import type { AgentKind, Session } from '@farnod/shared/schema'
import { compare, validate } from 'compare-versions'

/** The oldest helper that can send to an agent, where one is known. */
const MIN_HELPER_VERSIONS: Partial<Record<AgentKind, string>> = { codex: '0.1.0' }

/** Why this session takes no message, the link apart. */
export function sendBlock(session: Session, helperVersion: string): string | null {
  const minimum = MIN_HELPER_VERSIONS[session.agent]
  if (minimum && !(validate(helperVersion) && compare(helperVersion, minimum, '>='))) {
    return 'Update the helper on the computer'
  }
  const { send } = session.capabilities
  return send.on ? null : send.reason
}

export function sendAction(session: Session | undefined) {
  const busy = session?.state === 'running' || session?.state === 'waiting'
  const call = busy ? 'turn.join' : 'turn.start'
  const turnLabel = busy ? 'Add to turn' : 'Start turn'
  return { call, label: session?.steering === 'turns' ? turnLabel : 'Send' } as const
}
