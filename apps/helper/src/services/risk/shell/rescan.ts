const NEARBY = 200
// The parser's fixed work for each, in characters.
const LEAST_OPEN_COST = 8000
const HEREDOC_COST = 500
const CLOSERS: Record<string, string> = { '(': ')', '{': '}', '[': ']', '"': '"', '`': '`' }

/** Whether the bracket at the start of a text plainly closes in it. In doubt, it doesn't. */
function closes(text: string): boolean {
  const expected: string[] = []
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at)
    const closer = CLOSERS[character]
    if (character === '\\') at++
    else if (character === expected.at(-1)) expected.pop()
    else if (expected.at(-1) === '"' && text[at - 1] !== '$' && character !== '`') continue
    else if (closer) expected.push(closer)
    else if (character === "'") at = text.indexOf("'", at + 1)
    if (at < 0) return false
    if (expected.length === 0) return !/[\s(;|&]#|<<|\bcase\s|\$'/.test(text.slice(0, at))
  }
  return false
}

/**
 * The parser reads the rest of a script again for each substitution that stays open, which is
 * quadratic. This gives the characters that it may have to read again, or stops once past `limit`.
 */
export function rescanCost(script: string, limit: number): number {
  let cost = 0
  for (const { 0: opener, index } of script.matchAll(/\$[({[]|[<>]\(|<<(?!\()/g)) {
    if (opener === '<<') cost += HEREDOC_COST
    else if (!closes(script.slice(index + 1, index + NEARBY))) {
      cost += Math.max(script.length - index, LEAST_OPEN_COST)
    }
    if (cost > limit) break
  }
  return cost
}
