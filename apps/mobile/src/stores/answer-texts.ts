import type { Answer } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { create } from 'zustand'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

const textsSchema = z.object({ note: z.string(), replies: z.record(z.string(), z.string()) })
type AnswerTexts = z.infer<typeof textsSchema>

const stateSchema = z.record(z.string(), z.record(z.string(), textsSchema))

const NOTHING_TYPED: AnswerTexts = { note: '', replies: {} }

/** What the user typed on a card and the agent doesn't have yet, by machine and request. */
const useAnswerTextStore = create<z.infer<typeof stateSchema>>(() => ({}))

/** The choices ticked so far, by request and question, which both forms of a card share. */
export const usePickStore = create<Record<string, Map<string, string[]>>>(() => ({}))

export function useAnswerTexts(machineId: string, requestId: string): AnswerTexts {
  return useAnswerTextStore((state) => state[machineId]?.[requestId] ?? NOTHING_TYPED)
}

export function keepAnswerTexts(machineId: string, requestId: string, texts: AnswerTexts) {
  useAnswerTextStore.setState((state) => ({
    [machineId]: { ...state[machineId], [requestId]: texts },
  }))
}

export function dropAnswerTexts(machineId: string, requestId: string) {
  const texts = useAnswerTextStore.getState()[machineId]
  if (texts?.[requestId]) useAnswerTextStore.setState({ [machineId]: without(texts, requestId) })
}

/** Whatever the answer didn't carry stays, such as a typed reply that a picked one outranked. */
export function dropSentTexts(machineId: string, { id, note, replies = {} }: Answer) {
  const typed = useAnswerTextStore.getState()[machineId]?.[id] ?? NOTHING_TYPED
  const unsentNote = typed.note === note ? '' : typed.note
  const unsentReplies = Object.entries(typed.replies).filter(
    ([questionId, text]) => text.trim() && !replies[questionId]?.includes(text.trim()),
  )
  if (!unsentNote && unsentReplies.length === 0) return dropAnswerTexts(machineId, id)
  keepAnswerTexts(machineId, id, { note: unsentNote, replies: Object.fromEntries(unsentReplies) })
}

export function startAnswerTexts({ hub, storage }: Runtime) {
  storage.bind(useAnswerTextStore, {
    key: 'answer-texts',
    label: 'the notes that you typed',
    version: 1,
    schema: stateSchema,
    kind: 'user',
  })
  hub.on('machine.forgotten', (machineId) =>
    useAnswerTextStore.setState((state) => without(state, machineId), true),
  )
}
