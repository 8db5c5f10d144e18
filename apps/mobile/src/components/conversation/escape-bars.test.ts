import { escapeBars } from './escape-bars'

test.each([
  '`a || b`',
  '``a ` || b``',
  '```sh\na || b\n```',
  '1. Run\n    ~~~\n    a || b\n    ~~~',
  '    a || b',
  '| a || c |',
])('bars are escaped in prose, but not in %j', (kept) => {
  expect(escapeBars(`x || y\n\n${kept}\n\n- z||w`)).toBe(`x \\|\\| y\n\n${kept}\n\n- z\\|\\|w`)
})

test('code that is still being written keeps its bars', () => {
  expect(escapeBars('```sh\na || b\nc || d')).toBe('```sh\na || b\nc || d')
})
