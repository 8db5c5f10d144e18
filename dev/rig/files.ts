import { mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

/** Contents by relative path. Null removes the file. */
export type Files = Record<string, string | Uint8Array | null>

export async function writeFiles(folder: string, files: Files): Promise<void> {
  await mkdir(folder, { recursive: true })
  for (const [name, content] of Object.entries(files)) {
    const path = join(folder, name)
    await mkdir(dirname(path), { recursive: true })
    await (content === null ? rm(path, { recursive: true }) : writeFile(path, content))
  }
}
