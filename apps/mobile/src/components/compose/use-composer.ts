import type { Span } from '@farnod/shared/schema'
import { useRef, useState } from 'react'
import { createId } from '../../services/ids'
import { sessionKey, type SessionIds } from '../../services/session-key'
import { editDraft, EMPTY_DRAFT, finishDraft, readDraft, useDraftStore } from '../../stores/drafts'
import { insertText } from './insert-text'
import { useDictation } from './use-dictation'
import { useSending } from './use-sending'

/** Nobody has read a draft that came back into the field less than this long ago. */
const GLANCE_MS = 1000

/** Typing, chips and dictation all write into the draft. Only `submit` sends it. */
export function useComposer(ids: SessionIds) {
  const drafts = useDraftStore((all) => all[sessionKey(ids)])
  const draft = drafts?.[0] ?? EMPTY_DRAFT
  const sending = useSending(ids)
  const dictation = useDictation()
  // A selection holds only for its own text, since another draft can take the field at any time.
  const field = useRef<{ text: string; selection: Span | null }>({ text: '', selection: null })
  // Set only to move the cursor: a selection that is always controlled fights the keyboard.
  const [moved, setMoved] = useState<{ text: string; selection: Span }>()
  const returned = useRef({ draft: EMPTY_DRAFT, at: 0 })

  /** Each use of the result replaces the one before, as a growing transcript needs. */
  function writerAtCursor() {
    const { text } = readDraft(ids)
    const at = field.current.text === text ? field.current.selection : null
    let written = text
    return (words: string) => {
      if (readDraft(ids).text !== written) return dictation.abandon()
      const inserted = insertText(text, at, words)
      written = inserted.text
      const next = { text: written, selection: { start: inserted.cursor, end: inserted.cursor } }
      editDraft(ids, { text: written })
      field.current = next
      setMoved(next)
    }
  }

  function submit() {
    dictation.abandon()
    // The second half of a double tap must send neither the same draft nor the next one.
    const unread =
      draft === returned.current.draft && Math.abs(Date.now() - returned.current.at) < GLANCE_MS
    if (unread || draft !== readDraft(ids)) return
    const id = draft.id ?? createId()
    editDraft(ids, { id })
    sending.send({ ...draft, id, sessionId: ids.sessionId })
    finishDraft(ids)
    field.current = { text: '', selection: null }
    returned.current = { draft: readDraft(ids), at: Date.now() }
  }

  return {
    draft,
    setAside: (drafts?.length ?? 1) - 1,
    sending,
    dictation,
    movedCursor: moved?.text === draft.text ? moved.selection : undefined,
    select(selection: Span) {
      field.current = { text: readDraft(ids).text, selection }
      setMoved(undefined)
    },
    type(text: string) {
      dictation.abandon()
      field.current.text = text
      setMoved(undefined)
      editDraft(ids, { text })
    },
    insert(words: string) {
      dictation.abandon()
      writerAtCursor()(words)
    },
    toggleDictation: () =>
      dictation.listening ? dictation.stop() : dictation.start(writerAtCursor()),
    submit,
  }
}
