import { isDeepStrictEqual } from 'node:util'
import { Refusal, type Capability, type Emit, type Session } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import type { Agent, AgentSession } from '../agents/agent'
import { MAX_TITLE_LENGTH } from '../agents/limits'
import { describePane, type Pane } from '../tmux/pane'
import { findRepository, type Repository } from './repository'

type TrackedSession = Repository & { facts: AgentSession; agent: Agent; ended: boolean }

type Entry = TrackedSession & { waiting: boolean; changedAt: number; shown: Session | null }

const MAX_ENDED_SESSIONS = 20
const ENDED_SESSION_CHECK_MS = 10 * 60_000
const AGE_STEP_MS = 1000

const ENDED: Capability = { on: false, reason: 'This session has ended.' }
const NO_PANE: Capability = {
  on: false,
  reason: 'The helper found no tmux pane for this session. Start the agent inside tmux to see it.',
}

/** The fleet: every session of every agent, as the phones see it. */
export class Sessions {
  private readonly entries = new Map<string, Entry>()
  private readonly removalTimers = new Map<string, NodeJS.Timeout>()

  constructor(
    private readonly broadcast: Emit,
    private readonly now: () => number,
  ) {}

  list(): Session[] {
    return [...this.entries.values()].map(describe)
  }

  /** Undefined while the agent still runs there. */
  leftPaneAt(id: string): number | undefined {
    const entry = this.entries.get(id)
    return entry?.facts.leftPaneAt ?? (entry?.ended ? entry.changedAt : undefined)
  }

  inPane(pane: Pane): TrackedSession[] {
    return [...this.entries.values()].filter(({ facts }) => isDeepStrictEqual(facts.pane, pane))
  }

  find(id: string): TrackedSession | undefined {
    return this.entries.get(id)
  }

  require(id: string): TrackedSession {
    const entry = this.entries.get(id)
    if (!entry) throw new Refusal('not_found', 'This session is no longer on the computer.')
    return entry
  }

  /** The session's agent, or a refusal with the reason why it can't do this now. */
  agentAbleTo(capability: 'send' | 'stop', id: string): Agent {
    const { facts, agent, ended } = this.require(id)
    const ability = ended ? ENDED : facts[capability]
    if (!ability.on) throw new Refusal('unavailable', ability.reason)
    return agent
  }

  update(agent: Agent, facts: AgentSession): void {
    const known = this.entries.get(facts.id)
    const { worktree, project } = known?.facts.cwd === facts.cwd ? known : findRepository(facts.cwd)
    const history = known ?? { waiting: false, changedAt: 0, shown: null }
    const entry = { ...history, worktree, project, facts, agent, ended: false }
    this.entries.set(facts.id, entry)
    this.cancelRemoval(facts.id)
    this.publish(entry)
  }

  noteRequests(id: string, waiting: boolean, at: number): void {
    const entry = this.entries.get(id)
    if (!entry) return
    entry.waiting = waiting
    entry.changedAt = Math.max(entry.changedAt, at)
    this.publish(entry)
  }

  end(id: string): void {
    const entry = this.entries.get(id)
    if (!entry || entry.ended) return
    entry.ended = true
    entry.changedAt = this.now()
    this.publish(entry)

    const timer = setInterval(() => void this.removeOnceUseless(entry), ENDED_SESSION_CHECK_MS)
    this.removalTimers.set(id, timer.unref())
    const [oldest] = this.removalTimers.keys()
    if (oldest && this.removalTimers.size > MAX_ENDED_SESSIONS) this.remove(oldest)
  }

  /** An ended session stays for as long as it is the way to its pane. */
  private async removeOnceUseless(entry: Entry): Promise<void> {
    const { id, pane, startedAt } = entry.facts
    const supersedes = ({ facts, ended }: TrackedSession) => !ended || facts.startedAt > startedAt
    const useful =
      pane !== null &&
      !this.inPane(pane).some(supersedes) &&
      (await describePane(pane).catch(() => true))
    if (!useful && this.entries.get(id) === entry) this.remove(id)
  }

  private remove(id: string): void {
    this.cancelRemoval(id)
    this.entries.get(id)?.agent.forget(id)
    this.entries.delete(id)
    this.broadcast('session.removed', { sessionId: id })
  }

  private cancelRemoval(id: string): void {
    clearInterval(this.removalTimers.get(id))
    this.removalTimers.delete(id)
  }

  private publish(entry: Entry): void {
    const session = describe(entry)
    if (entry.shown && looksTheSame(entry.shown, session)) return
    entry.shown = session
    this.broadcast('session.updated', session)
  }
}

/** A streaming agent moves its time with every word, which no phone needs to hear of. */
function looksTheSame(shown: Session, next: Session): boolean {
  return (
    Math.abs(next.updatedAt - shown.updatedAt) < AGE_STEP_MS &&
    isDeepStrictEqual(shown, { ...next, updatedAt: shown.updatedAt })
  )
}

function describe({ facts, agent, project, ended, waiting, changedAt }: Entry): Session {
  const liveState = waiting ? 'waiting' : facts.state
  return {
    id: facts.id,
    project,
    agent: agent.kind,
    title: shorten(facts.title ?? '', MAX_TITLE_LENGTH) || 'New session',
    state: ended ? 'ended' : liveState,
    turnStartedAt: ended ? null : facts.turnStartedAt,
    tmuxTarget: facts.pane?.id ?? null,
    steering: facts.steering,
    capabilities: {
      send: ended ? ENDED : facts.send,
      stop: ended ? ENDED : facts.stop,
      terminal: facts.pane ? { on: true } : NO_PANE,
    },
    notice: ended ? null : facts.notice,
    updatedAt: Math.max(facts.updatedAt, changedAt),
  }
}
