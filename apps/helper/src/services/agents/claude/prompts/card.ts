import type { Answer } from '@farnod/shared/schema'
import type { Prompt, PromptOption } from '../../agent'
import type { ToolInput } from '../tools'
import { detailsOf } from './details'
import { ACCEPT_EDITS, standingGrants, type StandingGrant } from './grants'
import { answersFor } from './questions'
import type { PermissionRequest } from './request'
import { subjectOf, type Subject } from './subject'

// A denial never carries `interrupt`: arriving late, that kills a command that the keyboard allowed.
type HookDecision =
  | { behavior: 'allow'; updatedInput?: ToolInput; updatedPermissions?: StandingGrant['update'][] }
  | { behavior: 'deny'; message: string }

type Choice = { option: PromptOption; decide(answer: Answer): HookDecision }

export type Card = {
  content: Omit<Prompt, 'key' | 'sessionId' | 'openedAt' | 'memo'>
  /** The hook's output for an answer, or undefined for an option that the card doesn't have. */
  replyFor(answer: Answer): object | undefined
}

const GUARDED_REMOVAL =
  'In auto mode, only Claude Code’s own dialog can allow this removal. To open it, take over the terminal or press a key at the computer. Claude Code denies the command by itself two minutes after that dialog opens.'

const PLAIN = { scope: null, input: null, grants: [] }

const DENIALS: Choice[] = [
  {
    option: { ...PLAIN, id: 'deny', label: 'Deny', effect: 'deny' },
    decide: () => ({ behavior: 'deny', message: 'The user denied this from their phone.' }),
  },
  {
    option: {
      ...PLAIN,
      id: 'deny-with-note',
      label: 'Deny with a note',
      effect: 'deny',
      input: 'note',
    },
    decide: ({ note }) => ({
      behavior: 'deny',
      message: `The user denied this from their phone, and said: ${note}`,
    }),
  },
]

function allowChoices(request: PermissionRequest, { kind, questions }: Subject): Choice[] {
  const input = request.tool_input
  const option: PromptOption = { ...PLAIN, id: 'allow', label: 'Allow', effect: 'allow' }
  if (questions) {
    const decide = ({ replies }: Answer): HookDecision => ({
      behavior: 'allow',
      updatedInput: { ...input, answers: answersFor(questions, replies) },
    })
    return [{ option: { ...option, label: 'Answer', input: 'replies' }, decide }]
  }

  // Claude Code ignores a bare allow for a plan.
  const allow = { behavior: 'allow', ...(kind === 'plan' && { updatedInput: input }) } as const
  const suggestions = kind === 'plan' ? [ACCEPT_EDITS] : request.permission_suggestions
  const standing = standingGrants(request, suggestions).map(({ update, ...grant }, index) => ({
    option: { ...option, ...grant, id: `grant-${index + 1}` },
    decide: () => ({ ...allow, updatedPermissions: [update] }),
  }))
  return [{ option, decide: () => allow }, ...standing]
}

export function cardFor(request: PermissionRequest, { guarded }: { guarded: boolean }): Card {
  const subject = subjectOf(request)
  const { shown, prevented, ...asked } = subject
  const choices = guarded ? DENIALS : [...allowChoices(request, subject), ...DENIALS]
  const told = request.agent_id
    ? 'The sub-agent is told that you denied it, and its work goes on.'
    : 'Claude Code is told that you denied it, and its turn goes on.'

  return {
    content: {
      ...asked,
      cwd: request.cwd,
      details: detailsOf(request, shown),
      options: choices.map(({ option }) => option),
      denyEffect: `${prevented} ${told}`,
      notice: guarded ? GUARDED_REMOVAL : null,
    },
    replyFor(answer) {
      const decision = choices.find(({ option }) => option.id === answer.optionId)?.decide(answer)
      return decision && { hookSpecificOutput: { hookEventName: 'PermissionRequest', decision } }
    },
  }
}
