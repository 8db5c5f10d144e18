import { resolve } from 'node:path'
import type { Prompt } from '../../agent'
import { parseMcpName, showValue } from '../tools'
import { editSubject } from './edit-subject'
import { questionsOf } from './questions'
import type { PermissionRequest } from './request'

/** The part of a card that depends on the tool. */
export type Subject = Pick<
  Prompt,
  'kind' | 'title' | 'command' | 'actions' | 'agentReason' | 'files' | 'tooLarge' | 'questions'
> & {
  /** The inputs that the fields above show. Every other one becomes a detail. */
  shown: string[]
  /** The first sentence of "If you deny". */
  prevented: string
}

function knownSubject(request: PermissionRequest): Subject | null {
  const { tool_name: tool, tool_input: input, cwd } = request
  const text = (key: string) => (typeof input[key] === 'string' ? input[key] : null)

  switch (tool) {
    case 'Bash':
    case 'Monitor': {
      const command = text('command')
      if (command === null) return null
      return {
        kind: 'command',
        title: 'Run this command?',
        command,
        actions: [{ kind: 'command', command }],
        agentReason: text('description') || null,
        shown: ['command', 'description'],
        prevented: 'The command does not run.',
      }
    }
    case 'Edit':
    case 'Write':
    case 'NotebookEdit':
      return editSubject(request)
    case 'Read':
    case 'Grep':
    case 'Glob': {
      const key = tool === 'Read' ? 'file_path' : 'path'
      const path = resolve(cwd, text(key) ?? '')
      return {
        kind: 'read',
        title: tool === 'Read' ? 'Read this file?' : 'Search here?',
        command: path,
        actions: [{ kind: 'read', path }],
        shown: [key],
        prevented: 'Nothing is read.',
      }
    }
    case 'WebFetch': {
      const url = text('url')
      if (url === null) return null
      return {
        kind: 'fetch',
        title: 'Fetch this address?',
        command: url,
        actions: [{ kind: 'fetch', url }],
        shown: ['url'],
        prevented: 'Nothing is fetched.',
      }
    }
    case 'WebSearch':
      return {
        kind: 'fetch',
        title: 'Search the web for this?',
        command: showValue(input.query),
        actions: [{ kind: 'search' }],
        shown: ['query'],
        prevented: 'The search is not sent.',
      }
    case 'ExitPlanMode':
      return {
        kind: 'plan',
        title: 'Go ahead with this plan?',
        command: text('plan') || 'Claude Code wrote no plan, and asks to leave plan mode.',
        actions: [{ kind: 'plan' }],
        shown: ['plan'],
        prevented: 'The session stays in plan mode.',
      }
    case 'AskUserQuestion': {
      const questions = questionsOf(input)
      if (!questions) return null
      return {
        kind: 'question',
        title: questions.length > 1 ? 'Claude Code has questions' : 'Claude Code has a question',
        command: questions.map((question) => question.text).join('\n'),
        actions: [{ kind: 'question' }],
        questions,
        shown: ['questions', 'metadata'],
        prevented: 'No answer is given.',
      }
    }
    default:
      return null
  }
}

export function subjectOf(request: PermissionRequest): Subject {
  const known = knownSubject(request)
  if (known) return known

  const { tool_name: name, tool_input: input } = request
  const { server, tool } = parseMcpName(name) ?? {}
  return {
    kind: 'tool',
    title: 'Use this tool?',
    command: `${server && tool ? `${server}: ${tool}` : name}\n${showValue(input)}`,
    actions: [server && tool ? { kind: 'tool', server, tool, input } : { kind: 'unknown', name }],
    shown: Object.keys(input),
    prevented: 'The tool is not used.',
  }
}
