import { spawn } from 'node:child_process'
import { once } from 'node:events'
import * as fs from 'node:fs'
import { connect } from 'node:net'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { decodeQR } from 'qr/decode.js'
import { expect, onTestFinished, test } from 'vitest'
import { readSettings } from '../../apps/helper/src/settings'
import { computer, env, farnod, json, outside, pairWith, program, stateFile } from './built-helper'

test('start, status and stop, each safe to repeat', async () => {
  expect(await farnod('status')).toMatchObject({
    code: 3,
    stdout: expect.stringContaining('not running'),
  })
  const started = await farnod('start')
  expect(started).toMatchObject({ code: 0, stderr: '' })
  expect(started.stdout).toContain(`plugin is in ${computer.folders.claudeConfig}/skills/farnod`)

  const { running, pid } = await json('status')
  expect(running).toBe(true)
  expect(await farnod('start')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('already'),
  })
  expect(await farnod('start --foreground')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already running'),
  })
  expect((await json('status')).pid).toBe(pid)
  expect(fs.statSync(env.FARNOD_HOME!).mode & 0o777).toBe(0o700)
  expect(fs.statSync(stateFile('identity.json')).mode & 0o777).toBe(0o600)

  expect(await farnod('stop')).toMatchObject({ code: 0, stdout: 'The helper has stopped.\n' })
  expect(await json('status')).toEqual({ running: false })
  expect(await farnod('stop')).toMatchObject({ code: 0, stdout: 'The helper is not running.\n' })
})

test('pair shows a QR code that a scanner reads, and reports the phone as text', async () => {
  const child = spawn(process.execPath, [program, 'pair'], { env })
  let output = ''
  child.stdout.setEncoding('utf8').on('data', (chunk) => (output += chunk))
  await expect.poll(() => output).toContain('Waiting for the phone')

  const SCALE = 6
  const lines = output.split('\n').filter((line) => /^[█▀▄ ]{20,}$/.test(line))
  const width = lines[0]!.length * SCALE
  const data = new Uint8Array(width * width * 4).map((_, index) => {
    const [x, y] = [(index >> 2) % width, (index >> 2) / width].map((at) => Math.floor(at / SCALE))
    return index % 4 === 3 || (y! % 2 ? '█▄' : '█▀').includes(lines[y! >> 1]![x!]!) ? 255 : 0
  })
  const invitation = JSON.parse(decodeQR({ width, height: width, data }))
  expect(output).toContain(`127.0.0.1:${invitation.port}`)
  expect(output.replaceAll(' ', '')).toContain(`Pairingcode${invitation.code}`)

  const exit = once(child, 'close')
  await pairWith(invitation, 'Work phone\x1b[2J')
  expect((await exit)[0]).toBe(0)
  expect(output).toContain('Paired with Work phone')
  expect(output).not.toContain('\x1b')
})

test('Ctrl-C takes a shown code out of use', async () => {
  const child = spawn(process.execPath, [program, 'pair'], { env })
  const [chunk] = await once(child.stdout.setEncoding('utf8'), 'data')
  const code = /Pairing code +(\d+) (\d+)/.exec(chunk)!.slice(1).join('')
  child.kill('SIGINT')
  await once(child, 'close')
  const { port, fingerprint } = await json('status')
  await expect(pairWith({ host: '127.0.0.1', port, code, fingerprint })).rejects.toMatchObject({
    code: 'no_code',
  })
})

test('phones lists, and unpair takes a name as typed or an id, running or not', async () => {
  const first = await pairWith(await json('pair'), 'The team’s iPad')
  const second = await pairWith(await json('pair'), 'Pixel')
  await pairWith(await json('pair'), 'Pixel')
  expect((await farnod('phones')).stdout).toMatch(/The team’s iPad +\d+s ago +connected now/)

  expect((await farnod("unpair the TEAM's ipad")).code).toBe(0)
  await expect.poll(first.isConnected).toBe(false)
  await expect(first.reconnect()).rejects.toMatchObject({ code: 'unpaired' })
  expect(await farnod('unpair pixel')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('fits several phones'),
  })
  expect((await farnod('unpair Walkman')).stderr).toContain('No paired phone is "Walkman"')

  await farnod('stop')
  const id = second.hello.phoneId.slice(0, 8)
  expect((await farnod(`unpair ${id.toUpperCase()}`)).code).toBe(0)
  const { stdout } = await farnod('phones')
  expect(stdout.match(/Pixel/g)).toHaveLength(1)
  expect(stdout).not.toContain(id)
})

test('the local socket takes no answers', async () => {
  await farnod('start')
  for (const line of ['{"do":"approval.answer","id":"a","optionId":"allow"}', 'not json']) {
    const socket = connect(join(readSettings(env).socketFolder, 'helper.sock'))
    socket.write(`${line}\n`)
    expect(JSON.parse(await text(socket)).problem).toContain('does not know that request')
  }
  expect((await json('status')).running).toBe(true)
})

test('a state folder of any depth works, and settings work as people type them', async () => {
  env.FARNOD_HOME = ` ~/${'a deep folder/'.repeat(10)} `
  env.FARNOD_PORT = ' 0\r'
  onTestFinished(() => fs.rmSync(readSettings(env).socketFolder, { recursive: true }))
  expect((await pairWith(await json('pair'))).isConnected()).toBe(true)
  expect(fs.existsSync(join(computer.folders.home, 'a deep folder'))).toBe(true)
  expect(await farnod('status', { FARNOD_PORT: '80 80' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('FARNOD_PORT is "80 80"'),
  })
})

test('doctor passes a sound computer, and names what is missing or too old', async () => {
  await farnod('start')
  const sound = await farnod('doctor')
  expect(sound.stdout).not.toMatch(/^(problem|absent)/m)
  expect(sound).toMatchObject({ code: 0, stdout: expect.stringMatching(/ok +Codex +0\.182\.0/) })

  const PATH = fs.mkdtempSync(join(outside, 'bin-'))
  fs.writeFileSync(join(PATH, 'codex'), '#!/bin/sh\necho codex-cli 0.99.0\n', { mode: 0o755 })
  const { code, stdout } = await farnod('doctor', { PATH })
  expect(code).toBe(1)
  expect(stdout).toMatch(/problem +tmux +Not on PATH\. Install it/)
  expect(stdout).toMatch(/problem +ps +Install procps/)
  expect(stdout).toMatch(/absent +Claude Code/)
  expect(stdout).toMatch(/problem +Codex +0\.99\.0 is too old\. Update to 0\.160\.1/)
})

test('help names every command, and a mistake exits with 2', async () => {
  const help = await farnod('--help')
  expect(help.code).toBe(0)
  for (const word of 'start stop status pair phones unpair explain doctor FARNOD_HOME'.split(' ')) {
    expect(help.stdout).toContain(word)
  }
  expect(await farnod('stat')).toMatchObject({
    code: 2,
    stderr: expect.stringContaining('Did you mean'),
  })
  expect((await farnod('unpair')).code).toBe(2)
})
