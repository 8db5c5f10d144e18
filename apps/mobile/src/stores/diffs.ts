import {
  Refusal,
  type Diff,
  type DiffScope,
  type HunkPage,
  type PagedFile,
} from '@farnod/shared/schema'
import { create } from 'zustand'
import type { LinkHub } from '../services/link/link-hub'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

export type Progress =
  | { status: 'loading' }
  /** With `not_offered` there is nothing to read, so trying again won't help. */
  | { status: 'failed' | 'not_offered'; message: string }

export type Review = {
  sessionId: string
  scope: DiffScope
  /** The last diff that was read, which stays while the next is on its way. */
  diff: Diff | null
  progress: Progress | null
  progressByPath: ReadonlyMap<string, Progress | null>
  /** The file that was opened last comes last. */
  openPaths: string[]
}

/** One review a machine, as the helper keeps one diff a connection. Code is never stored. */
export const useDiffStore = create<Record<string, Review>>(() => ({}))

export function startDiffs({ hub }: Runtime) {
  useDiffStore.setState({}, true)
  hub.on('machine.forgotten', (machineId) =>
    useDiffStore.setState((state) => without(state, machineId), true),
  )
}

/** `next` gives false for a reply that a newer request has overtaken. */
function change(machineId: string, next: (review: Review) => Partial<Review> | false) {
  const review = useDiffStore.getState()[machineId]
  const changes = review && next(review)
  if (changes) useDiffStore.setState({ [machineId]: { ...review, ...changes } })
}

function toFailure(error: Error): Progress {
  const isFinal = error instanceof Refusal && error.code === 'not_offered'
  return { status: isFinal ? 'not_offered' : 'failed', message: error.message }
}

function withDiff(review: Review, diff: Diff, scope: DiffScope): Partial<Review> {
  const paths = diff.files.map(({ path }) => path)
  const stillOpen = review.openPaths.filter((path) => paths.includes(path))
  const openPaths = stillOpen.length > 0 ? stillOpen : paths.slice(0, 1)
  return { diff, scope, openPaths, progress: null, progressByPath: new Map() }
}

export function loadDiff(hub: LinkHub, machineId: string, sessionId: string, chosen?: DiffScope) {
  const known = useDiffStore.getState()[machineId]
  const progress: Progress = { status: 'loading' }
  const review: Review =
    known?.sessionId === sessionId
      ? { ...known, progress }
      : {
          sessionId,
          scope: 'session',
          diff: null,
          progress,
          progressByPath: new Map(),
          openPaths: [],
        }
  useDiffStore.setState({ [machineId]: review })

  const scope = chosen ?? review.scope
  const settle = (next: (current: Review) => Partial<Review>) =>
    change(machineId, (current) => current.progress === progress && next(current))
  hub.call(machineId, 'diff.get', { sessionId, scope }).then(
    (diff) => settle((current) => withDiff(current, diff, scope)),
    (error: Error) => settle(() => ({ progress: toFailure(error) })),
  )
}

function withPage(diff: Diff, path: string, { hunks, next }: HunkPage): Diff {
  const extend = (file: PagedFile) => ({ ...file, hunks: [...file.hunks, ...hunks], next })
  return { ...diff, files: diff.files.map((file) => (file.path === path ? extend(file) : file)) }
}

export function loadNextPage(hub: LinkHub, machineId: string, path: string) {
  const { diff, progressByPath } = useDiffStore.getState()[machineId] ?? {}
  const page = diff?.files.find((file) => file.path === path)?.next ?? null
  if (!diff || page === null || progressByPath?.get(path)?.status === 'loading') return

  const report = (progress: Progress | null, hunks?: HunkPage) =>
    change(
      machineId,
      (current) =>
        current.diff?.id === diff.id && {
          diff: hunks ? withPage(current.diff, path, hunks) : current.diff,
          progressByPath: new Map(current.progressByPath).set(path, progress),
        },
    )
  report({ status: 'loading' })
  hub.call(machineId, 'diff.hunks', { diffId: diff.id, path, page }).then(
    (hunks) => report(null, hunks),
    (error: Error) => {
      report(toFailure(error))
      const isShown = useDiffStore.getState()[machineId]?.diff?.id === diff.id
      if (isShown && error instanceof Refusal && error.code === 'closed') {
        loadDiff(hub, machineId, diff.sessionId)
      }
    },
  )
}

export function toggleFile(machineId: string, path: string) {
  change(machineId, ({ openPaths }) => ({
    openPaths: openPaths.includes(path)
      ? openPaths.filter((open) => open !== path)
      : [...openPaths, path],
  }))
}
