import { afterAll, beforeAll, expect, test } from 'vitest'
import { descendantsOf, signalProcess } from '../../dev/rig/processes'
import { watchTerminal } from '../support/terminal'
import { startDesk, type Desk } from './codex/desk'
import { outline, readPages } from './codex/timeline'

let desk: Desk
beforeAll(async () => void (desk = await startDesk()))
afterAll(() => desk.computer.stop())

const live = () => desk.phone.sessions().filter(({ state }) => state !== 'ended')
const liveIds = () => live().map(({ id }) => id)
const lines = async (id: string) => (await readPages(desk.phone, id)).flat().map(outline)

/** Gives the session that a command leads to, once it is the only live one. */
async function switchBy(command: string) {
  const known = desk.phone.sessions().map(({ id }) => id)
  await desk.pane.prompt(command)
  await desk.pane.waitFor('Use current Git worktree')
  await desk.pane.press('Enter')
  const session = await desk.phone.waitForSession(({ id }) => !known.includes(id))
  await expect.poll(liveIds).toEqual([session.id])
  return session
}

const CONVERSATION = ['keyboard: Mend the basket', 'agent: Mended.']

test('a session has its title, project and pane, and naming it makes no second one', async () => {
  desk.computer.model.script('Mend the basket', [{ say: 'Mended.' }], { title: 'Basket totals' })
  await desk.pane.prompt('Mend the basket')
  await desk.phone.waitForSession({ title: 'Basket totals', state: 'idle' })
  expect(desk.phone.sessions()).toMatchObject([
    { project: { name: 'shop' }, tmuxTarget: desk.pane.id, steering: 'turns', notice: null },
  ])
})

test('/fork, /new and /resume each leave one live session in the pane', async () => {
  const fork = await switchBy('/fork')
  await desk.pane.waitFor('Fork created')
  expect(await lines(fork.id)).toEqual(CONVERSATION)
  const fresh = await switchBy('/new')
  await desk.pane.waitForGone('Fork created')
  expect(await lines(fresh.id)).toEqual([])
  expect(await lines(desk.sessionId)).toEqual(CONVERSATION)

  await desk.pane.prompt(`/resume ${desk.sessionId}`)
  await expect.poll(live).toMatchObject([{ id: desk.sessionId, tmuxTarget: desk.pane.id }])
})

test('/quit ends the session, and resuming it on another tmux server finds that pane', async () => {
  const { computer, pane, phone, repo, sessionId } = desk
  await pane.prompt('/quit')
  await desk.waitForState('ended')
  await expect(desk.send('Anyone there?')).rejects.toMatchObject({ code: 'unavailable' })

  const server = ['-L', 'work']
  await computer.openShell(repo, { server })
  const next = await computer.openCodex(repo, { args: ['resume', sessionId], server })
  await phone.waitForSession({ id: sessionId, state: 'idle', tmuxTarget: next.id })
  await next.close()
  await expect.poll(liveIds).toEqual([])
})

test("a killed TUI's prompt stays answerable, and its session ends with the turn", async () => {
  const { computer, phone, repo } = desk
  const pane = await computer.openCodex(repo)
  await pane.prompt(desk.script([{ run: 'touch orphan' }]))
  const request = await phone.waitForApproval({ body: { command: 'touch orphan' } })
  await pane.close()
  await phone.waitForSession({ state: 'waiting', notice: /no longer open/ })
  await expect(watchTerminal(phone, request.sessionId)).rejects.toMatchObject({ code: 'closed' })

  await phone.answer(request, 'allow')
  await expect.poll(liveIds).toEqual([])
  expect(await repo.has('orphan')).toBe(true)
})

test('a pane stays usable after its Codex has gone in the middle of a turn', async () => {
  const { computer, phone, repo } = desk
  const pane = await computer.openCodex(repo)
  await pane.prompt(desk.script([{ run: 'touch mid-turn' }]))
  const request = await phone.waitForApproval({ body: { command: 'touch mid-turn' } })
  const shell = await computer.tmux('display-message', '-p', '-t', pane.id, '#{pane_pid}')
  for (const { pid } of await descendantsOf(Number(shell))) signalProcess(pid, 'SIGKILL')
  await phone.waitForSession({
    id: request.sessionId,
    tmuxTarget: pane.id,
    notice: /no longer open/,
  })

  await phone.answer(request, 'allow')
  await expect.poll(liveIds).toEqual([])
  const terminal = await watchTerminal(phone, request.sessionId)
  await terminal.takeOver()
  await terminal.enter('echo $((6 * 7))nd')
  await terminal.waitFor(/42nd/)
  terminal.stop()
})

test("a side chat's prompt shows in its session", async () => {
  const { computer, phone, repo, sessionId } = desk
  const pane = await computer.openCodex(repo, { args: ['resume', sessionId] })
  await pane.waitFor('Mended.')
  await pane.prompt(`/side ${desk.script([{ run: 'touch aside' }])}`)
  const request = await phone.waitForApproval({ sessionId, body: { command: 'touch aside' } })
  expect(request.body!.details[0]).toEqual({ label: 'Asked by', text: 'A side chat' })
  await phone.answer(request, 'allow')
  await desk.waitForState('idle')
  expect(await repo.has('aside')).toBe(true)
})

test('none of this was new to the helper, or made it fail', async () => {
  expect(JSON.stringify(await desk.computer.helper.status())).not.toContain("doesn't know")
  expect(desk.computer.helper.output()).not.toContain('Failed while')
})
