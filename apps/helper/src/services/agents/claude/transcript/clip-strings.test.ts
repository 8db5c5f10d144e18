import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CLIP_MARK, clipStrings } from './clip-strings'

function inChunks(json: string, size: number) {
  const bytes = Buffer.from(json)
  const count = Math.ceil(bytes.length / size)
  return Array.from({ length: count }, (_, n) => bytes.subarray(n * size, (n + 1) * size))
}

const awkwardText = fc.string({
  unit: fc.constantFrom('a', '"', '\\', '\n', '\x01', 'é', '请', '😀', 'u'),
  maxLength: 40,
  size: 'max',
})

test('wherever chunks and the limit fall, each string is whole or a marked start of itself', async () => {
  const sizes = fc.integer({ min: 1, max: 30 })
  await fc.assert(
    fc.asyncProperty(fc.array(awkwardText), sizes, sizes, async (texts, size, stringBytes) => {
      const chunks = inChunks(JSON.stringify([...texts, 7]), size)
      const clipped = JSON.parse((await clipStrings(chunks, { stringBytes, totalBytes: 4096 }))!)

      expect(clipped.pop()).toBe(7)
      texts.forEach((text, index) => {
        const fits = Buffer.byteLength(JSON.stringify(text)) - 2 <= stringBytes
        const start = text.slice(0, clipped[index].length - CLIP_MARK.length)
        expect(clipped[index]).toBe(fits ? text : start + CLIP_MARK)
      })
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test('JSON that stays too large gives nothing', async () => {
  const chunks = inChunks(JSON.stringify(Array(500).fill('ab')), 64)
  expect(await clipStrings(chunks, { stringBytes: 10, totalBytes: 1000 })).toBeNull()
})
