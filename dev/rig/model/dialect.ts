import type { AgentKind } from '@farnod/shared/schema'
import type { Call, ToolResult } from './script'

/** A conversation, as far as a script cares. */
export type Entry =
  | { kind: 'prompt'; text: string }
  | { kind: 'result'; result: ToolResult }
  | { kind: 'reply' }
  | { kind: 'interruption' }

export type Send = (type: string, data?: object) => void

type ReplyWriter = {
  text(pieces: AsyncIterable<string>): Promise<void>
  call(id: string, call: Call): void
  end(): void
}

/** One model API's wire format. */
export type Dialect = {
  agent: AgentKind
  /** A side request asks for a title or a summary, and is no part of a turn. */
  read(body: unknown): { purpose: 'turn' | 'title' | 'side'; entries: Entry[] }
  startReply(id: string, send: Send): ReplyWriter
}
