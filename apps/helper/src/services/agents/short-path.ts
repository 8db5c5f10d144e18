import { relative } from 'node:path'

/** A path as seen from a folder that holds it, and any other in full. */
export const shortPath = (path: string, cwd: string | undefined) =>
  cwd && path.startsWith(`${cwd}/`) ? relative(cwd, path) : path
