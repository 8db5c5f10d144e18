import { logFault } from '../../../../log'
import type { Pane } from '../../../tmux/pane'
import type { AgentHost } from '../../agent'
import { parseJson } from '../files'
import type { WaitingCall } from '../hook-server'
import { showsPrompt, type Status } from '../status'
import { fingerprint } from '../tools'
import type { Follower } from '../transcript/follower'
import { subAgentTranscript } from '../transcript/locate'
import { DeskWatch } from './desk-watch'
import { HeldPrompt } from './held-prompt'
import { hidesDialog, judgeByStatus, SILENCE_MS } from './judge'
import { markShown } from './mark-shown'
import { traceSchema, type Trace } from './match-call'
import { OtherDialog } from './other-dialog'
import { Outcomes } from './outcomes'
import { mayBeGuardedRemoval, type PermissionRequest } from './request'

const REVIEW_MS = 100
const CORRECTION_PATIENCE_MS = 60_000

type Ask = {
  /** The hook's process id and the second in which it began, which it keeps when it calls again. */
  hook: { pid: number; since: number }
  request: PermissionRequest
  call: WaitingCall
}

type Session = {
  readonly id: string
  readonly status: Status
  readonly plugin: { pane: Pane | null } | null
  readonly announcedAt: number
  readonly follower: Follower
}

/** A session's prompts. Hooks open them; the transcript, or failing that the status, closes them. */
export class Prompts {
  private readonly byKey = new Map<string, HeldPrompt>()
  private readonly outcomes: Outcomes
  private readonly otherDialog: OtherDialog
  private readonly deskWatch = new DeskWatch(() =>
    this.yieldToKeyboard('The prompt was given back to the computer.'),
  )
  private timer: NodeJS.Timeout | undefined
  private lastNews = 0
  private lastDialog = 0
  private wasWaiting = false
  private stopped = false

  constructor(
    private readonly host: AgentHost,
    private readonly session: Session,
  ) {
    this.outcomes = new Outcomes(
      () => session.follower,
      () => this.review(),
    )
    this.otherDialog = new OtherDialog(host, session.id)
    const { prompts, unconfirmed } = host.unsettled(session.id)
    for (const { key, memo } of unconfirmed) {
      const trace = parseJson(traceSchema, memo)
      if (trace) this.track(key, trace).closed = true
    }
    for (const { key, memo } of prompts) {
      const trace = parseJson(traceSchema, memo)
      if (trace) this.track(key, trace)
      else this.otherDialog.restore({ key, memo })
    }
  }

  get oldestAt(): number {
    return Math.min(...this.all().map(({ trace }) => trace.openedAt))
  }

  find(key: string): HeldPrompt | undefined {
    return this.byKey.get(key)
  }

  async ask({ hook, request, call }: Ask): Promise<void> {
    const { tool_name: tool, tool_input, transcript_path, agent_id } = request
    const key = `${this.session.id} ${hook.pid} ${hook.since}`
    const now = Date.now()
    const prompt =
      this.byKey.get(key) ??
      this.track(key, {
        version: 1,
        tool,
        fingerprint: fingerprint(tool, tool_input, request.cwd),
        openedAt: Math.min(now, hook.since * 1000 + 999),
        subAgentTranscript: agent_id ? subAgentTranscript(transcript_path, agent_id) : null,
      })
    call.keepAlive()
    if (prompt.trace.openedAt < now) {
      // A hook that waited for the helper doesn't know whether the keyboard said yes meanwhile.
      await this.outcomes.followerFor(prompt.trace).catchUp()
      this.review()
    }
    if (prompt.closed || this.stopped) return call.release()

    try {
      prompt.hold(call, request, mayBeGuardedRemoval(request) && !showsPrompt(this.session.status))
    } catch (error) {
      // The card for any other dialog then takes its place.
      prompt.close({ by: 'agent', reason: 'The helper failed to show it.', outcome: null })
      this.noteNews()
      throw error
    }
    call.onHangUp(() => {
      prompt.noteHangUp(call)
      this.noteNews()
    })
    this.noteNews()
  }

  yieldToKeyboard(reason: string): void {
    for (const prompt of this.open().filter(hidesDialog)) prompt.yieldToKeyboard(reason)
    this.noteNews()
  }

  /** Reviews now, and then for as long as the lack of further news could mean something. */
  noteNews(): void {
    this.lastNews = performance.now()
    this.review()
  }

  review(): void {
    if (this.stopped) return
    const before = this.open().length
    try {
      this.settle()
      if (this.open().length !== before) this.lastNews = performance.now()
      const covered = this.open().some(({ shown }) => shown)
      this.otherDialog.review(this.session, { covered, quiet: this.quiet })
      this.guardDesk()
    } catch (error) {
      logFault('following a Claude Code prompt', error)
    }
    clearTimeout(this.timer)
    const watchful = this.byKey.size > 0 || this.session.status.status === 'waiting'
    if (watchful && this.quiet < SILENCE_MS + REVIEW_MS) {
      // After a stall, file events that are already due go first.
      this.timer = setTimeout(() => setImmediate(() => this.review()), REVIEW_MS)
    }
  }

  stop(): void {
    this.stopped = true
    clearTimeout(this.timer)
    this.deskWatch.stop()
    this.outcomes.keepOnly([])
  }

  /** The process is gone, and would leave its hooks waiting for ever. */
  end(): void {
    this.stop()
    const reason = 'The session ended.'
    for (const prompt of this.open()) prompt.close({ by: 'agent', reason, outcome: null })
  }

  private get quiet(): number {
    return performance.now() - this.lastNews
  }

  private all(): HeldPrompt[] {
    return [...this.byKey.values()]
  }

  private open(): HeldPrompt[] {
    return this.all().filter(({ closed }) => !closed)
  }

  private track(key: string, trace: Trace): HeldPrompt {
    const prompt = new HeldPrompt(this.host, this.session.id, key, trace)
    this.byKey.set(key, prompt)
    return prompt
  }

  private settle(): void {
    const { status } = this.session.status
    if (this.wasWaiting) this.lastDialog = performance.now()
    this.wasWaiting = status === 'waiting'

    for (const { key } of this.outcomes.settle(this.all())) this.byKey.delete(key)
    markShown(this.open(), this.session.status, this.quiet)
    const desk = { status, sinceDialog: performance.now() - this.lastDialog }
    for (const prompt of this.all()) {
      prompt.reportHangUp()
      const closing = prompt.closed ? null : judgeByStatus(prompt, desk)
      if (closing) prompt.close(closing)
      else if (prompt.closed && status === 'idle' && prompt.phaseAge >= CORRECTION_PATIENCE_MS) {
        this.byKey.delete(prompt.key)
      }
    }
    this.outcomes.keepOnly(this.all())
  }

  private guardDesk(): void {
    const pane = this.session.plugin?.pane
    if (!this.open().some(hidesDialog)) this.deskWatch.stop()
    else if (pane) this.deskWatch.start(pane)
    else this.yieldToKeyboard('Outside tmux, Claude Code shows this prompt only at the computer.')
  }
}
