import fc from 'fast-check'
import { markCommand, toBlocks, toPages } from './mark-command'

test('causes are marked where they are, also around a hidden character', () => {
  expect(markCommand('ls && rm\u200b -r x; pwd', [{ start: 6, end: 14 }])).toEqual([
    { form: 'plain', text: 'ls && ' },
    { form: 'cause', text: 'rm' },
    { form: 'marker', text: '⟨U+200B⟩' },
    { form: 'cause', text: ' -r x' },
    { form: 'plain', text: '; pwd' },
  ])
})

test('whatever the spans, the blocks hold the whole command in order', () => {
  const word = fc.constantFrom('rm ', 'x\n', '日本', '😀', 'y'.repeat(3999), 'z\n'.repeat(90))
  const span = fc.record({ start: fc.nat(9000), end: fc.nat(9000) })
  const property = fc.property(fc.array(word), fc.array(span), (words, spans) => {
    const command = words.join('')
    const blocks = toBlocks(markCommand(command, spans))
    expect(
      blocks
        .flat()
        .map(({ text }) => text)
        .join(''),
    ).toBe(command)
  })
  fc.assert(property, { seed: 7 })
})

test('pages hold the whole text, stay small and split no character', () => {
  const word = fc.constantFrom('x', '\n', '😀'.repeat(1999), 'y'.repeat(3999))
  const property = fc.property(fc.array(word), (words) => {
    const text = words.join('')
    const pages = toPages(text).map(({ start, end }) => text.slice(start, end))
    expect(pages.join('')).toBe(text)
    expect(pages.filter((page) => page.length > 4001 || !page.isWellFormed())).toEqual([])
  })
  fc.assert(property, { seed: 7 })
})
