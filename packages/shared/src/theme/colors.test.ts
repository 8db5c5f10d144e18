import { expect, test } from 'vitest'
import { palettes, type ColorName } from './colors'

const TEXT_ON_GROUND: [ColorName[], ColorName[]][] = [
  [
    ['ink', 'soft', 'blue', 'red', 'green'],
    ['paper', 'card', 'well'],
  ],
  [['ink'], ['removedLine', 'removedWord', 'addedLine', 'addedWord']],
  [['onFill'], ['blue', 'red', 'green', 'ink']],
  [['onYellow'], ['yellow']],
]

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

test.each(Object.entries(palettes))('text keeps a contrast of 4.5 in the %s theme', (_, colors) => {
  for (const [texts, grounds] of TEXT_ON_GROUND) {
    for (const text of texts) {
      for (const ground of grounds) {
        const ratio = (luminance(colors[text]) + 0.05) / (luminance(colors[ground]) + 0.05)
        expect(Math.max(ratio, 1 / ratio), `${text} on ${ground}`).toBeGreaterThanOrEqual(4.5)
      }
    }
  }
})
