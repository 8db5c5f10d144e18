import {
  destroy,
  each,
  hook,
  inert,
  kills,
  showsSecret,
  wrapper,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { assign, checkSubscript } from '../shell/environment'
import { eitherOf, isSecretVariable } from '../shell/scope'
import { SOME_NAME, UNKNOWN, isHidden, isSecret, joinArgs, textsOf, withText } from '../value'
import { runsFile } from './shells'

const changeFolder: Rule = ({ scope, operands }) => {
  const target = operands[0]?.text ?? scope.get('HOME').text
  const next = target === '-' ? scope.get('OLDPWD').text : scope.resolve(target)
  scope.bind('OLDPWD', { text: scope.cwd, origin: 'typed' })
  scope.cwd = next
}

const declare: Rule = (call) => {
  const lists = call.operands.length === 0 && !call.options.has('-f', '-F')
  const shows = call.options.has('-p') && textsOf(call.operands).some(isSecretVariable)
  if (lists || shows) showsSecret(call)
  for (const arg of call.operands) {
    checkSubscript(arg, call.scope)
    const [setting, name] = /^(\w+)=/.exec(arg.text) ?? []
    if (!setting || !name) continue
    const text = call.options.has('-n') ? UNKNOWN : arg.text.slice(setting.length)
    assign(name, withText(arg, text), call.scope)
  }
}

const readLine: Rule = (given) => {
  const { operands, input, scope, options } = given.valued('-p -d -n -N -u -a -C')
  const line = input?.text ?? UNKNOWN
  const text = /\s/.test(line) ? eitherOf(line) : line
  for (const name of [...operands, ...options.values('-a')]) {
    checkSubscript(name, scope)
    scope.bind(name.text, { text, origin: input?.origin ?? 'typed' })
  }
  for (const callback of options.values('-C')) given.runsScript(callback)
}

const echo: Rule = (call) => {
  if (call.args.some(isSecret)) showsSecret(call)
  const words = textsOf(call.args).filter((text) => !/^-[neE]+$/.test(text))
  call.prints({ text: words.join(' ').replaceAll('\\n', '\n') })
}

const printf: Rule = (given) => {
  const call = given.valued('-v', true)
  if (call.args.some(isSecret)) showsSecret(call)
  const [format = '', ...values] = textsOf(call.operands)
  const rest = values.values()
  const filled = format.replace(/%[-\d.]{0,8}[a-z]/g, () => rest.next().value ?? '')
  const text = [filled.replaceAll('\\n', '\n'), ...rest].join('\n').replace(/\\[x\d]\w*/g, UNKNOWN)
  call.prints({ text })
  for (const name of call.options.values('-v')) {
    checkSubscript(name, call.scope)
    assign(name.text, withText(name, text), call.scope)
  }
}

export const builtins: Family = {
  ...each(
    `false exit return break continue wait sleep unalias shopt setopt unsetopt umask ulimit
    fg bg disown dirs times type which whereis whence where help getopts caller
    clear tput logout rehash deactivate`,
    inert,
  ),
  ': true': (call) => call.prints({ text: '' }),
  'test [ let unset': ({ args, scope }) => args.forEach((arg) => checkSubscript(arg, scope)),
  'cd pushd chdir': changeFolder,
  popd: (call) => changeFolder(call.with([call.word('-')])),
  pwd: (call) => call.prints({ text: call.scope.cwd }),
  'export declare typeset local readonly': declare,
  'read mapfile readarray': readLine,
  'echo print': echo,
  printf,
  set: (call) => {
    if (call.args.length === 0) showsSecret(call)
    if (call.options.has('--')) call.scope.bindArguments(call.operands)
  },
  printenv: (call) => {
    const names = textsOf(call.operands)
    if (names.length === 0 || names.some((name) => isSecretVariable(name) || isHidden(name))) {
      showsSecret(call)
    }
    call.prints({ text: UNKNOWN })
  },
  eval: (call) => {
    call.destroys("Runs text as a command, which can't be checked")
  },
  'source .': (call) => runsFile(call, call.args),
  trap: (call) => {
    if (call.open || (call.operands.length > 1 && call.operands[0]?.text !== '-')) {
      call.runsScript(call.operands[0])
    }
  },
  alias: (call) => {
    for (const arg of call.operands.filter(({ text }) => text.includes('='))) {
      call.writes('Gives a command another meaning')
      const body = withText(arg, arg.text.slice(arg.text.indexOf('=') + 1))
      call.runsScript(joinArgs([body, withText(arg, SOME_NAME)]))
    }
  },
  command: (call) => {
    if (!call.valued('', true).options.has('-v', '-V')) wrapper()(call)
  },
  'builtin exec noglob nocorrect and or not': wrapper('-a'),
  shift: ({ scope }) => {
    const rest = { ...scope.get('@'), text: eitherOf(scope.get('@').text) }
    scope.bindArguments(Array.from({ length: 9 }, () => rest))
  },
  jobs: cases({ '-x': wrapper(), '': inert }),
  compgen: hook('-C', '-F', '-W'),
  repeat: wrapper('', 1),
  hash: cases({ '-p': destroy('Gives a command another meaning'), '': inert }),
  'enable zmodload fc emulate': cases({ '-l': inert, '': destroy("Runs code that isn't shown") }),
  history: cases({ '-c|-d|-w': destroy("Erases the shell's history"), '': inert }),
  kill: (call) => {
    const [first, ...rest] = textsOf(call.args)
    if (!/^-[0lL]$/.test(first ?? '') || rest.some((text) => text.startsWith('-'))) kills(call)
  },
}
