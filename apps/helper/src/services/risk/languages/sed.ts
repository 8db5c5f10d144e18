type SedEffects = { runs: boolean; unreadable: boolean; writes: string[]; reads: string[] }

const FILLER = /[\s;{}!,$~+\d\ue000\ue001\u2026IM]/
const BRACKETS = /^\[\^?\]?(?:\[:\w+:\]|(?!\[:\w+:\])[^\]])*\]/
const PLAIN_COMMANDS = 'dDgGhHnNpPxz=lqQFv'

/** What a sed script does besides printing. */
export function readSed(script: string): SedEffects {
  const effects: SedEffects = { runs: false, unreadable: false, writes: [], reads: [] }
  let at = 0

  const until = (stops: string) => {
    const start = at
    while (at < script.length && !stops.includes(script.charAt(at)))
      at += script[at] === '\\' ? 2 : 1
    return script.slice(start, at).trim()
  }
  const skipDelimited = (delimiter: string, isPattern: boolean) => {
    until(isPattern ? `${delimiter}[` : delimiter)
    while (isPattern && script[at] === '[' && delimiter !== '[') {
      at += BRACKETS.exec(script.slice(at, at + 200))?.[0].length ?? script.length
      until(`${delimiter}[`)
    }
    if (at++ >= script.length) effects.unreadable = true
  }

  while (at < script.length) {
    const command = script.charAt(at++)
    if (FILLER.test(command) || PLAIN_COMMANDS.includes(command)) continue
    if (command === '/' || command === '\\') {
      skipDelimited(command === '/' ? command : script.charAt(at++), true)
    } else if (command === 's' || command === 'y') {
      const delimiter = script.charAt(at++)
      skipDelimited(delimiter, command === 's')
      skipDelimited(delimiter, false)
      // The flags e and w are left over, and mean the same as the commands.
      while (/[gpiImM\d]/.test(script.charAt(at))) at++
    } else if (':btT'.includes(command)) until(';\n}')
    else if ('#aic'.includes(command)) until('\n')
    else if ('rR'.includes(command)) effects.reads.push(until('\n'))
    else if ('wW'.includes(command)) effects.writes.push(until('\n'))
    else return { ...effects, runs: command === 'e', unreadable: command !== 'e' }
  }
  return effects
}
