import { readFileSync } from 'node:fs'
import type * as z from 'zod/mini'
import { errorCode, fileProblem, Problem } from '../problem'
import { writeWholeFile } from './whole-file'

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

export function writeJsonFile(path: string, value: unknown, { fsync = true } = {}): void {
  try {
    writeWholeFile(path, `${JSON.stringify(value)}\n`, { fsync })
  } catch (error) {
    throw fileProblem('write', path, error)
  }
}
