import type { DiffLine, Span } from '@farnod/shared/schema'
import { formatSize, revealParts, type RevealedPart } from '@farnod/shared/text'

/** A `marker` stands for a hidden character, and a `remark` is the app's own note. */
export type Segment = { text: string; form: 'plain' | 'marker' | 'remark'; isChanged: boolean }

const TAB = '    '
const CHANGED_TAB = '→   '
/** Anything deeper is taken for a way to push code out of sight. */
const MAX_INDENT_WIDTH = 80
const STRETCH_LENGTH = 2000

/** Moves a cut that would fall inside a surrogate pair. */
export function safeCut(text: string, offset: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(offset)) ? offset + 1 : offset
}

/** Works a stretch at a time, so that a line of megabytes costs only what is drawn of it. */
function* partsOf(text: string): Generator<RevealedPart> {
  const indent = /^[ \t]*/.exec(text.slice(0, MAX_INDENT_WIDTH + 1))?.[0] ?? ''
  let start = indent.replaceAll('\t', TAB).length > MAX_INDENT_WIDTH ? 0 : indent.length
  if (start > 0) yield { start: 0, end: start, text: indent, form: 'plain' }
  while (start < text.length) {
    const end = safeCut(text, start + STRETCH_LENGTH)
    for (const part of revealParts(text.slice(start, end))) {
      yield { ...part, start: start + part.start, end: start + part.end }
    }
    start = end
  }
}

function splitAtSpans(part: RevealedPart, wordSpans: Span[]): Segment[] {
  const spans = wordSpans.filter(({ start, end }) => start < part.end && end > part.start)
  if (part.form === 'marker')
    return [{ text: part.text, form: 'marker', isChanged: spans.length > 0 }]

  const edges = spans.flatMap(({ start, end }) => [start, end])
  const cuts = [0, ...edges.map((edge) => Math.max(0, edge - part.start))]
  return cuts.flatMap((cut, index) => {
    const isChanged = index % 2 === 1
    const text = part.text
      .slice(cut, cuts[index + 1])
      .replaceAll('\t', isChanged ? CHANGED_TAB : TAB)
    return text ? { text, form: 'plain', isChanged } : []
  })
}

const remark = (text: string): Segment => ({ text, form: 'remark', isChanged: false })

export function* lineSegments({
  text,
  wordSpans,
  omitted,
  noNewline,
}: DiffLine): Generator<Segment> {
  if (omitted?.before) yield remark(`⟨${formatSize(omitted.before)} left out⟩ `)
  for (const part of partsOf(text)) yield* splitAtSpans(part, wordSpans)
  if (omitted?.after) yield remark(` ⟨${formatSize(omitted.after)} left out⟩`)
  if (noNewline) yield remark(' ⟨no newline at the end⟩')
}
