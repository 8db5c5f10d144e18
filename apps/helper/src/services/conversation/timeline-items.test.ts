import { expect, test } from 'vitest'
import { interleave } from './timeline-items'

test('an outcome follows its call and precedes the interruption of the same millisecond', () => {
  const agentItems = [
    { kind: 'tool', at: 5 },
    { kind: 'system', at: 5 },
  ]
  const merged = interleave(agentItems, [{ kind: 'approval', at: 5 }])
  expect(merged.map(({ kind }) => kind)).toEqual(['tool', 'approval', 'system'])
})
