import { forEachChild, parse } from 'unbash'
import type { Assignment, Command, For, ParsedScript, Select, SyntaxNode } from 'unbash'
import {
  SOME_NAME,
  UNKNOWN,
  isHidden,
  joinArgs,
  morePrivate,
  textsOf,
  type Arg,
  type Value,
} from '../value'
import { assign, checkSubscript } from './environment'
import { expandText, expandWord, siteOf, type Frame } from './expand'
import { withRedirects } from './redirects'
import { eitherOf, type Input, type Scope } from './scope'
import { nestedSource } from './source'

const NOTHING: Value = { text: '', origin: 'typed' }
const UNPARSED = {
  tier: 'destructive',
  text: "Has a syntax error, so it can't be checked",
} as const

function concat(outputs: Value[]): Value {
  return outputs.reduce(
    (all, { text, origin }) => ({
      text: all.text && text ? `${all.text}\n${text}` : all.text + text,
      origin: morePrivate(all.origin, origin),
    }),
    NOTHING,
  )
}

function assigned(node: Assignment, frame: Frame): Arg {
  const { value, index, name, append } = node
  if (index) visit(index, frame)
  const given =
    value.type === 'Word'
      ? expandText(value, frame)
      : joinArgs(value.elements.flatMap((word) => expandWord(word, frame)))
  const earlier = append || index ? frame.scope.get(name).text : ''
  const gap = earlier && (index || value.type === 'ArrayValue') ? ' ' : ''
  const { text, origin } = given ?? NOTHING
  return { text: earlier + gap + text, origin, site: siteOf(node, frame) }
}

/** Whether the program's own name, after any folder, comes from an expansion. */
function hasComputedName({ name }: Command): boolean {
  const parts = (name?.parts ?? []).flatMap((part) =>
    part.type === 'DoubleQuoted' ? [...part.parts] : [part],
  )
  const isComputed = ({ type }: { type: string }) => /^(Simple|Parameter|Command)Exp/.test(type)
  const last = parts.findLast((part) => isComputed(part) || part.text.includes('/'))
  return last !== undefined && isComputed(last) && !/^\$(@|\{@\})$/.test(last.text)
}

function command(node: Command, frame: Frame, piped: Input | null): Value {
  const { review } = frame.scope
  const site = siteOf(node, frame)
  const words = node.name ? expandWord(node.name, frame) : []
  for (const arg of node.args) {
    if (arg.type === 'Word') words.push(...expandWord(arg, frame))
    else {
      const value = assigned(arg, frame)
      words.push({ ...value, text: `${arg.name}=${value.text}` })
    }
  }
  const settings = node.prefix.filter((item) => item.type === 'Assignment')
  // A prefix lasts for one command, but cd and read act on the shell itself.
  const lasts = !node.name || /^(cd|pushd|read)$/.test(node.name.value)
  const scope = lasts || settings.length === 0 ? frame.scope : frame.scope.fork()
  for (const setting of settings) assign(setting.name, assigned(setting, frame), scope)
  if (hasComputedName(node)) {
    scope.report({ tier: 'destructive', text: 'Runs a command whose name is computed' }, site)
  }
  return withRedirects(
    node.redirects,
    frame,
    piped,
    (input) =>
      words.length > 0
        ? review.runProgram({ words, input, scope, site, direct: true, open: review.open })
        : NOTHING,
    words.at(-1)?.text,
  )
}

function loop(node: For | Select, frame: Frame, input: Input | null): Value {
  const values: Value[] = node.wordlist?.flatMap((word) => expandWord(word, frame)) ?? []
  if (values.length === 0) values.push(frame.scope.get('@'))
  const outputs = values.map((value) => {
    frame.scope.bind(node.name.value, value)
    return visit(node.body, frame, input)
  })
  // The loop may have ended at any of them.
  frame.scope.bind(node.name.value, { text: eitherOf(...textsOf(values)), origin: 'typed' })
  return concat(outputs)
}

function script(node: ParsedScript, outer: Frame, input: Input | null): Value {
  const whole = siteOf({ pos: 0, end: outer.source.text.length }, outer)
  // A script in escaped backticks counts its positions in a text of its own.
  const frame =
    node.source === undefined
      ? outer
      : { ...outer, source: nestedSource({ text: node.source, origin: 'typed', site: whole }) }
  const output = frame.scope.review.budget.nested(() => children(node, frame, input))
  const [error] = node.errors ?? []
  if (error) {
    const end = frame.source.text.length
    frame.scope.report(UNPARSED, siteOf({ pos: error.pos < end ? error.pos : 0, end }, frame))
  }
  return output
}

function children(node: SyntaxNode, frame: Frame, input: Input | null): Value {
  const outputs: Value[] = []
  forEachChild(node, (child) => outputs.push(visit(child, frame, input)))
  return concat(outputs)
}

function visit(node: SyntaxNode, frame: Frame, input: Input | null = null): Value {
  const { scope } = frame
  const subshell = () => ({ ...frame, scope: scope.fork() })
  scope.review.budget.spend()
  switch (node.type) {
    case 'Script':
      return script(node, frame, input)
    case 'Statement':
      return visit(node.command, node.background ? subshell() : frame, input)
    case 'Command':
      return command(node, frame, input)
    case 'Pipeline': {
      let flow = input
      for (const part of node.commands) {
        const output = visit(part, node.commands.length > 1 ? subshell() : frame, flow)
        flow = { text: output.text, origin: output.origin, site: siteOf(part, frame), via: 'pipe' }
      }
      return flow ?? NOTHING
    }
    case 'AndOr': {
      const run = (part: SyntaxNode) => visit(part, frame, input)
      const certain = node.commands.slice(0, 1).map(run)
      return concat([...certain, ...scope.perhaps(() => node.commands.slice(1).map(run))])
    }
    case 'Redirected':
      return withRedirects(node.redirects, frame, input, (fed) => visit(node.command, frame, fed))
    case 'For':
    case 'Select':
      return scope.review.budget.nested(() => loop(node, frame, input))
    case 'If':
    case 'While':
    case 'Case':
    case 'ArithmeticFor':
      return scope.review.budget.nested(() => scope.perhaps(() => children(node, frame, input)))
    case 'CommandExpansion':
    case 'ProcessSubstitution':
    case 'ArithmeticCommandExpansion': {
      const site = siteOf(node, frame)
      if (!node.script) scope.report(UNPARSED, site)
      const fed = node.type === 'ProcessSubstitution' && node.operator === '>'
      const flow: Input | null = fed ? { text: UNKNOWN, origin: 'files', site, via: 'pipe' } : null
      const output = children(node, subshell(), flow)
      return { text: output.text.trimEnd() || SOME_NAME, origin: output.origin }
    }
    case 'Subshell':
    case 'Coproc':
      return scope.review.budget.nested(() => children(node, subshell(), input))
    case 'Function': {
      const run = (inner: Scope, fed: Input | null) =>
        scope.review.budget.nested(() => visit(node.body, { ...frame, scope: inner }, fed))
      scope.define(node.name.value, run)
      // It may be called from anywhere, so its body counts even if no call is seen.
      const trial = scope.fork()
      trial.bindArguments(Array.from({ length: 4 }, () => ({ text: SOME_NAME, origin: 'typed' })))
      run(trial, null)
      return NOTHING
    }
    case 'Word':
      checkSubscript(expandText(node, frame), scope)
      return NOTHING
    default:
      return children(node, frame, input)
  }
}

/** Rates a text as a shell script, and gives what it would print. */
export function runScript(text: Arg, scope: Scope, input: Input | null): Value {
  scope.review.budget.admit(text.text)
  if (text.origin === 'download' && text.text.length === 1) {
    scope.report({ tier: 'destructive', text: 'Runs code from the network' }, text.site)
    return text
  }
  if (isHidden(text.text)) {
    scope.report({ tier: 'write', text: "Builds a script from text that isn't shown" }, text.site)
  }
  return visit(parse(text.text), { source: nestedSource(text), scope, visit }, input)
}
