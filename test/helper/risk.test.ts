import { afterAll, beforeAll, expect, it } from 'vitest'
import { startComputer, type Computer } from '../../dev/rig'

let computer: Computer
beforeAll(async () => {
  computer = await startComputer({ helper: false })
})
afterAll(() => computer.stop())

const explain = (...args: string[]) => computer.helper.cli(['explain', ...args])

async function explainLines(input: string) {
  const { stdout, ...rest } = await computer.helper.cli(['explain', '--jsonl'], { input })
  return {
    ...rest,
    stdout,
    rows: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  }
}

it('explains a command with no helper running', async () => {
  expect(await explain('touch a && rm -rf dist .cache')).toMatchObject({
    code: 0,
    stdout:
      'destructive\n- Deletes dist and .cache\n    rm -rf dist .cache\n- Changes a (write)\n    touch a\n',
  })
})

it("leaves the command's flags and quoting to the command", async () => {
  const results = await Promise.all([
    explain('node', '--version'),
    explain('git', 'commit', '-m', "don't; rm a", '--jsonl'),
    explain('--cwd', '/nowhere/shop', 'touch', '/nowhere/shop/a'),
    explain('touch', '/nowhere/shop/a', '--cwd', '/nowhere/shop'),
  ])
  expect(results.map(({ stdout }) => stdout.split('\n')[0])).toEqual([
    'read',
    'write',
    'write',
    'destructive',
  ])
})

it('sends no control character to the terminal', async () => {
  const command = 'rm "\x1b[2J\u202e\x9b"'
  expect((await explain(command)).stdout).toBe(
    'destructive\n- Deletes ⟨ESC⟩[2J⟨U+202E⟩⟨U+009B⟩\n    rm "⟨ESC⟩[2J⟨U+202E⟩⟨U+009B⟩"\n',
  )
  expect((await explainLines(JSON.stringify({ command }))).stdout).toMatch(/^[ -~]+\n$/)
})

it('asks for a command or --jsonl, but not both', async () => {
  for (const result of await Promise.all([explain(), explain('--jsonl', 'ls')])) {
    expect(result).toMatchObject({ code: 2, stderr: expect.stringContaining('either a command') })
  }
})

it('maps lines as people save them', async () => {
  const { code, rows } = await explainLines(
    '\ufeff{"command":"ls","id":1}\r\n\r\n  \r\n{"command":"touch /a/b\u2028","cwd":"/a"}\r\n{"command":"rm a","cwd":null}',
  )
  expect(code).toBe(0)
  expect(rows.map(({ tier }) => tier)).toEqual(['read', 'write', 'destructive'])
  expect(rows[2].reasons).toEqual([
    { text: 'Deletes a', tier: 'destructive', spans: [{ start: 0, end: 4 }] },
  ])
})

it('answers a bad line with a destructive row, goes on, and fails', async () => {
  const { code, rows, stderr } = await explainLines('ls\n\n{"cmd":"ls"}\n[]\n{"command":"ls"}\n')
  expect(rows).toMatchObject([
    { tier: 'destructive', error: expect.stringContaining('Line 1 is not JSON') },
    { tier: 'destructive', error: 'Line 3 needs a "command" that is a string.' },
    { tier: 'destructive', error: expect.stringContaining('Line 4 is not an object') },
    { tier: 'read' },
  ])
  expect(code).toBe(1)
  expect(stderr).toContain('3 lines could not be read')
})
