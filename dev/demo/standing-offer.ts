import { askHelper } from '../../apps/helper/src/control/client'
import { offerSchema, pairingOutcomeSchema } from '../../apps/helper/src/control/messages'
import { readSettings } from '../../apps/helper/src/settings'
import type { Computer } from '../rig'

/**
 * A code works once, for ten minutes. This opens the next as soon as one ends, like a person who
 * keeps running `farnod pair`, and gives a way to read the open invitation.
 */
export function keepPairingOpen(computer: Computer) {
  async function open() {
    const exchange = await askHelper(readSettings(computer.env), { do: 'pairAndWait' })
    if (!exchange) throw new Error(`The helper on ${computer.name} has stopped.`)
    const { invitation } = await exchange.reply(offerSchema)
    // It fails only when the helper stops, and then there is nothing to pair with.
    exchange
      .reply(pairingOutcomeSchema)
      .then(async () => void (await (current = open())))
      .catch(() => {})
    return invitation
  }

  let current = open()
  return () => current
}
