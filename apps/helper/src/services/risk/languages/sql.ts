import { anyOf, withWords } from '../patterns'
import { isHidden } from '../value'

// Dialects disagree on whether a backslash escapes a quote, so a text is read both ways.
const STANDARD = /'[^']*(?:'|$)|"[^"]*(?:"|$)|`[^`]*(?:`|$)|--[^\n]*|\/\*(?!!)[^]*?(?:\*\/|$)/g
const BACKSLASHED = anyOf(
  /'(?:[^'\\]|\\[^]?)*(?:'|$)|"(?:[^"\\]|\\[^]?)*(?:"|$)|`[^`]*(?:`|$)|-- [^\n]*/g,
  /\/\*(?!!)[^]*?(?:\*\/|$)/g,
)

const DANGERS: [RegExp, string][] = [
  [/\bdrop (?!not null|default)\w/, 'Drops a database object'],
  [/\btruncate (?!\()/, 'Empties a table'],
  [
    /(?<!\b(on|for|after|before|or) )\bdelete (\S+ )?from\b|(^|; ?)delete |\bdelete where\b/,
    'Deletes rows',
  ],
  [
    anyOf(
      /(?<!\b(do|on|for|key) )\bupdate (\S+ ){1,8}?set\b|\b(replace|merge) into\b/,
      /\binsert overwrite\b|\balter table \S+ update\b/,
    ),
    'Overwrites rows',
  ],
  [
    /(^|; ?)(grant|revoke) |\b(alter|create) (user|role|system)\b|\bset (global|password)\b/,
    "Changes a database's access or settings",
  ],
  [/\bpg_(terminate|cancel)_backend\b|(^|; ?)(kill|shutdown)\b/, 'Stops database sessions'],
  [
    anyOf(
      /\\!|(^|[ ;])\.(sh|sy)[a-z]{0,4}\b|(^|; ?)system |\b(to|from) program\b|\\gexec\b/,
      /\\[og] ?\||\b(xp_cmdshell|load_extension|writefile)\b/,
    ),
    "Runs code that can't be checked",
  ],
  [
    /\\ir? |(^|[ ;])\.(read|restore)\b|(^|; ?)(source|exec|call) |\bexecute (?!function|procedure|on )/,
    "Runs SQL that isn't shown",
  ],
]

const READS = withWords(
  /^\(?(WORD|pragma [\w.]+ ?(\(|$)|\.(tables|schema|indexes|indices|databases|headers?|mode|dump|dbinfo|width)\b)/,
  `select with show describe desc explain table values begin commit`,
)
const SIDE_EFFECTS = anyOf(
  withWords(
    /\bWORD\b/,
    `into insert create alter attach vacuum nextval setval readfile edit optimize
    wal_checkpoint incremental_vacuum`,
  ),
  /^pragma (?!\w*(info|list|check)\b)\w+ ?\(/,
)

function bare(sql: string, quoted: RegExp): string {
  const stripped = sql.replace(quoted, (text) => (/^['"`]/.test(text) ? ' x ' : ' '))
  return stripped.toLowerCase().replace(/\s+/g, ' ').trim()
}

/** Why some SQL is destructive, or null. Strings and comments don't count. */
export function sqlDanger(sql: string): string | null {
  for (const quoted of sql.includes('\\') ? [STANDARD, BACKSLASHED] : [STANDARD]) {
    const code = bare(sql, quoted)
    const danger = DANGERS.find(([pattern]) => pattern.test(code))
    if (danger) return danger[1]
    if (code.split(';').some((statement) => isHidden(statement.trim().charAt(0)))) {
      return "Runs SQL that isn't shown"
    }
  }
  return null
}

export function onlyQueries(sql: string): boolean {
  return bare(sql.replace(/\n\./g, ';.').replace(/^(\.[^\n]*)\n/, '$1;'), STANDARD)
    .split(';')
    .map((statement) => statement.trim())
    .every((statement) => !statement || (READS.test(statement) && !SIDE_EFFECTS.test(statement)))
}
