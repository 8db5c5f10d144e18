import { MAX_EXCERPT_LENGTH, type CommentAnchor, type Hunk } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'

export const SIGNS = { ctx: ' ', add: '+', del: '-' } as const

const ROOM_FOR_LAST_LINE = 40

type LineRange = Pick<CommentAnchor, 'firstLine' | 'lastLine'>

/** By the file's present numbers, or by the old ones where the hunk leaves no line. */
export function lineRange({ lines, oldStart, newStart }: Hunk): LineRange {
  const present = lines.filter(({ type }) => type !== 'del').length
  const firstLine = present > 0 ? newStart : oldStart
  return { firstLine, lastLine: firstLine + (present || lines.length) - 1 }
}

export function describeRange({ firstLine, lastLine }: LineRange): string {
  return firstLine === lastLine ? `line ${firstLine}` : `lines ${firstLine}–${lastLine}`
}

function quoteHunk({ header, lines }: Hunk): string {
  let excerpt = header
  for (const [index, { type, text, omitted }] of lines.entries()) {
    const line = `\n${SIGNS[type]}${omitted?.before ? '…' : ''}${text}${omitted?.after ? '…' : ''}`
    if (excerpt.length + line.length > MAX_EXCERPT_LENGTH - ROOM_FOR_LAST_LINE) {
      return `${excerpt}\n… and ${countOf(lines.length - index, 'more line')}`
    }
    excerpt += line
  }
  return excerpt
}

export function anchorTo(path: string, hunk: Hunk): CommentAnchor {
  return { path, hunkId: hunk.id, ...lineRange(hunk), excerpt: quoteHunk(hunk) }
}
