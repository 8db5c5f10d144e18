import { TIERS, higherTier, type Reason, type Span, type Tier } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import type { Rating } from './subject'
import { showHidden } from './value'

const MAX_REASONS = 6
const MAX_SPANS = 64
const MAX_REASON_LENGTH = 120
const MAX_NAME_LENGTH = 44

export type Verdict = { tier: Tier; text: string }

/** A name short enough for a reason. Of a long path, the end says most. */
export function nameOf(text: string): string {
  if (text.length <= MAX_NAME_LENGTH) return text
  return `…${text.slice(1 - MAX_NAME_LENGTH).replace(/^[\udc00-\udfff]/, '')}`
}

export function listOf(texts: string[]): string {
  const [first, second, ...others] = new Set(texts)
  if (first === undefined) return 'files'
  if (second === undefined) return nameOf(first)
  if (others.length === 0) return `${nameOf(first)} and ${nameOf(second)}`
  return `${nameOf(first)}, ${nameOf(second)} and ${others.length} more`
}

/** Collects the reasons of one request, each once. */
export class Findings {
  tier: Tier = 'read'
  private readonly reasons = new Map<string, Reason>()

  add(verdict: Verdict | null, locate?: () => Span): void {
    if (!verdict) return
    const { tier, text } = verdict
    this.tier = higherTier(this.tier, tier)
    const reason = this.reasons.get(text) ?? { text, tier, spans: [] }
    this.reasons.set(text, reason)
    reason.tier = higherTier(reason.tier, tier)
    if (!locate || reason.spans.length >= MAX_SPANS) return
    const span = locate()
    if (!reason.spans.some(({ start, end }) => start <= span.start && span.end <= end)) {
      reason.spans.push(span)
    }
  }

  rating(): Rating {
    const found = withoutEchoes([...this.reasons.values()])
      .filter(({ tier }) => tier !== 'read' || this.tier === 'read')
      .sort((a, b) => TIERS.indexOf(b.tier) - TIERS.indexOf(a.tier))
    if (found.length === 0) found.push({ text: 'Only reads', tier: 'read', spans: [] })
    const reasons = fold(found).map((reason) => ({
      ...reason,
      text: shorten(showHidden(reason.text), MAX_REASON_LENGTH),
    }))
    return { tier: this.tier, reasons }
  }
}

/** Drops a write's reason where a graver or a more exact one speaks of the same parts. */
function withoutEchoes(reasons: Reason[]): Reason[] {
  const keyOf = ({ start, end }: Span) => `${start}-${end}`
  const grave = new Set<string>()
  const lastRun = new Map<string, Reason>()
  const onlyNames = ({ text }: Reason) => text.startsWith('Runs ')
  for (const reason of reasons) {
    for (const key of reason.spans.map(keyOf)) {
      if (reason.tier === 'destructive') grave.add(key)
      else if (onlyNames(reason)) lastRun.set(key, reason)
    }
  }
  return reasons.filter((reason) => {
    const adds = (key: string) =>
      !grave.has(key) && (!onlyNames(reason) || lastRun.get(key) === reason)
    return (
      reason.tier !== 'write' || reason.spans.length === 0 || reason.spans.map(keyOf).some(adds)
    )
  })
}

/** Reasons past the limit become one, which still marks the gravest of their parts. */
function fold(reasons: Reason[]): Reason[] {
  const rest = reasons.slice(MAX_REASONS - 1)
  const tier = rest[0]?.tier
  if (!tier || rest.length === 1) return reasons
  const spans = rest.flatMap((reason) => (reason.tier === tier ? reason.spans : []))
  return [
    ...reasons.slice(0, MAX_REASONS - 1),
    { text: `Does ${rest.length} more things`, tier, spans: spans.slice(0, MAX_SPANS) },
  ]
}
