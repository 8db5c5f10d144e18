import { readdirSync, readFileSync, statSync } from 'node:fs'
import type * as z from 'zod/mini'

function orElse<T>(fallback: T, attempt: () => T): T {
  try {
    return attempt()
  } catch {
    return fallback
  }
}

export const readSmallFile = (path: string) => orElse(null, () => readFileSync(path, 'utf8'))
export const listFolder = (folder: string) => orElse([], () => readdirSync(folder))
export const statOf = (path: string) => orElse(null, () => statSync(path))

/** Claude Code's files are internal formats, so one that doesn't fit is skipped, not an error. */
export function parseJson<T>(schema: z.ZodMiniType<T>, text: string | null): T | null {
  return text === null ? null : orElse(null, () => schema.safeParse(JSON.parse(text)).data ?? null)
}
