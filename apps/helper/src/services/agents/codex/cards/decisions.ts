import * as z from 'zod/mini'
import type { Action, Grant } from '../../../risk/subject'
import { joinWords, unwrapShell } from '../shell-words'
import { choice, ENDS_TURN, REDIRECT, type Choice } from './card'

/** Strict, so that a decision goes back exactly as it came and means no more than its label. */
export const decisionSchema = z.union([
  z.enum(['accept', 'acceptForSession', 'decline', 'cancel']),
  z.strictObject({
    acceptWithExecpolicyAmendment: z.strictObject({ execpolicy_amendment: z.array(z.string()) }),
  }),
  z.strictObject({
    applyNetworkPolicyAmendment: z.strictObject({
      network_policy_amendment: z.strictObject({
        host: z.string(),
        action: z.enum(['allow', 'deny']),
      }),
    }),
  }),
])
type Decision = z.infer<typeof decisionSchema>

type Subject = { actions: Action[]; host: string | null; widensSandbox: boolean }

const SAVED_RULE = 'A lasting rule for every project:'

function sessionWording({ host, widensSandbox }: Subject): { label: string; scope: string } {
  if (host) {
    return {
      label: 'Yes, and allow this host for this conversation',
      scope: `Any command may reach ${host} until the session ends.`,
    }
  }
  return {
    label: widensSandbox
      ? 'Yes, and allow these permissions for this session'
      : "Yes, and don't ask again for this command in this session",
    scope: 'This exact command may run with the same access until the session ends.',
  }
}

function prefixRule(words: string[], result: unknown): Choice[] {
  const prefix = unwrapShell(joinWords(words)).script
  // Codex's own dialog leaves such a rule out.
  if (/[\n\r]/.test(prefix)) return []
  const label = `Yes, and don't ask again for commands that start with \`${prefix}\``
  const scope = `${SAVED_RULE} with any further arguments, it runs outside the sandbox.`
  const grants: Grant[] = [{ kind: 'prefix', prefix }]
  return [choice({ id: 'saveRule', label, effect: 'allow', scope, grants }, result)]
}

function hostRule(host: string, effect: Choice['effect'], result: unknown): Choice {
  if (effect === 'deny') {
    const label = 'No, and block this host in the future'
    const scope = `${SAVED_RULE} ${host} is blocked.`
    return choice({ id: 'blockHost', label, effect, scope }, result)
  }
  const label = 'Yes, and allow this host in the future'
  const scope = `${SAVED_RULE} any command may reach ${host}.`
  const grants: Grant[] = [{ kind: 'repeat', action: { kind: 'network', host } }]
  return choice({ id: 'allowHost', label, effect, scope, grants }, result)
}

function toChoices(decision: Decision, subject: Subject): Choice | Choice[] {
  const result = { decision }
  switch (decision) {
    case 'accept': {
      const label = subject.host ? 'Yes, just this once' : 'Yes, proceed'
      return choice({ id: decision, label, effect: 'allow' }, result)
    }
    case 'acceptForSession': {
      const grants = subject.actions.map((action): Grant => ({ kind: 'repeat', action }))
      return choice({ id: decision, effect: 'allow', grants, ...sessionWording(subject) }, result)
    }
    case 'decline': {
      const label = 'No, continue without running it'
      return choice({ id: decision, label, effect: 'deny' }, result)
    }
    case 'cancel':
      return choice({ id: decision, label: REDIRECT, effect: 'deny' }, result)
  }
  if ('acceptWithExecpolicyAmendment' in decision) {
    return prefixRule(decision.acceptWithExecpolicyAmendment.execpolicy_amendment, result)
  }
  const { host, action } = decision.applyNetworkPolicyAmendment.network_policy_amendment
  return hostRule(host, action, result)
}

export function decisionChoices(decisions: Decision[], subject: Subject): Choice[] {
  const choices = decisions.flatMap((decision) => toChoices(decision, subject))
  return choices.map((offered, index) =>
    choices.findIndex(({ id }) => id === offered.id) === index
      ? offered
      : { ...offered, id: `${offered.id}${index}` },
  )
}

/** What follows a denial depends on which ways to say no were offered. */
export function denyEffect(choices: Choice[], refused: string): string {
  const denials = choices.filter(({ effect }) => effect === 'deny')
  if (denials.length === 0) return ''
  if (!denials.some(({ id }) => id === 'cancel')) return `${refused} Codex carries on without it.`
  if (denials.length === 1) return `${refused} ${ENDS_TURN}`
  return `${refused} "${REDIRECT}" also ends the turn.`
}
