import { homedir, userInfo } from 'node:os'
import { resolve } from 'node:path'
import { DEFAULT_PORT } from '@farnod/shared/schema'
import { digest } from './digest'
import { expandHome } from './expand-home'
import { Problem } from './problem'

export type Settings = {
  userHome: string
  stateFolder: string
  /** A private folder whose path is short enough for Unix sockets. */
  socketFolder: string
  claudeConfigFolder: string
  codexHome: string
  /** Null listens on every address. */
  host: string | null
  /** With 0 the system picks one. */
  port: number
}

// macOS allows 104 bytes for a socket's whole path.
const MAX_SOCKET_FOLDER_BYTES = 80

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text)
  throw new Problem(`FARNOD_PORT is "${text}". Set it to a number up to 65535, or unset it.`)
}

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const userHome = env.HOME || homedir()
  const read = (name: string) => env[name]?.trim() || null
  const folder = (name: string, usual: string) =>
    resolve(expandHome(read(name) ?? `~/${usual}`, userHome))

  const stateFolder = folder('FARNOD_HOME', '.farnod')
  return {
    userHome,
    stateFolder,
    socketFolder:
      Buffer.byteLength(stateFolder) <= MAX_SOCKET_FOLDER_BYTES
        ? stateFolder
        : `/tmp/farnod-${userInfo().uid}-${digest(stateFolder)}`,
    claudeConfigFolder: folder('CLAUDE_CONFIG_DIR', '.claude'),
    codexHome: folder('CODEX_HOME', '.codex'),
    host: read('FARNOD_HOST')?.replace(/^\[(.*)\]$/, '$1') ?? null,
    port: parsePort(read('FARNOD_PORT') ?? String(DEFAULT_PORT)),
  }
}

/** For a helper that runs in another folder, where relative paths would mean something else. */
export function settingsAsEnv(settings: Settings): NodeJS.ProcessEnv {
  return {
    FARNOD_HOME: settings.stateFolder,
    CLAUDE_CONFIG_DIR: settings.claudeConfigFolder,
    CODEX_HOME: settings.codexHome,
  }
}
