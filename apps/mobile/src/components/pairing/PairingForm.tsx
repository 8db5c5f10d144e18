import { fonts } from '@farnod/shared/theme'
import { useRef, useState } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { Banner, Button, Field } from '../ui'
import { AddressField } from './AddressField'
import type { PairingErrors } from './use-pairing'

type Props = {
  busy: boolean
  disabled: boolean
  errors: PairingErrors
  onEdit: (field: 'address' | 'code') => void
  onSubmit: (address: string, code: string) => void
}

export function PairingForm({ busy, disabled, errors, onEdit, onSubmit }: Props) {
  const [address, setAddress] = useState('')
  const [code, setCode] = useState('')
  const codeField = useRef<TextInput>(null)
  const submit = () => onSubmit(address, code)
  return (
    <>
      <AddressField
        value={address}
        error={errors.address}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => {
          setAddress(text)
          onEdit('address')
        }}
        onSubmitEditing={() => codeField.current?.focus()}
      />
      <Field
        ref={codeField}
        label="Pairing code"
        placeholder="six digits"
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        value={code}
        error={errors.code}
        style={styles.code}
        onChangeText={(text) => {
          setCode(text)
          onEdit('code')
        }}
        onSubmitEditing={submit}
      />
      {errors.form ? <Banner tone="error" text={errors.form} /> : null}
      <Button
        label={busy ? 'Pairing…' : 'Pair'}
        variant={address && code ? 'primary' : 'secondary'}
        busy={busy}
        disabled={disabled}
        onPress={submit}
      />
    </>
  )
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.code } })
