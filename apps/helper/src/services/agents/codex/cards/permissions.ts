import * as z from 'zod/mini'
import type { Grant } from '../../../risk/subject'
import { describeAccess, permissionsSchema } from './access'
import { choice, type Card } from './card'

export const permissionsRequestSchema = z.object({
  cwd: z.string(),
  reason: z.nullish(z.string()),
  permissions: permissionsSchema,
})

const OFFERS = [
  {
    id: 'turn',
    label: 'Yes, grant these permissions for this turn',
    scope: 'Every command has this access until the turn ends.',
    terms: { scope: 'turn' },
  },
  {
    id: 'reviewedTurn',
    label: 'Yes, grant for this turn with strict auto review',
    scope: "Until the turn ends, with Codex's reviewer judging each command in your place.",
    terms: { scope: 'turn', strictAutoReview: true },
  },
  {
    id: 'session',
    label: 'Yes, grant these permissions for this session',
    scope: 'Every command has this access until the session ends.',
    terms: { scope: 'session' },
  },
]

export function permissionsCard(request: z.infer<typeof permissionsRequestSchema>): Card {
  const { cwd, reason, permissions } = request
  const { text, actions } = describeAccess(permissions, cwd)
  const grants = actions.map((action): Grant => ({ kind: 'repeat', action }))
  return {
    kind: 'permission',
    title: 'Grant these permissions?',
    command: text,
    cwd,
    actions,
    agentReason: reason,
    choices: [
      ...OFFERS.map(({ terms, ...offer }) =>
        choice({ ...offer, effect: 'allow', grants }, { permissions, ...terms }),
      ),
      choice(
        { id: 'decline', label: 'No, continue without permissions', effect: 'deny' },
        { permissions: {}, scope: 'turn' },
      ),
    ],
    denyEffect: 'Codex gets none of this access, and carries on without it.',
    witness: null,
    closesEarly: true,
  }
}
