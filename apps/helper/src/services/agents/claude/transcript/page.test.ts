import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { CLIP_MARK } from './clip-strings'
import { Follower } from './follower'
import { readItemText } from './item-text'
import { readPage } from './page'

const timestamp = '2027-01-01T10:00:00.000Z'
const record = (type, content, more = {}) =>
  `${JSON.stringify({ message: { content }, type, timestamp, ...more })}\n`
const say = (text) => record('assistant', [{ type: 'text', text }])
const call = (id) =>
  record('assistant', [{ type: 'tool_use', id, name: 'Bash', input: { command: id } }])
const result = (id, content = '', is_error = false) =>
  record('user', [{ type: 'tool_result', content, is_error, tool_use_id: id }])

function follow(content: string | null) {
  const folder = mkdtempSync(join(tmpdir(), 'farnod-transcript-'))
  const path = join(folder, 'projects', 'shop', 'talk.jsonl')
  const write = (text) => {
    mkdirSync(dirname(path), { recursive: true })
    appendFileSync(path, text)
  }
  if (content !== null) write(content)
  const live = []
  const listener = { onEntries: (_entries, items) => live.push(...items), onRewritten: vi.fn() }
  const follower = new Follower(path, Infinity, listener)
  onTestFinished(() => {
    follower.stop()
    rmSync(folder, { recursive: true })
  })
  return { follower, path, write, live, listener }
}

async function readAll(follower) {
  const pages = [await readPage(follower, null)]
  while (pages[0].before) pages.unshift(await readPage(follower, pages[0].before))
  return { pages, items: pages.flatMap(({ items }) => items) }
}

test('pages join with no gap or double, and never part a call from its result', async () => {
  const rounds = Array.from({ length: 100 }, (_, n) => n)
  const { follower } = follow(
    rounds
      .flatMap((n) => [
        say(`Round ${n}`),
        call(`a${n}`),
        call(`b${n}`),
        result(`b${n}`, 'é'.repeat(n * 700), true),
        result(`a${n}`),
      ])
      .join(''),
  )
  const { pages, items } = await readAll(follower)

  expect(pages).toHaveLength(6)
  expect(items.map(({ text, status }) => status ?? text)).toEqual(
    rounds.flatMap((n) => [`Round ${n}`, 'done', 'failed']),
  )
})

test.each(['last', 'in the middle'])(
  'a 20 MB record that lies %s keeps its meaning',
  async (place) => {
    const huge = result('build', 'a "log" line\n'.repeat(1_300_000), true)
    const { follower } = follow(
      say('Before') + call('build') + huge + (place === 'last' ? '' : say('After')),
    )
    const { items } = await readPage(follower, null)
    expect(items.slice(0, 2)).toMatchObject([
      { text: 'Before' },
      { text: 'build', status: 'failed' },
    ])

    const text = await readItemText(follower, items[1].id)
    expect(text.slice(0, 22)).toBe('$ build\n\na "log" line\n')
    expect(text.slice(-CLIP_MARK.length)).toBe(CLIP_MARK)
    expect(text.length).toBeLessThan(1_100_000)
  },
)

test('a transcript whose folder appears later is followed, a whole record at a time', async () => {
  const { follower, write, live } = follow(null)
  expect(await readPage(follower, null)).toEqual({ items: [], before: null })

  const second = Buffer.from(say('请'))
  const middle = second.indexOf('请') + 1
  write(Buffer.concat([Buffer.from(say('One')), second.subarray(0, middle)]))
  await expect.poll(() => live).toMatchObject([{ text: 'One' }])
  write(second.subarray(middle))
  await expect.poll(() => live).toMatchObject([{ text: 'One' }, { text: '请' }])
})

test('a transcript that shrinks is read afresh', async () => {
  const { follower, path, listener } = follow(say('One') + say('Two'))
  await follower.catchUp()
  writeFileSync(path, say('Anew'))

  expect((await readPage(follower, null)).items).toMatchObject([{ text: 'Anew' }])
  expect(listener.onRewritten).toHaveBeenCalledOnce()
})

test('damaged, unknown and hidden records are skipped, and notes are told from words', async () => {
  const queued = { type: 'queued_command', prompt: 'Also this', origin: { kind: 'human' } }
  const { follower } = follow(
    [
      '{"type":"user","mess\n\nnull\n{"type":"novelty","message":7}\n',
      record('user', 'A reminder', { isMeta: true }),
      record('assistant', [{ type: 'thinking', thinking: 'Hm' }]),
      record('user', [{ type: 'text', text: '<div> is broken' }, { type: 'image' }]),
      record('attachment', [], { attachment: queued }),
      record('user', '<bash-input>ls</bash-input>'),
      record('user', '<task-notification><summary>Tests done</summary></task-notification>'),
      record('user', 'Deploy', { origin: { kind: 'plugin', name: 'timer' } }),
    ].join(''),
  )
  const { items } = await readAll(follower)
  expect(items.map(({ author, kind, text }) => `${author ?? kind}: ${text}`)).toEqual([
    'keyboard: <div> is broken\n[image]',
    'keyboard: Also this',
    'system: Ran in the shell: ls',
    'system: Tests done',
    'system: From timer: Deploy',
  ])
})

test('a made-up cursor or item is refused', async () => {
  const { follower } = follow(say('One'))
  for (const cursor of ['-1', 'x', '', '99999']) {
    await expect(readPage(follower, cursor)).rejects.toMatchObject({ code: 'bad_request' })
  }
  for (const id of ['talk:5:0', 'talk:99999:0', 'other:0:0', '../x']) {
    await expect(readItemText(follower, id)).rejects.toMatchObject({ code: 'not_found' })
  }
})
