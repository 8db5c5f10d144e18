import { space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Prose } from './Prose'
import { Text } from './Text'

type EmptyProps = { icon: IconName; title: string; message: string; action?: ReactNode }

export function EmptyState({ icon, title, message, action }: EmptyProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={36} tone="soft" />
      <Text role="heading" aria-level={2} variant="title" style={styles.words}>
        {title}
      </Text>
      <Prose tone="soft" style={styles.words}>
        {message}
      </Prose>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  )
}

type ErrorProps = { title: string; message: string; onRetry?: () => void }

export function ErrorState({ title, message, onRetry }: ErrorProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={onRetry && <Button label="Try again" icon="refresh" onPress={() => onRetry()} />}
    />
  )
}

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme()
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-hidden color={colors.ink} />
      <Text role="status" variant="small" tone="soft" style={styles.words}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  words: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: space.sm },
})
