import { resolve } from 'node:path'
import type { DiffFile } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { diffTexts } from '../../../diff/diff-texts'
import { readSmallFile, statOf } from '../files'
import { shortPath } from '../tools'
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

function readText(path: string): string | null {
  const stat = statOf(path)
  const text = stat?.isFile() && stat.size <= MAX_FILE_BYTES ? readSmallFile(path) : null
  return text?.includes('\0') ? null : text
}

function diffEdit(path: string, edit: z.infer<typeof editSchema>): DiffFile {
  const { old_string: from, new_string: to } = edit
  if (from === '') return diffWrite(path, to)
  // Claude Code matches a file with Windows line ends as if it had plain ones.
  const text = readText(path)
  const before = text?.includes(from) ? text : text?.replaceAll('\r\n', '\n')
  if (!before?.includes(from)) {
    const note = 'This text could not be placed in the file, so lines are counted from its start.'
    return { ...diffTexts(path, `${from}\n`, `${to}\n`), note }
  }
  const after = before[edit.replace_all ? 'replaceAll' : 'replace'](from, () => to)
  return diffTexts(path, before, after)
}

function diffWrite(path: string, content: string): DiffFile {
  const before = readText(path)
  if (before !== null || !statOf(path)) return diffTexts(path, before, content)
  const note = 'This replaces all that the file holds now, which could not be shown.'
  return { ...diffTexts(path, '', content), note }
}

function subject(path: string, cwd: string, files: DiffFile[], shown: string[]): Subject {
  const exists = statOf(path) !== null
  return {
    kind: 'edit',
    title: exists ? 'Edit this file?' : 'Create this file?',
    command: shortPath(path, cwd),
    actions: [{ kind: 'edit', path, change: exists ? 'modify' : 'create' }],
    files: files.map((file) => ({ ...file, path: shortPath(path, cwd) })),
    shown,
    prevented: exists ? 'The file stays as it is.' : 'The file is not created.',
  }
}

export function editSubject({ tool_name, tool_input, cwd }: PermissionRequest): Subject | null {
  if (tool_name === 'Edit') {
    const edit = editSchema.safeParse(tool_input).data
    if (!edit) return null
    const path = resolve(cwd, edit.file_path)
    return subject(path, cwd, [diffEdit(path, edit)], ['file_path', 'old_string', 'new_string'])
  }
  if (tool_name === 'Write') {
    const write = writeSchema.safeParse(tool_input).data
    if (!write) return null
    const path = resolve(cwd, write.file_path)
    return subject(path, cwd, [diffWrite(path, write.content)], ['file_path', 'content'])
  }
  const notebook = notebookSchema.safeParse(tool_input).data
  return notebook ? subject(resolve(cwd, notebook.notebook_path), cwd, [], ['notebook_path']) : null
}
