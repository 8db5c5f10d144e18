import { commentAnchorSchema, type CommentAnchor } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { create } from 'zustand'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'
import { sessionKey, withoutMachine, type SessionIds } from '../services/session-key'

const draftSchema = z.object({
  text: z.string(),
  comment: z.nullable(commentAnchorSchema),
  /** Set as it is sent. If the app dies just then, sending it again makes no second message. */
  id: z.optional(z.string()),
})
type Draft = z.infer<typeof draftSchema>

const stateSchema = z.record(z.string(), z.array(draftSchema))

export const EMPTY_DRAFT: Draft = { text: '', comment: null }

/** By session. The first draft is in the field; any others were set aside for it, and come back. */
export const useDraftStore = create<z.infer<typeof stateSchema>>(() => ({}))

const hasContent = ({ text, comment }: Draft) => text !== '' || comment !== null

function change(ids: SessionIds, next: (drafts: Draft[]) => Draft[]) {
  const key = sessionKey(ids)
  useDraftStore.setState((state) => {
    const drafts = next(state[key] ?? [])
    return drafts.some(hasContent) ? { ...state, [key]: drafts } : without(state, key)
  }, true)
}

export function readDraft(ids: SessionIds): Draft {
  return useDraftStore.getState()[sessionKey(ids)]?.[0] ?? EMPTY_DRAFT
}

/** An edited draft is another message, so it loses its id. */
export function editDraft(ids: SessionIds, edit: Partial<Draft>) {
  change(ids, ([{ text, comment } = EMPTY_DRAFT, ...aside]) => [
    { text, comment, ...edit },
    ...aside,
  ])
}

/** Puts a draft in the field, and sets aside whatever was there. */
export function stageDraft(ids: SessionIds, { text, comment }: Draft) {
  change(ids, (drafts) => [{ text, comment }, ...drafts.filter(hasContent)])
}

export function stageComment(
  machineId: string,
  sessionId: string,
  comment: CommentAnchor,
  text: string,
) {
  stageDraft({ machineId, sessionId }, { text, comment })
}

export function finishDraft(ids: SessionIds) {
  change(ids, (drafts) => drafts.slice(1))
}

export function showNextDraft(ids: SessionIds) {
  change(ids, (drafts) => [...drafts.slice(1), ...drafts.slice(0, 1)].filter(hasContent))
}

export function discardDrafts(key: string) {
  useDraftStore.setState((drafts) => without(drafts, key), true)
}

export function startDrafts({ hub, storage }: Runtime) {
  storage.bind(useDraftStore, {
    key: 'drafts',
    label: 'your drafts',
    version: 1,
    schema: stateSchema,
    kind: 'user',
    heir: 'outbox',
  })
  hub.on('machine.forgotten', (machineId) =>
    useDraftStore.setState((drafts) => withoutMachine(drafts, machineId), true),
  )
}
