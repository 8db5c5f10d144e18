import { expect, test } from 'vitest'
import { verdictOf } from './verdict'

const decided = (decision, source) => ({ permissionDecision: { decision, source } })

// The fields are those that Claude Code 2.1.361 wrote in each case.
test.each([
  ['a hook’s allow', decided('accept', 'hook'), 'helper', 'allow'],
  ['a Yes', decided('accept', 'user_temporary'), 'keyboard', 'allow'],
  ['a No to a sub-agent', decided('reject', 'user_reject'), 'keyboard', 'deny'],
  ['Esc', { toolDenialKind: 'user-rejected', toolDenialByPerson: true }, 'keyboard', 'deny'],
  [
    'Esc on a running call',
    { toolDenialKind: 'user-rejected', toolCallEnded: 'stopped_during_run' },
    'unknown',
    'allow',
  ],
  ['a cancelled sibling', { toolDenialKind: 'user-rejected' }, 'agent', null],
  [
    'the end of auto mode’s countdown',
    { toolDenialKind: 'permission-rule', ...decided('reject', 'config') },
    'agent',
    'deny',
  ],
])('%s is credited truly', (_name, fields, by, outcome) => {
  expect(verdictOf({ type: 'user', ...fields })).toMatchObject({ by, outcome })
})

test.each([{}, decided('accept', 'novel'), { toolDenialKind: 'novel' }])(
  'nobody gets the credit for %j',
  (fields) => expect(verdictOf({ type: 'user', ...fields }).by).toBe('agent'),
)
