import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { waitUntil } from '../../dev/rig'
import { hasEnded } from '../../dev/rig/host'
import { signalProcess } from '../../dev/rig/processes'
import { CHECKOUT } from '../../dev/rig/programs'

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
export function startDevRun(env: Record<string, string>) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: CHECKOUT,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...env },
    detached: true,
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  const ended = once(child, 'close').then(() => child.exitCode)

  return {
    pid: child.pid,
    output: () => output,
    ended,
    ready: () =>
      waitUntil(
        () => {
          if (hasEnded(child)) throw new Error(`The dev run ended:\n${output}`)
          return /^Farnod is ready at (\S+)\n/m.exec(output)?.[1]
        },
        () => `the ready line in:\n${output}`,
        100_000,
      ),
    pressCtrlC() {
      if (child.pid && !hasEnded(child)) signalProcess(-child.pid, 'SIGINT')
      return ended
    },
  }
}
