import type { AgentItem, Closing } from '../../agent'
import type { ToolItem } from '../tools'
import type { Entry } from './entries'
import { STARTED } from './verdict'

const MAX_FINISHED_CALLS = 200

/** Only a call's result is final. */
type Decision = { closing: Closing; at: number; final: boolean }

export type Call = { tool: string; fingerprint: string; item: ToolItem; decision: Decision | null }

/** A transcript's recent tool calls, and what became of each. */
export class Calls {
  private readonly byId = new Map<string, Call>()
  /** A start is written at once, and can overtake the record of its call. */
  private readonly earlyStarts = new Map<string, Decision>()

  list(): Call[] {
    return [...this.byId.values()]
  }

  statusOf(callId: string): ToolItem['status'] | undefined {
    return this.byId.get(callId)?.item.status
  }

  /** Gives the timeline items that the entry adds or changes. */
  apply(entry: Entry): AgentItem[] {
    switch (entry.type) {
      case 'call': {
        const { callId, tool, fingerprint, item } = entry
        const decision = this.earlyStarts.get(callId) ?? null
        this.earlyStarts.delete(callId)
        this.byId.set(callId, { tool, fingerprint, item, decision })
        return [item]
      }
      case 'started': {
        const call = this.byId.get(entry.callId)
        const decision = { closing: STARTED, at: entry.at, final: false }
        if (call) call.decision ??= decision
        else this.earlyStarts.set(entry.callId, decision)
        return []
      }
      case 'result': {
        const call = this.byId.get(entry.callId)
        if (!call) return []
        // However a call that had begun was cut short, it had been allowed.
        const interrupted = call.decision?.closing === STARTED && entry.verdict.outcome !== 'allow'
        const closing = interrupted ? STARTED : entry.verdict
        call.decision = { closing, at: call.decision?.at ?? entry.at, final: true }
        call.item = { ...call.item, status: entry.status }
        return [call.item]
      }
      case 'title':
        return []
      default:
        return [entry.item]
    }
  }

  /** A process that was killed records no result for the calls that it had begun. */
  abandon(before: number): AgentItem[] {
    return this.list()
      .filter(({ item }) => item.status === 'running' && item.at < before)
      .map((call) => (call.item = { ...call.item, status: 'failed' }))
  }

  trim(): void {
    for (const [id, { item }] of this.byId) {
      if (this.byId.size <= MAX_FINISHED_CALLS) return
      if (item.status !== 'running') this.byId.delete(id)
    }
  }
}
