import { nameOf } from '../findings'
import { anyOf, withWords } from '../patterns'
import { textsOf, wordSet } from '../value'
import { checkFlags, checkPaths, checkTail } from './guesses'
import { dryRun } from './basic'
import type { Call, Rule } from './call'
import { alarmIn, isCalm } from './verbs'

const MAX_VERB_POSITION = 6
const ALARMING_PAIRS = anyOf(
  withWords(
    /\b(WORD|migrat\w{1,5})[ :_-](down|undo|revert|redo|fresh|refresh)\b/,
    `db schema database stack infra cluster env docker compose dev services`,
  ),
  /\b(infra|stack|tf|terraform)[ :_-](apply|up)\b|^(down|stop(-?all)?|refund|cancel)$/,
  /\bself[ -](update|upgrade)\b/,
)
/** Calm words that may only name what is acted on, as in `logs purge`. */
const SUBJECTS = wordSet('log logs history report doc docs preview query plan bundle')
const SCRIPT_FILE = /\.(sh|py|rb|[cm]?[jt]s|sql)$/
const DATA_FILE =
  /\.(jsonl?|csv|txt|md|html?|css|xml|toml|log|png|jpe?g|svg|pdf|zip|[jt]sx|com|io)$/
const ASKING = withWords(
  /^WORD$/,
  `list(-[a-z]+)* ls ps show* info help status search why changelog describe outdated remotes
  repos`,
)
const ACTING = /^(install|add|set|start|stop|restart|reload|enable|disable|mask|upgrade|update)$/

export function isDryRun({ options }: Call): boolean {
  return options.surely('--dry-run', '--dryrun', '--dry', '--what-if', '--noop', '--pretend')
}

export function warnOfName(call: Call, name: string): void {
  const effect = alarmIn(name) ?? (ALARMING_PAIRS.test(name) ? 'be hard to undo' : null)
  if (effect) call.destroys(`“${nameOf(name)}” may ${effect}`)
}

/** A tool of ordinary development, whose arguments name its subjects and not what it does. */
export const ordinary: Rule = (call) => {
  call.writes()
  checkPaths(call)
}

/** Rates a call by what its subcommands and flags are named. */
export const byVerbs: Rule = (call) => {
  checkPaths(call)
  checkTail(call)
  if (isDryRun(call)) return dryRun(call)
  const verbs = textsOf(call.operands)
    .map((text) => (SCRIPT_FILE.test(text) ? text.slice(text.lastIndexOf('/') + 1) : text))
    .filter((text) => /^:?[a-z][\w:.-]*$/i.test(text) && !DATA_FILE.test(text))
    .slice(0, MAX_VERB_POSITION)
  call.writes(
    `Runs ${nameOf(verbs[0] && verbs[0] === call.args[0]?.text ? `${call.name} ${verbs[0]}` : call.name)}`,
  )
  if (call.open && call.operands.length === 0) call.destroys('Can run any subcommand')
  if (call.args.at(-1)?.text === '--help') return

  // A calm word after a flag may be that flag's value, as in `--env test drop`.
  const followsFlag = (verb: string) =>
    call.args.some(({ text }, at) => /^-[^=]*$/.test(text) && call.args[at + 1]?.text === verb)
  const calmAt = verbs.findIndex(
    (verb) => isCalm(verb) && !SUBJECTS.has(verb) && !followsFlag(verb),
  )
  const acting = calmAt < 0 ? verbs : verbs.slice(0, calmAt + 1)
  // In `release list` and `--mode release`, the alarming word is only a noun.
  const isNoun = (verb: string) =>
    (calmAt > 0 && /^(release|deploy|rollout|trash)$/.test(verb)) ||
    (/^release$/i.test(verb) && followsFlag(verb))
  for (const verb of acting) if (!isNoun(verb)) warnOfName(call, verb)
  const pair = ALARMING_PAIRS.exec([call.name, ...acting].join(' '))?.[0]
  if (pair) warnOfName(call, pair)
  checkFlags(call)
}

/** For a tool that mostly changes things: only a subcommand that plainly asks is let off. */
export const unlessAsking =
  (rule: Rule): Rule =>
  (call) => {
    const [first = '', second = ''] = textsOf(call.operands)
    const asks =
      ASKING.test(first) || (ASKING.test(second) && !ACTING.test(first) && !alarmIn(first))
    return asks || textsOf(call.args).join() === '-h' ? call.writes() : rule(call)
  }

/** A script or program that no table names: its own name counts as a verb too. */
export const unknownProgram: Rule = (call) => {
  if (!isDryRun(call) && call.args.at(-1)?.text !== '--help') warnOfName(call, call.name)
  if (call.open && call.name.includes('.')) call.writes()
  else byVerbs(call)
}

/** Runs the project's script that the first operand names. */
export const projectScript: Rule = (call) => {
  const [script] = call.operands
  if (!script) return byVerbs(call)
  const rest = call.args.filter((arg) => arg !== script && arg.text !== '--')
  const inner = call.with(rest, `${call.name} ${script.text}`)
  if (isDryRun(inner)) return dryRun(inner)
  warnOfName(call, script.text)
  if (isCalm(script.text) || call.open) ordinary(inner)
  else byVerbs(inner)
}

/** Runs each operand as a target, as make does. */
export const targets: Rule = (call) => {
  const names = textsOf(call.operands).filter((text) => !/[=/]/.test(text))
  if (call.open && names.length === 0) call.destroys('Can run any target')
  ordinary(call.with(call.args, [call.name, ...names.slice(0, 2)].join(' ')))
  if (!isDryRun(call)) for (const name of names) warnOfName(call, name)
}
