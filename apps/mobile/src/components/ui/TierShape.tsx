import type { Tier } from '@farnod/shared/schema'
import { tierColors } from '@farnod/shared/theme'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../../theme/use-theme'

const OUTLINES: Record<Tier, string> = {
  read: 'M0 6a6 6 0 1 0 12 0A6 6 0 1 0 0 6Z',
  write: 'M6 0l6 12H0Z',
  destructive: 'M0 0h12v12H0Z',
}

type Props = {
  tier: Tier
  size?: number
  /** Where it carries meaning, yellow is too faint on paper to stand without an edge. */
  edged?: boolean
}

export function TierShape({ tier, size = 12, edged = tier === 'write' }: Props) {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-0.5 -0.5 13 13">
      <Path
        d={OUTLINES[tier]}
        fill={colors[tierColors[tier]]}
        stroke={edged ? colors.onYellow : 'none'}
        strokeLinejoin="round"
      />
    </Svg>
  )
}
