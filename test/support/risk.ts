import { TIERS, type Tier } from '@farnod/shared/schema'
import { rateActions } from '../../apps/helper/src/services/risk/rate'
import type { Place } from '../../apps/helper/src/services/risk/subject'

export const PLACE: Place = {
  cwd: '/home/dev/shop',
  projectRoot: '/home/dev/shop',
  home: '/home/dev',
  guardedFolders: ['/home/dev/.farnod', '/home/dev/.claude', '/home/dev/.codex'],
}

export const rate = (command: string, place = PLACE) =>
  rateActions([{ kind: 'command', command }], place)

export const tierOf = (command: string, place = PLACE) => rate(command, place).tier

/** The parts of a command that gave it its tier. */
export function marks(command: string): string[] {
  const { tier, reasons } = rate(command)
  return reasons
    .filter((reason) => reason.tier === tier)
    .flatMap(({ spans }) => spans.map(({ start, end }) => command.slice(start, end)))
}

/** Of commands listed one a line under their tier, those rated otherwise. `⏎` is a line break. */
export function misrated(table: Partial<Record<Tier, string>>): string[] {
  return TIERS.flatMap((tier) =>
    (table[tier]?.trim().split(/\n\s*/) ?? []).flatMap((line) => {
      const rated = tierOf(line.replaceAll('⏎', '\n'))
      return rated === tier ? [] : [`${line} is ${rated}, not ${tier}`]
    }),
  )
}

const fill = (unit: string) => unit.repeat(Math.floor(60_000 / unit.length))

/** Commands built to be slow to rate, all within the limit on length. */
export const HOSTILE_SHAPES: Record<string, string> = {
  'open substitutions': fill('"$('),
  'substitutions with quoted closers': fill(`$(')'`),
  'open arithmetic': fill('$(($['),
  'open brackets': fill('( '),
  'open heredocs': `cat ${fill('<<a ')}`,
  'a long pipeline': `${fill('a|')}a`,
  'many redirects': `ls${fill(' >a')}`,
  'many operands': `cp${fill(' a/b.c')}`,
  'clustered flags': `acme${fill(' -abcdefghijklmnop')}`,
  'repeated subcommands': `docker${fill(' image')}`,
  'multiplying braces': `touch ${fill('{a,b}')}`,
  'a doubling variable': `a=aa;${fill('a=$a$a;')}`,
  'nested loops': `${'for a in {a,b,c}{d,e,f}; do '.repeat(12)}ls${'; done'.repeat(12)}`,
  'a function that calls itself': 'a() { a; a; }; a',
  'long inline code': `perl -e '${fill('s/ "\\')}'`,
  'long SQL': `psql -c '${fill('update ')}'`,
}
