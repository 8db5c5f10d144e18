import { Refusal, type Answer } from '@farnod/shared/schema'
import type { AgentHost, Closing } from '../../agent'
import type { WaitingCall } from '../hook-server'
import type { Call } from '../transcript/calls'
import { cardFor, type Card } from './card'
import { RECORD_LAG_MS, type Phase, type Standing } from './judge'
import type { Trace } from './match-call'
import type { PermissionRequest } from './request'

export const OUT_OF_REACH = 'The helper can no longer pass an answer to this prompt.'

type Hook = { call: WaitingCall; request: PermissionRequest; card: Card }

/** One permission request, from its hook's arrival until the transcript has said who answered. */
export class HeldPrompt implements Standing {
  phase: Phase = 'cut'
  guarded = false
  shown = false
  closed = false
  /** Set once the transcript has decided on it. */
  toolCall: Call | undefined

  private hook: Hook | null = null
  private phaseStart = performance.now()

  constructor(
    private readonly host: AgentHost,
    private readonly sessionId: string,
    readonly key: string,
    readonly trace: Trace,
  ) {}

  get fromSubAgent(): boolean {
    return this.trace.subAgentTranscript !== null
  }

  get phaseAge(): number {
    return performance.now() - this.phaseStart
  }

  /** Shows the card, or makes it answerable again. */
  hold(call: WaitingCall, request: PermissionRequest, guarded: boolean): void {
    const { key, sessionId, trace } = this
    const card = cardFor(request, { guarded })
    const memo = JSON.stringify(trace)
    this.host.promptOpened({ ...card.content, key, sessionId, openedAt: trace.openedAt, memo })
    if (this.hook?.call !== call) this.release()
    this.hook = { call, request, card }
    this.guarded = guarded
    this.enter('held')
  }

  noteDialog(): void {
    this.shown = true
    // A dialog that outlasts the loss of its hook was not withdrawn with it.
    if (this.phase === 'cut' && !this.hook) this.phase = 'yielded'
    // A dialog beside a waiting hook shows that this removal is an ordinary request after all.
    if (this.guarded && this.hook?.call.open) this.hold(this.hook.call, this.hook.request, false)
  }

  answer(answer: Answer): void {
    if (!this.hook?.call.open) throw new Refusal('unavailable', OUT_OF_REACH)
    const reply = this.hook.card.replyFor(answer)
    if (!reply) throw new Refusal('not_offered', 'Claude Code did not offer that choice.')
    this.hook.call.reply(reply)
    this.hook = null
    this.enter('answered')
  }

  yieldToKeyboard(reason: string): void {
    this.release()
    this.enter('yielded')
    this.host.promptOutOfReach(this.key, reason)
  }

  noteHangUp(call: WaitingCall): void {
    if (this.hook?.call === call) this.enter('cut')
  }

  /** Waits a moment after a hang-up, which most often means a No whose record is on its way. */
  reportHangUp(): void {
    if (this.phase !== 'cut' || !this.hook || this.phaseAge < RECORD_LAG_MS) return
    this.host.promptOutOfReach(this.key, OUT_OF_REACH)
    this.hook = null
  }

  close(closing: Closing): void {
    // After a Yes at the keyboard, nothing else would ever end the hook.
    this.release()
    this.closed = true
    this.phaseStart = performance.now()
    this.host.promptClosed(this.key, closing)
  }

  private release(): void {
    if (this.hook?.call.open) this.hook.call.release()
    this.hook = null
  }

  private enter(phase: Phase): void {
    this.phase = phase
    this.phaseStart = performance.now()
  }
}
