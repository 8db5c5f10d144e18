import assert from 'node:assert/strict'
import { test } from 'node:test'
import { importStock } from '../src/importer.js'

test('adds up the rows of a product, in the order of the file', () => {
  assert.deepEqual(importStock('sku,count\nMUG,2\nAPRON,1\nMUG,3\n'), [
    { sku: 'MUG', count: 5 },
    { sku: 'APRON', count: 1 },
  ])
})
