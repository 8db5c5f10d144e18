import { nameOf } from '../findings'
import { sqlDanger } from '../languages/sql'
import { isSecretPath } from '../paths/secrets'
import { guardAt } from '../paths/zones'
import { textsOf, withText, wordSet, type Arg } from '../value'
import { deploys, dryRun } from './basic'
import type { Call, Rule } from './call'
import { alarmIn, isCalm } from './verbs'

const MAX_VERB_POSITION = 6
const OUTPUT_FLAG = /^(-o|--(out(put)?(-?([dD]ir|[fF]ile|path))?|dest(ination)?|target-dir))$/
const COMMAND_FLAG = /^(-[cxs]|-ex|--(exec|command|cmd|run|shell|on-[a-z]+))$/
const ALARMING_FLAG =
  /^--(force-)?(delete|destroy|purge|wipe|drop|erase|nuke|prune|truncate|flush|reset|remove|kill|deploy|publish|push|upload|uninstall)(-(all|data|db|database|tables?|files?|existing|old|source|remote|everything))?(=true)?$|^-(delete|destroy|purge|erase)$|^--(delete-|destroy-|purge-|wipe-|remove-all-|dangerously-|accept-data-loss|auto-approve|yolo)|^--(clean|rm|full-refresh|fresh|hard)$/
const ALARMING_PAIRS =
  /\b(migrat\w{1,5}|db|schema|database|stack|infra|cluster|env|docker|compose|dev|services)[ :_-](down|undo|revert|redo|fresh|refresh)\b|\b(infra|stack|tf|terraform)[ :_-](apply|up)\b|^(down|stop(-?all)?|refund|cancel)$|\bself[ -](update|upgrade)\b/
const SCRIPT_FILE = /\.(sh|py|rb|[cm]?[jt]s|sql)$/
const DATA_FILE =
  /\.(jsonl?|csv|txt|md|html?|css|xml|toml|log|png|jpe?g|svg|pdf|zip|[jt]sx|com|io)$/
const ASKING =
  /^(list(-[a-z]+)*|ls|ps|show\w*|info|help|status|search|why|changelog|describe|outdated|remotes|repos)$/
const ACTING = /^(install|add|set|start|stop|restart|reload|enable|disable|mask|upgrade|update)$/
const SHELL_WORDS = wordSet('sh bash zsh sudo rm')

export function isDryRun({ options }: Call): boolean {
  return options.surely('--dry-run', '--dryrun', '--dry', '--what-if', '--noop', '--pretend')
}

export function warnOfName(call: Call, name: string): void {
  const effect = alarmIn(name) ?? (ALARMING_PAIRS.test(name) ? 'be hard to undo' : null)
  if (effect) call.destroys(`“${nameOf(name)}” may ${effect}`)
}

/** With a tool's syntax unknown, only a flag that is spelled out can be taken to have a value. */
function valuesAfter(args: Arg[], flag: RegExp): Arg[] {
  return args.flatMap((arg, at) => {
    if (flag.test(args[at - 1]?.text ?? '')) return [arg]
    const equals = arg.text.indexOf('=')
    return equals > 0 && flag.test(arg.text.slice(0, equals))
      ? [withText(arg, arg.text.slice(equals + 1))]
      : []
  })
}

/** A program that isn't known to only read may change any path that it is given. */
function checkPaths(call: Call): void {
  const { place } = call.scope.review
  const looksLikePath = ({ text }: Arg) => /[./]/.test(text) && !/\s|:\/\//.test(text)
  const paths = call.operands.filter(looksLikePath)
  call.changes(paths.filter((path) => guardAt(call.pathOf(path), place)))
  call.reads(paths.filter(({ text }) => isSecretPath(text)))
  call.changes(valuesAfter(call.args, OUTPUT_FLAG).filter(looksLikePath))
  call.carries('files')
}

/** A tool of ordinary development, whose arguments name its subjects and not what it does. */
export const ordinary: Rule = (call) => {
  call.writes()
  checkPaths(call)
}

function checkFlags(call: Call): void {
  const texts = textsOf(call.args)
  if (texts.includes('--force') && texts.includes('--all'))
    call.destroys('Forces a change on everything')
  const isLive = texts.some((text) => /^(--(\w+=)?)?prod(uction)?$/.test(text))
  if (isLive && texts.some((text) => /^(apply|migrate|sync|seed|import|up|restart)$/.test(text)))
    deploys(call)
  for (const text of texts) {
    if (text === '--clean' && texts[0] === 'build') continue
    if (ALARMING_FLAG.test(text)) call.destroys(`“${nameOf(text)}” may be hard to undo`)
    const isSql = /^\s*(drop (table|database|schema)|delete from|truncate table) /i.test(text)
    const danger = isSql ? sqlDanger(text) : null
    if (danger) call.destroys(danger)
  }
}

/** Many unknown tools run a command: `with-env prod -- rm -r data`. */
function checkTail(call: Call): void {
  const at = call.args.findIndex(({ text }) => text === '--' || SHELL_WORDS.has(text))
  const words = at < 0 ? [] : call.args.slice(call.args[at]?.text === '--' ? at + 1 : at)
  if (words.length > 1 && /^[a-z][\w-]*$/.test(words[0]?.text ?? '')) call.runs(words)
  for (const value of valuesAfter(call.args, COMMAND_FLAG)) {
    const line = value.text.replace(/^(shell |!)/, '')
    const program = /^\S+(?= )/.exec(line)?.[0]
    if (program && call.scope.review.knows(program)) call.runsScript(withText(value, line))
  }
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
  const calmAt = verbs.findIndex((verb) => isCalm(verb) && !followsFlag(verb))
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
  else if (/^(test|lint|bench)/.test(call.name)) ordinary(call)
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
