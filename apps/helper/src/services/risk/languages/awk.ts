import { anyOf } from '../patterns'
type AwkEffects = {
  /** The commands that it starts. Null is one that it computes. */
  runs: (string | null)[]
  /** The files that it prints to. Null is one that it computes. */
  writes: (string | null)[]
  reads: string[]
  usesEnvironment: boolean
}

const LITERALS = anyOf(
  /"(?:[^"\\]|\\[^]?)*(?:"|$)/g,
  /(?<=(?:^|[~(,;{}!&|\n=?:<>]|\bprintf?|\breturn) {0,8})\/(?:[^/\\\n]|\\[^]?)*\/?/g,
  /#[^\n]*/g,
)

/** Where a print statement sends its output. Inside brackets, `>` only compares. */
function printTarget(statement: string): string | null {
  const start = statement.search(/\bprintf?\b/)
  let depth = 0
  for (let at = start; start >= 0 && at < statement.length; at++) {
    const character = statement.charAt(at)
    if ('(['.includes(character)) depth++
    else if (')]'.includes(character)) depth--
    else if (character === '>' && depth <= 0) return statement.slice(at).replace(/^>+/, '').trim()
  }
  return null
}

/** What an awk program does besides printing. */
export function readAwk(program: string): AwkEffects {
  const strings: string[] = []
  const bare = program
    .replace(LITERALS, (text) =>
      text[0] === '"' ? `"${strings.push(text.slice(1, -1)) - 1}"` : '',
    )
    .replaceAll('\\\n', ' ')
    .replaceAll(',\n', ',')
    .replaceAll('||', ' ')
  const literal = (code = '') => strings[Number(/^"(\d+)"$/.exec(code.trim())?.[1])] ?? null

  const effects: AwkEffects = {
    runs: [],
    writes: [],
    reads: [],
    usesEnvironment: /\bENVIRON\b/.test(bare),
  }
  for (const statement of bare.split(/[;{}\n]/)) {
    const target = printTarget(statement)
    if (target !== null) effects.writes.push(literal(target))
    for (const [, text] of statement.matchAll(/\bsystem\b(?: ?\(("\d+")\))?|@\w/g)) {
      effects.runs.push(literal(text))
    }
    const [from = '', to] = statement.split('|')
    if (to !== undefined) {
      effects.runs.push(literal(to.includes('getline') ? from.split('(').at(-1) : to))
    }
    const read = statement.includes('getline') ? literal(/< ?("\d+")/.exec(statement)?.[1]) : null
    if (read) effects.reads.push(read)
  }
  // A quote in a regular expression, or text that isn't shown, could hide a call.
  if (effects.runs.length === 0 && /\bsystem\s{0,8}\("|[{;] ?[\ue000\ue001]/.test(program))
    effects.runs.push(null)
  return effects
}
