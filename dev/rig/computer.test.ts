import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { createGate, startComputer, type AgentPane, type Computer, type Repository } from '.'

let computer: Computer
beforeAll(async () => void (computer = await startComputer({ helper: false })))
afterAll(() => computer.stop())

describe.each(['openClaude', 'openCodex'] as const)('one script through %s', (open) => {
  let repo: Repository
  let pane: AgentPane
  beforeAll(async () => {
    repo = await computer.makeRepo(open, { 'notes.txt': 'one\ntwo\n' })
    pane = await computer[open](repo)
  })

  it('streams up to a gate, then edits and runs for real', async () => {
    const gate = createGate()
    computer.model.script('mend the notes', [
      { say: ['Looking now.\n\n', gate, 'Found it.'] },
      { read: 'notes.txt' },
      { edit: 'notes.txt', from: 'two', to: 'three' },
      { run: 'cp notes.txt copy.txt && echo copied-$((6 * 7))' },
      ({ results }) => [{ say: `It printed ${/copied-\d+/.exec(results[0].text)}.` }],
    ])
    await pane.prompt('Please mend the notes')
    expect(await pane.waitFor('Looking now.')).not.toContain('Found it.')
    gate.open()
    await pane.answer('yes')
    await pane.waitFor('cp notes.txt')
    await pane.answer('yes')
    await pane.waitFor('It printed copied-42.')
    expect(await repo.read('copy.txt')).toBe('one\nthree\n')
  })

  it('drops the rest of a script after a no, and replies to an unscripted prompt', async () => {
    computer.model.script('make a mess', [{ run: 'touch mess' }, { say: 'Made a mess.' }])
    await pane.prompt('make a mess')
    await pane.answer('no')
    await pane.waitFor(/interrupted/i)
    await pane.prompt(`Anything else, ${open}?`)
    expect(await pane.waitFor('Understood.')).not.toContain('Made a mess.')
    expect(repo.has('mess')).toBe(false)
    expect((await computer.model.waitForRequest(open)).prompts).toEqual([
      'Please mend the notes',
      'make a mess',
      `Anything else, ${open}?`,
    ])
  })

  it('reports an API error', async () => {
    computer.model.script('break down', [{ fail: 400, message: 'Out of order' }])
    await pane.prompt('break down')
    await expect.poll(pane.screen).toContain('Out of order')
  })
})

it("inherits none of the user's variables", async () => {
  const { stdout } = await computer.run('env')
  expect(process.env.VITEST).toBeDefined()
  expect(stdout).not.toContain('VITEST')
  expect(stdout).toContain(`HOME=${computer.folders.home}\n`)
})

it('keeps git and npm from climbing into the checkout', async () => {
  expect((await computer.run('git', ['status'])).stderr).toContain('not a git repository')
  expect((await computer.run('npm', ['prefix'])).stdout.trim()).toBe(computer.folders.root)
})
