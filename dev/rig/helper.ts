import type { ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { readFile, symlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { invitationSchema, type Address, type Invitation } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { bundleHelper } from '../../apps/helper/bundle.mjs'
import type { Environment } from './environment'
import { hasEnded, type Host, type RunOptions } from './host'
import { CHECKOUT } from './programs'
import { waitUntil } from './wait'

const statusSchema = z.looseObject({ running: z.boolean(), port: z.nullish(z.number()) })

let bundle: Promise<Buffer> | undefined

/** Each computer has a copy of its own, by which its detached helpers are found and ended. */
async function installHelper({ folders }: Host) {
  const path = join(folders.bin, 'farnod.mjs')
  bundle ??= bundleHelper(join(CHECKOUT, 'dev/rig/helper-entry.ts'), path).then(() =>
    readFile(path),
  )
  await writeFile(path, await bundle, { mode: 0o755 })
  await symlink(path, join(folders.bin, 'farnod'))
}

export function createHelper(host: Host, address: Address) {
  let installed: Promise<void> | undefined
  let child: ChildProcess | undefined
  let port: number | null = null
  let printed = ''

  const install = () => (installed ??= installHelper(host))

  async function cli(args: string[], options?: RunOptions) {
    await install()
    return host.run('farnod', args, options)
  }

  async function json(command: string): Promise<unknown> {
    const { stdout, stderr } = await cli([command, '--json'])
    if (!stdout) throw new Error(`farnod ${command} failed: ${stderr}`)
    return JSON.parse(stdout)
  }

  const status = async () => statusSchema.parse(await json('status'))
  const findPort = async () => port ?? (await status()).port ?? null

  async function start(env?: Environment) {
    await install()
    if (child && !hasEnded(child)) return
    const started = host.start('farnod', ['start', '--foreground'], {
      env,
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    })
    child = started.once('exit', () => (port = null))
    for (const stream of [started.stdout, started.stderr]) {
      stream?.on('data', (chunk) => (printed += chunk))
    }
    let hasReported = false
    started.once('message', () => (hasReported = true))
    port = await waitUntil(() => {
      if (hasEnded(started)) throw new Error(`The helper ended at once:\n${printed}`)
      return hasReported && findPort()
    }, 'the helper to listen')
  }

  async function end(signal: NodeJS.Signals) {
    if (!child || hasEnded(child)) return
    child.kill(signal)
    await once(child, 'exit')
  }

  return {
    /** Where phones reach it, through the computer's network. A restart keeps it. */
    address,
    /** The port that it listens on itself, or null while it doesn't run. */
    findPort,
    pid: () => child?.pid,
    /** All that it has printed. */
    output: () => printed,
    /** Runs any `farnod` command to its end. */
    cli,
    status,
    /** Opens a pairing, as `farnod pair --json` does. */
    invite: async (): Promise<Invitation> => invitationSchema.parse(await json('pair')),
    start,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
    async restart() {
      await end('SIGTERM')
      await start()
    },
    /** Sets the running helper's clock this far ahead of the real one. */
    async skewClock(skewMs: number) {
      if (!child?.connected) throw new Error('The helper is not running.')
      child.send(skewMs)
      await once(child, 'message')
    },
  }
}
export type Helper = ReturnType<typeof createHelper>
