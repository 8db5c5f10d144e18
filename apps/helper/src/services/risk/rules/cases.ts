import { nameOf } from '../findings'
import { isHidden, textsOf } from '../value'
import { dryRun, inert, query, reader } from './basic'
import type { Call, Rule } from './call'
import { byVerbs, warnOfName } from './unknown'

type Row = {
  /** The choices for each leading operand. Null takes any. */
  words: (string[] | null)[]
  flags: string[][]
  absent: string[]
  ends: boolean
  rule: Rule
}

const LOWERING = new Set([inert, reader, dryRun, query])

function compile([pattern, rule]: [string, Rule]): Row {
  const row: Row = { words: [], flags: [], absent: [], ends: false, rule }
  for (const token of pattern.replace(/\|\s+/g, '|').match(/\S+/g) ?? []) {
    if (token === '$') row.ends = true
    else if (token.startsWith('!')) row.absent.push(...token.slice(1).split('|'))
    else if (token.startsWith('-')) row.flags.push(token.split('|'))
    else row.words.push(token === '*' ? null : token.split('|'))
  }
  return row
}

function matches({ words, flags, absent, ends, rule }: Row, { operands, options }: Call): boolean {
  if (words[0]?.includes(operands[0]?.text ?? '') === false) return false
  if (ends ? operands.length !== words.length : operands.length < words.length) return false
  return (
    words.every((choices, at) => choices?.includes(operands[at]?.text ?? '') ?? true) &&
    flags.every((names) =>
      LOWERING.has(rule) ? options.surely(...names) : options.has(...names),
    ) &&
    !options.has(...absent)
  )
}

function apply({ words, rule }: Row, call: Call): void {
  const named = call.operands.slice(0, words.length)
  const rest = call.args.filter((arg) => !named.includes(arg))
  const asksForHelp = rest.length === 1 && rest[0]?.text === '--help' && !words.includes(null)
  if (named.length === 0) rule(call)
  else if (!asksForHelp) rule(call.with(rest, nameOf([call.name, ...textsOf(named)].join(' '))))
}

/** In `npm --access ls publish`, what looks like the subcommand is the value of an unlisted flag. */
function checkFlagValue(call: Call): void {
  const [first, second] = call.operands
  const before = first && call.args[call.args.indexOf(first) - 1]
  if (second && before && /^-[^=]+$/.test(before.text) && /^[a-z]+$/.test(second.text)) {
    warnOfName(call, second.text)
  }
}

/** Under a standing grant, every row counts that further arguments could reach. */
function applyReachable(rows: Row[], call: Call): void {
  const given = textsOf(call.operands)
  for (const row of rows) {
    const fits = given.every((text, at) => row.words[at]?.includes(text) ?? true)
    const tooMany = row.ends && given.length > row.words.length
    if (!fits || tooMany || call.options.has(...row.absent)) continue
    apply(row, call)
    if (call.scope.review.findings.tier === 'destructive') return
    if (!row.ends && row.absent.length === 0 && matches(row, call)) return
  }
  byVerbs(call)
}

/**
 * A tool's forms, of which the first that matches decides. With none, its verbs do.
 * In a pattern, `a|b` is the next operand, `*` any operand and `$` the end of the operands;
 * `-f|--force` is a flag anywhere, and `!-n` its absence. The empty pattern matches all.
 * The rule gets the call without the operands that its pattern named.
 */
export function cases(table: Record<string, Rule>, valuedFlags?: string): Rule {
  let rows: Row[] | undefined
  return (given) => {
    rows ??= Object.entries(table).map(compile)
    const call = valuedFlags === undefined ? given : given.valued(valuedFlags)
    if (call.open) return applyReachable(rows, call)
    const row = rows.find((candidate) => matches(candidate, call))
    const first = call.operands[0]?.text ?? ''
    if (first.length === 1 && isHidden(first)) {
      if (!row) call.destroys('Runs a subcommand whose name is computed')
      else if (rows.some(({ words }) => words[0])) call.writes()
    }
    if (row?.words[0]) checkFlagValue(call)
    if (row) apply(row, call)
    else if (call.args.length > 1 || !/^(version|help)$/.test(first)) byVerbs(call)
  }
}
