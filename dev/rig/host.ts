import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, realpath, symlink } from 'node:fs/promises'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { readSettings } from '../../apps/helper/src/settings'
import { buildEnvironment, foldersIn, type Environment } from './environment'
import { writeFiles } from './files'
import { signalProcess } from './processes'
import { CHECKOUT } from './programs'
import { noteChild, sweep } from './sweep'

export type RunOptions = { cwd?: string; env?: Environment; input?: string }
type RunResult = { code: number | null; stdout: string; stderr: string }

const GIT_CONFIG = `[user]
  name = Demo
  email = demo@example.invalid
[init]
  defaultBranch = main
[maintenance]
  auto = false
`

export function quote(word: string): string {
  return /^[\w./:=@%+,-]+$/.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`
}

/** A shell that sweeps once its input closes without a line, as it does when we are killed. */
function startWatchdog(folders: string[]): () => void {
  const sweeper = [process.execPath, '--import', 'tsx', 'dev/rig/sweep-entry.ts', ...folders]
  const watchdog = spawn('/bin/sh', ['-c', 'read dismissed || exec "$@"', 'watchdog', ...sweeper], {
    cwd: CHECKOUT,
    env: { PATH: process.env.PATH },
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  })
  watchdog.unref()
  return () => watchdog.stdin.end('\n')
}

/** Signals a child and its process group, and waits for the child to end. */
export async function endChild(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (!child.pid || hasEnded(child)) return
  const ended = once(child, 'exit')
  signalProcess(-child.pid, signal)
  await ended
}

export function hasEnded(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null
}

/** The root is swept in the end, so a folder that is already there is refused. */
async function makeRoot(wanted: string | undefined): Promise<string> {
  if (wanted) return mkdir(wanted, { mode: 0o700 }).then(() => wanted)
  await mkdir(join(CHECKOUT, '.rig'), { recursive: true })
  return mkdtemp(join(CHECKOUT, '.rig/'))
}

/** The bare computer: its folders, its environment, and the one way to start a process on it. */
export async function createHost(
  programs: Record<string, string>,
  modelUrl: string,
  extraEnv: Environment,
  root?: string,
) {
  const folders = foldersIn(
    await realpath(await makeRoot(root)),
    await realpath(await mkdtemp('/tmp/rig-')),
  )
  const env = { ...buildEnvironment(folders, modelUrl), ...extraEnv }
  const outside = [folders.temp, readSettings({ FARNOD_HOME: folders.farnodHome }).socketFolder]
  const dismissWatchdog = startWatchdog([folders.root, ...outside])
  let swept: Promise<void> | undefined

  await Promise.all([folders.bin, join(folders.root, 'pids')].map((folder) => mkdir(folder)))
  for (const [name, path] of Object.entries(programs)) await symlink(path, join(folders.bin, name))
  // npm climbs to the nearest package.json, which must not be the checkout's.
  await writeFiles(folders.root, { 'package.json': '{}\n' })
  await writeFiles(folders.home, {
    '.gitconfig': GIT_CONFIG,
    // The system's profile resets PATH in the login shells that agents run commands in.
    '.bash_profile': `export PATH=${quote(env.PATH ?? '')}\n`,
  })

  function start(program: string, args: string[], options: RunOptions & { stdio?: StdioOptions }) {
    if (swept) throw new Error(`Can't run ${program}: the computer was stopped.`)
    const own = join(folders.bin, program)
    const child = spawn(existsSync(own) ? own : program, args, {
      cwd: options.cwd ?? folders.home,
      env: { ...env, ...options.env },
      stdio: options.stdio,
      detached: true,
    })
    if (child.pid) child.once('exit', noteChild(folders.root, child.pid))
    return child
  }

  /** Runs a program to its end, whatever its exit code. */
  async function run(program: string, args: string[] = [], options: RunOptions = {}) {
    const child = start(program, args, options)
    // A program may exit without reading its input.
    child.stdin?.on('error', () => {}).end(options.input)
    const [stdout, stderr] = await Promise.all([
      child.stdout ? text(child.stdout) : '',
      child.stderr ? text(child.stderr) : '',
      once(child, 'close'),
    ])
    return { code: child.exitCode, stdout, stderr } satisfies RunResult
  }

  /** Runs a program that must succeed, and gives its output. */
  async function output(program: string, args: string[], options?: RunOptions) {
    const { code, stdout, stderr } = await run(program, args, options)
    if (code !== 0) throw new Error(`${program} ${args.join(' ')} failed: ${stderr || stdout}`)
    return stdout
  }

  const stop = () => (swept ??= sweep(folders.root, ...outside).then(dismissWatchdog))

  return { folders, env, start, run, output, stop }
}
export type Host = Awaited<ReturnType<typeof createHost>>
