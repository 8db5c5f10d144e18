import { nameOf } from '../findings'
import { anyOf } from '../patterns'
import { configures } from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { withText, type Arg } from '../value'

const NAMES_A_COMMAND = anyOf(
  /^(core\.(pager|editor|fsmonitor|sshcommand|askpass|gitproxy)|sequence\.editor|diff\.external|pager\..*|interactive\.difffilter|credential\..*helper)$/,
  /\.(cmd|command|textconv|driver|clean|smudge|process|program|uploadpack|receivepack)$/,
)
const ONLY_LOOKS = anyOf(
  /^(color|column|log|diff|status|grep|blame|format|pretty|advice|i18n|safe|user|pager|gc)\./,
  /^core\.(pager|quotepath|abbrev|autocrlf|filemode|fsmonitor|whitespace|editor|ignorecase)$/,
)

/** Rates one setting, whether it is saved or given for a single run. */
export function rateSetting(call: Call, name: string, value: Arg | undefined): void {
  const key = name.toLowerCase()
  if (!ONLY_LOOKS.test(key)) call.writes(`Sets git's ${nameOf(name)}`)
  if (/^(core\.hookspath|hook\.|include(if)?\.|init\.templatedir)/.test(key)) {
    call.destroys('Changes which git hooks run')
  }
  if (!value) return
  if (key.startsWith('alias.') && !value.text.startsWith('!')) {
    call.runsScript(withText(value, `git ${value.text}`))
  } else if (key.startsWith('alias.') || NAMES_A_COMMAND.test(key)) {
    call.runsScript(withText(value, value.text.replace(/^!/, '')))
  }
}

export const gitConfig: Rule = (given) => {
  const call = given.valued('-f --file --type --default --blob')
  const { options, operands } = call
  const verb = /^(get|list|set|unset|edit|(rename|remove)-section)$/.exec(
    operands[0]?.text ?? '',
  )?.[0]
  const [key, value] = operands.slice(verb ? 1 : 0)
  const edits = options.has(
    '--unset',
    '--unset-all',
    '--add',
    '--replace-all',
    '--remove-section',
    '--rename-section',
    '-e',
    '--edit',
  )
  const asks = options.surely(
    '--get',
    '--get-all',
    '--get-regexp',
    '--get-urlmatch',
    '-l',
    '--list',
  )
  if (!edits && (asks || verb === 'get' || verb === 'list')) return
  if (call.open && !key) call.destroys('Can change any setting')
  if (!edits && !verb && !value) return

  call.writes(key ? `Sets git's ${nameOf(key.text)}` : "Changes git's settings")
  if (options.has('--global', '--system')) configures(call)
  call.changes(options.values('-f', '--file'))
  if (key) rateSetting(call, key.text, value)
}
