import { execFile } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, afterEach, beforeAll, beforeEach, onTestFinished } from 'vitest'
import { bundleHelper } from '../../apps/helper/bundle.mjs'
import { startComputer, type Computer } from '../../dev/rig'
import { connectPhone, opener } from '../support/phone'

// The released helper, built into a folder far from any node_modules. Each test of a file that
// imports this has a state folder of its own.
export const outside = mkdtempSync(join(tmpdir(), 'farnod-built-'))
export const program = join(outside, 'farnod.mjs')

export let computer: Computer
export let env: Record<string, string>
let homes = 0

beforeAll(async () => {
  computer = await startComputer({ helper: false })
  await bundleHelper(join(import.meta.dirname, '../../apps/helper/src/main.ts'), program)
})
afterAll(async () => {
  await computer.stop()
  rmSync(outside, { recursive: true })
})
beforeEach(() => {
  const FARNOD_HOME = join(computer.folders.home, `state-${++homes}`)
  env = { ...computer.env, FARNOD_HOME, FARNOD_HOST: '127.0.0.1', FARNOD_PORT: '0' }
})
afterEach(() => farnod('stop'))

export function run(file: string, args: string[], more = {}) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(file, args, { env: { ...env, ...more }, cwd: outside }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  )
}
export const farnod = (line: string, more = {}) =>
  run(process.execPath, [program, ...line.split(' ')], more)
export const json = async (line: string) => JSON.parse((await farnod(`${line} --json`)).stdout)
export const stateFile = (name: string) => join(env.FARNOD_HOME!, name)

export async function pairWith({ host, port, code, fingerprint }, phoneName = 'Test phone') {
  const request = { addresses: [{ host, port }], code, fingerprint, phoneName }
  const phone = await connectPhone(
    { host, port },
    await opener.pair(request, AbortSignal.timeout(30_000)),
  )
  onTestFinished(phone.close)
  await phone.call('hello', {})
  return phone
}
