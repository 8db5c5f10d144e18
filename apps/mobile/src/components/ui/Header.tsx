import { space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from './IconButton'
import { column } from './Screen'
import { Text } from './Text'

type Props = { title: string; subtitle?: ReactNode; trailing?: ReactNode }

export function Header({ title, subtitle, trailing }: Props) {
  const navigation = useNavigation()
  return (
    <View style={[column, styles.header]}>
      <IconButton
        icon="chevron-left"
        iconSize={30}
        label="Back"
        style={styles.back}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.words}>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="soft" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  back: { marginLeft: -14 },
  words: { flex: 1, marginRight: space.sm },
})
