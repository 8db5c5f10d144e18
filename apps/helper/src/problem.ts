/** A failure that the user can mend. The CLI prints its message, which says how, and no stack. */
export class Problem extends Error {}

/** The system's name for an error, such as ENOENT. */
export function errorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null
}

const FILE_ADVICE: Record<string, string> = {
  ENOSPC: 'the disk is full. Free some space and try again',
  EDQUOT: 'your disk quota is used up. Free some space and try again',
  EACCES: "permission was denied. Check the folder's owner and mode",
  ENOTDIR: 'part of that path is a file. Name a folder instead',
  EROFS: 'the file system is read-only',
}

export function fileProblem(verb: string, path: string, error: unknown): Problem {
  const code = errorCode(error) ?? 'an unknown error'
  return new Problem(
    `Can't ${verb} ${path}: ${FILE_ADVICE[code] ?? `the system reported ${code}`}.`,
  )
}
