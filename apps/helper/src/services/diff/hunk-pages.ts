import { type DiffLine, type HunkPage, Refusal } from '@farnod/shared/schema'
import { FILE_START, HunkBuilder, type HunkStart } from './hunks'
import { BYTE, lineEnd } from './split-patch'
import { markWords } from './word-spans'

const PAGE_LINES = 240
const PAGE_CHARACTERS = 16_000
/** A page this full ends before the next hunk, so that few hunks are split. */
const FULL_ENOUGH = 0.75

const MAX_LINE_BYTES = 4000
const EXCERPT_BYTES = 1000
const LEAD_IN_BYTES = 12
const NO_NEWLINE = '\\ No newline at end of file\n'

function characterStart(bytes: Buffer, offset: number): number {
  let start = offset
  while (start > Math.max(0, offset - 3) && ((bytes[start] ?? 0) & 0xc0) === 0x80) start -= 1
  return start
}

function excerpt(line: Buffer, focus: number): [raw: string, omitted: DiffLine['omitted']] {
  const text = line.subarray(1)
  const start = characterStart(text, Math.max(0, focus - LEAD_IN_BYTES))
  const end = characterStart(text, Math.min(text.length, start + EXCERPT_BYTES))
  const raw = line.toString('utf8', 0, 1) + text.toString('utf8', start, end)
  return [raw, { before: start, after: text.length - end }]
}

/** Where a removed line first differs from the added line that follows it. Else 0. */
function firstDifference(line: Buffer, following: Buffer): number {
  const marked = following.toString('latin1', 0, NO_NEWLINE.length) === NO_NEWLINE
  const next = following.subarray(marked ? NO_NEWLINE.length : 0)
  if (line[0] !== BYTE.minus || next[0] !== BYTE.plus) return 0
  let offset = 1
  while (offset < line.length && line[offset] === next[offset]) offset += 1
  return offset - 1
}

/** One file's hunks, parsed a page at a time as a phone asks for them. */
export class HunkPages {
  private readonly body: Buffer
  private readonly starts: { offset: number; hunk: HunkStart }[] = [{ offset: 0, hunk: FILE_START }]

  constructor(body: Buffer) {
    this.body = body
  }

  read(page: number): HunkPage {
    const { body } = this
    const start = this.starts[page]
    if (!start) throw new Refusal('not_found', 'That page is not in this diff. Refresh the diff.')

    const builder = new HunkBuilder(start.hunk)
    let { offset } = start
    let lines = 0
    let characters = 0
    let focus = 0
    while (offset < body.length) {
      const end = lineEnd(body, offset)
      const line = body.subarray(offset, end)
      const isRemark = line[0] === NO_NEWLINE.charCodeAt(0)
      const fullness = Math.max(lines / PAGE_LINES, characters / PAGE_CHARACTERS)
      if (!isRemark && fullness >= (line[0] === BYTE.at ? FULL_ENOUGH : 1)) break

      const isLong = line.length > MAX_LINE_BYTES
      const difference = isLong ? firstDifference(line, body.subarray(end + 1)) : 0
      const [raw, omitted] = isLong ? excerpt(line, difference || focus) : [line.toString()]
      if (!isRemark) focus = difference
      builder.add(raw, omitted)
      lines += 1
      characters += raw.length
      offset = end + 1
    }

    const { hunks, rest } = builder.finish()
    markWords(hunks.flatMap((hunk) => hunk.lines))
    if (offset >= body.length) return { hunks, next: null }
    this.starts[page + 1] = { offset, hunk: rest }
    return { hunks, next: page + 1 }
  }
}
