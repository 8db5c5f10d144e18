import { setTimeout as delay } from 'node:timers/promises'
import { Refusal } from '@farnod/shared/schema'
import type { AgentHost } from '../agent'
import { Outbox } from './outbox'
import { Prompts } from './prompts/prompts'
import { recoverPrompts } from './prompts/recover'
import { UnseenDialogs } from './prompts/unseen-dialogs'
import type { Connection } from './server/connection'
import { attempt } from './server/errors'
import { describeSession } from './threads/describe-session'
import { Presence } from './threads/presence'
import type { Roster } from './threads/roster'
import { Subscriptions } from './threads/subscriptions'
import { isBusy, isTop, type Thread } from './threads/thread'
import { Threads } from './threads/threads'
import { Reader } from './timeline/reader'
import { Turns } from './turns'
import type { ThreadEvent } from './wire/events'
import type { Status } from './wire/thread'

const LOCATE_WAIT_MS = 8000

/**
 * Follows every thread over one connection. It keeps nothing for the next: a reconnect and a helper
 * restart both start from what the server has loaded and what the host has open.
 */
export class Follower {
  readonly prompts: Prompts
  readonly reader: Reader
  private readonly threads: Threads
  private readonly outbox: Outbox
  private readonly turns: Turns
  private readonly subscriptions: Subscriptions
  private readonly presence: Presence
  private readonly unseen: UnseenDialogs
  /** Null once the threads that were already loaded have been read. */
  private surveying: Promise<unknown>[] | null = []

  constructor(
    private readonly connection: Connection,
    private readonly host: AgentHost,
    private readonly roster: Roster,
  ) {
    const refresh = (thread: Thread) => this.refresh(thread)
    this.threads = new Threads(connection, {
      found: (thread) => this.found(thread),
      event: (thread, event) => {
        this.handle(thread, event)
        refresh(thread)
      },
    })
    this.prompts = new Prompts(connection, host)
    this.outbox = new Outbox(connection, host)
    this.reader = new Reader(connection, this.threads, () => host.now())
    this.turns = new Turns(
      { connection, host, prompts: this.prompts, outbox: this.outbox },
      refresh,
    )
    this.presence = new Presence(connection, this.threads, refresh)
    this.subscriptions = new Subscriptions(connection, {
      lingers: (thread) => thread.leftRunning.size > 0 && roster.has(thread.sessionId),
      joined: (thread, turn, missedTurns) => {
        if (turn) this.turns.joined(thread, turn, missedTurns)
        refresh(thread)
      },
    })
    this.unseen = new UnseenDialogs(connection, this.prompts, this.subscriptions, host)
  }

  async survey(): Promise<void> {
    await this.threads.readLoaded()
    const lookups = Promise.all(this.surveying ?? [])
    this.surveying = null
    const replays = this.threads.all().map((thread) => this.subscriptions.awaitReplay(thread))
    await Promise.allSettled(replays)
    await Promise.race([lookups, delay(LOCATE_WAIT_MS, null, { ref: false })])

    const sessionIds = [...this.roster.ids(), ...this.threads.all().map((one) => one.sessionId)]
    const recoveries = [...new Set(sessionIds)].map((id) => this.recover(id))
    await Promise.all(recoveries.map((work) => attempt('catching up with Codex', work)))
  }

  send(sessionId: string, message: { id: string; text: string }): Promise<void> {
    const thread = this.threads.get(sessionId)
    if (!thread) throw new Refusal('not_found', 'Codex no longer has this session open.')
    return this.outbox.send(thread, message)
  }

  /** Sub-agents work on when their parent is interrupted, so each is stopped too. */
  async stop(sessionId: string): Promise<void> {
    const stops = this.threads.family(sessionId).map(async (thread) => {
      await this.subscriptions.update(thread)
      await this.turns.stop(thread)
    })
    await Promise.all(stops)
  }

  private async recover(sessionId: string): Promise<void> {
    const { connection, host, threads } = this
    const isFollowed = (key: string) => this.prompts.has(key) || this.unseen.has(key)
    await recoverPrompts(sessionId, isFollowed, { connection, host, threads })
    if (!connection.isOpen) return
    const top = threads.get(sessionId)
    if (top) await this.outbox.recover(top)
    if (!top || !this.describe(top)) this.roster.end(sessionId)
    host.conversationReplaced(sessionId)
  }

  private found(thread: Thread): void {
    if (isBusy(thread) && !this.surveying) this.subscriptions.turnBegan(thread)
    if (thread.status !== 'unloaded') {
      const takenAt = this.surveying ? thread.updatedAt : this.host.now()
      const locating = isTop(thread) ? this.presence.locate(thread, takenAt) : Promise.resolve()
      this.surveying?.push(locating, this.turns.countLeftRunning(thread))
    }
    this.refresh(thread)
  }

  private handle(thread: Thread, event: ThreadEvent): void {
    const { method, params } = event
    switch (method) {
      case 'request':
        // A card needs its session, whatever the server has said of the thread so far.
        if (!this.roster.has(thread.sessionId)) this.setStatus(thread, 'waiting')
        this.refresh(thread)
        return this.prompts.opened(thread, event)
      case 'serverRequest/resolved':
        this.prompts.resolved(thread, params.requestId)
        return void attempt("checking an answer's outcome", this.turns.awaitOutcomes(thread))
      case 'thread/started':
        // One that was read just before this said that it was not loaded.
        if (thread.status === 'unloaded') this.setStatus(thread, params.thread.status)
        return
      case 'thread/status/changed':
        return this.setStatus(thread, params.status)
      case 'thread/closed':
        return this.setStatus(thread, 'unloaded')
      case 'thread/goal/cleared':
      case 'thread/goal/updated':
        if (!this.subscriptions.takeEcho(thread)) this.presence.attended(thread, this.host.now())
        return
      case 'thread/name/updated':
        thread.name = params.threadName || null
        return
      case 'thread/settings/updated':
        thread.cwd = params.threadSettings.cwd
        return
      case 'thread/reverted':
        thread.unrecorded.cutOff = []
        return this.host.conversationReplaced(thread.id)
      case 'turn/started':
        return this.turns.started(thread, params.turn)
      case 'turn/completed':
        return this.turns.ended(thread, params.turn)
      case 'item/started':
      case 'item/completed': {
        const phase = method === 'item/started' ? 'started' : 'completed'
        if (params.item) this.turns.item(thread, params.turnId, params.item, phase)
        return
      }
      case 'item/agentMessage/delta':
      case 'item/plan/delta':
        thread.updatedAt = this.host.now()
        return this.turns.text(thread, params)
      case 'item/commandExecution/outputDelta':
        thread.updatedAt = this.host.now()
        return this.turns.output(thread, params)
    }
  }

  private setStatus(thread: Thread, status: Status): void {
    const wasBusy = isBusy(thread)
    const wasUnloaded = thread.status === 'unloaded'
    thread.status = status
    if (status === 'unloaded') {
      thread.turn = null
      thread.leftRunning.clear()
      this.prompts.threadUnloaded(thread)
      this.refresh(thread)
      return this.threads.forgetUnloaded(thread.sessionId)
    }
    thread.updatedAt = this.host.now()
    if (wasUnloaded && isTop(thread)) void this.presence.locate(thread, thread.updatedAt)
    if (wasBusy || !isBusy(thread)) return
    this.subscriptions.turnBegan(thread)
    if (!this.roster.has(thread.sessionId)) this.presence.attended(thread, thread.updatedAt)
  }

  private describe(top: Thread) {
    return describeSession(top, this.threads.family(top.id), this.presence.of(top))
  }

  private refresh(thread: Thread): void {
    const top = this.threads.get(thread.sessionId)
    if (!top || !this.connection.isOpen) return
    const session = this.describe(top)
    if (session) this.roster.show(session)
    else if (top.status === 'unloaded' || this.presence.of(top).state === 'left') {
      this.roster.end(top.id)
      this.presence.expectUnloading(top)
    }
    this.unseen.update(thread)
    const affected = session ? [thread] : this.threads.family(top.id)
    affected.forEach((member) => void this.subscriptions.update(member))
  }
}
