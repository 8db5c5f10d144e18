// The real helper, with a demo computer's code, name, clock and address handed in.
import { randomInt } from 'node:crypto'
import { runCli } from '../../apps/helper/src/cli/program'

const { RIG_CODE, RIG_NAME = '', RIG_PORT, RIG_CLOCK_SKEW_MS } = process.env
let clockSkewMs = Number(RIG_CLOCK_SKEW_MS ?? 0)

process.on('message', (skewMs) => {
  clockSkewMs = Number(skewMs)
  process.send?.('set')
})
process.channel?.unref()

await runCli({
  now: () => Date.now() + clockSkewMs,
  makeCode: () => RIG_CODE || String(randomInt(1_000_000)).padStart(6, '0'),
  computerName: RIG_NAME,
  // The proxy alone, so that a phone knows no way around a cut.
  advertise: (listening) =>
    RIG_PORT ? [{ host: '127.0.0.1', port: Number(RIG_PORT) }] : listening,
})
