import * as z from 'zod/mini'
import type { Action } from '../../../risk/subject'
import { splitWords, unwrapShell } from '../shell-words'
import { describeAccess, permissionsSchema } from './access'
import { detail, type Card, type Context } from './card'
import { decisionChoices, decisionSchema, denyEffect } from './decisions'

const text = z.nullish(z.string())

export const commandRequestSchema = z.object({
  kind: z.optional(z.enum(['command', 'writeStdin'])),
  itemId: z.string(),
  approvalId: text,
  reason: text,
  command: text,
  cwd: text,
  networkApprovalContext: z.nullish(z.object({ host: z.string(), protocol: z.string() })),
  additionalPermissions: z.nullish(permissionsSchema),
  availableDecisions: z.array(decisionSchema).check(z.minLength(1)),
})
type Request = z.infer<typeof commandRequestSchema>

type Asked = Required<Pick<Card, 'kind' | 'title' | 'command' | 'details'>> & {
  action: Action
  refused: string
}

function whatIsAsked({ kind, command, networkApprovalContext: network }: Request): Asked | null {
  if (network) {
    if (command) return null
    return {
      kind: 'network',
      title: 'Allow this network access?',
      command: network.host,
      details: detail('Protocol', network.protocol),
      action: { kind: 'network', host: network.host },
      refused: 'The connection is blocked.',
    }
  }
  if (!command) return null
  if (kind === 'writeStdin') {
    const [, , terminal, input, ...rest] = splitWords(command) ?? []
    if (input === undefined || rest.length > 0) return null
    return {
      kind: 'tool',
      title: 'Type this into a running command?',
      command: input,
      details: detail('Terminal', terminal),
      action: { kind: 'unknown', name: 'write_stdin' },
      refused: "The text isn't typed.",
    }
  }
  const { script, shell } = unwrapShell(command)
  return {
    kind: 'command',
    title: 'Run this command?',
    command: script,
    details: detail('Shell', shell),
    action: { kind: 'command', command: script },
    refused: "The command doesn't run.",
  }
}

export function commandCard(request: Request, context: Context): Card | null {
  const asked = whatIsAsked(request)
  if (!asked) return null
  const { action, refused, details, ...heading } = asked
  const cwd = request.cwd ?? context.cwd
  const access = describeAccess(request.additionalPermissions ?? {}, cwd)
  const actions = [action, ...access.actions]
  const choices = decisionChoices(request.availableDecisions, {
    actions,
    host: request.networkApprovalContext?.host ?? null,
    widensSandbox: Boolean(request.additionalPermissions),
  })
  return {
    ...heading,
    cwd,
    actions,
    choices,
    agentReason: request.reason,
    details: [...detail('Also allowed to', access.text), ...details],
    denyEffect: denyEffect(choices, refused),
    // With an approval id, the item was running before this request and says nothing of it.
    witness: heading.kind === 'command' && !request.approvalId ? request.itemId : null,
    closesEarly: heading.kind === 'network',
  }
}
