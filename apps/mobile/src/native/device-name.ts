import { Platform } from 'react-native'

/** The model: React Native does not know what the owner has named the phone. */
export function deviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'
}
