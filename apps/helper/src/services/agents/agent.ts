import type {
  AgentKind,
  Answer,
  ApprovalBody,
  ApprovalKind,
  ApprovalOption,
  Capability,
  Delivery,
  Effect,
  Session,
  TextPiece,
  TimelineItem,
} from '@farnod/shared/schema'
import type { Settings } from '../../settings'
import type { Action, Grant } from '../risk/subject'
import type { Pane } from '../tmux/pane'

/** The host shows a session with an open request as waiting, so adapters needn't. */
export type AgentSession = Pick<Session, 'id' | 'turnStartedAt' | 'steering' | 'notice'> & {
  /** The agent's own name for the conversation: `/clear` changes it, and a resume keeps it. */
  conversationId: string
  cwd: string
  title: string | null
  state: 'idle' | 'running'
  pane: Pane | null
  /** For a session that goes on after its program has exited in that pane. */
  leftPaneAt?: number
  send: Capability
  stop: Capability
  startedAt: number
  /** When the agent last did something, by its own record. */
  updatedAt: number
}

export type PromptOption = Omit<ApprovalOption, 'tier'> & { grants: Grant[] }

type PromptExtras = Pick<ApprovalBody, 'agentReason' | 'details' | 'files' | 'questions' | 'notice'>

/** A prompt with no options can be answered only at the keyboard, and shows so. */
export type Prompt = Pick<ApprovalBody, 'title' | 'command' | 'cwd' | 'denyEffect'> &
  Partial<PromptExtras> & {
    /** Names this prompt alone, for ever: the same after a helper restart, and never used again. */
    key: string
    sessionId: string
    kind: ApprovalKind
    actions: Action[]
    options: PromptOption[]
    openedAt: number
    /** Set in place of `files` for an edit that `isTooLargeToDiff`. */
    tooLarge?: boolean
    /** Kept for the adapter, to look the outcome up after a helper restart. */
    memo?: string
  }

/** A later closing of the same prompt corrects or completes the earlier one. */
export type Closing =
  /** With `unknown`, a passed-on answer gets the credit unless the outcome contradicts it. */
  | { by: 'helper' | 'keyboard' | 'unknown'; outcome: Effect | null; at?: number }
  /** Nobody answered: the turn or session ended, or the agent withdrew or denied the prompt. */
  | { by: 'agent'; reason: string; outcome: Effect | null; at?: number }

/** The host adds approvals, and names the phone behind a message from the `user`. */
export type AgentItem =
  | { kind: 'message'; id: string; at: number; author: 'agent' | 'user' | 'keyboard'; text: string }
  | Extract<TimelineItem, { kind: 'tool' | 'system' }>

/** What an adapter reports to. A session is reported before anything that names it. */
export interface AgentHost {
  readonly settings: Settings
  now(): number

  sessionChanged(session: AgentSession): void
  /** Also expires the session's open prompts and drops its queued messages. */
  sessionEnded(sessionId: string): void

  /** A key that is already open becomes answerable again, and a closed one stays closed. */
  promptOpened(prompt: Prompt): void
  /** The prompt is still open, but the helper can't deliver an answer to it. */
  promptOutOfReach(key: string, reason: string): void
  promptClosed(key: string, closing: Closing): void

  /** Report a delivery before its item, whose id no other conversation's item may have. */
  messageSettled(messageId: string, delivery: Exclude<Delivery, { status: 'queued' }>): void

  /** A known id replaces its item, and a new one goes at the end. The host pages long texts. */
  itemsChanged(sessionId: string, items: AgentItem[]): void
  textStreamed(sessionId: string, itemId: string, offset: number, text: string): void
  /** The phones should read the timeline afresh. A new `conversationId` does this by itself. */
  conversationReplaced(sessionId: string): void

  /**
   * What is still open, also from the helper's last run. For each session that it finds, the adapter
   * reopens or closes those prompts and settles or delivers those messages. The host ends the
   * others once `start` has resolved.
   */
  unsettled(sessionId: string): {
    prompts: { key: string; memo: string | null }[]
    /** Closed with no outcome yet. Close each again once the agent's record gives one. */
    unconfirmed: { key: string; memo: string | null }[]
    messages: { id: string; text: string; at: number }[]
  }
}

/** Nothing outside an adapter knows an agent's wire format. A method refuses with a `Refusal`. */
export interface Agent {
  readonly kind: AgentKind
  /** Resolves once the sessions that already run have been reported. A missing agent is no error. */
  start(): Promise<void>
  /** Leaves every prompt to the keyboard, and answers none. */
  close(): Promise<void>
  /** Sentences for `farnod status`, such as a version that is too old. */
  problems(): string[]

  /** Passes on an answer that the host has checked against the prompt's options and questions. */
  answer(key: string, answer: Answer): void
  /** A phone takes over the terminal: show any dialog that the helper is holding back. */
  yieldToKeyboard(sessionId: string): void

  /** Resolves once the message is queued or delivered. Called in order, one at a time a session. */
  send(sessionId: string, message: { id: string; text: string }): Promise<void>
  stopTurn(sessionId: string): Promise<void>

  /** About 50 items, oldest first; the newest when `before` is null. Works for ended sessions too. */
  readPage(
    sessionId: string,
    before: string | null,
  ): Promise<{ items: AgentItem[]; before: string | null }>
  /** A piece of a message, or of a tool call's input and output, of at most TEXT_PIECE_LENGTH. */
  readText(sessionId: string, itemId: string, offset: number): Promise<TextPiece>
  /** An ended session has left the fleet. */
  forget(sessionId: string): void
}
