import { Command } from 'commander'
import { reportToStarter, startInBackground } from '../control/background'
import { readStatus } from '../control/client'
import type { Status } from '../control/messages'
import { serveInThisProcess } from '../control/serve'
import { Problem } from '../problem'
import { installPlugin } from '../services/agents/claude/plugin'
import { readSettings, type Settings } from '../settings'
import type { Surroundings } from '../surroundings'
import { HELPER_VERSION } from '../version'
import { say } from './output'

export function startCommand(surroundings: Surroundings): Command {
  return new Command('start')
    .description('start the helper, and put the Claude Code plugin in place')
    .option('--foreground', 'stay in this terminal, as systemd and launchd expect')
    .action(async ({ foreground }: { foreground?: true }) => {
      const settings = readSettings()
      if (!foreground) return say(...(await ensureRunning(settings)))
      const pluginNews = placePlugin(settings)
      const status = await serveInThisProcess(settings, surroundings)
      say(...describeStart(status), ...pluginNews)
      reportToStarter(status)
    })
}

/** Starts the helper in the background unless it runs, and gives the lines that say so. */
export async function ensureRunning(settings: Settings): Promise<string[]> {
  const running = await readStatus(settings)
  if (running && running.version !== HELPER_VERSION) {
    return [
      `The helper is already running as version ${running.version}.`,
      `Run \`farnod stop\`, then \`farnod start\`, to change to ${HELPER_VERSION}.`,
    ]
  }
  const pluginNews = placePlugin(settings)
  if (running) return [`The helper is already running on port ${running.port}.`, ...pluginNews]
  return [...describeStart(await startInBackground(settings)), ...pluginNews]
}

function describeStart({ port, problems }: Status): string[] {
  return [`The helper is listening on port ${port}.`, ...problems]
}

/** Codex needs no plugin, so failing to place it doesn't stop the helper. */
function placePlugin(settings: Settings): string[] {
  try {
    const { folder, changed } = installPlugin(settings)
    const news = `The Claude Code plugin is in ${folder}.`
    return changed
      ? [news, 'In a Claude Code that is already running, type /reload-plugins.']
      : [news]
  } catch (error) {
    if (!(error instanceof Problem)) throw error
    return [`The Claude Code plugin is not in place. ${error.message}`]
  }
}
