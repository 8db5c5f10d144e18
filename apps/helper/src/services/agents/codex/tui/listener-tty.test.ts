import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { ttyFromLsof } from './listener-tty'

// lsof's field output, with the descriptor lines that macOS's version always adds.
const LSOF = `#!/bin/sh
case "$*" in
  '-nP -a -iTCP:4100 -sTCP:LISTEN -Fp') printf 'p321\\nf14\\n' ;;
  '-nP -a -p 321 -d 0 -Fn') printf 'p321\\nf0\\nn/dev/ttys004\\n' ;;
  *) exit 1 ;;
esac`

test("on macOS, lsof leads from a port to its listener's terminal", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'farnod-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  const lsof = join(folder, 'lsof')
  await writeFile(lsof, LSOF, { mode: 0o755 })

  expect(await ttyFromLsof(4100, lsof)).toBe('/dev/ttys004')
  expect(await ttyFromLsof(4101, lsof)).toBeNull()
  expect(await ttyFromLsof(4100, join(folder, 'missing'))).toBeNull()
})
