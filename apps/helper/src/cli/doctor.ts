import { once } from 'node:events'
import { existsSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { Command } from 'commander'
import { readStatus } from '../control/client'
import type { Status } from '../control/messages'
import { describeListenError } from '../link/server'
import { Problem } from '../problem'
import { pluginState } from '../services/agents/claude/plugin'
import { checkPrograms, type Finding } from '../services/checkup/programs'
import { readSettings, type Settings } from '../settings'
import { readIdentity } from '../storage/identity'
import { writeJsonFile } from '../storage/json-file'
import { openPhones } from '../storage/phones'
import type { Surroundings } from '../surroundings'
import { asText, columns, EXIT_CODES, say } from './output'

export function doctorCommand({ now }: Surroundings): Command {
  return new Command('doctor')
    .description('check what the helper needs, and say how to mend each problem')
    .action(async () => {
      const settings = readSettings()
      const status = readStatus(settings)
      const checks = await Promise.all([
        checkPrograms(),
        check('Plugin', () => checkPlugin(settings)),
        check('State', () => checkState(settings, now)),
        check('Port', async () => checkPort(settings, await status.catch(() => null))),
        check('Helper', async () => checkHelper(await status)),
      ])
      const findings = checks.flat()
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
  if (existsSync(stateFolder)) {
    const probe = join(stateFolder, 'write-check')
    writeJsonFile(probe, {})
    rmSync(probe, { force: true })
  }
  return stateFolder
}

async function checkPort(settings: Settings, status: Status | null): Promise<string> {
  if (status) return `The helper listens on ${status.port}`
  const probe = createServer().listen(settings.port, settings.host ?? undefined)
  await once(probe, 'listening').catch((error: unknown) => {
    throw describeListenError(error, settings)
  })
  probe.close()
  return `${settings.port} is free`
}

function checkHelper(status: Status | null): string {
  if (!status) return 'Not running. `farnod start` starts it.'
  if (status.problems.length > 0) throw new Problem(status.problems.join(' '))
  return `Running, version ${status.version}`
}
