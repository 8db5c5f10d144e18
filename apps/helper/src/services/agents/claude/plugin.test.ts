import { execFile } from 'node:child_process'
import { once } from 'node:events'
import {
  chownSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'
import { readSettings } from '../../../settings'
import { serveHooks } from './hook-server'
import { readAnnouncement } from './notes'
import { placesOf } from './places'
import { installPlugin, pluginState } from './plugin'

const SILENT = { stdout: '', stderr: '' }

function setUp() {
  const home = mkdtempSync(`/tmp/it's "$a" \`b\` `)
  onTestFinished(() => rmSync(home, { recursive: true }))
  const settings = readSettings({ HOME: home })
  const places = placesOf(settings)
  mkdirSync(places.notes, { recursive: true })

  function runHook(action, env = {}, request = '{"tool_name":"100% \\\\n $HOME"}') {
    installPlugin(settings)
    const run = promisify(execFile)('sh', [join(places.plugin, 'hook.sh'), action], {
      env: {
        PATH: process.env.PATH,
        CLAUDE_PID: process.pid,
        CLAUDE_CODE_ENTRYPOINT: 'cli',
        ...env,
      },
    })
    run.child.stdin.on('error', () => {}).end(request)
    return run
  }
  const echo = async () =>
    onTestFinished(
      await serveHooks(places.socket, ({ body, call }) => call.reply(JSON.parse(body))),
    )

  return { settings, places, runHook, echo }
}

test('installing is repeatable, and mends a changed file', () => {
  const { settings, places } = setUp()
  expect(pluginState(settings)).toBe('missing')
  expect(installPlugin(settings)).toEqual({ folder: places.plugin, changed: true })
  expect(installPlugin(settings).changed).toBe(false)

  writeFileSync(join(places.plugin, 'hook.sh'), '')
  expect(pluginState(settings)).toBe('outdated')
  installPlugin(settings)
  expect(pluginState(settings)).toBe('current')
})

test('the hook carries a request and its reply unchanged, whatever the paths hold', async () => {
  const { runHook, echo } = setUp()
  await echo()
  expect((await runHook('ask')).stdout).toBe('{"tool_name":"100% \\\\n $HOME"}')
})

test('with no helper, the hook prints nothing and succeeds', async () => {
  const { places, runHook } = setUp()
  rmSync(places.socketFolder, { recursive: true })
  expect(await Promise.all([runHook('announce'), runHook('ask')])).toEqual([SILENT, SILENT])
})

test('only a main-thread request waits for the helper, whatever its input holds', async () => {
  const { places, runHook } = setUp()
  mkdirSync(places.statusFiles, { recursive: true })
  writeFileSync(join(places.statusFiles, `${process.pid}.json`), '{"status":"waiting"}')
  const seen = new Set()
  const server = createServer((request, response) => {
    if (seen.has(request.url)) return response.end('again')
    seen.add(request.url)
    response.destroy()
  })
  await once(server.listen(places.socket), 'listening')
  onTestFinished(() => server.close())

  const requests = [{ agent_id: 'a', tool_input: {} }, { tool_input: { agent_id: 'a' } }]
  const runs = await Promise.all(requests.map((body) => runHook('ask', {}, JSON.stringify(body))))
  expect(runs.map(({ stdout }) => stdout)).toEqual(['', 'again'])
})

test('the hook distrusts a socket folder that is a link', async () => {
  const { places, runHook, echo } = setUp()
  await echo()
  renameSync(places.socketFolder, `${places.socketFolder}2`)
  symlinkSync(`${places.socketFolder}2`, places.socketFolder)
  expect(await runHook('ask')).toEqual(SILENT)
})

// Only root can give a folder away.
test.runIf(process.getuid() === 0)('the hook distrusts another user’s socket folder', async () => {
  const { places, runHook, echo } = setUp()
  await echo()
  chownSync(places.socketFolder, 12345, 12345)
  expect(await runHook('ask')).toEqual(SILENT)
  await expect(runHook('trust')).rejects.toMatchObject({ code: 1 })
})

test('a pane is announced to this process alone, not to a later one with its id', async () => {
  const { places, runHook } = setUp()
  await runHook('announce', { TMUX: '/tmp/a,b/work,412,0', TMUX_PANE: '%7' })
  const read = (startedAt) => readAnnouncement(places, { pid: process.pid, startedAt })
  expect(read(Date.now())).toEqual({ pane: { socket: '/tmp/a,b/work', id: '%7' } })
  expect(read(Date.now() + 60_000)).toBeNull()
})
