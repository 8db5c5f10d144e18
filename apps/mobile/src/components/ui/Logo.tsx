import { TIERS } from '@farnod/shared/schema'
import { StyleSheet, View } from 'react-native'
import { TierShape } from './TierShape'

type Props = { size: number }

export function Logo({ size }: Props) {
  return (
    <View style={styles.logo}>
      {TIERS.map((tier) => (
        <TierShape key={tier} tier={tier} size={size} edged={false} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ logo: { flexDirection: 'row', gap: 1 } })
