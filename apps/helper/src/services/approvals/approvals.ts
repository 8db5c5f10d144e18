import { EventEmitter } from 'node:events'
import { isDeepStrictEqual } from 'node:util'
import {
  Refusal,
  type Answer,
  type Approval,
  type ApprovalBody,
  type ApprovalState,
  type PhoneRef,
} from '@farnod/shared/schema'
import { digest } from '../../digest'
import type { Settings } from '../../settings'
import type { Journal } from '../../storage/journal'
import type { Closing, Prompt } from '../agents/agent'
import { placeFor } from '../sessions/place'
import type { Sessions } from '../sessions/sessions'
import type { Pane } from '../tmux/pane'
import { checkAnswer } from './check-answer'
import { fitPrompt } from './fit-prompt'
import { advance, PENDING, type Step } from './progress'
import { ratePrompt } from './rate-prompt'
import { isOpen, toApproval, type Request } from './request-journal'

const MAX_INLINE_BODY_LENGTH = 12_000
// Shorter than the app's own wait, so that the phone hears the reason.
const TAKE_UP_MS = 8000
const KEYS_CREDIT_MS = 2000

const outOfReach = (reason: string): Step => ({ type: 'outOfReach', reason })
const KEYBOARD_ONLY = outOfReach("A card can't answer this. Use the terminal or the keyboard.")
const RESTARTED = outOfReach('The helper restarted, and the prompt is with the keyboard.')
const NOT_TAKEN = outOfReach('The agent has not confirmed the answer that it was given.')

/** Every request, from its prompt to its outcome. `answer` is the only way to an agent's prompt. */
export class Approvals extends EventEmitter<{ opened: [Request]; changed: [Request] }> {
  /** Apart from the journal, since every key in a terminal looks through them. */
  private readonly openById = new Map<string, Request>()
  private readonly largeBodies = new Map<string, ApprovalBody>()
  private readonly acknowledgers = new Map<string, (state: ApprovalState) => void>()
  private readonly lastKeys = new Map<string, { phone: PhoneRef; at: number }>()

  constructor(
    private readonly journal: Journal<Request>,
    private readonly sessions: Sessions,
    private readonly settings: Settings,
    private readonly now: () => number,
  ) {
    super()
    for (const request of journal.list().filter(isOpen)) this.openById.set(request.id, request)
    for (const { id } of this.openRequests()) this.apply(id, RESTARTED)
  }

  openRequests(sessionId?: string): Request[] {
    const open = [...this.openById.values()]
    return sessionId ? open.filter(({ asked }) => asked.sessionId === sessionId) : open
  }

  /** Closed, with the agent's record still to come. */
  unconfirmedIn(sessionId: string): Request[] {
    return this.journal
      .list()
      .filter(({ asked, progress }) => asked.sessionId === sessionId && !progress.confirmed)
      .filter((request) => !isOpen(request))
  }

  closedIn(conversationId: string): Approval[] {
    return this.journal
      .list()
      .filter((request) => request.conversationId === conversationId && !isOpen(request))
      .map(toApproval)
  }

  stateOf(id: string): ApprovalState | undefined {
    return this.journal.get(id)?.progress.state
  }

  bodyOf(id: string): ApprovalBody {
    const body = this.journal.get(id)?.asked.body ?? this.largeBodies.get(id)
    if (!body) throw new Refusal('not_found', 'The helper no longer has the text of this request.')
    return body
  }

  open(reported: Prompt): void {
    const prompt = fitPrompt(reported)
    const { key, sessionId, kind, openedAt } = prompt
    const known = this.findByKey(key)
    if (known && !isOpen(known)) return
    const id = this.idFor(prompt)
    if (known && known.id !== id) {
      this.close(key, { by: 'agent', reason: 'The request changed.', outcome: null })
    }

    const { facts, worktree } = this.sessions.require(sessionId)
    const place = placeFor(prompt.cwd || facts.cwd, this.settings, worktree ?? facts.cwd)
    const { tier, summary, body } = ratePrompt(prompt, place)
    const inline = JSON.stringify(body).length <= MAX_INLINE_BODY_LENGTH
    if (!inline) this.largeBodies.set(id, body)

    const reach: Step = body.options.length > 0 ? { type: 'inReach' } : KEYBOARD_ONLY
    const same = this.journal.get(id)
    if (same) {
      if (prompt.memo && prompt.memo !== same.memo) this.save({ ...same, memo: prompt.memo })
      return this.apply(id, reach)
    }
    const request: Request = {
      id,
      key,
      memo: prompt.memo ?? null,
      conversationId: facts.conversationId,
      asked: { sessionId, kind, tier, summary, openedAt, body: inline ? body : null },
      progress: advance(PENDING, reach),
    }
    this.save(request)
    this.emit('opened', request)
  }

  markOutOfReach(key: string, reason: string): void {
    const request = this.findByKey(key)
    if (request) this.apply(request.id, outOfReach(reason))
  }

  close(key: string, closing: Closing): void {
    const request = this.findByKey(key)
    if (!request) return
    const at = closing.at ?? this.now()
    const keys = this.lastKeys.get(request.id)
    const typist = keys && at - keys.at < KEYS_CREDIT_MS ? keys.phone : null
    this.lastKeys.delete(request.id)
    this.largeBodies.delete(request.id)
    this.apply(request.id, { type: 'closed', closing, at, typist })
  }

  notePhoneKeys(pane: Pane, phone: PhoneRef): void {
    for (const { id, asked } of this.openById.values()) {
      if (!isDeepStrictEqual(this.sessions.find(asked.sessionId)?.facts.pane, pane)) continue
      this.lastKeys.set(id, { phone, at: this.now() })
    }
  }

  /** Resolves once the prompt has closed, or can no longer be reached. */
  async answer(given: Answer, phone: PhoneRef): Promise<ApprovalState> {
    const request = this.journal.get(given.id)
    if (request?.progress.state.status !== 'pending') throw refusalFor(request?.progress.state)
    const { id, key, asked } = request
    const { option, answer } = checkAnswer(this.bodyOf(id), given)
    const { agent } = this.sessions.require(asked.sessionId)

    // Journalled first, so that a crash in between can't credit the keyboard with this answer.
    this.apply(id, {
      type: 'passed',
      answer: { phone, optionId: option.id, effect: option.effect },
    })
    const acknowledged = new Promise<ApprovalState>((done) => this.acknowledgers.set(id, done))
    try {
      agent.answer(key, answer)
    } catch (error) {
      this.apply(id, error instanceof Refusal ? { type: 'refused' } : NOT_TAKEN)
      throw error
    }
    const timer = setTimeout(() => this.apply(id, NOT_TAKEN), TAKE_UP_MS).unref()
    return acknowledged.finally(() => clearTimeout(timer))
  }

  /** Whatever an answer means is part of the id, so it can't change under a gesture. */
  private idFor({ key, command, cwd, options }: Prompt): string {
    let id = digest(key, command, cwd, JSON.stringify(options))
    // A prompt that changes back to an earlier form needs a new card, since that one has closed.
    for (let used = this.journal.get(id); used && !isOpen(used); used = this.journal.get(id)) {
      id = digest(id)
    }
    return id
  }

  private save(request: Request): void {
    this.journal.save(request)
    if (isOpen(request)) this.openById.set(request.id, request)
    else this.openById.delete(request.id)
  }

  private findByKey(key: string): Request | undefined {
    return this.journal.list().findLast((request) => request.key === key)
  }

  private apply(id: string, step: Step): void {
    const before = this.journal.get(id)
    if (!before) return
    const request = { ...before, progress: advance(before.progress, step) }
    const { state } = request.progress
    if (!isDeepStrictEqual(request.progress, before.progress)) this.save(request)
    if (isDeepStrictEqual(state, before.progress.state)) return
    this.emit('changed', request)
    this.acknowledgers.get(id)?.(state)
    this.acknowledgers.delete(id)
  }
}

function refusalFor(state: ApprovalState | undefined): Refusal {
  switch (state?.status) {
    case undefined:
      return new Refusal('not_found', 'The helper does not know this request.')
    case 'answering':
      return new Refusal('closed', 'An answer to this request is already on its way.')
    case 'fallback_keyboard':
      return new Refusal('unavailable', state.reason)
    default:
      return new Refusal('closed', 'This request was already closed. Your answer changed nothing.')
  }
}
