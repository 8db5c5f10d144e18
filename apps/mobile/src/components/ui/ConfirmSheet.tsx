import { space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type ButtonVariant } from './Button'
import { ButtonRow } from './ButtonRow'
import { Prose } from './Prose'
import { Sheet } from './Sheet'

type Props = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  variant?: ButtonVariant
  busy?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'destructive',
  busy,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Prose>{message}</Prose>
      {children}
      <ButtonRow style={styles.actions}>
        <Button label={cancelLabel} disabled={busy} onPress={onCancel} />
        <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  )
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } })
