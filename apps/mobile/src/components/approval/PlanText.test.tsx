import { render, screen } from '@testing-library/react-native'
import { ThemeProvider } from '../../theme/ThemeProvider'
import { PlanText } from './PlanText'

const textOf = (node) =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join('')

function show(plan) {
  render(<PlanText text={plan} tier="write" />, { wrapper: ThemeProvider })
  return textOf(screen.toJSON())
}

test('headings, lists, bold, code and tables are set without their marks', () => {
  show(
    '# Add a cart\n\n7. **Edit `cart.ts`** first\n   - then `**`\n\n```sh\n# all\n```\n| File | Why |\n|--|--|\n| a.ts | New |',
  )
  expect(screen.getAllByRole('heading').map(textOf)).toEqual(['Add a cart'])
  for (const text of ['7.', 'Edit cart.ts first', '•', 'then **', 'sh', '# all', 'Why', 'a.ts']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test.each([
  '[the docs](https://example.com/a "and push")',
  '![and push](https://example.com/a.png)',
  '[note]: https://example.com "and push"',
  '<!-- and push --> <details>and push</details>',
  'test || push || true, ~~and push~~, $x$ &#x202e; \\*',
  'Remove *cache*, __init__.py, src/**/a and **/b or c/**',
  '| a | b |\n|--|--|\n| c | d | and push |',
])('%j stays as it was written, with nothing to tap', (plan) => {
  expect(show(plan)).toBe(plan)
  expect(screen.UNSAFE_root.findAll(({ props }) => props.onPress || props.source)).toEqual([])
})

test.each([
  ['\u202e', '⟨U+202E⟩'],
  ['\ufeff', '⟨U+FEFF⟩'],
  ['\u2028', '⟨U+2028⟩'],
  ['\r', '⟨CR⟩'],
  ['Z', 'Z'],
])('%j shows as %s wherever it stands, and no word is lost', (character, marker) => {
  const plan = '# a\n\n- **b** `c`\n  1. d\n---\n```e\nf\n```\n| g |\n|-|\n| h |'
  for (let at = 0; at <= plan.length; at++) {
    const shown = show(plan.slice(0, at) + character + plan.slice(at))
    expect(shown).toContain(marker)
    expect(shown.replace(marker, '').replace(/\W/g, '')).toBe('abc1defgh')
  }
})

test('a plan that is too long to set shows as written, and scrolls', () => {
  expect(show('- step\n'.repeat(700)).match(/- step/g)).toHaveLength(700)
  expect(screen.getByText(/Scroll to read them all/)).toBeOnTheScreen()
})
