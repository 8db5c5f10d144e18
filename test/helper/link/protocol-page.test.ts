import { readFileSync } from 'node:fs'
import { calls, events, REFUSAL_CODES } from '@farnod/shared/schema'
import { expect, test } from 'vitest'
import * as z from 'zod/mini'

function fieldsOf(node) {
  if (typeof node !== 'object' || node === null) return []
  return [...Object.keys(node.properties ?? {}), ...Object.values(node).flatMap(fieldsOf)]
}

test('the protocol page names every call, event, refusal and field', () => {
  const page = readFileSync(new URL('../../../docs/protocol.md', import.meta.url), 'utf8')
  const fields = Object.values({ ...calls, ...events })
    .flatMap(({ params, result, data }) => (data ? [data] : [params, result]))
    .flatMap((schema) => fieldsOf(z.toJSONSchema(schema, { unrepresentable: 'any' })))
  const names = new Set([
    ...Object.keys(calls),
    ...Object.keys(events),
    ...REFUSAL_CODES,
    ...fields,
  ])

  expect(names).toContain('wordSpans')
  expect([...names].filter((name) => !new RegExp(`\\b${name}\\b`).test(page))).toEqual([])
})
