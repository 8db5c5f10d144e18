import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { MAX_QUEUED_MESSAGES, Messages } from './messages'
import { openMessageJournal } from './sent-message'

function openMessages() {
  const folder = mkdtempSync(join(tmpdir(), 'farnod-messages-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const agent = { send: vi.fn(async () => {}) }
  const sessions = { agentAbleTo: () => agent }
  const messages = new Messages(openMessageJournal(folder), sessions, () => {}, Date.now)
  const send = (id, text = 'Hello', sessionId = 'one') =>
    messages.send({ id, sessionId, text, comment: null }, { id: 'phone', name: 'Phone' })
  return { agent, messages, send }
}

test("a repeat goes once, and other words under its id don't pass for sent", async () => {
  const { agent, send } = openMessages()
  await Promise.all([send('a'), send('a')])
  await expect(send('a', 'Goodbye')).rejects.toMatchObject({ code: 'bad_request' })
  await expect(send('a', 'Hello', 'two')).rejects.toMatchObject({ code: 'bad_request' })
  expect(agent.send).toHaveBeenCalledOnce()
})

test("a session's queue has a limit, and takes more once the agent has read one", async () => {
  const { messages, send } = openMessages()
  for (let count = 0; count < MAX_QUEUED_MESSAGES; count++) await send(String(count))
  await expect(send('late')).rejects.toMatchObject({ code: 'too_many' })
  await send('elsewhere', 'Hello', 'two')
  messages.settle('0', { status: 'delivered', itemId: 'item' })
  expect((await send('late')).delivery).toEqual({ status: 'queued' })
})
