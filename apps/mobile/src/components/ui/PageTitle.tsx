import { maxTextScale, space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { column } from './Screen'
import { Text } from './Text'

type Props = { title: string; subtitle?: string; trailing?: ReactNode }

/** The large title of a tab. */
export function PageTitle({ title, subtitle, trailing }: Props) {
  return (
    <View style={[column, styles.head]}>
      <View style={styles.words}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={maxTextScale.bar}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="soft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingTop: space.lg, paddingBottom: space.sm },
  words: { flex: 1 },
})
