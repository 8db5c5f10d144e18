import type { Approval, ApprovalBody, Session } from '@farnod/shared/schema'

export function aProject(name: string): Session['project'] {
  return { id: name, name, path: `/home/dev/${name}` }
}

export function aSession(facts: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    project: aProject('storefront'),
    agent: 'claude',
    title: 'Validate the checkout form',
    state: 'idle',
    turnStartedAt: null,
    tmuxTarget: '%1',
    steering: facts.agent === 'codex' ? 'turns' : 'queue',
    capabilities: { send: { on: true }, stop: { on: true }, terminal: { on: true } },
    notice: null,
    updatedAt: Date.now(),
    ...facts,
  }
}

export function anApproval(
  facts: Partial<Approval> = {},
  body: Partial<ApprovalBody> = {},
): Approval {
  const { tier = 'write' } = facts
  const { command = 'npm install zod' } = body
  return {
    id: 'approval-1',
    sessionId: 'session-1',
    kind: 'command',
    tier,
    summary: { text: command, form: 'code' },
    openedAt: Date.now(),
    state: { status: 'pending' },
    body: {
      title: 'Run this command?',
      command,
      cwd: '/home/dev/storefront',
      reasons: [],
      agentReason: null,
      details: [],
      files: [],
      questions: [],
      options: [
        { id: 'allow', label: 'Allow', scope: null, effect: 'allow', tier, input: null },
        { id: 'deny', label: 'Deny', scope: null, effect: 'deny', tier: 'read', input: null },
      ],
      denyEffect: 'The command does not run.',
      notice: null,
      ...body,
    },
    ...facts,
  }
}
