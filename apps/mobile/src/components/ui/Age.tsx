import { formatDuration } from '@farnod/shared/text'
import { useLinkText } from '../../hooks/use-link'

type Props = {
  machineId: string
  /** On that machine's clock. */
  at: number
}

/** "38s" or "4m", inside a `Text`. A tick of the clock redraws nothing but this. */
export function Age({ machineId, at }: Props) {
  return useLinkText(machineId, (link, now) => formatDuration(now + link.clockOffset - at))
}
