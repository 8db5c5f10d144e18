import { spawn } from 'node:child_process'
import { dirname } from 'node:path'
import { Refusal } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'

export const MAX_OUTPUT_BYTES = 64_000_000
const TIMEOUT_MS = 30_000

type RunOptions = { env?: NodeJS.ProcessEnv; input?: Buffer; mayFail?: true }
/** `cut` says that git was stopped for writing too much. */
export type GitOutput = { bytes: Buffer; cut: boolean }
export type Git = (args: string[], options?: RunOptions) => Promise<GitOutput>

const SAFE_SETTINGS = [
  // Older versions of git would take "false" for the name of a program.
  'core.fsmonitor=',
  'core.hooksPath=/dev/null',
]

const SAFE_ENVIRONMENT: NodeJS.ProcessEnv = {
  GIT_OPTIONAL_LOCKS: '0',
  GIT_LITERAL_PATHSPECS: '1',
  // A partial clone would fetch what it lacks, through a command that its config names.
  GIT_NO_LAZY_FETCH: '1',
  GIT_ALLOW_PROTOCOL: '',
  // The shell that started the helper may have aimed git at some other repository.
  GIT_DIR: undefined,
  GIT_COMMON_DIR: undefined,
  GIT_INDEX_FILE: undefined,
  GIT_OBJECT_DIRECTORY: undefined,
  GIT_DIFF_OPTS: undefined,
}

/** Runs git in a worktree, with `name=value` settings that override the repository's own. */
export function gitIn(worktree: string, settings: string[] = []): Git {
  const overrides = [...SAFE_SETTINGS, ...settings].flatMap((setting) => ['-c', setting])
  return (args, { env, input, mayFail } = {}) =>
    new Promise((resolve, reject) => {
      const git = spawn('git', ['-C', worktree, ...overrides, ...args], {
        env: {
          ...process.env,
          ...SAFE_ENVIRONMENT,
          GIT_CEILING_DIRECTORIES: dirname(worktree),
          // The repository's config could name any other folder as its worktree.
          GIT_WORK_TREE: worktree,
          ...env,
        },
        timeout: TIMEOUT_MS,
      })
      const chunks: Buffer[] = []
      let size = 0
      let complaint = ''
      git.stdout.on('data', (chunk: Buffer) => {
        size += chunk.length
        if (size > MAX_OUTPUT_BYTES) git.kill()
        else chunks.push(chunk)
      })
      git.stderr.setEncoding('utf8').on('data', (text: string) => {
        complaint = (complaint + text).slice(-1000)
      })
      // Git's exit status tells why it stopped reading.
      git.stdin.on('error', () => {}).end(input)
      git.on('error', () => {
        reject(new Refusal('unavailable', "The helper can't run git. Install it on the computer."))
      })
      git.on('close', (status) => {
        const cut = size > MAX_OUTPUT_BYTES
        if (git.killed && !cut) {
          reject(new Refusal('too_large', 'Git took too long. Review these changes at the desk.'))
        } else if (status === 0 || cut || mayFail) {
          resolve({ bytes: Buffer.concat(chunks), cut })
        } else {
          reject(new Refusal('failed', `Git couldn't read the changes: ${shorten(complaint, 300)}`))
        }
      })
    })
}

/** Settings that switch off each filter and hook that the config defines under a name. */
export async function disarmingSettings(git: Git): Promise<string[]> {
  const { bytes } = await git(['config', '--list', '--name-only', '-z'])
  const sections = bytes
    .toString()
    .split('\0')
    .flatMap((key) => /^(?:filter|hook)\..*(?=\.)/s.exec(key) ?? [])
  if (sections.some((section) => /[=\ufffd]/.test(section))) {
    throw new Refusal(
      'unavailable',
      "This repository's git config has a filter or hook that can't be switched off, because of its name. Check the config at the desk.",
    )
  }
  return [...new Set(sections)].flatMap((section) =>
    section.startsWith('hook')
      ? [`${section}.enabled=false`]
      : [`${section}.clean=`, `${section}.process=`, `${section}.required=false`],
  )
}
