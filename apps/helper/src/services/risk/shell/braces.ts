import type { Budget } from './limits'

const INNERMOST = /\{([^{}]*)\}/

/** The words of `{a,b{c,d}}`. A range stands for itself by its two ends. */
export function expandBraces(text: string, budget: Budget): string[] {
  const words = new Set<string>()
  const pending = [text]
  for (let next = pending.pop(); next !== undefined; next = pending.pop()) {
    const match = INNERMOST.exec(next)
    if (!match) {
      words.add(next.replace(/['"\\]/g, ''))
      continue
    }
    const [whole, inside = ''] = match
    const choices = inside.includes(',') ? inside.split(',') : inside.split('..', 2)
    for (const choice of choices.reverse()) {
      budget.spend(next.length - whole.length)
      pending.push(next.slice(0, match.index) + choice + next.slice(match.index + whole.length))
    }
  }
  return [...words]
}
