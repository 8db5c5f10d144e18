import { useLinkText } from '../../hooks/use-link'
import { describeLastSeen } from './last-seen'

type Props = { machineId: string }

/** "3m ago", inside a `Text`. */
export function LastSeen({ machineId }: Props) {
  return useLinkText(machineId, describeLastSeen)
}
