import { MARKS, type StyledRun, type TerminalColor } from '@farnod/shared/schema'
import { palettes } from '@farnod/shared/theme'

const { dark } = palettes

/** Dark in both themes, since most programs choose their colours for a dark terminal. */
export const PANE = { ground: '#0C0A08', text: dark.ink, soft: dark.soft }

const THEMED = [
  ...[dark.well, dark.red, dark.green, dark.yellow, dark.blue, '#E09BE8', '#6CCFD4', '#DDD5C3'],
  ...[dark.outline, '#FFA69C', '#9BE6B4', '#F8DD8A', '#B0C4FF', '#F0BDF5', '#9DE6EA', '#FFFCF4'],
]
const MIN_CONTRAST = 4.5
const DIM_SHARE = 0.35
const CONTRAST_STEP = 0.1

/** Lines and blocks are pictures, whose faint colours are meant. */
const PICTURE = /^[ \u2500-\u259f]*$/

const channelsOf = (color: string) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16))

function mix(color: string, other: string, share: number): string {
  const others = channelsOf(other)
  const mixed = channelsOf(color).map(
    (value, index) => value + ((others[index] ?? 0) - value) * share,
  )
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`
}

function luminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(color).map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** A program may have chosen black text for a light terminal at the desk. */
function legible(color: string, ground: string): string {
  const pole = contrast('#ffffff', ground) > contrast('#000000', ground) ? '#ffffff' : '#000000'
  for (let share = 0; share < 1; share += CONTRAST_STEP) {
    const mixed = mix(color, pole, share)
    if (contrast(mixed, ground) >= MIN_CONTRAST) return mixed
  }
  return pole
}

const resolve = (color: TerminalColor | undefined) =>
  typeof color === 'number' ? THEMED[color] : color

export function paintOf({ text, fg, bg, marks = 0 }: StyledRun): { color: string; ground: string } {
  const front = resolve(fg) ?? PANE.text
  const back = resolve(bg) ?? PANE.ground
  const [ink, ground] = marks & MARKS.reverse ? [back, front] : [front, back]
  if (marks & MARKS.hidden) return { color: ground, ground }
  const color = marks & MARKS.dim ? mix(ink, ground, DIM_SHARE) : ink
  const isFine = PICTURE.test(text) || contrast(color, ground) >= MIN_CONTRAST
  return { color: isFine ? color : legible(color, ground), ground }
}
