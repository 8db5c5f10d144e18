import { maxTextScale, space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button, Card, column, ListRow, Logo, Section, Span, Text } from '../ui'

/** Below this the logo stands beside the name, so that all three needs stay in sight. */
const TALL_FROM = 700

export function Welcome() {
  const isTall = useWindowDimensions().height >= TALL_FROM
  const navigation = useNavigation()
  return (
    <View style={[column, styles.welcome]}>
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.words}>
        <View>
          <View style={[styles.brand, !isTall && styles.brandLine]}>
            <Logo size={isTall ? 72 : 32} />
            <Text
              role="heading"
              variant="display"
              maxFontSizeMultiplier={maxTextScale.tight}
              style={isTall && styles.name}
            >
              Farnod
            </Text>
          </View>
          <Text>
            Answer your coding agents from your phone. It talks straight to your computer, and your
            code goes nowhere else.
          </Text>
        </View>
        <Section label="What the computer needs">
          <Card layout="rows">
            <ListRow
              icon="connection"
              title="The Farnod helper"
              subtitle={
                <>
                  Run <Span font="code">farnod pair</Span> to show a code
                </>
              }
            />
            <ListRow icon="console" title="tmux" subtitle="Your agents run inside it" />
            <ListRow
              icon="wifi"
              title="A network path"
              subtitle="The same Wi-Fi, or your private network"
            />
          </Card>
        </Section>
      </ScrollView>
      <Button
        label="Pair a computer"
        icon="qrcode-scan"
        variant="primary"
        style={styles.pair}
        onPress={() => navigation.navigate('Pairing')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  welcome: { flex: 1, maxWidth: 512, justifyContent: 'center', paddingBottom: space.lg },
  // On a short screen the words scroll, and the button stays in sight.
  scroller: { flexGrow: 0 },
  words: { gap: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
  brand: { rowGap: space.lg, columnGap: space.md },
  brandLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: space.sm,
  },
  name: { fontSize: 44, lineHeight: 50 },
  pair: { minHeight: 52, marginTop: space.md },
})
