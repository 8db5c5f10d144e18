import { compare } from 'compare-versions'

export const MIN_CODEX_VERSION = '0.160.1'

/** The server calls itself `<first client>/<its own version> (<system>)`. */
export function versionIn(userAgent: string): string | null {
  return /^[^/]*\/(\d+\.\d+\.\d+)/.exec(userAgent)?.[1] ?? null
}

export function isTooOld(version: string | null): boolean {
  return version !== null && compare(version, MIN_CODEX_VERSION, '<')
}
