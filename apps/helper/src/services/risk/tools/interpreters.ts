import { rateCode } from '../languages/code'
import { changesOperands, destroy, inert, reader, type Family } from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { ordinary } from '../rules/unknown'
import { joinArgs, withText } from '../value'
import { isStream, runsFile, runsUnseen } from './shells'

/** A language's program: it runs the code after one of `inline`, else a file, else its input. */
export const interpreter =
  (inline: string, flags = ''): Rule =>
  (given) => {
    const call = given.valued(`${inline} ${flags}`, true)
    const { operands, input } = call
    const code = joinArgs(call.options.values(...inline.split(' ')))
    if (code) {
      if (code.origin === 'download') runsUnseen(call, code)
      rateCode(call, code)
      call.reads(operands)
    } else if (operands[0] && !(isStream(operands[0].text) && input)) {
      runsFile(call, operands)
    } else if (input && input.origin === 'typed') {
      rateCode(call, input)
    } else if (input?.via === 'pipe' || call.open) {
      runsUnseen(call, input)
    } else {
      call.writes()
    }
  }

const pythonCode = interpreter('-c', '-W -X')

const python: Rule = (call) => {
  const at = call.args.findIndex(({ text }) => /^-[uBIEsSOq]*m/.test(text))
  const before = call.with(call.args.slice(0, Math.max(at, 0))).valued('-W -X')
  const flag = call.args[at]
  if (!flag || before.operands.length > 0) return pythonCode(call)
  const joined = flag.text.slice(flag.text.indexOf('m') + 1)
  const words = [...(joined ? [withText(flag, joined)] : []), ...call.args.slice(at + 1)]
  // A module of the project may share its name with a system tool.
  if (!/^(pip|json\.tool)$/.test(words[0]?.text ?? ''))
    call.writes(`Runs ${words[0]?.text ?? 'python'}`)
  call.runs(words)
}

/** Perl and Ruby, which edit their operands in place under -i. */
const lineEditor =
  (inline: string, flags: string): Rule =>
  (given) => {
    const call = given.valued(`${inline} ${flags}`, true)
    interpreter(inline, flags)(call)
    if (call.options.has('-i')) changesOperands('edit')(call)
  }

const NODE_VALUED =
  '-r --require --import --loader --env-file --input-type -C --conditions -P --project --tsconfig'
const nodeCode = interpreter('-e --eval -p --print -pe', NODE_VALUED)

const node: Rule = (given) => {
  const call = given.valued(`${NODE_VALUED} -e --eval -p --print -pe`, true)
  const [first] = given.args
  if (given.args.length === 2 && /^(-c|--check)$/.test(first?.text ?? '')) reader(call)
  else if (call.options.surely('--test') && !call.options.has('-e', '--eval')) ordinary(call)
  else nodeCode(first?.text === 'watch' ? given.with(given.args.slice(1)) : given)
}

export const interpreters: Family = {
  'python pypy py ipython': python,
  'json.tool': cases({ '* *': changesOperands('replace', 1), '': reader }, '--indent'),
  'node nodejs tsx ts-node ts-node-dev vite-node esno babel-node jiti zx': node,
  perl: lineEditor('-e -E', '-I -M -m -F'),
  'ruby jruby': (call) =>
    call.args.length === 2 && call.args[0]?.text === '-c'
      ? reader(call)
      : lineEditor('-e', '-I -r -C -F')(call),
  php: (call) => {
    const asks = /^(-l|-m|-i|--ini)$/.test(call.args[0]?.text ?? '') && call.args.length <= 2
    return asks ? inert(call) : interpreter('-r', '-d -c -S -t')(call)
  },
  'lua luajit rscript r julia elixir groovy scala kotlin tclsh runghc bb': interpreter('-e --eval'),
  'pwsh powershell': interpreter('-c -Command -command'),
  osascript: (call) => {
    const scripts = call.valued('-e').options.values('-e')
    const onlyTells =
      scripts.length > 0 &&
      scripts.every(
        ({ text }) =>
          /^(display (notification|dialog|alert)|beep|say)\b/.test(text) &&
          !text.includes('do shell'),
      )
    if (onlyTells) call.writes()
    else call.destroys('Controls other apps with a script')
  },
  expect: destroy('Runs code that starts other programs'),
}
