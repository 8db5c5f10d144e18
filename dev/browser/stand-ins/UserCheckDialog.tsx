import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { Button, Card, Icon, Text } from '../../../apps/mobile/src/components/ui'
import type { UserCheckResult } from '../../../apps/mobile/src/services/device'

type Check = { reason: string; resolve: (result: UserCheckResult) => void }

const useCheck = create<{ check: Check | null }>(() => ({ check: null }))

function finish(result: UserCheckResult) {
  useCheck.getState().check?.resolve(result)
  useCheck.setState({ check: null })
}

export function checkUser(reason: string): Promise<UserCheckResult> {
  finish('failed')
  return new Promise((resolve) => useCheck.setState({ check: { reason, resolve } }))
}

export function UserCheckDialog() {
  const { check } = useCheck()
  if (!check) return null
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card role="dialog" aria-label="Confirm it's you" style={styles.dialog}>
        <View style={styles.head}>
          <Icon name="fingerprint" size={44} />
          <Text variant="title" style={styles.centered}>
            {check.reason}
          </Text>
          <Text variant="small" tone="soft" style={styles.centered}>
            A phone asks for your face, finger or passcode here.
          </Text>
        </View>
        <Button label="Pass the check" variant="primary" onPress={() => finish('passed')} />
        <Button label="Fail the check" onPress={() => finish('failed')} />
        <Button
          label="This phone has no lock"
          variant="quiet"
          compact
          onPress={() => finish('unavailable')}
        />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: '#0008',
    pointerEvents: 'auto',
  },
  dialog: { width: '100%', maxWidth: 340, padding: space.lg },
  head: { alignItems: 'center', gap: space.xs, marginBottom: space.sm },
  centered: { textAlign: 'center' },
})
