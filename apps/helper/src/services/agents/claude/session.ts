import { existsSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'
import type { Pane } from '../../tmux/pane'
import type { AgentHost, AgentItem, AgentSession } from '../agent'
import { announcedAt, handOverNote, readAnnouncement } from './notes'
import { Outbox } from './outbox'
import type { Places } from './places'
import { runsOutside } from './process'
import { Prompts } from './prompts/prompts'
import { showsMenu, type Status } from './status'
import { Conversation } from './transcript/conversation'
import type { Follower } from './transcript/follower'
import { locateTranscript } from './transcript/locate'
import { versionProblem } from './version'

const PLUGIN_LOAD_MS = 4000
const TRANSCRIPT_DUE_MS = 10_000

const NO_PLUGIN =
  'This session runs without the Farnod plugin, so the phone can’t answer or message it. Type /reload-plugins in it on the computer.'
export const NO_STOP =
  'To stop Claude Code, take over the terminal and press Esc. Type the next message there too.'

/** Named after its process, since /clear and /resume change the conversation's id. */
export const sessionIdOf = ({ pid, startedAt }: Status) => `claude-${pid}-${startedAt}`

export class ClaudeSession {
  readonly id: string
  readonly prompts: Prompts
  readonly outbox: Outbox
  plugin: { pane: Pane | null } | null = null

  private conversation: Conversation
  private turnStartedAt: number | null = null
  private wasEverIdle = false
  private reported: AgentSession | null = null
  private stopped = false

  constructor(
    private readonly host: AgentHost,
    private readonly places: Places,
    public status: Status,
  ) {
    this.id = sessionIdOf(status)
    this.prompts = new Prompts(host, this)
    this.outbox = new Outbox(host, this, handOverNote(places, status.pid), () => this.report())
    this.conversation = this.follow(locateTranscript(places, status))
    this.update(status)
  }

  get follower(): Follower {
    return this.conversation.follower
  }

  get ready(): Promise<void> {
    return this.conversation.ready
  }

  get announcedAt(): number {
    return announcedAt(this.places, this.status.pid)
  }

  /** Whether a transcript may just have begun somewhere other than where it was expected. */
  get isAstray(): boolean {
    const active = Date.now() - this.status.statusUpdatedAt < TRANSCRIPT_DUE_MS
    return active && !existsSync(this.follower.file.path)
  }

  update(status: Status): void {
    const before = this.status
    const changed = !this.reported || !isDeepStrictEqual(before, status)
    this.status = status
    if (!this.plugin) void this.meetPlugin()

    this.wasEverIdle ||= status.status === 'idle'
    if (status.status === 'idle') this.turnStartedAt = null
    else if (!showsMenu(status)) this.turnStartedAt ??= status.statusUpdatedAt

    if (status.sessionId !== before.sessionId) this.relocate()
    else if (this.isAstray && this.relocate()) this.host.conversationReplaced(this.id)

    this.report()
    if (changed) this.prompts.noteNews()
  }

  /** Leaves the session as it is, for the helper's next run. */
  stop(): void {
    this.stopped = true
    this.prompts.stop()
    this.outbox.stop()
    this.follower.stop()
  }

  async end(): Promise<void> {
    await this.follower.catchUp()
    this.stop()
    this.prompts.end()
    const abandoned = this.follower.calls.abandon(Infinity)
    if (abandoned.length > 0) this.host.itemsChanged(this.id, abandoned)
    this.host.sessionEnded(this.id)
  }

  private async meetPlugin(): Promise<void> {
    this.plugin = readAnnouncement(this.places, this.status)
    if (!this.plugin?.pane || !(await runsOutside(this.plugin.pane, this.status.pid))) return
    this.plugin = { pane: null }
    this.report()
    this.prompts.review()
  }

  private relocate(): boolean {
    const path = locateTranscript(this.places, this.status)
    if (path === this.follower.file.path) return false
    this.follower.stop()
    this.conversation = this.follow(path)
    return true
  }

  private follow(path: string): Conversation {
    const since = Math.min(this.prompts.oldestAt, this.outbox.handOver?.at ?? Infinity)
    return new Conversation(
      { path, since, processStartedAt: this.status.startedAt },
      {
        onChange: (items) => this.takeRecords(items),
        onRewritten: () => this.host.conversationReplaced(this.id),
      },
    )
  }

  private takeRecords(items: AgentItem[]): void {
    if (this.stopped) return
    const { lastFromPhone } = this.conversation
    if (lastFromPhone) this.outbox.noteRecord(lastFromPhone)
    if (items.length > 0) this.host.itemsChanged(this.id, items)
    this.prompts.review()
    this.report()
  }

  private report(): void {
    const facts = this.describe()
    if (this.stopped || isDeepStrictEqual(facts, this.reported)) return
    this.reported = facts
    this.host.sessionChanged(facts)
  }

  private describe(): AgentSession {
    const { status, conversation, turnStartedAt } = this
    const lacksPlugin = !this.plugin && Date.now() - status.startedAt > PLUGIN_LOAD_MS
    const notice = versionProblem(status.version) ?? (lacksPlugin ? NO_PLUGIN : null)
    const sendProblem = notice ?? this.outbox.problem
    // A helper that starts mid-turn never saw the turn begin, but its prompt is on record.
    const promptAt = this.wasEverIdle ? 0 : conversation.lastPromptAt
    return {
      id: this.id,
      conversationId: status.sessionId,
      cwd: status.cwd,
      title: (status.nameSource !== 'derived' && status.name) || conversation.title,
      state: turnStartedAt === null ? 'idle' : 'running',
      turnStartedAt: turnStartedAt && (promptAt || turnStartedAt),
      steering: 'queue',
      notice,
      pane: this.plugin?.pane ?? null,
      send: sendProblem ? { on: false, reason: sendProblem } : { on: true },
      stop: { on: false, reason: NO_STOP },
      startedAt: status.startedAt,
      updatedAt: Math.max(status.startedAt, status.statusUpdatedAt, conversation.lastActivityAt),
    }
  }
}
