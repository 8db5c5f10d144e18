import { compare, validate } from 'compare-versions'

/** The oldest release seen to record who answered a prompt. */
export const MIN_CLAUDE_VERSION = '2.1.361'

export function versionProblem(version: string): string | null {
  if (validate(version) && compare(version, MIN_CLAUDE_VERSION, '>=')) return null
  return `Claude Code ${version} is too old: Farnod needs ${MIN_CLAUDE_VERSION} or later. Update it on the computer and start it again.`
}
