import type { Tier } from '@farnod/shared/schema'
import { Badge } from './Badge'
import { TierShape } from './TierShape'

const NAMES: Record<Tier, string> = { read: 'Read', write: 'Write', destructive: 'Destructive' }

type Props = { tier: Tier }

export function TierBadge({ tier }: Props) {
  return <Badge label={NAMES[tier]} leading={<TierShape tier={tier} />} />
}
