import { MARKS } from '@farnod/shared/schema'
import { contrast, paintOf, PANE } from './paint'

test('text can be read in every pair of colours, dimmed or not', () => {
  const colors = [undefined, ...Array(16).keys(), '#000000', '#777777', '#ffffff']
  const runs = colors.flatMap((fg) =>
    colors.flatMap((bg) =>
      [0, MARKS.dim, MARKS.reverse].map((marks) => ({ text: 'a', fg, bg, marks })),
    ),
  )
  const contrasts = runs.map(paintOf).map(({ color, ground }) => contrast(color, ground))
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})

test('reverse swaps the colours, and a picture keeps its own', () => {
  expect(paintOf({ text: 'a', marks: MARKS.reverse })).toEqual({
    color: PANE.ground,
    ground: PANE.text,
  })
  expect(paintOf({ text: '▐█▌', fg: '#222222' }).color).toBe('#222222')
})
