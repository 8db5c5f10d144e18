import { basename } from 'node:path'
import { shorten } from '@farnod/shared/text'
import { digest } from '../../../../digest'
import type { AgentItem } from '../../agent'
import { MAX_CALL_LENGTH } from '../../limits'
import { shortPath } from '../../short-path'
import { unwrapShell } from '../shell-words'
import { messageIdOf } from '../wire/client-id'
import type { Item } from '../wire/item'
import type { Turn } from '../wire/thread'

type TurnEnd = { type: 'turnEnd'; text: string }

/** One thing in a conversation, with the same id whether it is seen live or read from history. */
export type Entry<Content = Item | TurnEnd> = { id: string; at: number; item: Content }

type Tool = Extract<AgentItem, { kind: 'tool' }>

const MAX_ERROR_LENGTH = 1000
const STATUSES = {
  inProgress: 'running',
  completed: 'done',
  failed: 'failed',
  declined: 'declined',
} as const

/** An item's own id comes from the model, and may repeat in another turn. */
export const entryId = (turnId: string, itemId: string) => `${turnId}/${itemId}`

export const SENT_PREFIX = 'sent-'

/** Older versions and their threads renumber messages, but keep the id that the sender gave. */
export function lastingId(item: Item): string {
  return item.type === 'userMessage' && item.clientId
    ? SENT_PREFIX + digest(item.clientId)
    : item.id
}

export function splitEntryId(id: string): { turnId: string; itemId: string } {
  const [turnId = '', ...rest] = id.split('/')
  return { turnId, itemId: rest.join('/') }
}

export const turnEndId = (turnId: string) => entryId(turnId, '')

/** Only a turn that was cut short leaves a mark. */
export function turnEndEntry(
  turnId: string,
  { status, error }: Pick<Turn, 'status' | 'error'>,
  at: number,
): Entry[] {
  if (status !== 'interrupted' && status !== 'failed') return []
  const what = status === 'failed' ? 'The turn failed' : 'The turn was interrupted'
  const text = error ? `${what}: ${shorten(error.message, MAX_ERROR_LENGTH)}` : `${what}.`
  return [{ id: turnEndId(turnId), at, item: { type: 'turnEnd', text } }]
}

export function toolStatus(item: Item): Tool['status'] {
  // Codex records a tool call that the user refused as a failure.
  const refusal = /^user (cancelled|rejected) MCP tool call/
  if (item.type === 'mcpToolCall' && refusal.test(item.error?.message ?? '')) return 'declined'
  return 'status' in item ? STATUSES[item.status] : 'done'
}

const paragraphs = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join('\n\n')
const json = (value: unknown) => JSON.stringify(value, null, 2)

/** All of a message, or a tool call's input and output. */
export function wholeText(item: Entry['item']): string {
  switch (item.type) {
    case 'userMessage':
      return item.content.map(({ type, text }) => text ?? `[${type}]`).join('\n')
    case 'agentMessage': {
      const questions = (item.questions ?? [])
        .filter(({ title }) => !item.text.includes(title))
        .map(({ title, options }) => [title, ...(options ?? [])].join('\n- '))
      return paragraphs(item.text, ...questions)
    }
    case 'plan':
    case 'turnEnd':
      return item.text
    case 'commandExecution': {
      const failure = item.exitCode ? `Exit code ${item.exitCode}` : null
      return paragraphs(unwrapShell(item.command).script, item.aggregatedOutput, failure)
    }
    case 'fileChange':
      return paragraphs(...item.changes.map(({ path, diff }) => `${path}\n${diff}`))
    case 'mcpToolCall': {
      const output = item.result?.content.map(({ text }) => text) ?? [item.error?.message]
      return paragraphs(`${item.server}.${item.tool} ${json(item.arguments)}`, ...output)
    }
    case 'dynamicToolCall':
      return `${item.tool} ${json(item.arguments)}`
    case 'collabAgentToolCall':
      return paragraphs(`Sub-agent: ${item.tool}`, item.prompt)
    case 'subAgentActivity':
      return `Sub-agent ${basename(item.agentPath)} ${item.kind}.`
    case 'webSearch':
      return item.query
    case 'imageView':
      return item.path
    case 'imageGeneration':
      return 'Generate an image'
    case 'enteredReviewMode':
      return 'A review began.'
    case 'exitedReviewMode':
      return 'The review ended.'
    case 'contextCompaction':
      return 'The conversation was compacted.'
  }
}

function commandAction(parts: { type: string }[]): Tool['action'] {
  if (parts.length === 0 || parts.some(({ type }) => type === 'unknown')) return 'run'
  return parts.every(({ type }) => type === 'read') ? 'read' : 'search'
}

function headline(item: Item, cwd: string | undefined): [Tool['action'], string] {
  switch (item.type) {
    case 'commandExecution':
      return [commandAction(item.commandActions), unwrapShell(item.command).script]
    case 'fileChange':
      return ['edit', item.changes.map(({ path }) => shortPath(path, cwd)).join(', ')]
    case 'mcpToolCall':
      return ['other', `${item.server}.${item.tool}`]
    case 'webSearch':
      return ['search', item.query]
    case 'imageView':
      return ['read', item.path]
    default:
      return ['other', wholeText(item)]
  }
}

function toAgentItem({ id, at, item }: Entry, cwd: string | undefined): AgentItem {
  switch (item.type) {
    case 'userMessage':
      return {
        kind: 'message',
        id,
        at,
        author: messageIdOf(item) ? 'user' : 'keyboard',
        text: wholeText(item),
      }
    case 'agentMessage':
    case 'plan':
      return { kind: 'message', id, at, author: 'agent', text: wholeText(item) }
    case 'turnEnd':
    case 'subAgentActivity':
    case 'enteredReviewMode':
    case 'exitedReviewMode':
    case 'contextCompaction':
      return { kind: 'system', id, at, text: wholeText(item) }
    default: {
      const [action, line] = headline(item, cwd)
      const text = shorten(line, MAX_CALL_LENGTH)
      return { kind: 'tool', id, at, action, status: toolStatus(item), text }
    }
  }
}

/** A message shows from its first word. */
export function toAgentItems(entries: Entry[], cwd: string | undefined): AgentItem[] {
  return entries
    .map((entry) => toAgentItem(entry, cwd))
    .filter(({ kind, text }) => kind !== 'message' || text !== '')
}
