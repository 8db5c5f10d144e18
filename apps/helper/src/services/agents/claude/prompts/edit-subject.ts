import { resolve } from 'node:path'
import * as z from 'zod/mini'
import { isTooLargeToDiff, MAX_CARD_LENGTH } from '../../../approvals/fit-prompt'
import { diffTexts } from '../../../diff/diff-texts'
import { readSmallFile, statOf } from '../files'
import { shortPath } from '../../short-path'
import type { PermissionRequest } from './request'
import type { Subject } from './subject'

const MAX_FILE_BYTES = 1024 * 1024

const editSchema = z.object({
  file_path: z.string(),
  old_string: z.string(),
  new_string: z.string(),
  replace_all: z.optional(z.boolean()),
})
const writeSchema = z.object({ file_path: z.string(), content: z.string() })
const notebookSchema = z.object({ notebook_path: z.string() })

type Change = { before: string | null; after: string; note?: string } | 'too large'

function readText(path: string): string | null {
  const stat = statOf(path)
  const text = stat?.isFile() && stat.size <= MAX_FILE_BYTES ? readSmallFile(path) : null
  return text === null || text.includes('\0') || isTooLargeToDiff(text) ? null : text
}

function changeByEdit(path: string, edit: z.infer<typeof editSchema>): Change {
  const { old_string: from, new_string: to } = edit
  if (from === '') return changeByWrite(path, to)
  // Claude Code matches a file with Windows line ends as if it had plain ones.
  const text = readText(path)
  const before = text?.includes(from) ? text : text?.replaceAll('\r\n', '\n')
  if (!before?.includes(from)) {
    const note = 'This text could not be placed in the file, so lines are counted from its start.'
    return { before: `${from}\n`, after: `${to}\n`, note }
  }
  if (!edit.replace_all) return { before, after: before.replace(from, () => to) }
  const kept = before.split(from)
  const added = (kept.length - 1) * to.length
  return added > MAX_CARD_LENGTH ? 'too large' : { before, after: kept.join(to) }
}

function changeByWrite(path: string, after: string): Change {
  const before = readText(path)
  if (before !== null || !statOf(path)) return { before, after }
  const note = 'This replaces all that the file holds now, which could not be shown.'
  return { before: '', after, note }
}

function show(change: Change, path: string): Pick<Subject, 'files' | 'tooLarge'> {
  if (change === 'too large' || [change.before ?? '', change.after].some(isTooLargeToDiff)) {
    return { files: [], tooLarge: true }
  }
  const { before, after, ...remarks } = change
  return { files: [{ ...diffTexts(path, before, after), ...remarks }] }
}

function subject(path: string, cwd: string, change: Change | null, shown: string[]): Subject {
  const exists = statOf(path) !== null
  return {
    kind: 'edit',
    title: exists ? 'Edit this file?' : 'Create this file?',
    command: shortPath(path, cwd),
    actions: [{ kind: 'edit', path, change: exists ? 'modify' : 'create' }],
    ...(change && show(change, shortPath(path, cwd))),
    shown,
    prevented: exists ? 'The file stays as it is.' : 'The file is not created.',
  }
}

export function editSubject({ tool_name, tool_input, cwd }: PermissionRequest): Subject | null {
  if (tool_name === 'Edit') {
    const edit = editSchema.safeParse(tool_input).data
    if (!edit) return null
    const path = resolve(cwd, edit.file_path)
    return subject(path, cwd, changeByEdit(path, edit), ['file_path', 'old_string', 'new_string'])
  }
  if (tool_name === 'Write') {
    const write = writeSchema.safeParse(tool_input).data
    if (!write) return null
    const path = resolve(cwd, write.file_path)
    return subject(path, cwd, changeByWrite(path, write.content), ['file_path', 'content'])
  }
  const notebook = notebookSchema.safeParse(tool_input).data
  return notebook
    ? subject(resolve(cwd, notebook.notebook_path), cwd, null, ['notebook_path'])
    : null
}
