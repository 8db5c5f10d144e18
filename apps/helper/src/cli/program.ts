import { DEFAULT_PORT } from '@farnod/shared/schema'
import { Command, CommanderError } from 'commander'
import { reportToStarter } from '../control/background'
import { errorCode, Problem } from '../problem'
import type { Surroundings } from '../surroundings'
import { HELPER_VERSION } from '../version'
import { doctorCommand } from './doctor'
import { explainCommand } from './explain'
import { EXIT_CODES } from './output'
import { pairCommand } from './pair'
import { phonesCommand } from './phones'
import { startCommand } from './start'
import { statusCommand } from './status'
import { stopCommand } from './stop'
import { unpairCommand } from './unpair'

const HELP_FOOT = `
Begin with \`farnod pair\`, then run claude or codex in tmux as always.

Environment:
  FARNOD_HOME        the state folder (default ~/.farnod)
  FARNOD_HOST        the one address to listen on (default: all, IPv4 and IPv6)
  FARNOD_PORT        the port (default ${DEFAULT_PORT})
  CLAUDE_CONFIG_DIR  as for Claude Code
  CODEX_HOME         as for Codex

Exit codes:
  0  done
  ${EXIT_CODES.problem}  a problem, named with how to mend it
  ${EXIT_CODES.usage}  a mistake in the command line
  ${EXIT_CODES.notRunning}  status: the helper is not running`

export async function runCli(surroundings: Surroundings): Promise<void> {
  const program = new Command('farnod')
    .description('Answer, steer and review Claude Code and Codex from your phone.')
    .version(HELPER_VERSION)
    .addHelpText('after', HELP_FOOT)
    .showHelpAfterError('See `farnod --help`.')
    .enablePositionalOptions()
    .exitOverride()
  const commands = [
    pairCommand(),
    startCommand(surroundings),
    stopCommand(),
    statusCommand(),
    phonesCommand(surroundings),
    unpairCommand(surroundings),
    explainCommand(),
    doctorCommand(surroundings),
  ]
  for (const command of commands) program.addCommand(command.copyInheritedSettings(program))

  process.stdout.on('error', (error) => {
    // A reader such as `head` may leave early.
    if (errorCode(error) !== 'EPIPE') throw error
  })
  try {
    await program.parseAsync()
  } catch (error) {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage
      return
    }
    if (!(error instanceof Problem)) throw error
    console.error(error.message)
    reportToStarter({ problem: error.message })
    process.exitCode = EXIT_CODES.problem
  }
}
