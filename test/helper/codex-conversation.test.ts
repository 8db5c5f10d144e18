import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest'
import { createGate } from '../../dev/rig'
import { startDesk, type Desk } from './codex/desk'
import { followTimeline, outline, readPages, readText } from './codex/timeline'

let desk: Desk
beforeAll(async () => void (desk = await startDesk()))
afterEach(() => desk.rest())
afterAll(() => desk.computer.stop())

const history = async () => (await readPages(desk.phone, desk.sessionId)).flat()
const prompts = () => desk.computer.model.requests.at(-1)!.prompts
const stop = () => desk.phone.call('turn.stop', { sessionId: desk.sessionId })

describe('the timeline', () => {
  test('is empty before the first message', async () => {
    expect(await history()).toEqual([])
  })

  test('reads the same live, opened midway and from history', async () => {
    const { phone, pane, sessionId } = desk
    const live = await followTimeline(phone, sessionId)
    const gate = createGate()
    const prompt = desk.script([
      { read: 'a.txt' },
      { run: 'echo out; exit 3' },
      { say: ['It ', 'failed', gate, ' with 3.'] },
    ])
    await pane.prompt(prompt)
    await phone.answer(await phone.waitForApproval(), 'allow')
    await expect.poll(() => live().map(outline).at(-1)).toBe('agent: It failed')
    const midway = await followTimeline(phone, sessionId)
    expect(midway()).toEqual(live())
    gate.open()

    await expect
      .poll(() => live().map(outline))
      .toEqual([
        `keyboard: ${prompt}`,
        expect.stringMatching(/^read \w+: cat .*a\.txt/),
        'run failed: echo out; exit 3',
        'answered_app',
        'agent: It failed with 3.',
      ])
    await desk.rest()
    expect(midway()).toEqual(live())
    expect(await history()).toEqual(live())
    expect(await readText(phone, sessionId, live()[0]!.id)).toEqual([prompt])
    expect(await readText(phone, sessionId, live()[2]!.id)).toEqual([
      'echo out; exit 3\n\nout\n\n\nExit code 3',
    ])
  })

  test('keeps a message that Stop cut off', async () => {
    const live = await followTimeline(desk.phone, desk.sessionId)
    await desk.send(desk.script([{ say: ['Half a', createGate(), ' thought'] }]))
    await expect.poll(() => live().map(outline).at(-1)).toBe('agent: Half a')
    await stop()
    const ending = ['agent: Half a', 'system: The turn was interrupted.']
    await expect.poll(() => live().map(outline).slice(-2)).toEqual(ending)
    expect((await history()).map(outline).slice(-2)).toEqual(ending)
  })

  test('says why a turn failed', async () => {
    await desk.deliver(desk.script([{ fail: 400, message: 'Out of credit' }]))
    await desk.rest()
    expect(outline((await history()).at(-1)!)).toMatch(/^system: The turn failed: .*Out of credit/)
  })

  test('pages within one long turn, with no gap, no double and times in order', async () => {
    const lines = Array.from({ length: 250 }, (_, index) => `Line ${index}`)
    await desk.deliver(desk.script(lines.map((say) => ({ say }))))
    await desk.rest()

    const pages = await readPages(desk.phone, desk.sessionId)
    const items = pages.flat()
    expect(Math.max(...pages.map((page) => page.length))).toBeLessThan(100)
    expect(items.slice(-250).map(outline)).toEqual(lines.map((line) => `agent: ${line}`))
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length)
    const times = items.map(({ at }) => at)
    expect(times).toEqual(times.toSorted((a, b) => a - b))
  })

  test('pages long tool output', async () => {
    await desk.phone.answer(await desk.raise({ run: 'seq 10000' }), 'allow')
    await desk.rest()
    const tool = (await history()).findLast(({ kind }) => kind === 'tool')!
    const pieces = await readText(desk.phone, desk.sessionId, tool.id)
    const numbers = Array.from({ length: 10_000 }, (_, index) => `${index + 1}\n`)
    expect(pieces.length).toBeGreaterThan(3)
    expect(pieces.join('')).toBe(`seq 10000\n\n${numbers.join('')}`)
  })

  test('keeps everything through a compaction', async () => {
    const before = (await history()).map(outline)
    const live = await followTimeline(desk.phone, desk.sessionId)
    const note = 'system: The conversation was compacted.'
    await desk.pane.prompt('/compact')
    await expect.poll(() => live().map(outline)).toContain(note)
    await desk.rest()
    expect((await history()).map(outline)).toEqual([...before, note])
  })
})

describe('sending', () => {
  test('each text arrives once and in order, and answers no dialog', async () => {
    const { phone, pane, repo, computer } = desk
    const texts = [
      ...['1', 'y', 'exit', '!touch x', '/clear', 'an \x1b escape', 'a backslash \\'],
      Array.from({ length: 500 }, (_, index) => `Line number ${index} of many`).join('\n'),
      '日本語 👩‍💻',
    ]
    const request = await desk.raise({ run: 'touch asked' })
    await pane.waitForDialog()
    await computer.tmux('copy-mode', '-t', pane.id)
    const receipts = await Promise.all(texts.map((text) => desk.send(text)))
    await desk.send(texts[0]!, receipts[0]!.id)
    await computer.tmux('copy-mode', '-q', '-t', pane.id)

    expect(receipts.map(({ delivery }) => delivery.status)).toEqual(texts.map(() => 'queued'))
    expect(desk.stateOf(request).status).toBe('pending')
    expect(await pane.hasDialog()).toBe(true)
    await phone.answer(request, 'allow')
    for (const receipt of receipts) expect((await desk.settled(receipt)).status).toBe('delivered')
    await desk.rest()

    expect(prompts().filter((text) => texts.includes(text))).toEqual(texts)
    const shown = (await history()).map(outline).filter((line) => line.startsWith('user: '))
    expect(shown.slice(-texts.length)).toEqual(texts.map((text) => `user: ${text}`))
    expect(await repo.has('x')).toBe(false)
  })

  test('three messages join a streaming turn in order, though the phone then locks', async () => {
    const gate = createGate()
    await desk.send(desk.script([{ say: ['Working', gate, ' on it.'] }]))
    await gate.reached
    const texts = ['First', 'Second', 'Third']
    await Promise.all(texts.map((text) => desk.send(text)))
    desk.phone.close()
    gate.open()
    await expect.poll(() => prompts().slice(-3)).toEqual(texts)
    await desk.phone.reconnect()
  })

  test('leaves a half-typed prompt at the desk alone', async () => {
    await desk.pane.paste('half typed')
    await desk.pane.waitFor('› half typed')
    await desk.deliver('From the phone')
    await desk.rest()
    expect(prompts().at(-1)).toBe('From the phone')
    expect(await desk.pane.screen()).toMatch(/› half typed *$/m)
    await desk.pane.press('C-u')
  })

  test('loses nothing to turns that end as messages travel', async () => {
    const texts = Array.from({ length: 15 }, (_, index) => `Quick ${index}`)
    for (const text of texts) {
      await desk.send(text, text)
      await desk.computer.model.waitForRequest(({ prompts }) => prompts.includes(text))
    }
    await desk.rest()
    for (const id of texts) await desk.settled({ id })
    const settled = desk.phone.heard('message.settled').filter(({ id }) => texts.includes(id))
    expect(settled.map(({ delivery }) => delivery.status)).toEqual(texts.map(() => 'delivered'))
    expect(prompts().slice(-texts.length)).toEqual(texts)
  })

  test('a message that Stop drops says so, and arrives only when sent again', async () => {
    await desk.raise({ run: 'touch never' })
    const receipt = await desk.send('One more thing')
    await stop()
    expect(await desk.settled(receipt)).toEqual({
      status: 'dropped',
      reason: 'The turn ended before Codex read it.',
    })

    await desk.send('One more thing', receipt.id)
    await desk.computer.model.waitForRequest('One more thing')
    expect(prompts().filter((text) => text === 'One more thing')).toHaveLength(1)
  })

  test('Stop leaves the session idle, with a notice for as long as its command runs', async () => {
    const { phone, repo, sessionId: id } = desk
    const run = 'until [ -e end ]; do sleep 0.1; done'
    await phone.answer(await desk.raise({ run }), 'allow')
    // An interrupt in a command's first moments still kills it.
    const other = await desk.joinServer()
    const listCommands = () => other.call('thread/backgroundTerminals/list', { threadId: id })
    await expect.poll(listCommands).toMatchObject({ data: [{}] })
    other.close()
    await stop()

    await phone.waitForSession({ id, state: 'idle', notice: /still running/ })
    expect((await history()).map(outline)).toContain(`run running: ${run}`)
    await repo.write({ end: '' })
    await phone.waitForSession({ id, state: 'idle', notice: null })
    expect((await history()).map(outline)).toContain(`run done: ${run}`)
  })
})
