import { fonts } from '@farnod/shared/theme'
import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'
import { Field } from '../ui'

type Props = Omit<ComponentProps<typeof Field>, 'label'>

export function AddressField(props: Props) {
  return (
    <Field
      label="Address"
      placeholder="host:port"
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      style={styles.address}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ address: { fontFamily: fonts.code } })
