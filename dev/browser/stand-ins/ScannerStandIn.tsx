import { space } from '@farnod/shared/theme'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button, Field, Text } from '../../../apps/mobile/src/components/ui'
import type { ScannerProps } from '../../../apps/mobile/src/services/device'
import { useTheme } from '../../../apps/mobile/src/theme/use-theme'

type OfferedCode = { name: string; read: () => Promise<string> }

/** Lists the QR codes that this camera could be pointed at. */
export type CodeSource = () => Promise<OfferedCode[]>

type Props = ScannerProps & { codes?: CodeSource }

export function ScannerStandIn({ codes, onScan, onFault }: Props) {
  const { colors } = useTheme()
  const [offered, setOffered] = useState<OfferedCode[]>([])
  const [failed, setFailed] = useState(false)
  const [pasted, setPasted] = useState('')

  useEffect(() => {
    codes?.().then(setOffered, () => setFailed(true))
  }, [codes])

  return (
    <ScrollView style={{ backgroundColor: colors.card }} contentContainerStyle={styles.content}>
      <Text variant="small" tone={failed ? 'red' : 'soft'}>
        {failed
          ? "The demo computers didn't answer. Is npm run dev still running?"
          : 'A phone shows its camera here. Choose what it sees.'}
      </Text>
      {offered.map(({ name, read }) => (
        <Button
          key={name}
          label={`Scan the code on ${name}`}
          icon="qrcode"
          variant="primary"
          onPress={() => read().then(onScan, () => setFailed(true))}
        />
      ))}
      <Field
        label="Scanned text"
        placeholder="From farnod pair --json"
        value={pasted}
        onChangeText={setPasted}
        onSubmitEditing={() => onScan(pasted)}
      />
      <View style={styles.row}>
        <Button label="Scan this text" compact style={styles.half} onPress={() => onScan(pasted)} />
        <Button
          label="Deny the camera"
          compact
          style={styles.half}
          onPress={() => onFault('denied')}
        />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
})
