import { Refusal, type Delivery } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import * as z from 'zod/mini'
import { logFault } from '../../../log'
import type { AgentHost } from '../agent'
import { parseJson } from './files'
import type { WaitingCall } from './hook-server'
import type { HandOver } from './notes'
import type { Status } from './status'

// The plugin calls again every second while it finds no helper.
const PLUGIN_PATIENCE_MS = 10_000
const RECORD_PATIENCE_MS = 5000
const LONGEST_WAIT_MS = 5 * 60_000

const UNREACHABLE =
  'The plugin in this session takes no messages. Type /reload-plugins on the computer, or use the terminal.'

const reportSchema = z.object({
  last: z.object({ id: z.string(), refusal: z.nullable(z.string()) }),
})

type Message = { id: string; text: string }
type Session = { readonly id: string; readonly status: Status }
type Note = { read(): HandOver | null; write(handOver: HandOver): void }

const ticketFor = ({ messageId, at }: HandOver) => `${at} ${messageId}`

// Claude Code lets no plugin undo a person's Esc.
const STOPPED =
  'Claude Code was stopped with Esc, and takes its next message only from its own prompt. Type it in the terminal.'

function explainRefusal(refusal: string): string {
  if (refusal.includes('session was stopped')) return STOPPED
  return `Claude Code did not take it: ${shorten(refusal, 200).replace(/\.$/, '')}.`
}

/**
 * A session's messages. The plugin takes one, submits it, and calls for the next only once Claude
 * Code has it in a turn. No message goes to the plugin twice, also across helper restarts.
 */
export class Outbox {
  /** Why nothing can be sent now. */
  problem: string | null = null
  handOver: HandOver | null

  private readonly queue: Message[]
  private plugin: WaitingCall | null = null
  private timer: NodeJS.Timeout | undefined

  constructor(
    private readonly host: AgentHost,
    private readonly session: Session,
    private readonly note: Note,
    private readonly onProblemChange: () => void,
  ) {
    const last = note.read()
    const wasHandedOver = ({ id }: Message) => Number(id === last?.messageId)
    this.queue = host
      .unsettled(session.id)
      .messages.toSorted((a, b) => wasHandedOver(b) - wasHandedOver(a) || a.at - b.at)
    this.handOver = this.queue.some(wasHandedOver) ? last : null
    this.proceed()
  }

  send(message: Message): void {
    if (message.text.trimStart().startsWith('/')) {
      throw new Refusal(
        'bad_request',
        'Claude Code would take a message that starts with “/” for a command. Put a word before it.',
      )
    }
    this.queue.push(message)
    this.proceed()
  }

  /** The plugin has finished with whatever it was given, and waits for more. */
  pluginCalled(body: string, call: WaitingCall): void {
    if (this.plugin?.open) this.plugin.release()
    this.plugin = call
    call.replyNullAfter(LONGEST_WAIT_MS)
    call.onHangUp(() => this.plugin === call && this.proceed())
    this.setProblem(null)
    this.cancelTimer()
    if (!this.handOver) return this.proceed()

    const last = parseJson(reportSchema, body)?.last
    if (last?.id !== ticketFor(this.handOver)) {
      this.after(RECORD_PATIENCE_MS, () => this.drop('It was lost on its way to Claude Code.'))
    } else if (last.refusal === null) {
      this.after(RECORD_PATIENCE_MS, () => this.deliverUnrecorded())
    } else {
      this.drop(explainRefusal(last.refusal))
    }
  }

  /** The transcript's latest message from a phone. */
  noteRecord(item: { id: string; at: number }): void {
    if (this.handOver && item.at >= this.handOver.at) {
      this.settle({ status: 'delivered', itemId: item.id })
    }
  }

  stop(): void {
    this.plugin = null
    this.cancelTimer()
  }

  private proceed(): void {
    if (this.handOver) return
    const [next] = this.queue
    if (!this.plugin?.open) return this.after(PLUGIN_PATIENCE_MS, () => this.giveUp())
    if (!next) return

    this.handOver = { messageId: next.id, at: Date.now() }
    try {
      this.note.write(this.handOver)
    } catch (error) {
      logFault('noting a message for Claude Code', error)
      return this.drop('The helper could not write to its folder. The disk may be full.')
    }
    // One that doesn't wait joins the running turn, after the tool calls that are under way.
    const wait = this.session.status.status === 'idle'
    this.plugin.reply({ id: ticketFor(this.handOver), text: next.text, wait })
  }

  private settle(delivery: Exclude<Delivery, { status: 'queued' }>): void {
    const message = this.queue.shift()
    this.handOver = null
    this.cancelTimer()
    if (message) this.host.messageSettled(message.id, delivery)
    this.proceed()
  }

  private drop(reason: string): void {
    this.settle({ status: 'dropped', reason })
  }

  /** Claude Code took the message, but keeps no transcript, or has begun another since. */
  private deliverUnrecorded(): void {
    const [message] = this.queue
    if (!message) return
    const { id, text } = message
    this.settle({ status: 'delivered', itemId: id })
    this.host.itemsChanged(this.session.id, [
      { kind: 'message', author: 'keyboard', id, text, at: this.host.now() },
    ])
  }

  private giveUp(): void {
    this.setProblem(UNREACHABLE)
    for (const { id } of this.queue.splice(0)) {
      this.host.messageSettled(id, { status: 'dropped', reason: UNREACHABLE })
    }
  }

  private setProblem(problem: string | null): void {
    this.problem = problem
    this.onProblemChange()
  }

  private after(delayMs: number, act: () => void): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined
      act()
    }, delayMs).unref()
  }

  private cancelTimer(): void {
    clearTimeout(this.timer)
    this.timer = undefined
  }
}
