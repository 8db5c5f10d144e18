import { Presets } from 'react-native-pulsar'
import type { HapticCue } from '../services/device'

const PRESETS: Record<HapticCue, () => void> = {
  holdStarted: Presets.System.impactLight,
  holdCompleted: Presets.System.impactHeavy,
  success: Presets.System.notificationSuccess,
  failure: Presets.System.notificationError,
  attention: Presets.System.notificationWarning,
}

export function playHaptic(cue: HapticCue): void {
  PRESETS[cue]()
}
