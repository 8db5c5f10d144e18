import { useCallback, useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useDevice } from '../../hooks/use-runtime'
import type { SpeechFault } from '../../services/device'

const HINTS: Record<SpeechFault, string> = {
  denied: "To dictate, allow the microphone and speech recognition in the phone's settings.",
  unsupported: "Dictation is off: this phone can't recognise speech without sending it away.",
  failed: 'Dictation stopped. Tap the microphone to try again.',
}

export function useDictation() {
  const { speech } = useDevice()
  const [listening, setListening] = useState(false)
  const [fault, setFault] = useState<SpeechFault | null>(null)
  const write = useRef<((transcript: string) => void) | null>(null)

  /** Ends dictation with the field as it is: the recognizer's last word mustn't undo an edit. */
  const abandon = useCallback(() => {
    if (!write.current) return
    write.current = null
    speech.stop()
  }, [speech])

  useEffect(() => {
    const check = () => void speech.check().then(setFault)
    check()
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') check()
    })
    return () => {
      appState.remove()
      abandon()
    }
  }, [abandon, speech])

  function start(onTranscript: (transcript: string) => void) {
    write.current = onTranscript
    setListening(true)
    setFault(null)
    speech.start({
      onTranscript: (transcript) => write.current?.(transcript.trim()),
      onEnd: (ending) => {
        write.current = null
        setListening(false)
        setFault(ending)
      },
    })
  }

  return {
    listening,
    available: fault === null || fault === 'failed',
    hint: listening ? 'Listening. Nothing is sent until you send it.' : fault && HINTS[fault],
    start,
    stop: () => speech.stop(),
    abandon,
  }
}
