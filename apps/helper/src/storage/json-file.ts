import { appendFileSync, readFileSync } from 'node:fs'
import writeFileAtomic from 'write-file-atomic'
import type * as z from 'zod/mini'
import { errorCode, fileProblem, Problem } from '../problem'

/** Null when there is no such file. An unreadable one is reported, and left as it is. */
export function readJsonFile<T>(path: string, schema: z.ZodMiniType<T>): T | null {
  let text: string
  try {
    text = readFileSync(path, 'utf8')
  } catch (error) {
    if (errorCode(error) === 'ENOENT') return null
    throw fileProblem('read', path, error)
  }
  try {
    return schema.parse(JSON.parse(text.trim()))
  } catch {
    throw new Problem(
      `${path} is damaged, or comes from a newer Farnod. It has been left as it is. ` +
        'Update Farnod, restore the file from a backup, or move it away to start without it.',
    )
  }
}

/** A failed write leaves the old file whole. Without `fsync`, a power cut may undo a write. */
export function writeJsonFile(path: string, value: unknown, { fsync = true } = {}): void {
  // The library's own write takes a short count for success, which a filling disk gives.
  const tmpfileCreated = (draft: string) => appendFileSync(draft, `${JSON.stringify(value)}\n`)
  try {
    writeFileAtomic.sync(path, '', { mode: 0o600, fsync, tmpfileCreated })
  } catch (error) {
    throw fileProblem('write', path, error)
  }
}
