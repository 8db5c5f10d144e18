import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { Refusal } from '@farnod/shared/schema'
import { logFault } from '../log'
import { DiffShelf } from '../services/diff/diff-shelf'
import { takeDiff } from '../services/diff/take-diff'
import type { Services } from '../services/services'
import { perCaller } from './per-caller'
import type { RouteFamily } from './route'

export function diffRoutes({ sessions, settings, now }: Services): RouteFamily<'diff'> {
  const shelfOf = perCaller(({ closed }) => new DiffShelf(closed))
  const scratchFolder = join(settings.stateFolder, 'diff-scratch')
  // A helper that was killed in the middle of a diff has left its copy of the index there.
  const swept = rm(scratchFolder, { recursive: true, force: true }).catch((error) =>
    logFault('clearing the scratch folder', error),
  )

  return {
    'diff.get': async ({ sessionId, scope = 'session' }, caller) => {
      const { worktree, facts } = sessions.require(sessionId)
      if (!worktree) {
        throw new Refusal(
          'not_offered',
          "This session's folder is not in a git repository, so there is nothing to compare it with.",
        )
      }
      await swept
      const query = { worktree, scope, startedAt: facts.startedAt, scratchFolder }
      const snapshot = await takeDiff({ ...query, sessionId, at: now() })
      shelfOf(caller).put(snapshot)
      return snapshot.diff
    },
    'diff.hunks': ({ diffId, path, page }, caller) => shelfOf(caller).readPage(diffId, path, page),
  }
}
