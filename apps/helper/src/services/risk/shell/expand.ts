import type { ParameterExpansionPart, SyntaxNode, Word, WordPart } from 'unbash'
import { SOME_NAME, SOME_WORD, UNKNOWN, morePrivate } from '../value'
import type { Arg, Origin, Site, Source, Value } from '../value'
import { expandBraces } from './braces'
import { eitherOf, type Scope } from './scope'

export type Frame = {
  source: Source
  scope: Scope
  /** Rates whatever runs inside a node, and gives its output. */
  visit(node: SyntaxNode, frame: Frame): Value
}

const MAX_ALTERNATIVES = 256
/** Marks where the shell would split a word in two. */
const BREAK = '\ue002'
const ZSH_ONLY = { tier: 'destructive', text: "Uses shell syntax that can't be checked" } as const

export function siteOf({ pos, end }: { pos: number; end: number }, { source }: Frame): Site {
  return { source, pos, end: Math.min(end, source.text.length) }
}

function expandTilde(text: string, scope: Scope): string {
  return text.replace(/^~[^/]*/, (prefix) => {
    if (prefix === '~') return scope.get('HOME').text
    if (prefix === '~+') return scope.cwd
    return prefix === '~-' ? UNKNOWN : `${scope.review.place.home}/../${prefix.slice(1)}`
  })
}

function parameter(part: ParameterExpansionPart, frame: Frame): Value {
  const { operation } = part
  const prompts = operation?.type === 'Transform' && operation.operand.value === 'P'
  if (operation?.type === 'Unknown' || prompts || !/^[\w@*#?$!-]+$/.test(part.parameter)) {
    frame.scope.report(ZSH_ONLY, siteOf(part, frame))
  }
  const value = frame.scope.get(part.parameter)
  if (operation?.type === 'Default' && !part.index && !part.prefix) {
    const other = expandText(operation.operand, frame)
    if (operation.operator.endsWith('+')) return other
    const unset =
      value.text === '' || (value.text === UNKNOWN && !frame.scope.assigned(part.parameter))
    if (!unset || operation.operator.endsWith('?')) return value
    const result = { text: other.text || UNKNOWN, origin: morePrivate(value.origin, other.origin) }
    if (operation.operator.endsWith('=')) frame.scope.set(part.parameter, result)
    return result
  }
  frame.visit(part, frame)
  if (part.prefix) return { text: part.prefix === '#' ? SOME_NAME : UNKNOWN, origin: 'typed' }
  if (!operation) return value
  const keepsFolder = operation.type === 'Remove' && operation.operator.startsWith('%')
  const folder = keepsFolder ? value.text.slice(0, value.text.lastIndexOf('/') + 1) : ''
  return { ...value, text: folder ? folder + SOME_NAME : eitherOf(value.text) }
}

function markBreaks(text: string, scope: Scope): string {
  const separators = [...(scope.assigned('IFS')?.text.slice(0, 8) ?? '')]
  return separators.reduce(
    (marked, mark) => marked.replaceAll(mark, BREAK),
    text.replace(/\s+/g, BREAK),
  )
}

function expandPart(part: WordPart, frame: Frame, quoted: boolean): Value {
  const split = (value: Value) =>
    quoted && !/^\$(@|\{@|\{\w+\[@\])/.test(part.text)
      ? value
      : { ...value, text: markBreaks(value.text, frame.scope) }
  switch (part.type) {
    case 'Literal':
    case 'SingleQuoted':
    case 'AnsiCQuoted':
      return { text: part.value, origin: 'typed' }
    case 'DoubleQuoted':
    case 'LocaleString':
      return joinParts(part.parts, frame)
    case 'SimpleExpansion':
      return split(frame.scope.get(part.text.slice(1)))
    case 'ParameterExpansion':
      return split(parameter(part, frame))
    case 'CommandExpansion':
      return split(frame.visit(part, frame))
    case 'ProcessSubstitution':
      return { text: '/dev/fd/63', origin: frame.visit(part, frame).origin }
    case 'ArithmeticExpansion':
      frame.visit(part, frame)
      return { text: SOME_WORD, origin: 'typed' }
    case 'ExtendedGlob':
      // To zsh, *(e:…:) and *(+name) are qualifiers that run code.
      if (/^[^|]{0,16}(e[^\w|.*?\s-]|\+\w)/.test(part.pattern)) {
        frame.scope.report(ZSH_ONLY, siteOf(part, frame))
      }
      return { text: part.text, origin: frame.visit(part, frame).origin }
    case 'Glob':
    case 'BraceExpansion':
      if (!part.parts) return { text: part.text, origin: 'typed' }
      frame.visit(part, frame)
      return { text: /[$`]/.test(part.text) ? UNKNOWN : part.text, origin: 'typed' }
  }
}

export function joinParts(parts: readonly WordPart[], frame: Frame): Value {
  let text = ''
  let origin: Origin = 'typed'
  for (const part of parts) {
    const value = expandPart(part, frame, true)
    frame.scope.review.budget.spend(value.text.length)
    text += value.text
    origin = morePrivate(origin, value.origin)
  }
  return { text, origin }
}

/** A word where the shell doesn't split it, as in an assignment. */
export function expandText(word: Word, frame: Frame): Arg {
  const value: Value = word.parts
    ? joinParts(word.parts, frame)
    : { text: word.value, origin: 'typed' }
  const text = value.text.replaceAll(BREAK, ' ')
  return {
    text: word.text.startsWith('~') ? expandTilde(text, frame.scope) : text,
    origin: value.origin,
    site: siteOf(word, frame),
  }
}

/** The arguments that a word becomes. Globs stay as they are written. */
export function expandWord(word: Word, frame: Frame): Arg[] {
  const { budget } = frame.scope.review
  budget.spend(word.text.length)
  if (!word.parts || !/[$`{]/.test(word.text)) return [expandText(word, frame)]

  let texts = ['']
  let origin: Origin = 'typed'
  for (const part of word.parts) {
    const value = expandPart(part, frame, false)
    const endings = part.type === 'BraceExpansion' ? expandBraces(value.text, budget) : [value.text]
    const few = texts.length * endings.length <= MAX_ALTERNATIVES ? endings : [UNKNOWN]
    texts = texts.flatMap((text) => few.map((ending) => text + ending))
    budget.spend(value.text.length, texts.length)
    origin = morePrivate(origin, value.origin)
  }
  const site = siteOf(word, frame)
  const mayBeHome = /^[~{]/.test(word.text)
  const keepsEmpty = /['"]/.test(word.text)
  return texts
    .flatMap((text) => {
      const pieces = (mayBeHome ? expandTilde(text, frame.scope) : text).split(BREAK)
      budget.spend(text.length, pieces.length)
      return pieces
    })
    .filter((text) => text !== '' || keepsEmpty)
    .map((text) => ({ text, origin, site }))
}
