import { appendFileSync } from 'node:fs'
import writeFileAtomic from 'write-file-atomic'

/** A failed write leaves the old file whole. Without `fsync`, a power cut may undo a write. */
export function writeWholeFile(path: string, text: string, { fsync = true } = {}): void {
  // The library's own write takes a short count for success, which a filling disk gives.
  const tmpfileCreated = (draft: string) => appendFileSync(draft, text)
  writeFileAtomic.sync(path, '', { mode: 0o600, fsync, tmpfileCreated })
}
