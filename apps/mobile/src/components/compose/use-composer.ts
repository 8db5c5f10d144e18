import type { Span } from '@farnod/shared/schema'
import { useRef, useState } from 'react'
import { createId } from '../../services/ids'
import { sessionKey, type SessionIds } from '../../services/session-key'
import { editDraft, EMPTY_DRAFT, finishDraft, readDraft, useDraftStore } from '../../stores/drafts'
import { insertText } from './insert-text'
import { useDictation } from './use-dictation'
import { useSending } from './use-sending'

/** Typing, chips and dictation all write into the draft. Only `submit` sends it. */
export function useComposer(ids: SessionIds) {
  const drafts = useDraftStore((all) => all[sessionKey(ids)])
  const sending = useSending(ids)
  const dictation = useDictation()
  const selection = useRef<Span | null>(null)
  // Set only to move the cursor: a selection that is always controlled fights the keyboard.
  const [movedCursor, setMovedCursor] = useState<Span>()

  /** Each use of the result replaces the one before, as a growing transcript needs. */
  function writerAtCursor() {
    const { text } = readDraft(ids)
    const at = selection.current
    return (words: string) => {
      const inserted = insertText(text, at, words)
      editDraft(ids, { text: inserted.text })
      selection.current = { start: inserted.cursor, end: inserted.cursor }
      setMovedCursor(selection.current)
    }
  }

  return {
    draft: drafts?.[0] ?? EMPTY_DRAFT,
    setAside: (drafts?.length ?? 1) - 1,
    sending,
    dictation,
    movedCursor,
    select(span: Span) {
      selection.current = span
      setMovedCursor(undefined)
    },
    type(text: string) {
      dictation.abandon()
      setMovedCursor(undefined)
      editDraft(ids, { text })
    },
    insert(words: string) {
      dictation.abandon()
      writerAtCursor()(words)
    },
    toggleDictation: () =>
      dictation.listening ? dictation.stop() : dictation.start(writerAtCursor()),
    submit() {
      dictation.abandon()
      // A second press before the next render must not send the same draft, or the next one.
      const draft = readDraft(ids)
      if (draft !== drafts?.[0]) return
      sending.send({ ...draft, id: createId(), sessionId: ids.sessionId })
      finishDraft(ids)
      selection.current = null
      setMovedCursor(undefined)
    },
  }
}
