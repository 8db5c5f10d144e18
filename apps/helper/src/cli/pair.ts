import { formatAddress, type Invitation } from '@farnod/shared/schema'
import { countOf, formatFingerprint } from '@farnod/shared/text'
import { Command } from 'commander'
import { askHelper } from '../control/client'
import { offerSchema, pairingOutcomeSchema } from '../control/messages'
import { Problem } from '../problem'
import { readSettings } from '../settings'
import { asText, columns, say } from './output'
import { ensureRunning } from './start'

const FAILURES = {
  expired: 'The code has expired.',
  exhausted: 'The code was tried too many times, and no longer works.',
  replaced: 'A newer code has replaced this one.',
  cancelled: 'The pairing was cancelled.',
}

// Fixed colours, since a scanner needs dark on light whatever the terminal's theme.
const WHITE_ON_BLACK = '\x1b[38;5;231;48;5;16m'
const PLAIN = '\x1b[0m'

export function pairCommand(): Command {
  return new Command('pair')
    .description('show a one-time code for a phone; starts the helper if need be')
    .option('--json', 'print {host, port, fingerprint, code} and return')
    .action(async ({ json }: { json?: true }) => {
      const settings = readSettings()
      const startNews = await ensureRunning(settings)
      const exchange = await askHelper(settings, { do: json ? 'pair' : 'pairAndWait' })
      if (!exchange) throw new Problem('The helper has stopped. Run `farnod pair` again.')
      const { invitation, validForMs } = await exchange.reply(offerSchema)
      if (json) return say(JSON.stringify(invitation))

      const lifetime = countOf(Math.round(validForMs / 60_000), 'minute')
      say(
        ...startNews,
        '',
        await drawQr(JSON.stringify(invitation)),
        'In Farnod, choose "Pair a computer". Scan this, or type an address and the code.',
        '',
        ...describe(invitation),
        '',
        `The code works once, for ${lifetime}. Waiting for the phone…`,
      )
      const outcome = await exchange.reply(pairingOutcomeSchema)
      if (outcome.result === 'paired') return say(`Paired with ${asText(outcome.phone.name)}.`)
      throw new Problem(`${FAILURES[outcome.result]} Run \`farnod pair\` for a new one.`)
    })
}

async function drawQr(text: string): Promise<string> {
  const { encodeQR } = await import('qr')
  const picture = encodeQR(text, 'ascii', { ecc: 'low' })
  return process.stdout.isTTY ? picture.replace(/^.+$/gm, `${WHITE_ON_BLACK}$&${PLAIN}`) : picture
}

function describe({ host, otherHosts = [], port, code, fingerprint }: Invitation): string[] {
  return columns([
    ['Address', formatAddress({ host, port })],
    ...otherHosts.map((other) => ['  or', formatAddress({ host: other, port })]),
    ['Pairing code', `${code.slice(0, 3)} ${code.slice(3)}`],
    ['Fingerprint', formatFingerprint(fingerprint)],
  ])
}
