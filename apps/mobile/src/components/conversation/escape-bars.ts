const FENCED_CODE = /(`{3,}|~{3,})[^]*?(?:\1|(?![^]))/
const INLINE_CODE = /``.+?``|`.+?`/
const INDENTED_CODE = /^(?: {4}|\t)(?![ \t]*(?:[-*+] |\d+[.)] |```|~~~)).*/
const TABLE_ROW = /^[ >]*\|.*/
const ESCAPED = /\\./
const BARS = /\|{2,}/

const PIECES = new RegExp(
  [FENCED_CODE, INLINE_CODE, INDENTED_CODE, TABLE_ROW, ESCAPED, BARS]
    .map(({ source }) => source)
    .join('|'),
  'gm',
)

/** The renderer takes the `b` of `a || b || c` for a spoiler and hides it, with no setting against that. */
export function escapeBars(markdown: string): string {
  if (!markdown.includes('||')) return markdown
  return markdown.replace(PIECES, (piece) =>
    /^\|+$/.test(piece) ? '\\|'.repeat(piece.length) : piece,
  )
}
