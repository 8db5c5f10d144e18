import { MAX_CARD_LENGTH } from '../../approvals/fit-prompt'

// Codex holds a command as a list of arguments, and sends it quoted for a POSIX shell.

const SYSTEM_SHELL = /^(\/usr|\/usr\/local|\/opt\/homebrew)?\/bin\/(sh|bash|zsh)$/
const SCRIPT_FLAGS = ['-c', '-lc']

/** The arguments, or null if the text holds anything but literal words or is too long to show. */
export function splitWords(command: string): string[] | null {
  if (command.length > MAX_CARD_LENGTH) return null
  const piece = /([\w+./:@\]=,%-]+)|'([^']*)'|"([^"\\$`]*(?:\\["\\$`][^"\\$`]*)*)"|( )(?=[^ ])/y
  const words = ['']
  while (piece.lastIndex < command.length) {
    const match = piece.exec(command)
    if (!match) return null
    const [, bare, single, double = '', space] = match
    if (space) words.push('')
    else words[words.length - 1] += bare ?? single ?? double.replace(/\\(.)/g, '$1')
  }
  return words
}

/** Quotes as Codex does, so that a choice reads the same on the card as in its own dialog. */
export function joinWords(words: string[]): string {
  return words.map(quote).join(' ')
}

function quote(word: string): string {
  let quoted = ''
  for (let at = 0; at < word.length;) {
    const [bare = '', single = '', double = ''] = [
      /[\w+./:@\]-]*/y,
      /\^?[^'^\\]*/y,
      /[^`$!^]*/y,
    ].map((run) => Object.assign(run, { lastIndex: at }).exec(word)?.[0])
    const longest = Math.max(single.length, double.length)
    if (bare.length === longest) quoted += bare
    else if (single.length === longest) quoted += `'${single}'`
    else quoted += `"${double.replace(/["\\]/g, '\\$&')}"`
    at += longest
  }
  return quoted || "''"
}

/** Takes a script out of its wrapper only if that is a system shell and nothing else. */
export function unwrapShell(command: string): { script: string; shell: string | null } {
  const [program = '', flag = '', script, ...rest] = splitWords(command) ?? []
  const isWrapper = SYSTEM_SHELL.test(program) && SCRIPT_FLAGS.includes(flag) && rest.length === 0
  // A shell would read a leading sign as more options.
  return isWrapper && script?.trim() && !/^[-+]/.test(script)
    ? { script, shell: `${program} ${flag}` }
    : { script: command, shell: null }
}
