import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'
import { Button, Card, Chip, Field, Text } from '../../../apps/mobile/src/components/ui'
import type { Speech, SpeechFault, SpeechListener } from '../../../apps/mobile/src/services/device'

const WORD_MS = 90
const PHRASES = ['Add a test for the empty basket', 'What is left to do']

type State = { listener: SpeechListener | null; denied: boolean }

const useSpeech = create<State>(() => ({ listener: null, denied: false }))

function end(fault: SpeechFault | null) {
  const { listener, denied } = useSpeech.getState()
  useSpeech.setState({ listener: null, denied: denied || fault === 'denied' })
  listener?.onEnd(fault)
}

export const speech: Speech = {
  check: async () => (useSpeech.getState().denied ? 'denied' : null),
  start(listener) {
    end(null)
    if (useSpeech.getState().denied) listener.onEnd('denied')
    else useSpeech.setState({ listener })
  },
  stop: () => end(null),
}

/** Gives the words one by one, as a recognizer's partial results come. */
async function say(phrase: string, listener: SpeechListener) {
  const words = phrase.trim().split(/\s+/)
  for (let count = 1; count <= words.length; count++) {
    listener.onTranscript(words.slice(0, count).join(' '))
    await new Promise((resolve) => setTimeout(resolve, WORD_MS))
    if (useSpeech.getState().listener !== listener) return
  }
  end(null)
}

function Microphone({ listener }: { listener: SpeechListener }) {
  const [typed, setTyped] = useState('')
  const [speaking, setSpeaking] = useState(false)
  const speak = (phrase: string) => {
    setSpeaking(true)
    void say(phrase, listener)
  }
  if (speaking) return null
  return (
    <Card role="dialog" aria-label="Speech stand-in" style={styles.prompt}>
      <Text variant="small" tone="soft">
        A phone listens here. Type or pick what it hears.
      </Text>
      <Field
        label="What you say"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => speak(typed)}
      />
      <View style={styles.row}>
        {PHRASES.map((phrase) => (
          <Chip key={phrase} label={phrase} onPress={() => speak(phrase)} />
        ))}
      </View>
      <View style={styles.row}>
        <Button label="Say it" variant="primary" compact onPress={() => speak(typed)} />
        <Button label="Deny the microphone" compact onPress={() => end('denied')} />
      </View>
    </Card>
  )
}

export function SpeechPrompt() {
  const { listener } = useSpeech()
  return listener && <Microphone listener={listener} />
}

const styles = StyleSheet.create({
  prompt: { position: 'absolute', top: space.lg, left: space.lg, right: space.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
})
