import { randomUUID } from 'node:crypto'
import { afterEach, expect, test } from 'vitest'
import { createGate } from '../../dev/rig'
import { shareDesk } from './claude-desk'

const desk = shareDesk()

async function send(text: string, id: string = randomUUID()) {
  await desk.phone.call('turn.start', { sessionId: desk.sessionId, id, text, comment: null })
  return id
}

const deliveryOf = async (id: string) =>
  (await desk.phone.call('message.receipts', { ids: [id] }))[0]?.delivery

async function waitForDelivery(...ids: string[]) {
  for (const id of ids)
    await expect.poll(() => deliveryOf(id)).toMatchObject({ status: 'delivered' })
  await desk.idle()
}

/** All that the model has heard as the user's words. */
const heard = () => desk.computer.model.requests.at(-1)!.prompts.map((prompt) => prompt.trim())

async function expectOnce(text: string) {
  await expect.poll(() => heard().filter((prompt) => prompt === text)).toHaveLength(1)
}

async function expectAsText(text: string) {
  await expectOnce(text)
  expect(desk.repo.has('x')).toBe(false)
  expect(desk.computer.model.requests.at(-1)!.raw).not.toContain('# Shop')

  const { items } = await desk.phone.call('timeline.open', { sessionId: desk.sessionId })
  const shown = items.filter((item) => item.kind === 'message' && item.text === text)
  expect(shown).toMatchObject([{ author: 'user' }])
}

async function beBusy() {
  const gate = createGate()
  await desk.begin({ run: 'pwd' }, { wait: gate })
  await gate.reached
  return gate
}

afterEach(() => desk.idle())

test.each([
  ['a digit', '1'],
  ['a letter', 'y'],
  ['exit', 'exit'],
  ['a shell escape', '!touch x'],
  ['a mention of a file', 'Look at @README.md please'],
  ['an escape character', 'before \x1b[201~1\x1b[31m after'],
  ['a trailing backslash', 'ends in \\'],
  ['10 KB over many lines', Array.from({ length: 700 }, (_, n) => `line\tnumber ${n}`).join('\n')],
  ['CJK and emoji', '请运行测试 テスト 👩‍👩‍👧'],
])('%s arrives once, as the user’s own words', async (_name, text) => {
  await waitForDelivery(await send(text))
  await expectAsText(text)
})

test.each(['/clear', ' \n/clear'])('%j is refused with the reason', async (text) => {
  await expect(send(text)).rejects.toThrow('starts with “/”')
})

test('a message never answers a dialog, whether that opens before it or after', async () => {
  const gate = createGate()
  await desk.begin({ wait: gate }, { run: 'touch unasked' })
  await gate.reached
  const early = await send('2')
  gate.open()
  const card = await desk.nextCard()
  const late = await send('yes')
  await desk.pane.readDialog()
  expect(await deliveryOf(early)).toEqual({ status: 'queued' })
  expect(desk.history(card)).toEqual([])

  await desk.pane.press('Escape')
  await waitForDelivery(early, late)
  await expect.poll(() => heard().slice(-2)).toEqual(['2', 'yes'])
  expect(desk.repo.has('unasked')).toBe(false)
})

test('a message joins the running turn as text, and leaves its open dialog alone', async () => {
  const text = '!touch x and see @README.md \x1b[201~1 请 👩‍👩‍👧\n\tjoined \\'
  const card = await desk.ask({ run: 'touch first' }, { run: 'touch second' })
  const id = await send(text)
  await desk.pane.waitFor('joined')
  expect(await deliveryOf(id)).toEqual({ status: 'queued' })
  expect(desk.history(card)).toEqual([])

  await desk.phone.answer(card, 'allow')
  const sameTurn = await desk.nextCard()
  await expect.poll(() => deliveryOf(id)).toMatchObject({ status: 'delivered' })
  await desk.phone.answer(sameTurn, 'allow')
  await desk.idle()
  await expectAsText(text)
})

test('a half-typed prompt at the desk stays apart', async () => {
  const draft = /^❯\shalf typed\s*$/m
  await desk.pane.type('half typed')
  await desk.pane.waitFor(draft)

  await waitForDelivery(await send('From the phone'))
  await expectOnce('From the phone')
  expect(heard().join()).not.toContain('half typed')
  await desk.pane.waitFor(draft)
  await desk.pane.press('C-u')
  await desk.pane.waitForGone(draft)
})

test('after Esc stops a turn, messages are not delivered, and say why, until someone types', async () => {
  const dropped = (text: string) => ({ status: 'dropped', reason: expect.stringContaining(text) })
  await beBusy()
  const id = await send('Behind the turn')
  await desk.pane.waitFor('Behind the turn')
  await desk.pane.press('Escape')
  await expect.poll(() => deliveryOf(id)).toEqual(dropped('removed from the queue'))
  await desk.idle()
  await send('Behind the turn', id)
  await expect.poll(() => deliveryOf(id)).toEqual(dropped('Type it in the terminal'))

  await desk.begin({ say: 'Going on.' })
  await waitForDelivery(await send('Behind the turn', id))
  await expectOnce('Behind the turn')
})

test('a pane in copy mode takes a message, and stays in copy mode', async () => {
  const { tmux } = desk.computer
  await tmux('copy-mode', '-t', desk.pane.id)
  await waitForDelivery(await send('While you scroll'))
  await expectOnce('While you scroll')
  expect(await tmux('display', '-p', '-t', desk.pane.id, '#{pane_in_mode}')).toMatch(/^1/)
  await tmux('copy-mode', '-q', '-t', desk.pane.id)
})

test('three sent to a busy agent arrive once and in order, with the phone gone', async () => {
  const gate = await beBusy()
  const ids = [await send('First'), await send('Second'), await send('Third')]
  await send('First', ids[0])
  desk.phone.close()
  gate.open()

  await expect.poll(() => heard().slice(-3)).toEqual(['First', 'Second', 'Third'])
  await desk.phone.reconnect()
  await waitForDelivery(...ids)
  await expectOnce('First')
})

test.each(['before', 'after'])(
  'equal messages arrive once each when the turn ends %s a killed helper is back',
  async (when) => {
    const text = `Again, ${when}`
    const gate = await beBusy()
    const ids = [await send(text), await send(text), await send(`Last, ${when}`)]
    await desk.computer.helper.kill()
    if (when === 'before') {
      gate.open()
      await expectOnce(text)
    }
    await desk.startHelper()
    gate.open()

    await waitForDelivery(...ids)
    await expectOnce(`Last, ${when}`)
    expect(heard().filter((prompt) => prompt.endsWith(`, ${when}`))).toEqual([
      text,
      text,
      `Last, ${when}`,
    ])
    const deliveries = await Promise.all(ids.map(deliveryOf))
    expect(new Set(deliveries.map((delivery) => JSON.stringify(delivery))).size).toBe(3)
  },
)
