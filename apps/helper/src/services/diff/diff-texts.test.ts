import type { DiffFile } from '@farnod/shared/schema'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { diffFromPatch, diffTexts } from './diff-texts'

const linesOf = (file: DiffFile) => file.hunks.flatMap((hunk) => hunk.lines)
const marksOf = (file: DiffFile) =>
  linesOf(file).map(({ text, wordSpans }) =>
    wordSpans.map(({ start, end }) => text.slice(start, end)),
  )

function applyTo(before: string, { hunks }: DiffFile): string {
  const lines = before.match(/[^\n]*\n|[^\n]+/g) ?? ['']
  for (const hunk of hunks.toReversed()) {
    const side = (skipped: string) =>
      hunk.lines
        .filter(({ type }) => type !== skipped)
        .map((line) => line.text + (line.noNewline ? '' : '\n'))
    const removed = lines.splice(Math.max(0, hunk.oldStart - 1), side('add').length, ...side('del'))
    expect(removed).toEqual(side('add'))
  }
  return lines.join('')
}

test('a diff, applied to the old text, gives exactly the new one', () => {
  const unit = fc.constantFrom(
    'a\n',
    'b\n',
    'c',
    '\n',
    '\r\n',
    '\r',
    '\\ x',
    '@@ -1 +1 @@',
    '--- ',
    '漢',
  )
  const text = fc.string({ unit, maxLength: 40, size: 'max' })
  fc.assert(
    fc.property(text, text, text, (shared, old, fresh) => {
      const [before, after] = [old + shared + fresh, fresh + shared + old]
      expect(applyTo(before, diffTexts('file', before, after))).toBe(after)
      expect(applyTo(old, diffTexts('file', old, fresh))).toBe(fresh)
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('a missing text makes a new or a deleted file', () => {
  expect(diffTexts('a', null, 'x\ny\n')).toMatchObject({ change: 'added', added: 2, removed: 0 })
  expect(diffTexts('a', 'x\n', null)).toMatchObject({ change: 'deleted', added: 0, removed: 1 })
  expect(diffTexts('a', null, '')).toMatchObject({ change: 'added', hunks: [] })
})

test('a diff that is too hard still holds every line', () => {
  const text = (word: string) => Array.from({ length: 5000 }, (_, n) => `${word} ${n}\n`).join('')
  const file = diffTexts('a', text('old'), text('new'))
  expect(file).toMatchObject({ added: 5000, removed: 5000 })
  expect(applyTo(text('old'), file)).toBe(text('new'))
})

test('marks changed words between alike lines, and none in a rewrite', () => {
  const before = 'const total = sum(items)\n'
  expect(marksOf(diffTexts('a', before, '// Why\nconst total = add(items)\n'))).toEqual([
    ['sum'],
    [],
    ['add'],
  ])
  expect(marksOf(diffTexts('a', before, 'throw fault\n'))).toEqual([[], []])
  expect(marksOf(diffTexts('a', '今天很好\n', '明天很好\n'))).toEqual([['今'], ['明']])
})

test('a patch keeps every line, whatever its header counts', () => {
  const file = diffFromPatch('a', '--- a\n+++ b\n@@ -7 +9 @@ run()\n--- old\n+new\n+more\nstray\n')
  expect(file.hunks[0]).toMatchObject({ header: '@@ -7,2 +9,3 @@ run()', oldStart: 7, newStart: 9 })
  expect(linesOf(file).map(({ text }) => text)).toEqual(['-- old', 'new', 'more', 'stray'])
})
