// Babel is most of a build, and its output is the same for both platforms. With this loader the two
// bundlers, which run side by side, each transform only the files that they come to first.
import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'

const { default: babelLoader } = createRequire(import.meta.url)('@callstack/repack/babel-loader')

const POLL_MS = 50
/** The other bundler may have failed on the file, or ended. */
const MAX_POLLS = 200

const transform = promisify((context, source, done) => {
  babelLoader.call(Object.create(context, { async: { value: () => done } }), source)
})

export default async function sharingLoader(source) {
  const hash = createHash('sha256').update(`${this.resourcePath}\0${source}`).digest('hex')
  const claim = join(process.env.FARNOD_TRANSFORMS, hash)
  const result = join(claim, 'result.js')

  const isFirst = mkdirSync(claim, { recursive: true }) !== undefined
  for (let polls = 0; !isFirst && polls < MAX_POLLS; polls++) {
    if (existsSync(result)) return readFileSync(result, 'utf8')
    await sleep(POLL_MS)
  }

  const code = await transform(this, source)
  const draft = join(claim, String(process.pid))
  writeFileSync(draft, code)
  renameSync(draft, result)
  return code
}
