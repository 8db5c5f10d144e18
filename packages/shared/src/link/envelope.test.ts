import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  callEnvelopeSchema,
  decodeEnvelope,
  helperEnvelopeSchema,
  snapshotEnvelopeSchema,
  verdictEnvelopeSchema,
} from './envelope'
import { callRows, eventRows, isCallName, isEventName } from './table'

const encode = (text) => new TextEncoder().encode(text)
const fromHelper = (value) => decodeEnvelope(helperEnvelopeSchema, encode(JSON.stringify(value)))

test('unknown fields are dropped, and an unknown refusal is still a refusal', () => {
  expect(fromHelper({ id: 1, result: 2, extra: 3 })).toEqual({ id: 1, result: 2 })
  expect(fromHelper({ id: 1, error: 'new', message: 'No.' })).toEqual({
    id: 1,
    error: 'failed',
    message: 'No.',
  })
})

test.each(['constructor', '__proto__', 'toString'])('"%s" names no call or event', (name) => {
  expect([isCallName(name), isEventName(name)]).toEqual([false, false])
})

test('random bytes and random JSON are no envelope', () => {
  const schemas = [
    callEnvelopeSchema,
    helperEnvelopeSchema,
    snapshotEnvelopeSchema,
    verdictEnvelopeSchema,
  ]
  const deep = encode('['.repeat(200_000) + ']'.repeat(200_000))
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), fc.json().map(encode)), (message) => {
      for (const schema of schemas) expect(decodeEnvelope(schema, message)).toBeNull()
    }),
    { seed: 5, numRuns: 500, examples: [[deep]] },
  )
})

test('no schema of the protocol throws on random JSON', () => {
  const schemas = [
    ...Object.values(callRows).flatMap(({ params, result }) => [params, result]),
    ...Object.values(eventRows).map(({ data }) => data),
  ]
  const keys = fc.constantFrom(...schemas.flatMap(({ shape = {} }) => Object.keys(shape)))
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.dictionary(keys, fc.jsonValue())), (value) => {
      expect(() => schemas.forEach((schema) => schema.safeParse(value))).not.toThrow()
    }),
    { seed: 6, numRuns: 300 },
  )
})
