import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../ui'

type Props = { label: string; children: ReactNode }

export function Fact({ label, children }: Props) {
  return (
    <View style={styles.fact}>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ fact: { gap: 2 } })
