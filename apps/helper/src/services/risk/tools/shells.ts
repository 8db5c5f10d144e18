import type { Call, Rule } from '../rules/call'
import { isSecretPath } from '../paths/secrets'
import { isHidden, withText, type Arg } from '../value'

export function isStream(text: string): boolean {
  return /^(-|\/dev\/(stdin|fd\/\d+)|\/proc\/self\/fd\/\d+)$/.test(text)
}

export function runsUnseen(call: Call, code: Arg | null): void {
  const downloaded = code?.origin === 'download'
  call.destroys(downloaded ? 'Runs code from the network' : "Runs code that isn't shown")
}

/** Runs a script file, which is rated like any program of the project. */
export function runsFile(call: Call, [file, ...args]: Arg[]): void {
  if (!file) return call.input ? runsUnseen(call, call.input) : call.runs([])
  if (isStream(file.text) || /^https?:/.test(file.text)) return runsUnseen(call, file)
  if (isSecretPath(file.text)) return call.reads([file])
  const name = file.text.slice(file.text.lastIndexOf('/') + 1)
  if (name.length > 1 && (isHidden(name) || /[*?[]/.test(name))) return call.writes()
  call.runs([file.text.includes('/') ? file : withText(file, `./${file.text}`), ...args])
}

export const shell: Rule = (given) => {
  const args = given.args.map((arg) => withText(arg, arg.text.replace(/^\+(?=[a-zO]+$)/, '-')))
  const call = given.with(args).valued('-o -O --rcfile --init-file --command -C', true)
  const { options, operands, input } = call
  const [first, ...rest] = [...options.values('--command'), ...operands]
  if (options.has('--rcfile', '--init-file', '-C')) runsUnseen(call, null)
  if (options.has('-c', '--command')) {
    const scope = call.scope.fork()
    if (rest[0]) scope.bind('0', rest[0])
    scope.bindArguments(rest.slice(1))
    call.runsScript(first, scope)
  } else if (given.args[0]?.text === '-n' && given.args[1]?.text === first?.text) {
    call.reads(operands)
  } else if (first && !options.has('-s') && first.text !== '-') {
    runsFile(call, operands)
  } else if (input?.via === 'text') {
    call.prints(call.scope.review.runScript(input, call.scope.fork(), null))
  } else {
    runsUnseen(call, input)
  }
}
