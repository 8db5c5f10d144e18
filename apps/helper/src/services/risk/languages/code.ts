import { isDatabase } from '../paths/effects'
import { anyOf, withWords } from '../patterns'
import type { Call } from '../rules/call'
import { isHidden, type Arg } from '../value'
import { sqlDanger } from './sql'

const TOKENS = anyOf(
  /"""[^]*?(?:"""|$)|'''[^]*?(?:'''|$)|"(?:[^"\\\n]|\\[^])*"?|'(?:[^'\\\n]|\\[^])*'?/g,
  /`(?:[^`\\]|\\[^])*`?|(?<=^|\s)(?:#|\/\/) [^\n]*/g,
)

/** Substitutions and matches, but for those that evaluate their replacement. */
const PERL_PATTERNS =
  /\bs([/|#!])(?:(?:(?!\1|\(\?\{|@\{)[^\\]|\\.){0,2000}\1){2}(?![a-z]{0,8}e)|(?<=(?:if|unless|=~) )\/(?:[^/\\{]|\\.){0,200}\//g

const DELETES = anyOf(
  withWords(
    /\bWORD\b/i,
    `unlink* rmtree rmdir* removedirs rmSync rimraf remove_tree remove_(dir|file|entry)*
    rm_r?f? removeSync emptyDir* send2trash f?truncate(Sync)? RemoveAll removeItem Remove-Item
    (delete|destroy)_?(all|many|one) drop_?(all|table|database|collection) flush(all|db)
    delete_(object|bucket|item|table|stack)s? terminate_instances`,
  ),
  /\b(os|Deno|fse?|file|FileUtils)\.remove\b|\)\.remove ?\(|\brm ?\(|\.rm\b/i,
  /\b(File|Dir|Files)\.delete\b|\.(delete|drop) ?\( ?\)|\.destroy!?(?![\w(])/i,
  /\b(requests|httpx|axios|session)\.delete\b/i,
  /\bfrom os import ([\w, ]{0,80}\b(remove|system)\b|\*)|\bimport (os|shutil) as\b/i,
)
const SPAWNS = anyOf(
  withWords(
    /\b(WORD|do shell script)\b/,
    `subprocess child_process execSync execFile* spawn* [pP]open* shell_exec passthru proc_open
    Open3 execa pexpect ProcessBuilder Start-Process`,
  ),
  /\bos\.(exec\w*|fork|startfile)\b|(?<!platform\.)\bsystem2? ?[("$@]/,
  /\bDeno\.(run|Command)\b|\bBun\.\$|\$`|\bSystem\.(cmd|shell)\b/,
)
const KILLS = /\b(os|process|Process|Deno)\.kill(pg)?\b|\.(kill|terminate) ?\(|(^|[;{] ?)kill[ (]/
const EVALUATES = anyOf(
  /(?<![.\w])(eval|exec|instance_eval|Function|Invoke-Expression) ?[("$]/,
  /\b(getattr ?\( ?(os|shutil|__)|vm\.run|(pickle|marshal)\.loads)/,
  /\b(fs|require ?\( ?"" ?\))\[""\+|\bfs\[/,
)
const SENDS = anyOf(
  /\b(requests|httpx|axios)\.(post|put|patch)\b|\b(fetch|urlopen|Request|request) ?\(/,
  /\b(socket|smtplib|ftplib|Net::HTTP)\b/,
)
const GATHERS = anyOf(
  /(?<!url)\bopen ?\(|\b(readFile\w*|createReadStream|read_(text|bytes)|File\.read)\b/,
  /\b(environ|process\.env)\b(?![.[])/,
)
const WRITES = withWords(
  /\bWORD\b/i,
  `write* append* createWriteStream copy* cp* rename* move symlink* chmod* dump
  file_put_contents to_csv`,
)

type Reading = { bare: string; strings: string[] }

/** Splits code of any common language into its strings and the rest. */
function read(code: string, backticksRun = false): Reading {
  const strings: string[] = []
  const bare = code.replace(TOKENS, (token, at: number) => {
    if (backticksRun && token.startsWith('`')) return token
    if (!/^['"`]/.test(token)) return ''
    strings.push(token.replace(/^['"`]{1,3}/, '').replace(/['"`]{1,3}$/, ''))
    const closed = token.length > 1 && token.at(-1) === token[0]
    const interpolates = code[at - 1] === 'f' || /[#$@]\{/.test(token)
    // What looks like an open string may be a quote inside a regular expression.
    if (!closed) return token
    return interpolates ? `""${token.match(/\{[^{}]*\}/g)?.join('') ?? ''}` : '""'
  })
  return { bare: bare.replace(/\s+/g, ' '), strings }
}

function dangerOf({ bare, strings }: Reading): string | null {
  const named = (pattern: RegExp) => strings.some((text) => pattern.test(text))
  if (DELETES.test(bare) || named(/^(rm|unlink|rmdir)Sync$|^DELETE$/))
    return 'Runs code that deletes'
  if (SPAWNS.test(bare) || named(/^((node:)?child_process|subprocess|execa|shelljs)$/)) {
    return 'Runs code that starts other programs'
  }
  if (KILLS.test(bare)) return 'Runs code that stops processes'
  if (EVALUATES.test(bare) || isHidden(bare.trim().charAt(0))) return "Runs code that isn't shown"
  const remote = named(/^https?:\/\/(?!localhost\b|127\.)/)
  const posts = /\b(post|put|patch|body|data|send\w*)\b ?[(:=]/.test(bare)
  if (remote && posts && SENDS.test(bare) && GATHERS.test(bare)) {
    return 'Runs code that may send local data out'
  }
  if (!/\b(exec\w*|query\w*|run|prepare|raw|sql)\b/i.test(bare)) return null
  const statements = strings.filter((text) =>
    /^\s*(drop|delete|truncate|update|alter) /i.test(text),
  )
  return sqlDanger(statements.join(';'))
}

/** Why a piece of inline code is destructive, or null. Strings and comments don't count. */
export function codeDanger(code: string): string | null {
  return dangerOf(read(code))
}

export function rateCode(call: Call, code: Arg): void {
  call.scope.review.budget.spend(code.text.length)
  const backticksRun = /^(perl|ruby|php|rails|artisan)|\.(pl|rb|php)$/.test(call.name)
  const text = call.name === 'perl' ? code.text.replace(PERL_PATTERNS, ' ') : code.text
  const reading = read(text, backticksRun)
  const danger = dangerOf(reading)
  if (danger) call.destroys(danger)
  else call.writes(`Runs inline ${call.name} code`)
  if (backticksRun && /`|\bqx\W|%x\W/.test(reading.bare)) {
    call.destroys('Runs code that starts other programs')
  }
  const { bare, strings } = reading
  const opensToWrite =
    /\bopen\b/.test(bare) && strings.some((text) => /^([wa]b?\+?|>>?)$/.test(text))
  if (!opensToWrite && !WRITES.test(bare.replace(/std(out|err)\.write|\.append ?\(/g, ''))) return
  if (opensToWrite)
    call.changes(
      strings.filter(isDatabase).map((path) => call.word(path)),
      'replace',
    )
  const fromHome = /\b(homedir|home) ?\(|\bHOME\b/.test(bare) || strings.includes('HOME')
  const paths = strings
    .filter((text) =>
      /^(~\/|\/?\.[a-z]|\.\.\/|\/(etc|usr|home|Users|root|opt|Library)\/)\S*$/.test(text),
    )
    .filter((text) => fromHome || text.includes('/'))
  call.changes(paths.map((text) => call.word(fromHome ? text.replace(/^\/?\./, '~/.') : text)))
}
