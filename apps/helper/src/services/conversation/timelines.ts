import { Refusal, type Emit, type TextPiece, type TimelinePage } from '@farnod/shared/schema'
import type { AgentItem } from '../agents/agent'
import type { Approvals } from '../approvals/approvals'
import { isOpen, toApproval } from '../approvals/request-journal'
import type { Sessions } from '../sessions/sessions'
import type { Messages } from './messages'
import { textPiece } from './text-piece'
import { fromAgentItem, fromApprovals, interleave } from './timeline-items'

type Reader = { emit: Emit; closed: AbortSignal }
type Send = (emit: Emit) => void

/** Events wait in `held` until the reader has its first page, so that none falls in between. */
type Watch = { sessionId: string; reader: Reader; held: Send[] | null; end: () => void }

/** One conversation a session: the agent's own record, with requests and their outcomes woven in. */
export class Timelines {
  private readonly watches = new Set<Watch>()

  constructor(
    private readonly sessions: Sessions,
    private readonly approvals: Approvals,
    private readonly messages: Messages,
  ) {
    approvals.on('changed', (request) => {
      const { sessionId } = request.asked
      const current = sessions.find(sessionId)?.facts.conversationId === request.conversationId
      if (isOpen(request) || !current) return
      const items = fromApprovals([toApproval(request)])
      this.tell(sessionId, (emit) => emit('timeline.items', { sessionId, items }))
    })
  }

  async open(sessionId: string, reader: Reader): Promise<TimelinePage> {
    this.sessions.require(sessionId)
    this.close(sessionId, reader)
    const end = () => {
      this.watches.delete(watch)
      reader.closed.removeEventListener('abort', end)
    }
    const watch: Watch = { sessionId, reader, held: [], end }
    this.watches.add(watch)
    reader.closed.addEventListener('abort', end)
    try {
      return await this.page(sessionId, null)
    } finally {
      setImmediate(() => {
        if (this.watches.has(watch)) watch.held?.forEach((send) => send(reader.emit))
        watch.held = null
      })
    }
  }

  close(sessionId: string, reader: Reader): void {
    for (const watch of this.watches) {
      if (watch.sessionId === sessionId && watch.reader === reader) watch.end()
    }
  }

  /** A cursor is the time at which the later page began, then the agent's own cursor. */
  async page(sessionId: string, cursor: string | null): Promise<TimelinePage> {
    const { agent, facts } = this.sessions.require(sessionId)
    const [, time, agentCursor] = cursor?.match(/^([\d.]+|Infinity) (.*)$/s) ?? []
    if (cursor !== null && !time) throw new Refusal('bad_request', 'That page does not exist.')

    const page = await agent.readPage(sessionId, agentCursor ?? null)
    const until = Number(time ?? Infinity)
    const since = page.before === null ? 0 : Math.min(page.items[0]?.at ?? until, until)
    const outcomes = fromApprovals(this.approvals.closedIn(facts.conversationId))
    return {
      items: interleave(
        page.items.map((item) => fromAgentItem(item, this.messages)),
        outcomes.filter(({ at }) => at >= since && at < until),
      ),
      before: page.before === null ? null : `${since} ${page.before}`,
    }
  }

  async text(sessionId: string, itemId: string, offset: number): Promise<TextPiece> {
    const { agent } = this.sessions.require(sessionId)
    const sent = this.messages.deliveredAs(itemId)
    return sent ? textPiece(sent.text, offset) : agent.readText(sessionId, itemId, offset)
  }

  itemsChanged(sessionId: string, changed: AgentItem[]): void {
    this.tell(sessionId, (emit) => {
      const items = changed.map((item) => fromAgentItem(item, this.messages))
      emit('timeline.items', { sessionId, items })
    })
  }

  textStreamed(sessionId: string, itemId: string, offset: number, text: string): void {
    this.tell(sessionId, (emit) => emit('timeline.streamed', { sessionId, itemId, offset, text }))
  }

  reset(sessionId: string): void {
    this.tell(sessionId, (emit) => emit('timeline.reset', { sessionId }))
  }

  private tell(sessionId: string, send: Send): void {
    for (const watch of this.watches) {
      if (watch.sessionId !== sessionId) continue
      if (watch.held) watch.held.push(send)
      else send(watch.reader.emit)
    }
  }
}
