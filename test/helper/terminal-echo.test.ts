import { once } from 'node:events'
import { appendFile } from 'node:fs/promises'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { linesOf } from '../../apps/helper/src/lines'
import { startComputer, type Computer } from '../../dev/rig'
import { pairPhone } from '../support/phone'
import { openShellSession, watchTerminal } from '../support/terminal'

let computer: Computer
beforeAll(async () => void (computer = await startComputer()))
afterAll(() => computer.stop())

const plain = fc.constantFrom('x', 'A', ' ', 'lqk', 'twenty-four more letters')
const backToPlain = '\x07\x1b[0m\x1b(B\x1b[4l\x1b[?7h\x1b[K'
const changes = [
  ...['\x1b[31m', '\x1b[8m', '\x1b[44m', '\x1b(0', '\x1b[4h', '\x1b[?7l', '\x1b[?25l'],
  ...['\x1b]2;', '\x1b[', '\b', '\b \b', '\r', '\r\n', '\t', '\\', '漢', '\u0301', '\x1b[2J'],
]
const outputs = changes.flatMap((change, seed) => {
  const texts = fc.sample(plain, { seed, numRuns: 6 })
  return [backToPlain, ...texts.slice(0, 3), change, 'A', 'x', ...texts.slice(3)]
})

test('whatever a program answers to keys, no frame shows what tmux does not', async () => {
  const phone = await pairPhone(computer)
  const { pane, sessionId } = await openShellSession(computer, phone)
  const ask = async (format) => (await computer.tmux('display', '-p', '-t', pane.id, format)).trim()
  const terminal = await watchTerminal(phone, sessionId)
  await pane.enter('stty raw -echo; clear; cat > /dev/null')
  await terminal.waitFor(/^\s*$/)

  const tty = await ask('#{pane_tty}')
  const reports = linesOf(computer.spawn('tmux', ['-C', 'attach', '-t', pane.sessionId], {}).stdout)
  reports.on('data', (line) => line.startsWith('%output') && reports.emit('output'))
  await once(reports, 'data')
  const picture = () => ({ rows: terminal.screen().rows, x: terminal.screen().cursor.x })
  const drawn = []
  phone.on('terminal.data', ({ rows }) => rows.length > 0 && drawn.push(picture()))

  await terminal.takeOver()
  for (const output of outputs) {
    await terminal.send({ text: 'k' })
    await Promise.all([once(reports, 'output'), appendFile(tty, output)])
    const { rows } = await phone.call('terminal.scrollback', { sessionId, page: 0 })
    const truth = {
      rows: rows.slice(-terminal.screen().height),
      x: Number(await ask('#{cursor_x}')),
    }
    await expect.poll(picture).toEqual(truth)
    for (const shown of drawn.splice(0)) expect(shown, JSON.stringify(output)).toEqual(truth)
  }
})
