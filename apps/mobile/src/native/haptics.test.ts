import { NativeModules } from 'react-native'

const play = jest.fn()
NativeModules.RNPulsar = { Pulsar_play: play }
const { playHaptic } = require('./haptics')

test.each([
  ['holdStarted', 'SystemImpactLight'],
  ['holdCompleted', 'SystemImpactHeavy'],
  ['success', 'SystemNotificationSuccess'],
  ['failure', 'SystemNotificationError'],
  ['attention', 'SystemNotificationWarning'],
])('%s plays %s', (cue, preset) => {
  playHaptic(cue)

  expect(play).toHaveBeenLastCalledWith(preset)
})
