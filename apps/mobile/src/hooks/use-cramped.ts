import { useWindowDimensions } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

const CRAMPED_BELOW = 440

/** Whether so little height is left, as above a small phone's keyboard, that bars must give way. */
export function useCramped(): boolean {
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  return useWindowDimensions().height - keyboard < CRAMPED_BELOW
}
