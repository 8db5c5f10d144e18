// Makes both release bundles, and has Hermes compile them. Xcode and Gradle make their own.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join, relative } from 'node:path'
import type { StatsCompilation } from '@rspack/core'
import {
  APP_ROOT,
  PLATFORMS,
  REACT_NATIVE,
  bundlePath,
  reactNative,
  run,
  type Platform,
} from './project'

const HOST = `${process.platform}-${process.arch}`
const HERMESC_FOLDERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
}

function announce(file: string) {
  console.log(`${relative(APP_ROOT, file)}: ${(statSync(file).size / 1e6).toFixed(1)} MB`)
}

async function bundle(platform: Platform) {
  const folder = dirname(bundlePath(platform))
  const report = join(folder, 'report.json')
  rmSync(folder, { recursive: true, force: true })
  await reactNative('bundle', {
    platform,
    config: join(import.meta.dirname, 'rspack.config.mjs'),
    dev: 'false',
    minify: 'false',
    'bundle-output': bundlePath(platform),
    json: report,
    stats: 'errors-warnings',
  })

  // A missing import can be a mere warning.
  const { warnings = [] }: StatsCompilation = JSON.parse(readFileSync(report, 'utf8'))
  const faults = warnings.map(({ moduleName, message }) => `${moduleName}\n${message}`)
  if (faults.length > 0) throw new Error(`The ${platform} bundle has faults:\n${faults.join('\n')}`)
  rmSync(report)
  announce(bundlePath(platform))
}

async function compile(platform: Platform) {
  const folder = HERMESC_FOLDERS[HOST]
  if (!folder) return console.log(`Skipped the ${platform} bytecode: ${HOST} has no hermesc.`)

  const hermesc = createRequire(REACT_NATIVE).resolve(`hermes-compiler/hermesc/${folder}/hermesc`)
  const bytecode = `${bundlePath(platform)}.hbc`
  // Nothing runs this bytecode, and optimising it is most of the compiler's work.
  await run(hermesc, ['-emit-binary', '-O0', '-w', '-out', bytecode, bundlePath(platform)])
  announce(bytecode)
}

// Where sharing-loader.mjs passes files from one bundler to the other.
const transforms = mkdtempSync(join(tmpdir(), 'farnod-transforms-'))
process.env.FARNOD_TRANSFORMS = transforms

await Promise.all(
  PLATFORMS.map(async (platform) => {
    try {
      await bundle(platform)
      await compile(platform)
    } catch (error) {
      console.error(error instanceof Error ? error.message : error)
      process.exitCode = 1
    }
  }),
)
rmSync(transforms, { recursive: true })
