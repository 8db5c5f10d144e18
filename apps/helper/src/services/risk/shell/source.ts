import type { Span } from '@farnod/shared/schema'
import type { Arg, Source } from '../value'

const QUOTING = `'"\\$\t\n `

/** Where each character of a text stands in its quoted form, if quoting is all that differs. */
function align(text: string, quoted: string): number[] | null {
  const offsets: number[] = []
  for (let at = 0; at < quoted.length && offsets.length < text.length; at++) {
    if (quoted[at] === text[offsets.length]) offsets.push(at)
    else if (!QUOTING.includes(quoted.charAt(at))) return null
  }
  return offsets.length === text.length ? offsets : null
}

export function wholeSource(text: string): Source {
  return { text, locate: (start, end) => ({ start, end }) }
}

/** An argument as a script of its own. A part that can't be traced marks the whole argument. */
export function nestedSource({ text, site }: Arg): Source {
  const quoted = site.source.text.slice(site.pos, site.end)
  const outer = (start: number, end: number) => site.source.locate(site.pos + start, site.pos + end)
  if (quoted === text) return { text, locate: outer }

  let offsets: number[] | null | undefined
  const locate = (start: number, end: number): Span => {
    if (offsets === undefined) offsets = align(text, quoted)
    const first = offsets?.[start]
    const last = offsets?.[end - 1]
    if (first !== undefined && last !== undefined) return outer(first, last + 1)
    const part = text.slice(start, end)
    const found = quoted.indexOf(part)
    const unique = found >= 0 && !quoted.includes(part, found + 1)
    return unique ? outer(found, found + part.length) : outer(0, quoted.length)
  }
  return { text, locate }
}
