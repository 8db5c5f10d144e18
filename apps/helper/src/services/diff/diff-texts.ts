import type { DiffFile } from '@farnod/shared/schema'
import { structuredPatch } from 'diff'
import { countLines, FILE_START, HunkBuilder } from './hunks'
import { markWords } from './word-spans'

// A line diff costs up to its edits times its lines. A limit of work, unlike one of time, gives
// the same request the same card on every run.
const MAX_EDITS = 1000
const MAX_COMPARISONS = 4_000_000

function toFile(path: string, change: DiffFile['change'], patchLines: string[]): DiffFile {
  const builder = new HunkBuilder(FILE_START)
  for (const line of patchLines) builder.add(line)
  const { hunks } = builder.finish()
  const lines = hunks.flatMap((hunk) => hunk.lines)
  markWords(lines)
  return { path, change, added: countLines(lines, 'add'), removed: countLines(lines, 'del'), hunks }
}

function splitLines(text: string): string[] {
  const lines = text.split('\n')
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines
}

function replaceWhole(before: string, after: string): string[] {
  const signed = (sign: string, text: string) => [
    ...splitLines(text).map((line) => sign + line),
    ...(text === '' || text.endsWith('\n') ? [] : ['\\ No newline at end of file']),
  ]
  const header = `@@ -${before ? 1 : 0} +${after ? 1 : 0} @@`
  return [header, ...signed('-', before), ...signed('+', after)]
}

function compare(before: string, after: string): string[] | undefined {
  const lineCount = splitLines(before).length + splitLines(after).length
  const maxEditLength = Math.min(MAX_EDITS, Math.ceil(MAX_COMPARISONS / lineCount))
  const patch = structuredPatch('', '', before, after, '', '', { context: 3, maxEditLength })
  return patch?.hunks.flatMap((hunk) => [
    `@@ -${hunk.oldStart} +${hunk.newStart} @@`,
    ...hunk.lines,
  ])
}

/** The whole change from one text to another. Null stands for a file that doesn't exist. */
export function diffTexts(path: string, before: string | null, after: string | null): DiffFile {
  const change = before === null ? 'added' : after === null ? 'deleted' : 'modified'
  const compared = before && after ? compare(before, after) : undefined
  return toFile(path, change, compared ?? replaceWhole(before ?? '', after ?? ''))
}

/** The whole of one file's unified hunks, with or without the two lines that name the file. */
export function diffFromPatch(path: string, unifiedHunks: string): DiffFile {
  const hunks = unifiedHunks.replace(/^--- .*\n\+\+\+ .*\n(?=@@ )/, '')
  return toFile(path, 'modified', splitLines(hunks))
}
