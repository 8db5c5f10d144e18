import { randomInt } from 'node:crypto'
import { hostname } from 'node:os'
import { runCli } from './cli/program'

await runCli({
  now: Date.now,
  makeCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
  computerName: hostname().replace(/\..*/, ''),
  advertise: (listening) => listening,
})
