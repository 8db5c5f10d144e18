import { TEXT_PIECE_LENGTH, type TextPiece } from '@farnod/shared/schema'

/** The piece of a long text that starts at `offset`. It never ends inside a surrogate pair. */
export function textPiece(whole: string, offset: number): TextPiece {
  const slice = whole.slice(offset, offset + TEXT_PIECE_LENGTH)
  if (offset + slice.length >= whole.length) return { text: slice, next: null }
  const text = slice.replace(/[\ud800-\udbff]$/, '')
  return { text, next: offset + text.length }
}
