import { expect, test } from 'vitest'
import { formatDuration, reveal, shorten } from '.'

test.for([
  ['ls\rrm -rf x', 'ls⟨CR⟩rm -rf x'],
  ['echo \x1b[8mhidden', 'echo ⟨ESC⟩[8mhidden'],
  ['cat \u202etxt.sh', 'cat ⟨U+202E⟩txt.sh'],
  ['r\u200b\u200bm', 'r⟨U+200B ×2⟩m'],
  ['a\u00a0b\u{e0041}\ud800', 'a⟨U+00A0⟩b⟨U+E0041⟩⟨U+D800⟩'],
  ['r\u200b\u200c\u200cm', 'r⟨U+200B⟩⟨U+200C ×2⟩m'],
  [`ls${'\u200b\u{e0041}'.repeat(5)}; rm x`, 'ls⟨10 invisible characters⟩; rm x'],
  [`ls${' '.repeat(300)}; rm x`, 'ls⟨300 spaces⟩; rm x'],
  [`ls${'\t'.repeat(9)}; rm x`, 'ls⟨9 blanks⟩; rm x'],
  [`ls${'\n '.repeat(50)}rm x`, 'ls\n⟨49 blank lines⟩\nrm x'],
])('reveals what %j hides', ([text, shown]) => {
  expect(reveal(text!)).toBe(shown)
})

test('leaves ordinary text, indentation and other scripts alone', () => {
  const text = 'if x:\n\n        print("日本語 é עברית 😀")\n\tdone'
  expect(reveal(text)).toBe(text)
})

test('lets no control or default-ignorable character through', () => {
  const unseen = /[^\n\t\P{Cc}]|\p{Default_Ignorable_Code_Point}|[^ \P{Z}]/gu
  const every = Array.from({ length: 0xe1000 }, (_, code) => String.fromCodePoint(code)).join('a')
  expect(reveal(every).match(unseen)).toBeNull()
})

test('durations round down, and a time in the future reads as now', () => {
  const shown = [-5000, 59_999, 60_000, 7_199_000, 86_400_000].map(formatDuration)
  expect(shown).toEqual(['0s', '59s', '1m', '1h', '1d'])
})

test('a shortened title is one line, and splits no character', () => {
  expect(shorten('  Fix\r\nthe cart ', 20)).toBe('Fix the cart')
  expect(shorten('abc😀def', 5)).toBe('abc…')
})
