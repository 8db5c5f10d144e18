import { once } from 'node:events'
import * as fs from 'node:fs'
import { createServer } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { askHelper } from '../../apps/helper/src/control/client'
import { statusSchema } from '../../apps/helper/src/control/messages'
import { pluginState } from '../../apps/helper/src/services/agents/claude/plugin'
import { readSettings } from '../../apps/helper/src/settings'
import { connectPhone } from '../support/phone'
import { env, farnod, json, pairWith, program, run, stateFile } from './built-helper'

test('after a crash, several starts at once leave one helper with the same key and phones', async () => {
  const { credentials } = await pairWith(await json('pair'))
  const before = await json('status')
  process.kill(before.pid, 'SIGKILL')
  await expect.poll(() => json('status')).toEqual({ running: false })

  const starts = await Promise.all([farnod('start'), farnod('start'), farnod('start')])
  const after = await json('status')
  for (const start of starts) expect(start.stdout).toContain(`port ${after.port}.`)
  expect(after.fingerprint).toBe(before.fingerprint)
  const phone = await connectPhone({ host: '127.0.0.1', port: after.port }, credentials)
  expect(await phone.call('sessions.list', {})).toEqual({ sessions: [], approvals: [] })
})

test('a busy port is named by start and by doctor', async () => {
  const taken = createServer().listen(0, '127.0.0.1')
  await once(taken, 'listening')
  onTestFinished(() => void taken.close())
  const FARNOD_PORT = String(taken.address().port)
  expect(await farnod('start', { FARNOD_PORT })).toMatchObject({
    code: 1,
    stderr: `Port ${FARNOD_PORT} is in use. Stop the program that has it, or set FARNOD_PORT to a free one.\n`,
  })
  expect((await farnod('doctor', { FARNOD_PORT })).stdout).toMatch(
    /problem +Port +Port \d+ is in use/,
  )
  expect((await farnod('start')).code).toBe(0)
})

test.for(['identity.json', 'phones.json'])('a damaged %s is reported and kept', async (name) => {
  await pairWith(await json('pair'))
  await farnod('stop')
  const whole = fs.readFileSync(stateFile(name), 'utf8')
  fs.writeFileSync(stateFile(name), whole.slice(0, 40))
  expect(await farnod('start')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${name} is damaged`),
  })
  expect(fs.readFileSync(stateFile(name), 'utf8')).toBe(whole.slice(0, 40))

  // As an editor on Windows would save the mended file.
  fs.writeFileSync(stateFile(name), `\ufeff${whole.trim()}\r\n`)
  await farnod('start')
  expect((await json('status')).phones).toHaveLength(1)
})

test('a damaged journal entry is reported and kept, and the helper runs', async () => {
  fs.mkdirSync(stateFile('requests'), { recursive: true })
  fs.writeFileSync(stateFile('requests/cut.json'), '{"version":1,')
  expect(await farnod('start')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('cut.json is damaged'),
  })
  expect(fs.readFileSync(stateFile('requests/cut.json'), 'utf8')).toBe('{"version":1,')
})

test('a journal folder that cannot be made ends the start, and leaves no helper', async () => {
  fs.mkdirSync(env.FARNOD_HOME)
  fs.writeFileSync(stateFile('requests'), '')
  expect(await farnod('start --foreground')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(stateFile('requests')),
  })
  expect(await json('status')).toEqual({ running: false })
})

test('when a file can only be half written, the pairing is refused and the others stay', async () => {
  await farnod('start')
  await farnod('stop')
  // A limit on file size cuts a write short just as a full disk does.
  await run('sh', ['-c', 'ulimit -f 1; exec "$@"', 'sh', process.execPath, program, 'start'])
  let paired = 0
  const pairUntilFull = async () => {
    for (; paired < 10; paired++) await pairWith(await json('pair'))
  }
  await expect(pairUntilFull()).rejects.toMatchObject({ code: 'not_saved' })
  expect(paired).toBeGreaterThan(0)
  await farnod('stop')
  await farnod('start')
  expect((await json('status')).phones).toHaveLength(paired)
})

test('a start that fails leaves the plugin with the helper that runs', async () => {
  await farnod('start')
  const FARNOD_PORT = String((await json('status')).port)
  expect((await farnod('start', { FARNOD_PORT, FARNOD_HOME: stateFile('other') })).code).toBe(1)
  expect(pluginState(readSettings(env))).toBe('current')
})

test('a lost phone is cut off even when its file is damaged', async () => {
  const phone = await pairWith(await json('pair'), 'Lost')
  fs.writeFileSync(stateFile('phones.json'), '{')
  expect((await farnod('unpair lost')).code).toBe(0)
  await expect(phone.reconnect()).rejects.toMatchObject({ code: 'unpaired' })
})

test.for([
  ['deleted', (folder) => fs.rmSync(folder, { recursive: true })],
  ['moved', (folder) => fs.renameSync(folder, `${folder}-moved`)],
])('a helper whose folder is %s stops serving phones', async ([, remove]) => {
  const phone = await pairWith(await json('pair'))
  const { socketFolder } = readSettings(env)
  onTestFinished(() => fs.rmSync(`${socketFolder}-moved`, { recursive: true, force: true }))
  remove(socketFolder)
  await expect.poll(phone.isConnected).toBe(false)
  await expect(phone.reconnect()).rejects.toMatchObject({ code: 'unreachable' })
})

test('a helper that hangs is named with its process id', async () => {
  await farnod('start')
  const { pid } = await json('status')
  process.kill(pid, 'SIGSTOP')
  vi.useFakeTimers({ toFake: ['setTimeout'] })
  try {
    const reply = (await askHelper(readSettings(env), { do: 'status' })).reply(statusSchema)
    vi.advanceTimersByTime(15_000)
    await expect(reply).rejects.toThrow(`does not respond. End it with \`kill -9 ${pid}\``)
  } finally {
    vi.useRealTimers()
    process.kill(pid, 'SIGCONT')
  }
})

test('a folder that users share is not made private', async () => {
  fs.mkdirSync(env.FARNOD_HOME)
  fs.chmodSync(env.FARNOD_HOME, 0o1777)
  expect((await farnod('start')).stderr).toContain('is shared between users')
  expect(fs.statSync(env.FARNOD_HOME).mode & 0o7777).toBe(0o1777)
})

test('a plugin file that can only be half written is reported, and the old one stays', async () => {
  await farnod('start')
  await farnod('stop')
  const hook = `${env.CLAUDE_CONFIG_DIR}/skills/farnod/hook.sh`
  fs.writeFileSync(hook, 'exit 0\n')
  const limited = ['-c', 'ulimit -f 1; exec "$@"', 'sh', process.execPath, program, 'start']
  expect((await run('sh', limited)).stdout).toContain('plugin is not in place')
  expect(fs.readFileSync(hook, 'utf8')).toBe('exit 0\n')
})
