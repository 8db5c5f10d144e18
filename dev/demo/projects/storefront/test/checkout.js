import assert from 'node:assert/strict'
import { test } from 'node:test'
import { submit } from '../src/checkout/form.js'
import { ledger } from '../src/checkout/payments.js'

const fields = { id: 'A-1042', email: 'buyer@example.com', postcode: '10115', total: '5300' }

test('charges the total', async () => {
  await submit(fields, new Set())
  assert.equal(ledger.at(-2).cents, 5300)
})

test('empties the basket', async () => {
  const basket = new Set(['Enamel mug'])
  await submit(fields, basket)
  assert.equal(basket.size, 0)
})
