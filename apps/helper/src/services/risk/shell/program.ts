import { nameOf } from '../findings'
import { rateCode } from '../languages/code'
import { Call } from '../rules/call'
import { unknownProgram } from '../rules/unknown'
import { findTool } from '../tools'
import { SOME_NAME, isHidden, wordSet, type Arg, type Value } from '../value'
import type { Invocation } from './scope'

const STEPS_PER_PROGRAM = 6
const SYSTEM_FOLDER =
  /^(\/usr(\/local)?|\/opt\/(homebrew|local)|\/run\/current-system\/sw)?\/(s?bin|libexec)\/$/
const ASKS_ABOUT_ITSELF = wordSet('--help --version -version -help -dumpversion -dumpmachine')
/** To other programs, such as pytest or make, a lone -v means "run, and say more". */
const SHORT_VERSION = wordSet(`node npm npx pnpm yarn bun deno ruby gem bundle php composer perl
  lua python pip uv tsc docker podman git gcc g++ cc clang tmux ssh psql mysql rustc cargo rustup
  nginx terraform tofu mvn gradle eslint prettier rails redis-cli redis-server curl wget nvm brew
  elixir`)

function asksAboutItself(name: string, args: Value[]): boolean {
  const only = args.length === 1 ? (args[0]?.text ?? '') : ''
  const short = /^-[vVh]$/.test(only) && SHORT_VERSION.has(name.replace(/[\d.]{1,6}$/, ''))
  return short || ASKS_ABOUT_ITSELF.has(only)
}

/** A file that this same command wrote is rated by its content, like inline code. */
function runsNewFile(call: Call, content: Arg): void {
  const isShell =
    !/\.(?!(ba|z)?sh$)\w+$/.test(call.name) &&
    !/^#!.{0,40}(python|node|ruby|perl)/.test(content.text)
  if (content.origin === 'download') call.destroys('Runs code from the network')
  else if (content.origin !== 'typed') return
  else if (isShell) call.runsScript(content)
  else rateCode(call, content)
}

/** Rates one program with its arguments, and gives what it would print. */
export function runProgram(invocation: Invocation): Value {
  const { scope, input, site, open } = invocation
  const [program, ...args] = invocation.words
  if (!program) {
    if (open) scope.report({ tier: 'destructive', text: 'Can run any command' }, site)
    return { text: SOME_NAME, origin: 'typed' }
  }
  scope.review.budget.spend(
    args.reduce((sum, { text }) => sum + text.length, 0),
    STEPS_PER_PROGRAM,
  )
  const folder = program.text.slice(0, program.text.lastIndexOf('/') + 1)
  const name = program.text.slice(folder.length)
  const call = new Call(name, args, invocation)

  const defined = scope.functions.get(program.text)
  if (defined) {
    const inner = scope.fork()
    inner.bindArguments(args)
    call.prints(defined(inner, input))
    scope.cwd = inner.cwd
  }

  const content = folder && scope.review.traces.contents.get(call.pathOf(program))
  if (content) runsNewFile(call, content)

  // macOS finds RM as rm. Elsewhere it is another program, so it never counts as a read.
  const tool = findTool(name.toLowerCase())
  if (isHidden(name) || (/[*?[(]|^=/.test(name) && !tool)) {
    call.destroys('Runs a command whose name is computed')
  } else if (tool) {
    const genuine = folder ? SYSTEM_FOLDER.test(folder) : name === name.toLowerCase()
    if (!genuine) call.writes(`Runs ${nameOf(program.text)}`)
    if (input || !asksAboutItself(name, args)) tool(call)
  } else if (!defined || !invocation.direct || !scope.surelyDefines(program.text)) {
    unknownProgram(call)
  }
  return call.output
}
