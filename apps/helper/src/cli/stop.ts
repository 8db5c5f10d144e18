import { Command } from 'commander'
import { askHelper } from '../control/client'
import { doneSchema } from '../control/messages'
import { readSettings } from '../settings'
import { say } from './output'

export function stopCommand(): Command {
  return new Command('stop')
    .description('stop the helper; agents go on, and their prompts stay at the keyboard')
    .action(async () => {
      const exchange = await askHelper(readSettings(), { do: 'stop' })
      if (!exchange) return say('The helper is not running.')
      await exchange.reply(doneSchema)
      await exchange.closed
      say('The helper has stopped.')
    })
}
