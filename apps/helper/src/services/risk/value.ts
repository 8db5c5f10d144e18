import type { Span } from '@farnod/shared/schema'

/** Stands in a value for text that could be anything, such as a variable set elsewhere. */
export const UNKNOWN = '\ue000'
/** Stands for unknown text that leads nowhere new: a listed file name, a branch, a date. */
export const SOME_NAME = '\ue001'

/** Stands for a number or a user name, which can't even be mistaken for code. */
export const SOME_WORD = '…'

/** Where a value's content comes from, least private first. */
const ORIGINS = ['typed', 'download', 'files', 'token', 'secret'] as const
export type Origin = (typeof ORIGINS)[number]

export type Value = { text: string; origin: Origin }

/** A script's text, with the way from its offsets to those of the command on the card. */
export type Source = { text: string; locate(start: number, end: number): Span }
export type Site = { source: Source; pos: number; end: number }
export type Arg = Value & { site: Site }

export function isHidden(text: string): boolean {
  return text.includes(UNKNOWN) || text.includes(SOME_NAME)
}

export function showHidden(text: string): string {
  return text.replace(/[\ue000\ue001]+/g, '…')
}

export function morePrivate(a: Origin, b: Origin): Origin {
  return ORIGINS.indexOf(a) >= ORIGINS.indexOf(b) ? a : b
}

export function isSecret({ origin }: Value): boolean {
  return origin === 'token' || origin === 'secret'
}

export function textsOf(values: Value[]): string[] {
  return values.map(({ text }) => text)
}

export function withText({ origin, site }: Arg, text: string): Arg {
  return { text, origin, site }
}

/** Several arguments as the one line that ssh or watch hands to a shell. */
export function joinArgs(args: Arg[]): Arg | undefined {
  const [first] = args
  const last = args.at(-1)
  if (!first || !last) return undefined
  const end = last.site.source === first.site.source ? last.site.end : 0
  return {
    text: textsOf(args).join(' '),
    origin: args.map(({ origin }) => origin).reduce(morePrivate),
    site: { ...first.site, end: Math.max(first.site.end, end) },
  }
}

export function wordSet(words: string): Set<string> {
  return new Set(words.match(/\S+/g))
}

export function quoteWord(word: string): string {
  return `'${word.replaceAll("'", `'\\''`)}'`
}
