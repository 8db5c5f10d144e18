import { TIERS, type Tier } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import manifest from '../../../package.json'
import { Card, Logo, Section, Text, TierBadge } from '../ui'

const GESTURES: Record<Tier, string> = {
  read: 'One tap',
  write: 'A tap, then confirm',
  destructive: "Hold, then confirm it's you",
}

export function About() {
  return (
    <>
      <Section label="What allowing takes">
        <Card layout="rows">
          {TIERS.map((tier) => (
            <View key={tier} style={styles.tier}>
              <TierBadge tier={tier} />
              <Text variant="small">{GESTURES[tier]}</Text>
            </View>
          ))}
        </Card>
      </Section>
      <Section label="Privacy">
        <Text>
          Farnod talks only to the computers that you pair, over an encrypted link. It has no
          account, and collects nothing.
        </Text>
      </Section>
      <View style={styles.colophon}>
        <Logo size={14} />
        <Text variant="small" tone="soft">
          Farnod {manifest.version}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  tier: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
  colophon: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
})
