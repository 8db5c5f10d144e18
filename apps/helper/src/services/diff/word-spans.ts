import type { DiffLine, Span } from '@farnod/shared/schema'
import { diffArrays } from 'diff'

// Scripts that write no spaces are compared character by character.
const TOKEN = /(?:(?![\u0e00-\u0eff\u3040-\u9fff])[\p{L}\p{M}\p{N}_])+|\s+|.\p{M}*/gsu
const MAX_LINE_LENGTH = 2000
const MAX_EDITS = 100
const MAX_MARKED_CHARACTERS = 100_000
const MIN_LIKENESS = 0.4
const LOOKAHEAD = 4

type Tokenized = { line: DiffLine; tokens: string[] }

const isCutShort = ({ omitted }: DiffLine) => Boolean(omitted?.after)

function tokenize(line: DiffLine): Tokenized {
  const tokens = line.text.length > MAX_LINE_LENGTH ? [] : (line.text.match(TOKEN) ?? [])
  // An excerpt may end in half a word.
  return { line, tokens: isCutShort(line) ? tokens.slice(0, -1) : tokens }
}

/** The share of tokens that two lines have in common, in any order and without blanks. */
function likeness(before: Tokenized, after: Tokenized): number {
  const words = ({ tokens }: Tokenized) => tokens.filter((token) => token.trim() !== '')
  const [old, fresh] = [words(before), words(after)]
  const unmatched = new Map<string, number>()
  for (const word of old) unmatched.set(word, (unmatched.get(word) ?? 0) + 1)
  let common = 0
  for (const word of fresh) {
    const left = unmatched.get(word) ?? 0
    if (left > 0) common += 1
    unmatched.set(word, left - 1)
  }
  return (2 * common) / (old.length + fresh.length || 1)
}

/** Changed words with only blanks between them read better as one mark. */
function addSpan({ text, wordSpans }: DiffLine, span: Span): void {
  const last = wordSpans.at(-1)
  if (last && text.slice(last.end, span.start).trim() === '') last.end = span.end
  else wordSpans.push(span)
}

function markPair(before: Tokenized, after: Tokenized): void {
  const changes = diffArrays(before.tokens, after.tokens, { maxEditLength: MAX_EDITS }) ?? []
  // Two excerpts end at different places of the same text, and what one has more is no change.
  const beforeLast = changes.at(-2)
  const endsAlike = beforeLast && !beforeLast.added && !beforeLast.removed
  if (endsAlike && changes.length > 2 && isCutShort(before.line) && isCutShort(after.line)) {
    changes.pop()
  }

  let oldEnd = 0
  let newEnd = 0
  for (const change of changes) {
    const { length } = change.value.join('')
    if (change.removed) addSpan(before.line, { start: oldEnd, end: oldEnd + length })
    if (change.added) addSpan(after.line, { start: newEnd, end: newEnd + length })
    if (!change.added) oldEnd += length
    if (!change.removed) newEnd += length
  }
}

/** Pairs each removed line with the most alike of the next added ones. Rewrites get no marks. */
function markBlock(removed: Tokenized[], added: Tokenized[]): void {
  let unpaired = 0
  for (const before of removed) {
    const candidates = added.slice(unpaired, unpaired + LOOKAHEAD)
    const scores = candidates.map((after) => likeness(before, after))
    const inStep = removed.length === added.length && (scores[0] ?? 0) >= MIN_LIKENESS
    const best = inStep ? 0 : scores.indexOf(Math.max(MIN_LIKENESS, ...scores))
    const after = candidates[best]
    if (!after) continue
    markPair(before, after)
    unpaired += best + 1
  }
}

/** Fills in the `wordSpans` of a file's first changes, in bounded time. */
export function markWords(lines: DiffLine[]): void {
  let budget = MAX_MARKED_CHARACTERS
  let removed: DiffLine[] = []
  let added: DiffLine[] = []
  const closeBlock = () => {
    if (added.length > 0) markBlock(removed.map(tokenize), added.map(tokenize))
    removed = []
    added = []
  }
  for (const line of lines) {
    if (line.type === 'ctx' || (line.type === 'del' && added.length > 0)) closeBlock()
    if (line.type === 'del') removed.push(line)
    else if (removed.length > 0) added.push(line)
    else continue
    budget -= Math.min(line.text.length, MAX_LINE_LENGTH) + 1
    if (budget < 0) break
  }
  closeBlock()
}
