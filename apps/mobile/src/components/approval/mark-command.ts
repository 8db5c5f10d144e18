import type { Span } from '@farnod/shared/schema'
import { revealParts } from '@farnod/shared/text'
import { safeCut } from '../diff/line-segments'

/** `cause` gave the request its tier, and `marker` stands for something that would be unseen. */
export type Stretch = { text: string; form: 'plain' | 'cause' | 'marker' }

// iOS draws nothing at all of a text view that is too tall.
const MAX_BLOCK_LENGTH = 4000
const MAX_BLOCK_LINES = 80

export function markCommand(command: string, causes: Span[]): Stretch[] {
  const edges = causes.flatMap(({ start, end }) => [start, end]).sort((a, b) => a - b)
  return revealParts(command).flatMap((part): Stretch[] => {
    if (part.form === 'marker') return [{ text: part.text, form: 'marker' }]
    const inside = edges.filter((edge) => edge > part.start && edge < part.end)
    const starts = [part.start, ...new Set(inside)]
    return starts.map((start, index) => ({
      text: command.slice(start, starts[index + 1] ?? part.end),
      form: causes.some((span) => span.start <= start && start < span.end) ? 'cause' : 'plain',
    }))
  })
}

/** Breaks a long text into blocks, at a line's end where it can. Nothing is left out. */
export function toBlocks(stretches: Stretch[]): Stretch[][] {
  const pieces = new RegExp(`[^\\n]{1,${MAX_BLOCK_LENGTH}}\\n?|\\n`, 'gu')
  let block: Stretch[] = []
  const blocks = [block]
  let length = 0
  let lines = 0
  for (const { text, form } of stretches) {
    for (const [piece] of text.matchAll(pieces)) {
      if (length > 0 && (length + piece.length > MAX_BLOCK_LENGTH || lines >= MAX_BLOCK_LINES)) {
        blocks.push((block = []))
        length = lines = 0
      }
      const last = block[block.length - 1]
      if (last?.form === form) last.text += piece
      else block.push({ text: piece, form })
      length += piece.length
      if (piece.endsWith('\n')) lines++
    }
  }
  return blocks
}

/** Cuts a text into parts that are marked only once they come into view. */
export function toPages(text: string): Span[] {
  const pages: Span[] = []
  for (let start = 0; start < text.length;) {
    const rest = text.slice(start, start + MAX_BLOCK_LENGTH + 1)
    const cut = rest.lastIndexOf('\n') + 1 || safeCut(rest, MAX_BLOCK_LENGTH)
    const end = start + (rest.length > MAX_BLOCK_LENGTH ? cut : rest.length)
    pages.push({ start, end })
    start = end
  }
  return pages
}
