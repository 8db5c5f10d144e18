import { space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { Button, Card, ListRow, Logo, Section, Span, Text } from '../ui'

export function Welcome() {
  const navigation = useNavigation()
  return (
    <View style={styles.welcome}>
      <View style={styles.logo}>
        <Logo size={72} />
      </View>
      <View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.name}>
          Farnod
        </Text>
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
  welcome: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingTop: space.xl,
  },
  logo: { marginLeft: -2 },
  name: { fontSize: 44, lineHeight: 50 },
  pair: { minHeight: 52 },
})
