import { STALE_AFTER_MS } from '@farnod/shared/link'
import { MARKS } from '@farnod/shared/schema'
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { placeRuns } from '../../apps/mobile/src/components/terminal/place-runs'
import { startComputer, type Computer, type Pane, type Repository } from '../../dev/rig'
import { pairPhone, type Phone } from '../support/phone'
import { openShellSession, rowText, watchTerminal, type WatchedTerminal } from '../support/terminal'

let computer: Computer
let phone: Phone
let pane: Pane
let repo: Repository
let sessionId: string
let terminal: WatchedTerminal

const ask = async (format: string) =>
  (await computer.tmux('display-message', '-p', '-t', pane.id, format)).trim()

beforeAll(async () => {
  computer = await startComputer()
  phone = await pairPhone(computer)
  ;({ pane, repo, sessionId } = await openShellSession(computer, phone))
})
afterAll(() => computer.stop())

beforeEach(async () => {
  const shell = "env PS1='ready $ ' bash --noprofile --norc"
  await computer.tmux('send-keys', '-R', '-t', pane.id)
  await computer.tmux(
    'respawn-pane',
    '-k',
    '-t',
    pane.id,
    shell,
    ';',
    'clear-history',
    '-t',
    pane.id,
  )
  terminal = await watchTerminal(phone, sessionId)
  await terminal.waitFor(/^ready \$\s*$/)
})
afterEach(() => terminal.stop())

/** Has the pane save the bytes that it is sent, after `setup` was printed to it. */
async function recordInput(setup = '') {
  await pane.enter(`stty raw -echo; : > got; printf '${setup}%s' RECORD ING; cat >> got`)
  await terminal.waitFor(/RECORDING/)
  await terminal.takeOver()
  return () => repo.read('got')
}

describe('the screen', () => {
  test('has colours, marks, line drawing and the cursor', async () => {
    const codes = String.raw`\e[1;31mA\e[0;48;5;196mB\e[0;38;2;1;2;3mC\e[0m\e(0lqk\e(B\e[4;58;5;1m\e]8;;x:m\e\\D\e]8;;\e\\\e[0m\tE`
    await pane.enter(`clear; printf '${codes}\\n%%end 1 2 1\\n'`)
    await terminal.waitFor(/^A.*\n%end 1 2 1\nready \$/)
    const { rows, ...geometry } = terminal.screen()
    expect(rows[0]!.slice(0, 5)).toEqual([
      { text: 'A', fg: 1, marks: MARKS.bold },
      { text: 'B', bg: '#ff0000' },
      { text: 'C', fg: '#010203' },
      '┌─┐',
      { text: 'D', marks: MARKS.underline },
    ])
    expect(rowText(rows[0]!)).toBe('ABC┌─┐D E')
    expect(geometry).toMatchObject({ width: 80, height: 24, cursor: { x: 8, y: 2, visible: true } })
  })

  test("puts wide and joined characters in tmux's own columns", async () => {
    await repo.write({ wide: '漢字e\u0301👍🏽❤️👨‍👩‍👧🇯🇵1️⃣𝒜⏺|' })
    await pane.enter('clear; cat wide; read')
    await terminal.waitFor(/^漢.*\|/)
    const { rows, cursor } = terminal.screen()
    expect(rows[0]![0]).toEqual({ text: '漢', cells: 2 })
    expect(placeRuns(rows[0]!).at(-1)).toMatchObject({ text: '|', column: cursor.x - 1 })
  })

  test('is right for a phone that comes in the middle of a full-screen program', async () => {
    await pane.enter(
      String.raw`printf '\e[?1049h\e[?25l\e[32m\e[5;10HIN'; read -s; printf SIDE; read`,
    )
    await terminal.waitFor(/^\s+IN\s*$/)
    terminal.stop()
    terminal = await watchTerminal(phone, sessionId)
    await pane.press('Enter')
    await terminal.waitFor(/INSIDE/)
    expect(terminal.screen().cursor.visible).toBe(false)
    expect(phone.heard('terminal.data').at(-1)!.rows).toEqual([
      [4, [' '.repeat(9), { text: 'INSIDE', fg: 2 }]],
    ])
    await pane.enter(String.raw`
printf '\e[?1049l'`)
    await expect.poll(() => ask('#{alternate_on}')).toBe('0')
  })

  test('ends right after a flood, and a phone that stops reading blocks nothing', async () => {
    await pane.enter('seq 1 200000')
    await terminal.waitFor(/199999\n200000\nready \$/)

    terminal.stop()
    const framesBefore = phone.heard('terminal.data').length
    await pane.enter('seq 1 300000')
    await pane.waitFor(/300000\s+ready \$/)
    expect(phone.heard('terminal.data').length - framesBefore).toBeLessThanOrEqual(4)
  })

  test('has a scrollback whose pages fit together while output goes on', async () => {
    await pane.enter('seq 1 450')
    await terminal.waitFor(/450\nready/)
    let page = await phone.call('terminal.scrollback', { sessionId, page: 0 })
    await pane.enter('seq 1000 1050')
    await terminal.waitFor(/1050\nready/)
    let { rows } = page
    while (page.next !== null) {
      page = await phone.call('terminal.scrollback', { sessionId, page: page.next })
      rows = [...page.rows, ...rows]
    }
    const numbers = Array.from({ length: 450 }, (_, index) => String(index + 1))
    expect(rows.map(rowText)).toEqual(['ready $ seq 1 450', ...numbers, 'ready $'])
  })
})

describe('control', () => {
  test('is needed for keys, and ends on release and with the connection', async () => {
    const readOnly = { code: 'read_only' }
    await expect(terminal.send({ text: 'early' })).rejects.toMatchObject(readOnly)
    await terminal.takeOver()
    await terminal.enter('ls')
    await terminal.waitFor(/README\.md/)

    await phone.call('terminal.release', { sessionId })
    await expect(terminal.send({ text: 'late' })).rejects.toMatchObject(readOnly)
    await terminal.takeOver()
    await phone.reconnect()
    await expect(terminal.send({ text: 'late' })).rejects.toMatchObject(readOnly)
    await expect.poll(() => ask('#{session_attached}')).toBe('0')
    expect(await pane.screen()).not.toMatch(/early|late/)
  })

  test('lasts on a still screen, and lapses for a phone that has gone quiet', async () => {
    const quietPhone = await pairPhone(computer)
    const quiet = await watchTerminal(quietPhone, sessionId)
    quiet.stop()
    await terminal.takeOver()
    await quiet.takeOver()
    const staleAt = Date.now() + STALE_AFTER_MS
    await quietPhone.waitForEvent('heartbeat', ({ at }) => at > staleAt)

    await expect(quiet.send({ text: 'late' })).rejects.toMatchObject({ code: 'read_only' })
    await terminal.send({ text: 'here' })
    await terminal.waitFor(/^ready \$ here/)
    quietPhone.close()
  })

  test('sends text as it is, in order, and keys as the program wants them', async () => {
    const received = await recordInput(String.raw`\e[?1h`)
    await computer.tmux('copy-mode', '-t', pane.id)
    const text = `Enter 你好 ' " ; kill-server #{pid} $HOME \\`
    const keys = ['Enter', 'Up', 'C-c', 'C-\\', 'Tab', 'BSpace', 'Escape']
    await Promise.all(
      [{ text }, ...keys.map((key) => ({ key }))].map((input) => terminal.send(input)),
    )
    await expect.poll(received).toBe(`${text}\r\x1bOA\x03\x1c\t\x7f\x1b`)
    await expect(terminal.send({ key: "Up' ; x" })).rejects.toMatchObject({ code: 'bad_request' })
  })

  test('holds an Enter back until a slow program has read the text before it', async () => {
    await pane.enter(`stty raw -echo; echo SLEEP''ING; sleep 0.5; dd count=1 of=got; cat`)
    await terminal.waitFor(/SLEEPING/)
    await terminal.takeOver()
    await terminal.enter('a line')
    await expect.poll(() => repo.read('got')).toBe('a line')
  })

  test('pastes many lines once, whole and bracketed', async () => {
    const received = await recordInput(String.raw`\e[?2004h`)
    const lines = Array.from({ length: 4000 }, (_, index) => `~行 "${index}" $x;`)
    await terminal.send({ text: `${lines.join('\r\n')}\x1b[201~` })
    await terminal.send({ text: '!' })
    await expect.poll(received).toBe(`\x1b[200~${lines.join('\r')}[201~\x1b[201~!`)
    expect(await computer.tmux('list-buffers')).toBe('')
  })

  test('refuses keys that tmux would copy to other panes, or drop', async () => {
    const split = ['split-window', '-d', '-P', '-F', '#{pane_id}', '-t', pane.id, 'cat']
    const other = (await computer.tmux(...split)).trim()
    await terminal.takeOver()
    await computer.tmux('set-option', '-w', '-t', pane.id, 'synchronize-panes', 'on')
    await expect(terminal.send({ text: 'shared' })).rejects.toThrow('synchronize-panes')
    await computer.tmux('set-option', '-w', '-t', pane.id, 'synchronize-panes', 'off')
    await computer.tmux('select-pane', '-d', '-t', pane.id)
    await expect(terminal.send({ key: 'Enter' })).rejects.toThrow('switched off')
    await computer.tmux('select-pane', '-e', '-t', pane.id)

    // To a person's client, the prefix and "o" would select the other pane.
    for (const input of [{ key: 'C-b' }, { text: 'own' }]) await terminal.send(input)
    await terminal.waitFor(/^ready \$ own/)
    expect((await computer.tmux('capture-pane', '-p', '-t', other)).trim()).toBe('')
    await computer.tmux('kill-pane', '-t', other)
  })

  test("leaves the desk's size and window alone, whatever hooks it has", async () => {
    await computer.tmux(
      'set-hook',
      '-t',
      pane.sessionId,
      'after-send-keys',
      'display-message -p hook',
    )
    await computer.tmux('new-window', '-t', pane.sessionId, 'cat')
    terminal.stop()
    terminal = await watchTerminal(phone, sessionId)
    await terminal.takeOver()
    await terminal.enter('stty size')
    await terminal.waitFor(/24 80/)
    expect(await ask('#{window_width}x#{window_height} #{window_active}')).toBe('80x24 0')
  })

  test('harms nothing in a dead pane, and the phone hears when the pane closes', async () => {
    await computer.tmux('set-option', '-p', '-t', pane.id, 'remain-on-exit', 'on')
    await pane.enter('exit')
    await expect.poll(() => ask('#{pane_dead}')).toBe('1')
    await terminal.takeOver()
    await expect(terminal.send({ text: 'one\ntwo' })).rejects.toThrow('has exited')
    expect(await computer.tmux('list-buffers')).toBe('')

    await pane.close()
    await phone.waitForEvent('terminal.closed', { sessionId })
    await expect(phone.call('terminal.attach', { sessionId })).rejects.toThrow('pane has closed')

    // The next server gives the same id to a pane that is not this session's.
    await computer.tmux('kill-server')
    await expect.poll(async () => (await computer.run('tmux', ['ls'])).stderr).toMatch('no server')
    expect((await computer.openShell()).id).toBe(pane.id)
    await expect(phone.call('terminal.attach', { sessionId })).rejects.toThrow('pane has closed')
  })
})
