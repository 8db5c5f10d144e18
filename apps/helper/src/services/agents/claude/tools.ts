import { homedir } from 'node:os'
import { resolve } from 'node:path'
import { shorten } from '@farnod/shared/text'
import * as z from 'zod/mini'
import { digest } from '../../../digest'
import type { AgentItem } from '../agent'
import { MAX_CALL_LENGTH } from '../limits'
import { shortPath } from '../short-path'

export const toolInputSchema = z.record(z.string(), z.unknown())
export type ToolInput = z.infer<typeof toolInputSchema>
export type ToolItem = Extract<AgentItem, { kind: 'tool' }>

/** `subject` is the input that tells one call of the tool from another. */
type Tool = { action: ToolItem['action']; subject?: string; name?: string }

const TOOLS = new Map<string, Tool>([
  ['Bash', { action: 'run', subject: 'command' }],
  ['Monitor', { action: 'run', subject: 'command' }],
  ['Read', { action: 'read', subject: 'file_path' }],
  ['Edit', { action: 'edit', subject: 'file_path' }],
  ['Write', { action: 'edit', subject: 'file_path' }],
  ['NotebookEdit', { action: 'edit', subject: 'notebook_path' }],
  ['Grep', { action: 'search', subject: 'pattern' }],
  ['Glob', { action: 'search', subject: 'pattern' }],
  ['WebSearch', { action: 'search', subject: 'query' }],
  ['WebFetch', { action: 'fetch', subject: 'url' }],
  ['Agent', { action: 'other', subject: 'description', name: 'Sub-agent' }],
  ['Skill', { action: 'other', subject: 'skill', name: 'Skill' }],
  ['ToolSearch', { action: 'other', name: 'Load tools' }],
  ['AskUserQuestion', { action: 'other', name: 'Ask a question' }],
  ['ExitPlanMode', { action: 'other', name: 'Propose a plan' }],
])

export const showValue = (value: unknown) =>
  typeof value === 'string' ? value : JSON.stringify(value ?? null, null, 2)

/** The tool is null in a rule that covers a whole server. */
export function parseMcpName(name: string): { server: string; tool: string | null } | null {
  const [, server, tool = null] = name.match(/^mcp__(.+?)(?:__(.+))?$/) ?? []
  return server ? { server, tool: tool === '*' ? null : tool } : null
}

const takesPath = (tool?: Tool) => tool?.subject?.endsWith('_path')

function subjectOf(name: string, input: ToolInput, cwd: string): string {
  const tool = TOOLS.get(name)
  if (!tool) {
    const keys = Object.keys(input).sort()
    return keys.map((key) => `${key}=${JSON.stringify(input[key])}`).join(' ')
  }
  const subject = tool.subject ? showValue(input[tool.subject] ?? '') : ''
  // The transcript has a path as the model wrote it, and a hook gets it in full.
  return takesPath(tool) ? resolve(cwd, subject.replace(/^~(?=\/)/, homedir)) : subject
}

/** A permission request carries no call id, so this ties it to its call in the transcript. */
export function fingerprint(name: string, input: ToolInput, cwd: string): string {
  return digest(subjectOf(name, input, cwd))
}

export function nameCall(name: string, input: ToolInput, cwd: string) {
  const mcp = parseMcpName(name)
  const tool = TOOLS.get(name)
  const subject = subjectOf(name, input, cwd)
  const parts = [
    tool ? tool.name : mcp ? `${mcp.server} ${mcp.tool}` : name,
    takesPath(tool) ? shortPath(subject, cwd) : subject,
  ]
  const text = shorten(parts.filter(Boolean).join(': '), MAX_CALL_LENGTH)
  return { action: tool?.action ?? 'other', text }
}
