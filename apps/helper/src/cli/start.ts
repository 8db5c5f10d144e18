import { Command } from 'commander'
import { reportToStarter, startInBackground } from '../control/background'
import { readStatus } from '../control/client'
import { serveInThisProcess } from '../control/serve'
import { Problem } from '../problem'
import { installPlugin } from '../services/agents/claude/plugin'
import { readSettings, type Settings } from '../settings'
import type { Surroundings } from '../surroundings'
import { HELPER_VERSION } from '../version'
import { asText, say } from './output'

const listeningOn = (port: number) => `The helper is listening on port ${port}.`

export function startCommand(surroundings: Surroundings): Command {
  return new Command('start')
    .description('start the helper, and put the Claude Code plugin in place')
    .option('--foreground', 'stay in this terminal, as systemd and launchd expect')
    .action(async ({ foreground }: { foreground?: true }) => {
      const settings = readSettings()
      if (!foreground) return say(...(await ensureRunning(settings)))
      const { link, problems } = await serveInThisProcess(settings, surroundings, (port) =>
        say(listeningOn(port)),
      )
      // Only now: a start that fails must not turn the plugin away from a helper that runs.
      const pluginNews = placePlugin(settings)
      const news = [...problems(), ...pluginNews]
      say(...news.map(asText))
      reportToStarter({ news: [listeningOn(link.port), ...news] })
    })
}

/** Starts the helper in the background unless it runs, and gives the lines that say so. */
export async function ensureRunning(settings: Settings): Promise<string[]> {
  const running = await describeRunning(settings)
  if (running) return running
  const report = await startInBackground(settings)
  if ('news' in report) return report.news.map(asText)

  // A start that lost to another one at the same moment has a running helper all the same.
  const winner = await describeRunning(settings)
  if (winner) return winner
  throw new Problem(report.problem)
}

async function describeRunning(settings: Settings): Promise<string[] | null> {
  const running = await readStatus(settings)
  if (!running) return null
  if (running.version !== HELPER_VERSION) {
    return [
      `The helper is already running as version ${running.version}.`,
      `Run \`farnod stop\`, then \`farnod start\`, to change to ${HELPER_VERSION}.`,
    ]
  }
  return [`The helper is already running on port ${running.port}.`, ...placePlugin(settings)]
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
