import { maxTextScale, radius, size, space, stroke } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMachine } from '../../hooks/use-machine'
import { useSession } from '../../hooks/use-session'
import type { SessionIds } from '../../services/session-key'
import { useTheme } from '../../theme/use-theme'
import { column, Icon, IconButton, Text } from '../ui'
import { useAlert } from './use-alert'

type Props = SessionIds & { onDismiss: () => void }

function AlertBanner({ machineId, sessionId, onDismiss }: Props) {
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  const navigation = useNavigation()
  const machine = useMachine(machineId)
  const session = useSession(machineId, sessionId)
  if (!machine) return null

  function open() {
    onDismiss()
    navigation.navigate('Session', { machineId, sessionId, tab: 'conversation' }, { pop: true })
  }

  return (
    <View role="status" aria-live="polite" style={[column, styles.place, { top: top + space.sm }]}>
      <View style={[styles.banner, { backgroundColor: colors.ink, borderColor: colors.paper }]}>
        <Pressable
          role="button"
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          onPress={open}
        >
          <Icon name="bell-ring-outline" tone="paper" />
          <View style={styles.words}>
            <Text variant="control" maxFontSizeMultiplier={maxTextScale.bar} tone="paper">
              A session on {machine.name} needs you
            </Text>
            {session && (
              <Text
                variant="small"
                maxFontSizeMultiplier={maxTextScale.bar}
                tone="paper"
                numberOfLines={1}
              >
                {session.project.name} · {session.title}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton icon="close" label="Dismiss" tone="paper" onPress={onDismiss} />
      </View>
    </View>
  )
}

export function Alerts() {
  const { alert, dismiss } = useAlert()
  return alert && <AlertBanner {...alert} onDismiss={dismiss} />
}

const styles = StyleSheet.create({
  place: { position: 'absolute', pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: stroke.outline,
    borderRadius: radius.lg,
  },
  target: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
  },
  pressed: { opacity: 0.7 },
  words: { flex: 1 },
})
