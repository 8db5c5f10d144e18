import { mkdir } from 'node:fs/promises'
import { dirname } from 'node:path'
import { build } from 'esbuild'
import writeFileAtomic from 'write-file-atomic'

// The CommonJS dependencies load Node's own modules with `require`.
const PREAMBLE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module'
const require = createBundleRequire(import.meta.url);`

/**
 * Bundles an entry point into one file that runs with Node alone.
 * @param {string} entry
 * @param {string} outfile
 */
export async function bundleHelper(entry, outfile) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    define: { __filename: 'import.meta.filename' },
    banner: { js: PREAMBLE },
    write: false,
  })
  await mkdir(dirname(outfile), { recursive: true })
  // Another command may be starting from this file right now.
  await writeFileAtomic(outfile, outputFiles[0].text, { mode: 0o755 })
}
