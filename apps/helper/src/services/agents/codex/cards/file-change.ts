import type { DiffFile } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { isTooLargeToDiff } from '../../../approvals/fit-prompt'
import { diffFromPatch, diffTexts } from '../../../diff/diff-texts'
import type { Action, Grant } from '../../../risk/subject'
import { shortPath } from '../../short-path'
import type { FileChange } from '../wire/item'
import { choice, detail, ENDS_TURN, REDIRECT, type Card, type Context } from './card'

export const fileChangeRequestSchema = z.object({
  itemId: z.string(),
  reason: z.nullish(z.string()),
  grantRoot: z.nullish(z.string()),
})

type Naming = (path: string) => string

const CHANGES = { add: 'create', update: 'modify', delete: 'delete' } as const

function toAction({ path, kind }: FileChange): Action {
  return kind.move_path
    ? { kind: 'move', from: path, to: kind.move_path }
    : { kind: 'edit', path, change: CHANGES[kind.type] }
}

function toLine({ path, kind }: FileChange, name: Naming): string {
  return kind.move_path ? `${name(path)} → ${name(kind.move_path)}` : name(path)
}

function toDiff({ path, kind, diff }: FileChange, name: Naming): DiffFile {
  if (kind.type === 'add') return diffTexts(name(path), null, diff)
  if (kind.type === 'delete') return diffTexts(name(path), diff, null)
  if (!kind.move_path) return diffFromPatch(name(path), diff)

  const trailer = `\n\nMoved to: ${kind.move_path}`
  const hunks = diff.endsWith(trailer) ? diff.slice(0, -trailer.length) : diff
  return { ...diffFromPatch(name(kind.move_path), hunks), change: 'renamed', oldPath: name(path) }
}

/** The request names only an item, which holds the changes. */
export function fileChangeCard(
  { itemId, reason, grantRoot }: z.infer<typeof fileChangeRequestSchema>,
  { cwd, running }: Context,
): Card | null {
  const item = running.findLast(({ id }) => id === itemId)
  if (item?.type !== 'fileChange') return null
  const name: Naming = (path) => shortPath(path, cwd)
  const actions = item.changes.map(toAction)
  if (grantRoot) actions.push({ kind: 'access', path: grantRoot, mode: 'write' })
  const forSession = {
    label: "Yes, and don't ask again for these files",
    scope: 'Codex may change these paths in any way until the session ends.',
    grants: actions.map((action): Grant => ({ kind: 'repeat', action })),
  }
  const offers = [
    { id: 'accept', effect: 'allow', label: 'Yes, proceed' },
    { id: 'acceptForSession', effect: 'allow', ...forSession },
    { id: 'cancel', effect: 'deny', label: REDIRECT },
  ] as const
  const tooLarge = isTooLargeToDiff(item.changes.map(({ diff }) => diff).join(''))
  return {
    kind: 'edit',
    title: item.changes.length === 1 ? 'Make this edit?' : 'Make these edits?',
    command: item.changes.map((change) => toLine(change, name)).join('\n'),
    cwd,
    actions,
    agentReason: reason,
    details: detail('Also allowed to', grantRoot && `Write to ${grantRoot} for this session`),
    tooLarge,
    files: tooLarge ? [] : item.changes.map((change) => toDiff(change, name)),
    choices: offers.map((offer) => choice(offer, { decision: offer.id })),
    denyEffect: `No file changes. ${ENDS_TURN}`,
    witness: itemId,
  }
}
