// `npm run dev`: the app in a browser, and two demo computers to pair it with.
import { once } from 'node:events'
import { createServer } from 'node:net'
import { errorCode, Problem } from '../apps/helper/src/problem'
import { controlEndpoint } from './demo/control'
import { CASTS, DEMO_OPTIONS, stageComputer } from './demo/demo-computer'
import { startComputer, type Computer } from './rig'
import { listenOnLoopback } from './rig/loopback'
import { locatePrograms } from './rig/programs'
import { serveApp } from './rig/serve-app'

const USUAL_PORT = 7460

const starting: Promise<Computer>[] = []
let ending: Promise<never> | undefined

function end(exitCode: number): Promise<never> {
  ending ??= Promise.allSettled(starting.map(async (computer) => (await computer).stop())).then(
    () => process.exit(exitCode),
  )
  return ending
}

function wantedPort(): number {
  const text = process.env.PORT?.trim() || String(USUAL_PORT)
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text)
  throw new Problem(`PORT is "${text}". Set it to a number up to 65535, or unset it.`)
}

/** The browser keeps its pairings by port, so the usual one is worth asking for. */
async function choosePort(wanted: number): Promise<number> {
  const probe = createServer()
  try {
    await listenOnLoopback(probe, wanted)
    await once(probe.close(), 'close')
    return wanted
  } catch (error) {
    const cause = errorCode(error) === 'EADDRINUSE' ? 'is busy' : 'is not allowed'
    console.log(`Port ${wanted} ${cause}, so the app takes another.`)
    return 0
  }
}

async function run() {
  locatePrograms()
  const port = await choosePort(wantedPort())
  console.log('Starting the app and two demo computers…')

  const staging = Promise.all(
    CASTS.map(async (cast) => {
      const computer = startComputer({ ...DEMO_OPTIONS, name: cast.name })
      starting.push(computer)
      return stageComputer(await computer, cast)
    }),
  )
  const [app, computers] = await Promise.all([
    serveApp({ purpose: 'demo', port, control: controlEndpoint(staging) }),
    staging,
  ])

  const views = await Promise.all(computers.map((computer) => computer.view()))
  console.log(`
Choose "Pair a computer", then scan a code or type one of these. Ctrl-C ends everything.
${views.map(({ name, address, code }) => `  ${name.padEnd(10)} ${address}  code ${code}`).join('\n')}

Farnod is ready at ${app.url}`)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(0))
// Signalling npm alone ends the shell between it and us, which passes nothing on.
const parent = process.ppid
setInterval(() => process.ppid !== parent && end(0), 1000)

try {
  await run()
} catch (error) {
  // After Ctrl-C, whatever was still starting fails for want of its computer.
  if (!ending) console.error(error instanceof Problem ? error.message : error)
  await end(1)
}
