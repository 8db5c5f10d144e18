import { once } from 'node:events'
import { createServer } from 'node:net'
import { Command } from 'commander'
import { readStatus } from '../control/client'
import { describeListenError } from '../link/server'
import { Problem } from '../problem'
import { pluginState } from '../services/agents/claude/plugin'
import { checkPrograms, type Finding } from '../services/checkup/programs'
import { readSettings, type Settings } from '../settings'
import { readIdentity } from '../storage/identity'
import { openPhones } from '../storage/phones'
import type { Surroundings } from '../surroundings'
import { asText, columns, EXIT_CODES, say } from './output'

export function doctorCommand({ now }: Surroundings): Command {
  return new Command('doctor')
    .description('check what the helper needs, and say how to mend each problem')
    .action(async () => {
      const settings = readSettings()
      const findings = [
        ...(await checkPrograms()),
        await check('Plugin', () => checkPlugin(settings)),
        await check('State', () => checkState(settings, now)),
        await check('Port', () => checkPort(settings)),
        await check('Helper', () => checkHelper(settings)),
      ]
      say(
        ...columns(findings.map(({ verdict, subject, text }) => [verdict, subject, asText(text)])),
      )
      if (findings.some(({ verdict }) => verdict === 'problem'))
        process.exitCode = EXIT_CODES.problem
    })
}

async function check(subject: string, describe: () => string | Promise<string>): Promise<Finding> {
  try {
    return { subject, verdict: 'ok', text: await describe() }
  } catch (error) {
    if (!(error instanceof Problem)) throw error
    return { subject, verdict: 'problem', text: error.message }
  }
}

function checkPlugin(settings: Settings): string {
  const state = pluginState(settings)
  if (state === 'current') return 'In place'
  throw new Problem(`It is ${state}. Run \`farnod start\`, then /reload-plugins in Claude Code.`)
}

function checkState({ stateFolder }: Settings, now: () => number): string {
  readIdentity(stateFolder)
  openPhones(stateFolder, now)
  return stateFolder
}

async function checkPort(settings: Settings): Promise<string> {
  const status = await readStatus(settings)
  if (status) return `The helper listens on ${status.port}`
  const probe = createServer().listen(settings.port, settings.host ?? undefined)
  await once(probe, 'listening').catch((error: unknown) => {
    throw describeListenError(error, settings)
  })
  probe.close()
  return `${settings.port} is free`
}

async function checkHelper(settings: Settings): Promise<string> {
  const status = await readStatus(settings)
  if (!status) return 'Not running. `farnod start` starts it.'
  if (status.problems.length > 0) throw new Problem(status.problems.join(' '))
  return `Running, version ${status.version}`
}
