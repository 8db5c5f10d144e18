/** A failure that the user can mend. The CLI prints its message, which says how, and no stack. */
export class Problem extends Error {}

/** The system's name for an error, such as ENOENT. */
export function errorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null
}
