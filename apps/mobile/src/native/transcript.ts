/** `startsAt` is where the phrase begins in the audio. Only iOS says. */
export type Phrase = { text: string; startsAt?: number }

/** What one run of the recognizer has heard: finished phrases, and its guess at the next. */
export type Transcript = { settled: Phrase[]; guess: string }

export const EMPTY_TRANSCRIPT: Transcript = { settled: [], guess: '' }

/** Both systems send empty results around a pause. They take nothing back. */
export function withGuess(transcript: Transcript, guess: string): Transcript {
  return guess ? { ...transcript, guess } : transcript
}

/** A phrase replaces those whose audio it covers, as iOS can repeat them in its last result. */
export function withPhrase(transcript: Transcript, phrase: Phrase): Transcript {
  if (!phrase.text) return transcript
  const earlier = transcript.settled.filter(({ startsAt = 0 }) => startsAt < (phrase.startsAt ?? 0))
  return { settled: [...earlier, phrase], guess: '' }
}

export function textOf({ settled, guess }: Transcript): string {
  return joinPhrases(...settled.map(({ text }) => text), guess)
}

export function joinPhrases(...phrases: string[]): string {
  return phrases.filter(Boolean).join(' ')
}
