import { maxTextScale, space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from './IconButton'
import { column } from './Screen'
import { Text } from './Text'

export function BackButton() {
  const navigation = useNavigation()
  return (
    <IconButton
      icon="chevron-left"
      iconSize={30}
      label="Back"
      style={styles.back}
      onPress={() => navigation.goBack()}
    />
  )
}

type Props = { title: string; subtitle?: ReactNode; trailing?: ReactNode }

export function Header({ title, subtitle, trailing }: Props) {
  return (
    <View style={[column, styles.header]}>
      <BackButton />
      <View style={styles.facts}>
        <View style={styles.words}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={maxTextScale.bar}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              tone="soft"
              numberOfLines={1}
              maxFontSizeMultiplier={maxTextScale.bar}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  back: { marginLeft: -14 },
  // Long names and large text push what trails onto a line of its own, and keep the full width.
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: { maxWidth: '100%' },
})
