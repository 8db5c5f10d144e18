import Voice from '@react-native-voice/voice'
import { AppState } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'
import type { Speech, SpeechFault, SpeechListener } from '../services/device'
import { faultOf, runRecognizer } from './recognizer'
import { joinPhrases } from './transcript'

export function createSpeech(): Speech {
  let current: AbortController | null = null
  // There is one recognizer, so a dictation waits for the one before it to end.
  let previous: Promise<unknown> = Promise.resolve()

  return {
    check,
    start({ onTranscript, onEnd }) {
      current?.abort()
      current = new AbortController()
      const { signal } = current
      const ending = previous.then(() => dictate(onTranscript, signal)).catch(faultOf)
      previous = ending
      void ending.then(onEnd)
    },
    stop: () => current?.abort(),
  }
}

// The camera's library handles the microphone's permission: it alone can tell an undecided one
// from a refused one on both systems.
async function check(): Promise<SpeechFault | null> {
  try {
    if (!(await Voice.isAvailable())) return 'unsupported'
    const status = VisionCamera.microphonePermissionStatus
    return status === 'denied' || status === 'restricted' ? 'denied' : null
  } catch (error) {
    return faultOf(error)
  }
}

async function dictate(
  onTranscript: SpeechListener['onTranscript'],
  stop: AbortSignal,
): Promise<SpeechFault | null> {
  if (!(await Voice.isAvailable())) return 'unsupported'
  const mayListen =
    VisionCamera.microphonePermissionStatus === 'authorized' ||
    (await VisionCamera.requestMicrophonePermission())
  if (!mayListen) return 'denied'

  try {
    // Android ends a run at every pause, so runs follow each other until one hears nothing.
    let heard = ''
    while (!stop.aborted && AppState.currentState !== 'background') {
      const run = await runRecognizer((text) => onTranscript(joinPhrases(heard, text)), stop)
      if (run.fault || !run.text) return run.fault
      heard = joinPhrases(heard, run.text)
    }
    return null
  } finally {
    await Voice.destroy()
  }
}
