// A Markdown parser drops what a plan must show: a link's address, a definition, a fence's label,
// a table's extra cells. So only these few marks are read, and all else stays as it was written.

export type Phrase = { text: string; form: 'plain' | 'code'; strong: boolean }

export type PlanBlock =
  | { form: 'heading'; level: number; text: string }
  /** `depth` counts the lists that hold the line, apart from one that its `bullet` belongs to. */
  | { form: 'line'; depth: number; bullet: string | null; text: string }
  | { form: 'code'; label: string; text: string }
  | { form: 'table'; rows: string[][] }
  | { form: 'rule' }

// Blanks are spelled out, since `\s` and `trim` would also take characters that must be revealed.
const BLANK = /^[ \t]*$/
const FENCE = /^( *)(`{3,}) *([^`]*)$/
const HEADING = /^(#{1,6}) +([^ ][^]*)$/
const RULE = /^-{3,} *$/
const LINE = /^([ \t]*)(?:([-*]|\d{1,3}[.)]) +(?=[^ ]))?([^]*)$/
const TABLE_ROW = /^\| [^]* \| *$/
const TABLE_DIVIDER = /^\|( *:?-+:? *\|)+ *$/
const CODE = /(?<!`)`([^`]+)`(?!`)/
// Stars that touch a path or a word may be a glob, and so may single ones.
const STRONG =
  /`[^`]+`|(?<![^ (])\*\*((?![ /.])(?:`[^`]+`|[^*`])+)(?<![ /])\*\*(?=[.,:;!?)]*(?: |$))/g

const MAX_DEPTH = 4
const MAX_COLUMNS = 3

export function toPhrases(text: string): Phrase[] {
  const phrases: Phrase[] = []
  const add = (stretch: string, strong: boolean) =>
    stretch.split(CODE).forEach((part, index) => {
      if (part) phrases.push({ text: part, form: index % 2 === 0 ? 'plain' : 'code', strong })
    })
  let position = 0
  for (const { 0: marked, 1: inside, index } of text.matchAll(STRONG)) {
    if (inside === undefined) continue
    add(text.slice(position, index), false)
    add(inside, true)
    position = index + marked.length
  }
  add(text.slice(position), false)
  return phrases
}

/** One that is ragged, or too wide for a phone, stays as it was written. */
function toTable(lines: string[]): PlanBlock {
  const rows = lines
    .filter((_, index) => index !== 1)
    .map((line) => line.slice(1, line.lastIndexOf('|')).split('|'))
    .map((cells) => cells.map((cell) => cell.replace(/^ +| +$/g, '')))
  const fits = rows.every(({ length }) => length <= MAX_COLUMNS && length === rows[0]?.length)
  return fits ? { form: 'table', rows } : { form: 'code', label: '', text: lines.join('\n') }
}

export function readPlan(plan: string): PlanBlock[] {
  const lines = plan.split('\n')
  function takeWhile(belongs: (line: string) => boolean): string[] {
    const end = lines.findIndex((line) => !belongs(line))
    return lines.splice(0, end < 0 ? lines.length : end)
  }
  function takeCode([, margin = '', ticks = '', label = '']: string[]): PlanBlock {
    const closing = new RegExp(`^ *${ticks}+ *$`)
    const indent = new RegExp(`^ {0,${margin.length}}`)
    const code = takeWhile((line) => !closing.test(line)).map((line) => line.replace(indent, ''))
    lines.shift()
    return { form: 'code', label, text: code.join('\n') }
  }
  let listIndents: number[] = []
  function toLine(line: string): PlanBlock {
    const [, indent = '', mark, text = ''] = LINE.exec(line) ?? []
    listIndents = listIndents.filter((width) => width < indent.length)
    const depth = Math.min(listIndents.length, MAX_DEPTH)
    if (mark) listIndents.push(indent.length)
    return { form: 'line', depth, bullet: mark?.replace(/[-*]/, '•') ?? null, text }
  }

  const blocks: PlanBlock[] = []
  for (let line = lines.shift(); line !== undefined; line = lines.shift()) {
    const fence = FENCE.exec(line)
    const [, hashes, title] = HEADING.exec(line) ?? []
    if (fence) blocks.push(takeCode(fence))
    else if (hashes && title) blocks.push({ form: 'heading', level: hashes.length, text: title })
    else if (RULE.test(line)) blocks.push({ form: 'rule' })
    else if (TABLE_ROW.test(line) && TABLE_DIVIDER.test(lines[0] ?? '')) {
      const head = [line, ...lines.splice(0, 1)]
      blocks.push(toTable([...head, ...takeWhile((row) => TABLE_ROW.test(row))]))
    } else if (!BLANK.test(line)) blocks.push(toLine(line))
  }
  return blocks
}
