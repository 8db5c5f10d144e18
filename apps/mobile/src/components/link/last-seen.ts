import { formatDuration } from '@farnod/shared/text'
import type { Link } from '../../stores/links'

export function describeLastSeen({ lastSeenAt }: Link, now: number): string {
  return lastSeenAt === null ? 'at pairing' : `${formatDuration(now - lastSeenAt)} ago`
}
