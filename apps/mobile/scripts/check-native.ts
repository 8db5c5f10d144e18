// Everything about the phone builds that can be checked without an SDK. Needs `npm run build` first.
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import type { Config } from '@react-native-community/cli-types'
import app from '../package.json' with { type: 'json' }
import { auditBundle } from './audit-bundle'
import { PLATFORMS, bundlePath, reactNative, type Platform } from './project'

const REPORTING_SDKS =
  /ml-?kit|firebase|play-services|crashlytics|analytics|appcenter|bugsnag|datadog|sentry/i
const CODEGEN_FOLDERS = { ios: 'build/generated/ios', android: 'android' }

function report(claim: string, faults: string[]) {
  console.log([`${faults.length > 0 ? 'FAILED' : 'ok'}: ${claim}`, ...faults].join('\n  '))
  if (faults.length > 0) process.exitCode = 1
}

function hasNativeCode(dependency: string): boolean {
  const folders = createRequire(import.meta.url).resolve.paths(dependency) ?? []
  return folders.some((folder) => existsSync(join(folder, dependency, 'android')))
}

function specOf(library: string): string | undefined {
  return JSON.parse(readFileSync(join(library, 'package.json'), 'utf8')).codegenConfig?.name
}

const config: Config = JSON.parse(await reactNative('config'))
const libraries = Object.values(config.dependencies)

function unlinked(platform: Platform): string[] {
  if (!config.project[platform]) return ['The project was not found.']
  return Object.keys(app.dependencies)
    .filter(hasNativeCode)
    .filter((name) => !config.dependencies[name]?.platforms[platform])
}

async function ungenerated(platform: Platform): Promise<string[]> {
  const outputPath = mkdtempSync(join(tmpdir(), 'farnod-codegen-'))
  try {
    await reactNative('codegen', { platform, outputPath })
    const folder = join(outputPath, CODEGEN_FOLDERS[platform])
    const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    return libraries
      .flatMap(({ root }) => specOf(root) ?? [])
      .filter((spec) => !files.some((file) => basename(file) === `${spec}.h`))
  } finally {
    rmSync(outputPath, { recursive: true })
  }
}

function reporters(): string[] {
  const buildFiles = libraries.flatMap(({ platforms: { ios, android } }) => [
    ...(ios ? [ios.podspecPath] : []),
    ...(android ? ['', '.kts'].map((end) => join(android.sourceDir, `build.gradle${end}`)) : []),
  ])
  return buildFiles
    .filter(existsSync)
    .filter((file) => REPORTING_SDKS.test(readFileSync(file, 'utf8')))
}

function bundleFaults(platform: Platform): string[] {
  if (!existsSync(bundlePath(platform))) return ['There is no bundle. Run `npm run build` first.']
  return auditBundle(readFileSync(bundlePath(platform), 'utf8'))
}

report(`none of the ${libraries.length} native libraries names a reporting SDK`, reporters())
await Promise.all(
  PLATFORMS.map(async (platform) => {
    const generating = ungenerated(platform)
    report(`${platform} links every native library`, unlinked(platform))
    report(
      `the ${platform} bundle is product code, private and fit for Hermes`,
      bundleFaults(platform),
    )
    report(`${platform} codegen writes every library's interface`, await generating)
  }),
)
