/** One pattern that matches what any of these does. It takes the flags of the first. */
export function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), patterns[0]?.flags)
}

/** A pattern with any of some words in place of its `WORD`. A `*` in a word takes any ending. */
export function withWords(pattern: RegExp, words: string): RegExp {
  const choices = words
    .trim()
    .replaceAll('*', String.raw`\w*`)
    .replace(/\s+/g, '|')
  return new RegExp(pattern.source.replace('WORD', `(?:${choices})`), pattern.flags)
}
