import { radius, space, stroke } from '@farnod/shared/theme'
import { useEffect, useRef } from 'react'
import { AppState, StyleSheet, View } from 'react-native'
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useDevice } from '../../hooks/use-runtime'
import { useTheme } from '../../theme/use-theme'
import { Icon, Text } from '../ui'
import { HOLD_MS } from './choices'

const MAX_DRIFT = 24
// The fill is a gauge, not an ornament, so reduced motion doesn't skip it.
const FILL = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

type Props = {
  label: string
  detail: string | null
  disabled: boolean
  onHeld: () => void
  /** A screen reader or a keyboard can't hold, and gets steps instead. */
  onActivate: () => void
}

/** The gesture alone times the hold. The fill only shows it. */
export function HoldButton({ label, detail, disabled, onHeld, onActivate }: Props) {
  const { colors } = useTheme()
  const { playHaptic } = useDevice()
  const progress = useSharedValue(0)
  const holding = useRef(false)

  useEffect(() => {
    const abandon = () => {
      holding.current = false
      progress.set(0)
    }
    const leaving = AppState.addEventListener('change', abandon)
    return () => {
      leaving.remove()
      abandon()
    }
  }, [disabled, progress])

  const hold = useLongPressGesture({
    enabled: !disabled,
    minDuration: HOLD_MS,
    maxDistance: MAX_DRIFT,
    runOnJS: true,
    onBegin: () => {
      holding.current = true
      progress.set(withTiming(1, FILL))
      playHaptic('holdStarted')
    },
    onActivate: () => {
      if (!holding.current) return
      playHaptic('holdCompleted')
      onHeld()
    },
    onFinalize: () => {
      holding.current = false
      progress.set(0)
    },
  })

  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }))
  const withoutHolding = {
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => {
      if (nativeEvent.key === 'Enter') onActivate()
    },
  }
  const tone = disabled ? 'soft' : 'ink'
  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        tabIndex={disabled ? -1 : 0}
        aria-disabled={disabled}
        accessibilityHint="Asks you to confirm, then checks that it's you"
        {...(!disabled && withoutHolding)}
        style={[
          styles.button,
          detail !== null && styles.sentences,
          disabled
            ? { backgroundColor: colors.well, borderColor: colors.hairline }
            : { backgroundColor: colors.card, borderColor: detail ? colors.outline : colors.red },
        ]}
      >
        <Animated.View style={[styles.fill, { backgroundColor: colors.removedWord }, fill]} />
        <Icon name="fingerprint" tone={detail && !disabled ? 'red' : tone} />
        <View style={styles.words}>
          <Text variant={detail ? 'control' : 'strong'} tone={tone}>
            {label}
          </Text>
          {detail ? (
            <Text variant="small" tone={tone}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: stroke.outline,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  sentences: { justifyContent: 'flex-start' },
  fill: { position: 'absolute', inset: 0, transformOrigin: 'left' },
  words: { flexShrink: 1 },
})
