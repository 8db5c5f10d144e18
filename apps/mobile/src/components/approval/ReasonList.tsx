import type { Reason } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { space, typeStyles } from '@farnod/shared/theme'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TierShape } from '../ui'

type Props = { reasons: Reason[]; variant: 'body' | 'small' }

export function ReasonList({ reasons, variant }: Props) {
  const { fontScale } = useWindowDimensions()
  return (
    <View role="list">
      {reasons.map(({ text, tier }, index) => (
        <View key={index} role="listitem" style={styles.reason}>
          <View style={[styles.bullet, { height: typeStyles[variant].lineHeight * fontScale }]}>
            <TierShape tier={tier} size={9 * fontScale} />
          </View>
          <Text variant={variant} style={styles.text}>
            {reveal(text)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', gap: space.sm },
  bullet: { justifyContent: 'center' },
  text: { flex: 1, minWidth: 0 },
})
