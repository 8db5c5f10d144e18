import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Divider, Prose, Text } from '../ui'
import { PairingForm } from './PairingForm'
import { ScanPanel } from './ScanPanel'
import { usePairing } from './use-pairing'

type Props = { onPaired: () => void }

export function Pairing({ onPaired }: Props) {
  const { busy, errors, setErrors, pairByScan, pairByTyping } = usePairing(onPaired)
  return (
    <>
      <Prose>
        Run `farnod pair` on the computer. It shows a QR code, an address and six digits.
      </Prose>
      <ScanPanel
        busy={busy === 'scan'}
        disabled={busy === 'typing'}
        error={errors.scan}
        onError={(scan) => setErrors({ scan })}
        onScan={pairByScan}
      />
      <View style={styles.or}>
        <Divider style={styles.rule} />
        <Text variant="label" tone="soft">
          Or type it
        </Text>
        <Divider style={styles.rule} />
      </View>
      <PairingForm
        busy={busy === 'typing'}
        disabled={busy === 'scan'}
        errors={errors}
        onEdit={(field) => setErrors({ ...errors, [field]: undefined })}
        onSubmit={pairByTyping}
      />
    </>
  )
}

const styles = StyleSheet.create({
  or: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: space.xs },
  rule: { flex: 1 },
})
