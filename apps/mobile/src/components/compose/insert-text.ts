import type { Span } from '@farnod/shared/schema'

/** Puts words at the cursor with a space where one is needed. Selected text is kept, not replaced. */
export function insertText(text: string, selection: Span | null, words: string) {
  const at = Math.min(selection?.end ?? text.length, text.length)
  const before = text.slice(0, at)
  const after = text.slice(at)
  if (!words) return { text, cursor: at }
  const lead = before.slice(-1).trim() ? ' ' : ''
  const trail = /^[^\s.,;:!?)]/.test(after) ? ' ' : ''
  const head = before + lead + words
  return { text: head + trail + after, cursor: head.length }
}
