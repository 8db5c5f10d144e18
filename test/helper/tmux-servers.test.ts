import { afterAll, beforeAll, expect, test } from 'vitest'
import { watchTerminal } from '../support/terminal'
import { openDesk } from './claude-desk'
import { startDesk, type Desk } from './codex/desk'

let desk: Desk
beforeAll(async () => void (desk = await startDesk()))
afterAll(() => desk.computer.stop())

test("keys get no credit for an answer in another server's pane with the same id", async () => {
  const other = await openDesk(desk.computer, desk.phone, desk.repo, { server: ['-L', 'work'] })
  expect(other.pane.id).toBe(desk.pane.id)
  const card = await other.ask({ run: 'touch at-the-desk' })
  await other.pane.readDialog()

  const terminal = await watchTerminal(desk.phone, desk.sessionId)
  await terminal.takeOver()
  await terminal.send({ key: 'Down' })
  await other.pane.press('Enter')
  await other.expectState(card, { status: 'answered_keyboard' })
  terminal.stop()
})

test('a server that hangs is named, and its panes are found once it answers', async () => {
  const { computer, phone, pane, sessionId } = desk
  const pid = Number(await computer.tmux('display-message', '-p', '#{pid}'))
  process.kill(pid, 'SIGSTOP')
  try {
    await expect(phone.call('terminal.attach', { sessionId })).rejects.toThrow('does not answer')
    await computer.helper.stop()
    await desk.startHelperAgain()
    await phone.waitForSession({ id: sessionId, tmuxTarget: null })
  } finally {
    process.kill(pid, 'SIGCONT')
  }
  await phone.waitForSession({ id: sessionId, tmuxTarget: pane.id })
})
