import { Refusal } from '@farnod/shared/schema'
import { DiffShelf } from '../services/diff/diff-shelf'
import { takeDiff } from '../services/diff/take-diff'
import type { Sessions } from '../services/sessions/sessions'
import { perCaller } from './per-caller'
import type { RouteFamily } from './route'

type Needs = { sessions: Pick<Sessions, 'require'>; now: () => number }

export function diffRoutes({ sessions, now }: Needs): RouteFamily<'diff'> {
  const shelfOf = perCaller(({ closed }) => new DiffShelf(closed))

  return {
    'diff.get': async ({ sessionId, scope = 'session' }, caller) => {
      const { worktree, facts } = sessions.require(sessionId)
      if (!worktree) {
        throw new Refusal(
          'not_offered',
          "This session's folder is not in a git repository, so there is nothing to compare it with.",
        )
      }
      const { startedAt } = facts
      const snapshot = await takeDiff({ sessionId, worktree, scope, startedAt, at: now() })
      shelfOf(caller).put(snapshot)
      return snapshot.diff
    },
    'diff.hunks': ({ diffId, path, page }, caller) => shelfOf(caller).readPage(diffId, path, page),
  }
}
