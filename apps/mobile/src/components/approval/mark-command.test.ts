import fc from 'fast-check'
import { markCommand, toBlocks } from './mark-command'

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
