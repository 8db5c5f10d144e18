import { nameOf } from '../findings'
import { sqlDanger } from '../languages/sql'
import { isSecretPath } from '../paths/secrets'
import { guardAt } from '../paths/zones'
import { anyOf, withWords } from '../patterns'
import { textsOf, withText, wordSet, type Arg } from '../value'
import { deploys } from './basic'
import type { Call } from './call'

const OUTPUT_FLAG = /^(-o|--(out(put)?(-?([dD]ir|[fF]ile|path))?|dest(ination)?|target-dir))$/
const COMMAND_FLAG = /^(-[cxs]|-ex|--(exec|command|cmd|run|shell|on-[a-z]+))$/
const ALARMING_FLAG = anyOf(
  withWords(
    /^--(force-)?WORD(-(all|data|db|database|tables?|files?|existing|old|source|remote|everything))?(=true)?$/,
    `delete destroy purge wipe drop erase nuke prune truncate flush reset remove kill deploy
    publish push upload uninstall`,
  ),
  /^-(delete|destroy|purge|erase)$/,
  withWords(
    /^--WORD/,
    `delete- destroy- purge- wipe- remove-all- dangerously- accept-data-loss auto-approve yolo`,
  ),
  /^--(clean|rm|full-refresh|fresh|hard)$/,
)
const SHELL_WORDS = wordSet('sh bash zsh sudo rm')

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
export function checkPaths(call: Call): void {
  const { place } = call.scope.review
  const looksLikePath = ({ text }: Arg) => /[./]/.test(text) && !/\s|:\/\//.test(text)
  const paths = call.operands.filter(looksLikePath)
  call.changes(paths.filter((path) => guardAt(call.pathOf(path), place)))
  call.reads(paths.filter(({ text }) => isSecretPath(text)))
  call.changes(valuesAfter(call.args, OUTPUT_FLAG).filter(looksLikePath))
  call.carries('files')
}

export function checkFlags(call: Call): void {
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
export function checkTail(call: Call): void {
  const at = call.args.findIndex(({ text }) => text === '--' || SHELL_WORDS.has(text))
  const words = at < 0 ? [] : call.args.slice(call.args[at]?.text === '--' ? at + 1 : at)
  if (words.length > 1 && /^[a-z][\w-]*$/.test(words[0]?.text ?? '')) call.runs(words)
  for (const value of valuesAfter(call.args, COMMAND_FLAG)) {
    const line = value.text.replace(/^(shell |!)/, '')
    const program = /^\S+(?= )/.exec(line)?.[0]
    if (program && call.scope.review.knows(program)) call.runsScript(withText(value, line))
  }
}
