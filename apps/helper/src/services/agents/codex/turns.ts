import { setTimeout as delay } from 'node:timers/promises'
import type { AgentHost } from '../agent'
import type { Outbox } from './outbox'
import type { Prompts } from './prompts/prompts'
import type { Connection } from './server/connection'
import { attempt, ServerError } from './server/errors'
import { isBusy, isTop, type Thread } from './threads/thread'
import {
  entryId,
  lastingId,
  toAgentItems,
  turnEndEntry,
  wholeText,
  type Entry,
} from './timeline/entry'
import type { Item } from './wire/item'
import { timeInId, type Turn } from './wire/thread'

type Parts = { connection: Connection; host: AgentHost; prompts: Prompts; outbox: Outbox }
type Delta = { turnId: string; itemId: string; delta: string }

const COMMAND_CHECK_DELAYS_MS = [250, 500, 1500, 5000]
// Older versions number a running turn's items afresh when they list it.
const MAKESHIFT_ID = /^item-\d+$/

function isRunning(item: Item, turn: Turn): boolean {
  if ('status' in item) return item.status === 'inProgress'
  return turn.status === 'inProgress' && !item.completedAtMs
}

const isCommand = (item: Item) => item.type === 'commandExecution'

/** The course of a turn: what each of its items means for the timeline, prompts and messages. */
export class Turns {
  constructor(
    private readonly parts: Parts,
    private readonly onChange: (thread: Thread) => void,
  ) {}

  /** Takes over what happened before the helper subscribed. */
  joined(thread: Thread, turn: Turn, missedTurns: number): void {
    if (turn.id === thread.lastEndedTurnId) return
    if (turn.status !== 'inProgress' && missedTurns === 0 && thread.turn?.id !== turn.id) return
    this.started(thread, turn)
    const items = turn.items.filter((item) => item !== null)
    const entries = items
      .filter((item) => !MAKESHIFT_ID.test(lastingId(item)))
      .map((item) =>
        this.note(thread, turn.id, item, isRunning(item, turn) ? 'started' : 'completed'),
      )

    const isWhole = missedTurns === 1 && entries.length === items.length
    if (isWhole) this.publish(thread, entries)
    else void attempt('catching up with Codex', this.reload(thread, turn))
    if (turn.status !== 'inProgress') this.ended(thread, turn)
  }

  started(thread: Thread, { id, startedAt }: Turn): void {
    const at = timeInId(id) ?? startedAt ?? this.parts.host.now()
    thread.turn = { id, startedAt: at, hasItems: false }
  }

  item(thread: Thread, turnId: string, item: Item, phase: 'started' | 'completed'): void {
    this.publish(thread, [this.note(thread, turnId, item, phase)])
  }

  text(thread: Thread, { turnId, itemId, delta }: Delta): void {
    const added = thread.unrecorded.addText(entryId(turnId, itemId), delta)
    if (!added || !isTop(thread)) return
    if (added.offset === 0) this.publish(thread, [added.entry])
    else this.parts.host.textStreamed(thread.id, added.entry.id, added.offset, delta)
  }

  output(thread: Thread, { turnId, itemId, delta }: Delta): void {
    thread.unrecorded.addOutput(entryId(turnId, itemId), delta)
    this.parts.prompts.itemRuns(thread, itemId)
  }

  ended(thread: Thread, turn: Turn): void {
    const { host, prompts, outbox } = this.parts
    const { unrecorded } = thread
    thread.lastEndedTurnId = turn.id
    prompts.turnEnded(thread, turn)
    // The next turn may have begun already.
    if ((thread.turn?.id ?? turn.id) === turn.id) {
      thread.turn = null
      this.abandon(thread, (item) => !isCommand(item))
      unrecorded.running.forEach(({ item }) => thread.leftRunning.add(item.id))
    }
    this.publish(thread, turnEndEntry(turn.id, turn, unrecorded.place(host.now())))

    const settling = outbox.review(thread, (id) => id === turn.id)
    void attempt('settling messages to Codex', settling)
    if (thread.leftRunning.size > 0) void this.countLeftRunning(thread)
  }

  async stop(thread: Thread): Promise<void> {
    const { connection, prompts } = this.parts
    const turnId = thread.turn?.id
    if (!turnId) return
    const takeBack = prompts.stopping(thread)
    try {
      await connection.call('turn/interrupt', { threadId: thread.id, turnId })
    } catch (error) {
      takeBack()
      const endedAnyway = thread.turn?.id !== turnId || !isBusy(thread)
      if (!(error instanceof ServerError && endedAnyway)) throw error
    }
  }

  /** Neither an interrupt nor a turn's end stops a command. */
  countLeftRunning(thread: Thread): Promise<void> {
    const suspects = new Set(thread.leftRunning)
    const counting = this.runningCommands(thread).then((alive) => {
      const current = thread.unrecorded.running.map(({ item }) => item.id)
      thread.leftRunning = new Set(alive.filter((id) => suspects.has(id) || !current.includes(id)))
      this.abandon(thread, ({ id }) => suspects.has(id) && !alive.includes(id))
      this.onChange(thread)
    })
    return attempt("listing Codex's commands", counting)
  }

  /** A silent command shows no sign of having been allowed until it ends, so the helper looks. */
  async awaitOutcomes(thread: Thread): Promise<void> {
    for (const wait of COMMAND_CHECK_DELAYS_MS) {
      await delay(wait, null, { ref: false })
      if (!this.parts.prompts.awaitsOutcomeIn(thread)) return
      await this.runningCommands(thread)
    }
  }

  private async runningCommands(thread: Thread): Promise<string[]> {
    const { connection, prompts } = this.parts
    const query = { threadId: thread.id }
    const { data } = await connection.call('thread/backgroundTerminals/list', query)
    const itemIds = data.map(({ itemId }) => itemId)
    itemIds.forEach((itemId) => prompts.itemRuns(thread, itemId))
    return itemIds
  }

  private note(thread: Thread, turnId: string, item: Item, phase: 'started' | 'completed'): Entry {
    const { host, prompts, outbox } = this.parts
    const entry = thread.unrecorded.note(turnId, item, phase, host.now())
    thread.updatedAt = Math.max(thread.updatedAt, item.completedAtMs ?? entry.at)
    if (thread.turn?.id === turnId) thread.turn.hasItems = true
    if (item.type === 'userMessage') thread.firstMessage ??= wholeText(item)
    outbox.arrived(entry)
    if (phase === 'completed') {
      thread.leftRunning.delete(item.id)
      prompts.itemEnded(thread, item)
    } else prompts.itemStarted(thread)
    return entry
  }

  private abandon(thread: Thread, isOver: (item: Item) => boolean): void {
    const entries = thread.unrecorded.abandon(isOver)
    // A command's own end may still be on its way, and says more.
    for (const { item } of entries) if (!isCommand(item)) this.parts.prompts.itemEnded(thread, item)
    this.publish(thread, entries)
  }

  private async reload(thread: Thread, latest: Turn): Promise<void> {
    // Turn ids rise with time.
    await this.parts.outbox.review(thread, (id) => id < latest.id)
    if (isTop(thread)) this.parts.host.conversationReplaced(thread.id)
  }

  private publish(thread: Thread, entries: Entry[]): void {
    const items = isTop(thread) ? toAgentItems(entries, thread.cwd) : []
    if (items.length > 0) this.parts.host.itemsChanged(thread.id, items)
  }
}
