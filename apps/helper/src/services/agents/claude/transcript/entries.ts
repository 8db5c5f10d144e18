import { stripVTControlCharacters } from 'node:util'
import { shorten } from '@farnod/shared/text'
import type { AgentItem, Closing } from '../../agent'
import { PLUGIN_NAME } from '../places'
import { fingerprint, nameCall, type ToolItem } from '../tools'
import { blocksOf, plainText, type Block, type TranscriptRecord } from './record'
import { verdictOf, wasDeclined } from './verdict'

const MAX_NOTICE_LENGTH = 400

type Stamp = { id: string; at: number }
export type MessageItem = Extract<AgentItem, { kind: 'message' }>

/** What a transcript record means to Farnod. */
export type Entry =
  | { type: 'prompt'; item: MessageItem }
  | { type: 'remark'; item: AgentItem }
  | { type: 'call'; item: ToolItem; callId: string; tool: string; fingerprint: string }
  | { type: 'started'; callId: string; at: number }
  | { type: 'result'; callId: string; at: number; status: ToolItem['status']; verdict: Closing }
  | { type: 'title'; text: string }

function notice(text: string, stamp: Stamp): Entry[] {
  const line = shorten(stripVTControlCharacters(text), MAX_NOTICE_LENGTH)
  return line ? [{ type: 'remark', item: { kind: 'system', text: line, ...stamp } }] : []
}

function inTag(text: string, tag: string): string {
  return text.split(`<${tag}>`, 2)[1]?.split(`</${tag}>`, 1)[0] ?? ''
}

/** Claude Code files its own notes as the user's. Null for words that someone really wrote. */
function describeNote(text: string): string | null {
  if (text.startsWith('[Request interrupted by user')) return 'The turn was interrupted.'
  const tag = text.match(/^<([a-z-]+)>/)?.[1]
  switch (tag) {
    case 'command-name':
    case 'command-message':
      return `Ran ${inTag(text, 'command-name')} ${inTag(text, 'command-args')}`
    case 'bash-input':
      return `Ran in the shell: ${inTag(text, tag)}`
    case 'local-command-stdout':
    case 'local-command-stderr':
      return inTag(text, tag)
    case 'task-notification':
      return inTag(text, 'summary') || 'A background task ended.'
    case 'bash-stdout':
    case 'system-reminder':
      return ''
    default:
      return null
  }
}

function fromUser(text: string, origin: TranscriptRecord['origin'], stamp: Stamp): Entry[] {
  const fromPhone = origin?.kind === 'plugin' && origin.name === PLUGIN_NAME
  const note = fromPhone ? null : describeNote(text)
  if (note !== null) return notice(note, stamp)
  if (origin && origin.kind !== 'human' && !fromPhone) {
    const sender = origin.kind === 'peer' ? 'another session' : (origin.name ?? origin.kind)
    return notice(`From ${sender}: ${text}`, stamp)
  }
  const author = fromPhone ? 'user' : 'keyboard'
  return [{ type: 'prompt', item: { kind: 'message', author, text, ...stamp } }]
}

function fromAssistant(block: Block, record: TranscriptRecord, stamp: Stamp): Entry[] {
  const { text, id: callId, name: tool, input = {} } = block
  const { cwd = '/' } = record
  if (block.type === 'text' && text?.trim()) {
    if (record.isApiErrorMessage) return notice(text, stamp)
    return [{ type: 'remark', item: { kind: 'message', author: 'agent', text, ...stamp } }]
  }
  if (block.type !== 'tool_use' || !callId || !tool) return []
  const item: ToolItem = {
    kind: 'tool',
    status: 'running',
    ...nameCall(tool, input, cwd),
    ...stamp,
  }
  return [{ type: 'call', item, callId, tool, fingerprint: fingerprint(tool, input, cwd) }]
}

function fromResult(block: Block, record: TranscriptRecord, at: number): Entry[] {
  if (!block.tool_use_id) return []
  const status = wasDeclined(record) ? 'declined' : block.is_error ? 'failed' : 'done'
  return [{ type: 'result', callId: block.tool_use_id, at, status, verdict: verdictOf(record) }]
}

/** Items are named `<recordId>:<index of their block>`. */
export function entriesOf(record: TranscriptRecord, recordId: string): Entry[] {
  const at = Date.parse(record.timestamp ?? '') || 0
  const stamp = (index = 0) => ({ id: `${recordId}:${index}`, at })
  const blocks = blocksOf(record)

  switch (record.type) {
    case 'assistant':
      return blocks.flatMap((block, index) => fromAssistant(block, record, stamp(index)))
    case 'user': {
      const results = blocks.flatMap((block) => fromResult(block, record, at))
      const hidden = record.isMeta || record.isCompactSummary || blocks.length === 0
      return results.length > 0 || hidden
        ? results
        : fromUser(plainText(blocks), record.origin, stamp())
    }
    case 'attachment':
      // A message that joins a running turn has no record of its own.
      if (record.attachment?.type !== 'queued_command') return []
      return fromUser(plainText(record.attachment.prompt), record.attachment.origin, stamp())
    case 'system':
      if (record.subtype === 'compact_boundary') {
        return notice('The conversation was compacted.', stamp())
      }
      if (record.subtype !== 'local_command' || !record.content) return []
      return notice(describeNote(record.content) ?? record.content, stamp())
    case 'call-started':
      return record.toolUseId ? [{ type: 'started', callId: record.toolUseId, at }] : []
    case 'ai-title':
      return record.aiTitle ? [{ type: 'title', text: record.aiTitle }] : []
    default:
      return []
  }
}
