import { space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Prose } from './Prose'
import { Text } from './Text'

type Props = { label: string; note?: string; children: ReactNode }

export function Section({ label, note, children }: Props) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="soft">
        {label}
      </Text>
      {children}
      {note ? (
        <Prose variant="small" tone="soft">
          {note}
        </Prose>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.xs } })
