import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDevice } from '../../hooks/use-runtime'
import type { ScannerFault } from '../../services/device'
import { Banner, Button, Card } from '../ui'

const FAULTS: Record<ScannerFault, string> = {
  denied:
    "Farnod isn't allowed to use the camera. Allow it in this phone's settings, or type the address and code below.",
  unavailable: "The camera isn't available. Type the address and code below.",
}

type Props = {
  busy: boolean
  disabled: boolean
  error: string | undefined
  onError: (message: string | undefined) => void
  /** Tells whether the text was a pairing code. Until one comes, the camera stays on. */
  onScan: (text: string) => boolean
}

export function ScanPanel({ busy, disabled, error, onError, onScan }: Props) {
  const { Scanner } = useDevice()
  const [scanning, setScanning] = useState(false)
  return (
    <View style={styles.panel}>
      {error ? <Banner tone="error" text={error} /> : null}
      {scanning ? (
        <>
          <Card style={styles.viewfinder}>
            <Scanner
              onScan={(text) => setScanning(!onScan(text))}
              onFault={(fault) => {
                setScanning(false)
                onError(FAULTS[fault])
              }}
            />
          </Card>
          <Button label="Stop scanning" onPress={() => setScanning(false)} />
        </>
      ) : (
        <Button
          label={busy ? 'Pairing…' : 'Scan the code'}
          icon="qrcode-scan"
          variant="primary"
          busy={busy}
          disabled={disabled}
          onPress={() => {
            onError(undefined)
            setScanning(true)
          }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  viewfinder: { height: 340, padding: 0 },
})
