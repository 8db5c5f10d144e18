import { afterAll, beforeAll, expect, test } from 'vitest'
import { startComputer, type Computer } from '../../dev/rig'
import { pairPhone, type Phone } from '../support/phone'
import { openShellSession, watchTerminal } from '../support/terminal'

const CHECK_NEEDED = { code: 'check_needed' }

let computer: Computer
let phone: Phone

beforeAll(async () => {
  computer = await startComputer()
  computer.model.script('clean up', [{ run: 'rm -rf dist' }, { say: 'All clean.' }])
  computer.model.script('greet me', [{ say: 'Hello from the model.' }])
  phone = await pairPhone(computer)
})
afterAll(() => computer.stop())

test.each(['openClaude', 'openCodex'] as const)(
  '%s: a typed line is submitted, and keys answer a destructive request only after the check',
  async (open) => {
    const repo = await computer.makeRepo(open, { 'dist/app.js': '' })
    const pane = await computer[open](repo)
    await pane.prompt('greet me')
    await pane.waitFor('Hello from the model.')
    const { id: sessionId } = await phone.waitForSession({ tmuxTarget: pane.id, state: 'idle' })
    const terminal = await watchTerminal(phone, sessionId)
    await terminal.takeOver()
    await terminal.enter('please clean up 构建')

    const { id } = await phone.waitForApproval({ sessionId, tier: 'destructive' })
    await expect(terminal.send({ key: 'Enter' })).rejects.toMatchObject(CHECK_NEEDED)
    await expect(terminal.takeOver(['another'])).rejects.toMatchObject(CHECK_NEEDED)
    await terminal.takeOver([id])
    await pane.readDialog()
    expect(repo.has('dist')).toBe(true)

    await terminal.send({ key: 'Enter' }, [id])
    expect(await phone.waitForState(id, 'answered_app')).toMatchObject({
      phone: { id: phone.hello.phoneId },
      chosenOptionId: null,
    })
    await terminal.waitFor(/All clean\./)
    expect(repo.has('dist')).toBe(false)
    terminal.stop()
    await pane.close()
  },
)

test("no other session's terminal is a way round the check", async () => {
  const { sessionId } = await openShellSession(computer, phone)
  const terminal = await watchTerminal(phone, sessionId)
  await terminal.takeOver()
  await terminal.enter('claude --permission-mode manual "clean up"')

  const request = await phone.waitForApproval({ state: { status: 'pending' } })
  expect(request.sessionId).not.toBe(sessionId)
  await expect(terminal.send({ text: '1' })).rejects.toMatchObject(CHECK_NEEDED)
  terminal.stop()

  // A live agent can be suspended to its shell, and Codex can open its other sessions.
  const beside = await computer.openCodex(await computer.makeRepo('beside'))
  const second = await watchTerminal(
    phone,
    (await phone.waitForSession({ tmuxTarget: beside.id })).id,
  )
  await expect(second.takeOver()).rejects.toMatchObject(CHECK_NEEDED)
  await second.takeOver([request.id])
  second.stop()
})
