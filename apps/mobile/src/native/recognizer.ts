// Written against the library as patches/ leaves it: see docs/phone-builds.md.
import Voice, { type SpeechResultsEvent } from '@react-native-voice/voice'
import { AppState } from 'react-native'
import type { SpeechFault } from '../services/device'
import {
  EMPTY_TRANSCRIPT,
  textOf,
  withGuess,
  withPhrase,
  type Phrase,
  type Transcript,
} from './transcript'

const SYSTEM_LANGUAGE = ''
const LAST_WORDS_WAIT_MS = 2000

/** By the start of an error's message, which is the system's number or a word from the patch. */
const FAULTS = new Map<string, SpeechFault | null>([
  ['denied', 'denied'],
  ['unsupported', 'unsupported'],
  ['6', null], // Android: silence
  ['7', null], // Android: no words
  ['9', 'denied'], // Android: no permission
  ['12', 'unsupported'], // Android: no model for the language
  ['13', 'unsupported'], // Android: the model is not downloaded
  ['102', 'unsupported'], // iOS: the model is not downloaded
  ['201', 'unsupported'], // iOS: Siri and Dictation are off
  ['1110', null], // iOS: silence
])

export function faultOf(error: unknown): SpeechFault | null {
  const [cause = ''] = error instanceof Error ? error.message.split('/') : []
  const fault = FAULTS.get(cause)
  return fault === undefined ? 'failed' : fault
}

type Run = {
  hear(change: (transcript: Transcript) => Transcript): void
  end(fault: SpeechFault | null): void
}
let run: Run | null = null

function phraseOf({ value, startsAt }: SpeechResultsEvent & { startsAt?: number }): Phrase {
  return { text: value?.[0]?.trim() ?? '', startsAt }
}

// The library binds its handlers at the first start and ignores later ones.
Voice.onSpeechPartialResults = (event) => run?.hear((now) => withGuess(now, phraseOf(event).text))
Voice.onSpeechResults = (event) => run?.hear((now) => withPhrase(now, phraseOf(event)))
Voice.onSpeechEnd = () => run?.end(null)
Voice.onSpeechError = ({ error }) => run?.end(faultOf(new Error(error?.message)))

/** Listens until the recognizer ends, `stop` is signalled or the app leaves the screen. */
export function runRecognizer(
  onText: (text: string) => void,
  stop: AbortSignal,
): Promise<{ text: string; fault: SpeechFault | null }> {
  return new Promise((resolve) => {
    let transcript = EMPTY_TRANSCRIPT
    let lastWordsTimer: ReturnType<typeof setTimeout> | null = null

    const thisRun: Run = { hear, end }
    run = thisRun
    const starting = Voice.start(SYSTEM_LANGUAGE, { REQUEST_PERMISSIONS_AUTO: false }).catch(fail)
    stop.addEventListener('abort', finish)
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') void finish()
    })

    function hear(change: (transcript: Transcript) => Transcript) {
      const before = textOf(transcript)
      transcript = change(transcript)
      if (textOf(transcript) !== before) onText(textOf(transcript))
    }

    async function finish() {
      // iOS may still be asking for permission, and would start to listen after the stop.
      await starting
      if (run !== thisRun || lastWordsTimer !== null) return
      lastWordsTimer = setTimeout(() => end(null), LAST_WORDS_WAIT_MS)
      await Voice.stop().catch(fail)
    }

    function fail(error: unknown) {
      end(faultOf(error))
    }

    function end(fault: SpeechFault | null) {
      if (run !== thisRun) return
      run = null
      stop.removeEventListener('abort', finish)
      appState.remove()
      if (lastWordsTimer !== null) clearTimeout(lastWordsTimer)
      // Both systems may answer a stop with an error.
      resolve({ text: textOf(transcript), fault: lastWordsTimer === null ? fault : null })
    }
  })
}
