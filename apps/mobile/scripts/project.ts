import { execFile } from 'node:child_process'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

export const APP_ROOT = dirname(import.meta.dirname)
export const REACT_NATIVE = createRequire(import.meta.url).resolve('react-native/package.json')

export const PLATFORMS = ['ios', 'android'] as const
export type Platform = (typeof PLATFORMS)[number]

export const bundlePath = (platform: Platform) => join(APP_ROOT, 'dist', platform, 'index.bundle')

/** Resolves with what the program printed. A failure carries all of its output. */
export function run(program: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { cwd: APP_ROOT, maxBuffer: Infinity }, (error, stdout) =>
      error ? reject(new Error(`${error.message}\n${stdout}`)) : resolve(stdout),
    )
  })
}

/** Babel makes much short-lived garbage, which Node's default leaves too little room for. */
const ROOMY_HEAP = '--max-semi-space-size=64'

export function reactNative(command: string, options: Record<string, string> = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])
  return run(process.execPath, [
    ROOMY_HEAP,
    join(dirname(REACT_NATIVE), 'cli.js'),
    command,
    ...flags,
  ])
}
