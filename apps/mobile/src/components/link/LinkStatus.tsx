import { formatDuration } from '@farnod/shared/text'
import { space, type ColorName } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useLinkState, useLinkText } from '../../hooks/use-link'
import type { Link } from '../../stores/links'
import { useTheme } from '../../theme/use-theme'
import { Text } from '../ui'

const LOOKS: Record<Link['state'], { word: string; tone: ColorName; fill?: string }> = {
  connecting: {
    word: 'Connecting',
    tone: 'soft',
    fill: 'M3.5 5a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0',
  },
  connected: { word: 'Connected', tone: 'green', fill: 'M1 5a4 4 0 1 0 8 0 4 4 0 1 0-8 0' },
  stale: { word: 'Stale', tone: 'soft', fill: 'M5 1a4 4 0 0 0 0 8Z' },
  offline: { word: 'Offline', tone: 'soft' },
  unpaired: { word: 'Unpaired', tone: 'red', fill: 'M1.7 7.3l5.6-5.6 1 1-5.6 5.6Z' },
}

function describe({ state, heardAt }: Link, now: number): string {
  const { word } = LOOKS[state]
  const isHeard = heardAt !== null && (state === 'connected' || state === 'stale')
  return isHeard ? `${word} · ${formatDuration(now - heardAt)}` : word
}

type Props = { machineId: string }

function Words({ machineId }: Props) {
  return useLinkText(machineId, describe)
}

export function LinkStatus({ machineId }: Props) {
  const { colors } = useTheme()
  const { tone, fill } = LOOKS[useLinkState(machineId)]
  return (
    <View style={styles.status}>
      <Svg aria-hidden width={10} height={10} viewBox="0 0 10 10">
        <Circle cx={5} cy={5} r={4.3} fill="none" stroke={colors[tone]} strokeWidth={1.4} />
        {fill && <Path d={fill} fill={colors[tone]} />}
      </Svg>
      <Text variant="smallStrong" tone={tone} maxFontSizeMultiplier={1.3} style={styles.words}>
        <Words machineId={machineId} />
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { fontVariant: ['tabular-nums'] },
})
