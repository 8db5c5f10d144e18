import type { Call } from '../transcript/calls'
import { Follower } from '../transcript/follower'
import type { HeldPrompt } from './held-prompt'
import { matchCall, type Trace } from './match-call'

/** Reads what became of prompts from the transcripts of the session and its sub-agents. */
export class Outcomes {
  private readonly subAgents = new Map<string, Follower>()
  private readonly claimed = new WeakSet<Call>()

  constructor(
    private readonly mainFollower: () => Follower,
    private readonly onEntries: () => void,
  ) {}

  followerFor({ subAgentTranscript: path, openedAt }: Trace): Follower {
    if (path === null) return this.mainFollower()
    const follower =
      this.subAgents.get(path) ?? new Follower(path, openedAt, { onEntries: this.onEntries })
    this.subAgents.set(path, follower)
    return follower
  }

  /** Closes or corrects each prompt whose call has been decided. Gives those that are final. */
  settle(prompts: HeldPrompt[]): HeldPrompt[] {
    const taken = new Set<Call>()
    // Of two identical prompts, a decided call most likely belongs to the one that was acted on.
    const waits = (prompt: HeldPrompt) => Number(prompt.phase === 'held' && !prompt.closed)
    const inTurn = prompts.toSorted(
      (a, b) => waits(a) - waits(b) || a.trace.openedAt - b.trace.openedAt,
    )
    for (const prompt of inTurn) {
      const call = prompt.toolCall ?? this.match(prompt.trace, prompts, taken)
      if (call) taken.add(call)
      if (!call?.decision || (prompt.toolCall && !call.decision.final)) continue
      prompt.toolCall = call
      this.claimed.add(call)
      prompt.close({ ...call.decision.closing, at: call.decision.at })
    }
    return prompts.filter(({ toolCall }) => toolCall?.decision?.final)
  }

  /** Stops following every sub-agent but those that these prompts come from. */
  keepOnly(prompts: HeldPrompt[]): void {
    for (const [path, follower] of this.subAgents) {
      if (prompts.some(({ trace }) => trace.subAgentTranscript === path)) continue
      follower.stop()
      this.subAgents.delete(path)
    }
  }

  private match(trace: Trace, prompts: HeldPrompt[], taken: Set<Call>): Call | undefined {
    const calls = this.followerFor(trace).calls.list()
    const free = calls.filter((call) => !taken.has(call) && !this.claimed.has(call))
    const rivals = prompts
      .flatMap((other) => (other.toolCall || other.trace === trace ? [] : other.trace))
      .filter(({ subAgentTranscript }) => subAgentTranscript === trace.subAgentTranscript)
    return matchCall(trace, free, rivals, Date.now())
  }
}
