import { formatAddress } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'
import { Command } from 'commander'
import { readStatus } from '../control/client'
import { readSettings } from '../settings'
import { asText, columns, EXIT_CODES, say } from './output'

export function statusCommand(): Command {
  return new Command('status')
    .description('show whether the helper runs, and what it sees')
    .option('--json', 'print one JSON object')
    .action(async ({ json }: { json?: true }) => {
      const status = await readStatus(readSettings())
      if (!status) process.exitCode = EXIT_CODES.notRunning
      if (json) return say(JSON.stringify({ running: status !== null, ...status }))
      if (!status) return say('The helper is not running. Start it with `farnod start`.')

      const connected = status.phones.filter((phone) => phone.connected)
      say(
        `The helper is running: version ${status.version}, process ${status.pid}.`,
        ...columns([
          ['Addresses', status.addresses.map(formatAddress).join(', ')],
          ['Phones', `${status.phones.length} paired, ${connected.length} connected`],
          ['Sessions', `${status.sessions}, with ${countOf(status.waiting, 'request')} waiting`],
        ]),
        ...status.problems.map(asText),
      )
    })
}
