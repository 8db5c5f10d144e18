import { readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import * as z from 'zod/mini'
import { asAgentPane, type AgentPane } from './agent-pane'
import { API_KEY } from './environment'
import { writeFiles } from './files'
import { quote, type Host } from './host'
import { openShell, type PaneOptions } from './pane'

export type ClaudeOptions = PaneOptions & {
  permissionMode?: 'manual' | 'acceptEdits' | 'plan' | 'auto' | 'dontAsk'
  args?: string[]
}

const configSchema = z.looseObject({
  projects: z._default(z.record(z.string(), z.looseObject({})), {}),
})

/** Each key of the first file removes one first-run screen. */
export function configureClaude({ folders }: Host, settings: object = {}): Promise<void> {
  return writeFiles(folders.claudeConfig, {
    '.claude.json': JSON.stringify({
      hasCompletedOnboarding: true,
      customApiKeyResponses: { approved: [API_KEY.slice(-20)] },
    }),
    'settings.json': JSON.stringify(settings),
  })
}

function trust({ folders }: Host, folder: string) {
  const path = join(folders.claudeConfig, '.claude.json')
  const config = configSchema.parse(JSON.parse(readFileSync(path, 'utf8')))
  config.projects[folder] = { ...config.projects[folder], hasTrustDialogAccepted: true }
  writeFileSync(`${path}.next`, JSON.stringify(config))
  renameSync(`${path}.next`, path)
}

export async function openClaude(host: Host, options: ClaudeOptions): Promise<AgentPane> {
  const { permissionMode = 'manual', args = [] } = options
  const pane = await openShell(host, options)
  trust(host, options.cwd ?? host.folders.home)
  await pane.enter(['claude', '--permission-mode', permissionMode, ...args].map(quote).join(' '))
  const screen = await pane.waitFor(/^─+.*\n❯|Trust this folder\?/m)
  if (screen.includes('Trust this folder?')) {
    // Another Claude Code saved its older copy of the file over ours.
    await pane.close()
    return openClaude(host, options)
  }
  return asAgentPane(pane)
}
