/** A stretch of the original text, as it should be drawn. */
export type RevealedPart = { start: number; end: number; text: string; form: 'plain' | 'marker' }

// Written as ranges, so that every engine and Unicode version marks the same characters.
const UNSEEN = [
  String.raw`[\x00-\x08\x0b-\x1f\x7f-\xa0\xad\u061c\u115f\u1160\u1680\u2000-\u200f\u2028-\u202f\u205f-\u206f\u2800\u3000\u3164\ufeff\uffa0\ufff0-\ufffc\ud800-\udfff]`,
  String.raw`\u034f|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]`,
  String.raw`[\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]`,
].join('|')
const CANDIDATES = new RegExp(String.raw`((?:${UNSEEN}){1,9999})|[ \t\n]{4,}`, 'gu')

const REPEATS = new RegExp(String.raw`([^])\1*`, 'gu')

const CHARACTER_NAMES: Record<string, string> = {
  '\x00': 'NUL',
  '\x07': 'BEL',
  '\x08': 'BACKSPACE',
  '\r': 'CR',
  '\x1b': 'ESC',
  '\x7f': 'DEL',
}

const TAB_WIDTH = 4
const MAX_GAP_WIDTH = 15
const MAX_INDENT_WIDTH = 32
const MAX_LINE_BREAKS = 3
const MAX_NAMED_IN_A_ROW = 8

function nameCharacters(run: string): string {
  const [character = ''] = run
  const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')
  const repeats = run.length / character.length
  return `⟨${CHARACTER_NAMES[character] ?? `U+${code}`}${repeats > 1 ? ` ×${repeats}` : ''}⟩`
}

/** A long mixed run is only counted, or its names would push the rest out of sight. */
function markUnseen(run: string): string {
  const repeats = run.match(REPEATS) ?? []
  if (repeats.length > MAX_NAMED_IN_A_ROW) return `⟨${[...run].length} invisible characters⟩`
  return repeats.map(nameCharacters).join('')
}

/** Ordinary indentation stays. Space that could push the rest of a command out of sight does not. */
function markBlankSpace(run: string, atStart: boolean): string | null {
  const lineBreaks = run.length - run.replaceAll('\n', '').length
  const tabs = run.length - run.replaceAll('\t', '').length
  const blanks = run.length - lineBreaks
  const width = blanks + tabs * (TAB_WIDTH - 1)
  if (lineBreaks > MAX_LINE_BREAKS) return `\n⟨${lineBreaks - 1} blank lines⟩\n`
  if (width <= (lineBreaks > 0 || atStart ? MAX_INDENT_WIDTH : MAX_GAP_WIDTH)) return null
  return `${lineBreaks > 0 ? '\n' : ''}⟨${blanks} ${tabs > 0 ? 'blanks' : 'spaces'}⟩`
}

/** Splits a text so that whatever would be invisible, or would reorder it, becomes a marker. */
export function revealParts(text: string): RevealedPart[] {
  const parts: RevealedPart[] = []
  let position = 0
  const addPlain = (end: number) => {
    if (end > position) {
      parts.push({ start: position, end, text: text.slice(position, end), form: 'plain' })
    }
  }
  for (const { 0: run, 1: unseen, index } of text.matchAll(CANDIDATES)) {
    const marker = unseen ? markUnseen(run) : markBlankSpace(run, index === 0)
    if (marker === null) continue
    addPlain(index)
    position = index + run.length
    parts.push({ start: index, end: position, text: marker, form: 'marker' })
  }
  addPlain(text.length)
  return parts
}

/** The same as one string, which is also safe to print to a terminal. */
export function reveal(text: string): string {
  return revealParts(text)
    .map((part) => part.text)
    .join('')
}
