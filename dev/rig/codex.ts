import type { ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { appendFile, realpath } from 'node:fs/promises'
import { connect } from 'node:net'
import { join } from 'node:path'
import { asAgentPane, type AgentPane } from './agent-pane'
import { writeFiles } from './files'
import { endChild, hasEnded, quote, type Host } from './host'
import { openShell, type PaneOptions } from './pane'
import { noteDescendants, noteStrayFiles } from './sweep'
import { waitUntil } from './wait'

export type CodexOptions = PaneOptions & { args?: string[] }

const DEFAULTS = {
  model: 'gpt-6-sol',
  model_provider: 'scripted',
  approval_policy: 'on-request',
  // Makes a patch ask.
  sandbox_mode: 'read-only',
  check_for_update_on_startup: false,
}

/** These keep Codex from calling out, and its sandbox from leaving mount points in /tmp. */
const QUIET_TABLES = {
  '[analytics]': 'enabled = false',
  '[feedback]': 'enabled = false',
  '[otel]': 'metrics_exporter = "none"',
  '[features]': 'plugins = false\napps = false',
  '[sandbox_workspace_write]': 'exclude_slash_tmp = true',
  '[tui]': 'show_tooltips = false\nanimations = false',
}

/** `extra` is TOML, whose top-level keys replace the defaults. */
function configText(modelUrl: string, extra: string): string {
  const defaults = Object.entries(DEFAULTS)
    .filter(([key]) => !new RegExp(`^\\s*${key}\\s*=`, 'm').test(extra))
    .map(([key, value]) => `${key} = ${JSON.stringify(value)}`)
  const tables = Object.entries(QUIET_TABLES).reduce(
    (text, [header, keys]) =>
      (text.includes(header) ? text : `${text}\n${header}`).replace(header, `${header}\n${keys}`),
    extra,
  )
  return `${defaults.join('\n')}
${tables}
[model_providers.scripted]
name = "scripted"
base_url = "${modelUrl}/v1"
request_max_retries = 0
stream_max_retries = 0
`
}

async function isListening(socketPath: string): Promise<boolean> {
  try {
    const socket = connect(await realpath(socketPath))
    await once(socket, 'connect')
    socket.destroy()
    return true
  } catch {
    return false
  }
}

/** Left to itself, Codex would copy 400 MB and start an updater along with its shared server. */
function createServer(host: Host) {
  const socketPath = join(host.folders.codexHome, 'app-server-control/app-server-control.sock')
  let running: Promise<ChildProcess> | undefined

  async function launch() {
    const child = host.start('codex', ['app-server', '--listen', 'unix://'], {
      stdio: ['ignore', 'ignore', 'pipe'],
    })
    let errors = ''
    child.stderr?.on('data', (chunk) => (errors += chunk))
    await waitUntil(() => hasEnded(child) || isListening(socketPath), "Codex's server to listen")
    if (hasEnded(child)) throw new Error(`Codex's server ended at once: ${errors}`)
    const socket = await realpath(socketPath)
    await noteStrayFiles(host.folders.root, [socket, `${socket}.lock`])
    return child
  }

  return {
    socketPath,
    start: async () => void (await (running ??= launch())),
    async kill() {
      const child = await running
      running = undefined
      if (!child?.pid || hasEnded(child)) return
      await noteDescendants(host.folders.root, child.pid)
      await endChild(child, 'SIGKILL')
      await waitUntil(async () => !(await isListening(socketPath)), "Codex's server to end")
    },
  }
}

export async function setUpCodex(host: Host, modelUrl: string, config = '') {
  const { codexHome, home } = host.folders
  await writeFiles(codexHome, { 'config.toml': configText(modelUrl, config) })
  const server = createServer(host)
  const trusted = new Set<string>()

  async function trust(folder: string) {
    if (trusted.has(folder)) return
    trusted.add(folder)
    const entry = `\n[projects.${JSON.stringify(folder)}]\ntrust_level = "trusted"\n`
    await appendFile(join(codexHome, 'config.toml'), entry)
  }

  async function open(options: CodexOptions): Promise<AgentPane> {
    await trust(options.cwd ?? home)
    const [pane] = await Promise.all([openShell(host, options), server.start()])
    await pane.enter(['codex', ...(options.args ?? [])].map(quote).join(' '))
    await pane.waitFor(/^›[^]*gpt-\S+ /im)
    return asAgentPane(pane)
  }

  return { server, open }
}
