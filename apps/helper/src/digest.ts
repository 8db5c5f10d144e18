import { createHash } from 'node:crypto'

/** A short name that stays the same across runs, and is safe in a path. */
export function digest(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32)
}
