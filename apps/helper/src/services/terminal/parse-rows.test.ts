import fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseRows, parseTouchedRows } from './parse-rows'

const widths = { split: (text) => [{ text }] }
const piece = fc.constantFrom('a', 'lqk', ' ', '\x1b[31m', '\x1b[1m', '\x1b[0m', '\x0e', '\x0f')
const line = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''))
const rowPair = fc.tuple(line, fc.option(line, { freq: 2 }))

test('parsing only the touched rows gives the same screen as parsing all of it', () => {
  const property = fc.property(fc.array(rowPair), fc.nat(10), (pairs, heightBefore) => {
    const before = pairs.map(([old]) => old).slice(0, heightBefore)
    const after = pairs.map(([old, changed]) => changed ?? old)
    const screen = parseRows(before, widths)
    for (const [index, row] of parseTouchedRows(after, before, widths)) screen[index] = row
    expect(screen).toEqual(parseRows(after, widths))
  })
  fc.assert(property, { seed: 3, numRuns: 2000 })
})
