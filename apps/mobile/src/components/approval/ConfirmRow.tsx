import { useEffect, useState } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { Button } from '../ui'
import { HOLD_MS, type Choice } from './choices'
import { SETTLE_MS } from './layout-shifts'

type Props = { choice: Choice; disabled: boolean; onConfirm: () => void; onCancel: () => void }

/** The second step. In place of a hold, it makes the user wait just as long. */
export function ConfirmRow({ choice: { gesture, label }, disabled, onConfirm, onCancel }: Props) {
  const [armed, setArmed] = useState(false)
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${label}: choose Confirm or Cancel`)
    const timer = setTimeout(() => setArmed(true), gesture === 'hold' ? HOLD_MS : SETTLE_MS)
    return () => clearTimeout(timer)
  }, [gesture, label])

  return (
    <>
      <Button label="Cancel" style={styles.half} onPress={onCancel} />
      <Button
        label="Confirm"
        variant={gesture === 'hold' ? 'destructive' : 'primary'}
        icon={gesture === 'hold' ? 'fingerprint' : undefined}
        disabled={disabled || !armed}
        style={styles.half}
        onPress={onConfirm}
      />
    </>
  )
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '48%' } })
