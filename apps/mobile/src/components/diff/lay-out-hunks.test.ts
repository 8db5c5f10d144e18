import { commentAnchorSchema, type DiffLine, type Hunk } from '@farnod/shared/schema'
import { anchorTo } from './comment-anchor'
import { layOutHunks, ROW_LENGTH } from './lay-out-hunks'

function aHunk(...lines: (Partial<DiffLine> | string)[]): Hunk {
  const whole = lines.map((line): DiffLine => ({
    type: 'add',
    text: '',
    wordSpans: [],
    ...(typeof line === 'string' ? { text: line } : line),
  }))
  return { id: 'h', header: '@@', oldStart: 10, newStart: 20, lines: whole }
}
const rowsOf = (hunk: Hunk, maxRows = Infinity) => layOutHunks([hunk], maxRows).layouts[0]!.rows
const textsOf = (hunk: Hunk) =>
  rowsOf(hunk).map(({ segments }) => segments.map(({ text }) => text).join(''))

test('removed lines have their old numbers, and the rest their new ones', () => {
  const hunk = aHunk(
    { type: 'ctx' },
    { type: 'del' },
    { type: 'del' },
    { type: 'add' },
    { type: 'ctx' },
  )
  expect(rowsOf(hunk).map(({ number }) => number)).toEqual([20, 11, 12, 21, 22])
  expect(anchorTo('a', hunk)).toMatchObject({ firstLine: 20, lastLine: 22 })
  expect(anchorTo('a', aHunk({ type: 'del' }))).toMatchObject({ firstLine: 10, lastLine: 10 })
})

test('hidden characters and long gaps show, and deep indentation stays', () => {
  const indented = `${' '.repeat(48)}run()`
  const far = ' '.repeat(300)
  expect(textsOf(aHunk('a\u202eb', indented, `${far}evil()`, `ok()${far}evil()`))).toEqual([
    'a⟨U+202E⟩b',
    indented,
    '⟨300 spaces⟩evil()',
    'ok()⟨300 spaces⟩evil()',
  ])
})

test('a word mark covers its own characters, around tabs and markers', () => {
  const [row] = rowsOf(aHunk({ text: '\tab\u200bcd', wordSpans: [{ start: 2, end: 5 }] }))
  const marked = row!.segments.filter(({ isChanged }) => isChanged)
  expect(marked.map(({ text }) => text)).toEqual(['b', '⟨U+200B⟩', 'c'])
})

test('carriage returns show only where the lines differ in them', () => {
  expect(textsOf(aHunk('a\r', { text: 'b', noNewline: true }))).toEqual([
    'a',
    'b ⟨no newline at the end⟩',
  ])
  expect(textsOf(aHunk('a\r', 'a'))).toEqual(['a⟨CR⟩', 'a'])
})

test('a long line wraps with nothing lost or split, and only as far as is asked', () => {
  const text = 'ab😀'.repeat(1500).slice(1)
  const rows = textsOf(aHunk(text))
  expect(rows.join('')).toBe(text)
  expect(rows.filter((row) => row.length > ROW_LENGTH + 1 || /[\ud800-\udbff]$/.test(row))).toEqual(
    [],
  )
  expect(rowsOf(aHunk('x'.repeat(5_000_000)), 3)).toHaveLength(3)
})

test("a huge hunk's comment fits the protocol, and says what it doesn't quote", () => {
  const anchor = anchorTo('a', aHunk(...Array(240).fill('x'.repeat(98))))
  expect(commentAnchorSchema.parse(anchor).excerpt).toMatch(/x\n… and 161 more lines$/)
})
