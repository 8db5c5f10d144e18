import * as z from 'zod/mini'
import { create } from 'zustand'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

const stateSchema = z.record(z.string(), z.record(z.string(), z.string()))

/** What was typed in the comment sheet and not yet staged: by machine, then by session and file. */
const useCommentStore = create<z.infer<typeof stateSchema>>(() => ({}))

export function startUnstagedComments({ hub, storage }: Runtime) {
  storage.bind(useCommentStore, {
    key: 'unstaged-comments',
    label: 'your unfinished comments',
    version: 1,
    schema: stateSchema,
    kind: 'user',
  })
  hub.on('machine.forgotten', (machineId) =>
    useCommentStore.setState((state) => without(state, machineId), true),
  )
}

export function useUnstagedComment(machineId: string, sessionId: string, path: string) {
  const key = `${sessionId} ${path}`
  const text = useCommentStore((state) => state[machineId]?.[key] ?? '')
  const setText = (next: string) =>
    useCommentStore.setState((state) => {
      const others = without(state[machineId] ?? {}, key)
      return { [machineId]: next ? { ...others, [key]: next } : others }
    })
  return [text, setText] as const
}
