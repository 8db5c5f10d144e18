import assert from 'node:assert/strict'
import { test } from 'node:test'
import { deliver } from '../src/webhooks.js'

test('delivers an event once', async () => {
  const result = await deliver({ type: 'invoice.paid' }, async () => ({ ok: true, status: 200 }))
  assert.deepEqual(result, { delivered: true, attempts: 1 })
})
