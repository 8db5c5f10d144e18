import { afterEach, beforeAll, describe, expect, test } from 'vitest'
import { createGate } from '../../dev/rig'
import { openDesk, shareDesk, type Desk } from './claude-desk'

const desk = shareDesk({ claudeSettings: { permissions: { ask: ['Bash(rm old.txt)'] } } })

const takeOver = async (sessionId: string) => {
  await desk.phone.call('terminal.attach', { sessionId })
  await desk.phone.call('terminal.control', {
    sessionId,
    checked: desk.phone.approvals().map(({ id }) => id),
  })
}

afterEach(async () => {
  await desk.idle()
  await expect.poll(desk.openCards).toEqual([])
})

describe('a background sub-agent’s prompt', () => {
  test('is named on the status line, and comes back on a key press in its pane alone', async () => {
    const { tmux } = desk.computer
    const options = () =>
      Promise.all(
        ['-g', '-gw', '-q', '-w', '-p'].map((scope) => tmux('show', scope, '-t', desk.pane.id)),
      )
    const optionsBefore = await options()
    const here = await desk.computer.attach(desk.pane)
    const elsewhere = await desk.computer.attach(await desk.computer.openShell())
    const command = 'until test -e go; do sleep 0.1; done; touch helped'
    const card = await desk.ask(desk.subAgent({ run: command }))

    await elsewhere.waitFor(/Farnod: a Claude Code prompt waits in \w+:0/)
    await elsewhere.enter('sleep 1; echo typed$((1 + 1))')
    await elsewhere.waitFor('typed2')
    await here.waitFor('Press the right arrow to see it here')
    expect(desk.history(card)).toEqual([])
    expect(await desk.pane.hasDialog()).toBe(false)
    expect(await options()).toEqual(optionsBefore)

    await here.press('Right')
    await desk.expectState(card, { status: 'fallback_keyboard' })
    await desk.pane.answer('yes')
    await desk.expectState(card, { status: 'answered_keyboard' })
    await desk.repo.write({ go: '' })
    await desk.expectState(card, { status: 'answered_keyboard', outcome: 'allow' })
    await here.waitForGone('Farnod:')
    await Promise.all([here.close(), elsewhere.close()])
  })

  test('comes back on Take over', async () => {
    const card = await desk.ask(desk.subAgent({ run: 'touch taken-over' }))
    await takeOver(desk.sessionId)
    await desk.expectState(card, { status: 'fallback_keyboard' })
    await desk.pane.answer('no')
    await desk.expectState(card, { status: 'answered_keyboard', outcome: 'deny' })
  })

  test('comes back for a control client such as iTerm2’s, but not for the phone’s', async () => {
    await desk.phone.call('terminal.attach', { sessionId: desk.sessionId })
    const here = await desk.computer.attach(desk.pane)
    const card = await desk.ask(desk.subAgent({ run: 'touch in-control' }))
    await here.waitFor('Press the right arrow')
    expect(desk.history(card)).toEqual([])

    const client = await desk.computer.openShell()
    await client.enter(`TMUX= tmux -S "\${TMUX%%,*}" -C attach -t ${desk.pane.id} >/dev/null`)
    await desk.expectState(card, { status: 'fallback_keyboard' })
    await desk.pane.answer('no')
    await Promise.all([client.close(), here.close()])
  })

  test.each([
    ['outside tmux', () => ({ TMUX: '', TMUX_PANE: '' })],
    ['in a terminal that only inherited a pane’s variables', () => ({ TMUX_PANE: desk.pane.id })],
    ['when the pane that it inherited them from has closed', () => ({ TMUX_PANE: '%999' })],
  ])('comes back at once %s', async (_where, variables) => {
    const env = variables()
    const other = await openDesk(desk.computer, desk.phone, desk.repo, { env })
    const card = await other.ask(other.subAgent({ run: 'touch outside' }))

    await other.pane.waitForDialog()
    await other.expectState(card, {
      status: 'fallback_keyboard',
      reason: expect.stringContaining('tmux'),
    })
    await desk.phone.waitForSession({ id: other.sessionId, tmuxTarget: null })
    await other.pane.close()
  })

  test.each([
    ['hidden', async () => {}],
    ['on the screen', () => takeOver(desk.sessionId).then(desk.pane.waitForDialog)],
  ])(
    'is not credited to the keyboard when Claude Code stops the sub-agent while it is %s',
    async (_where, prepare) => {
      const gate = createGate()
      const card = await desk.ask(desk.subAgent({ run: 'touch withdrawn' }), ({ results }) => [
        { wait: gate },
        { tool: 'TaskStop', input: { task_id: results[0]!.text.match(/agentId: (\w+)/)![1] } },
      ])
      await prepare()
      gate.open()

      await desk.expectState(card, { status: 'expired_session' })
      expect(desk.history(card)).not.toContain('answered_keyboard')
    },
  )
})

describe('in auto mode', () => {
  let auto: Desk
  beforeAll(async () => {
    const repo = await desk.computer.makeRepo('scratch', { 'old.txt': '' })
    auto = await openDesk(desk.computer, desk.phone, repo, { permissionMode: 'auto' })
  })

  test('a dangerous removal offers only Deny, and says where to allow', async () => {
    const { repo } = auto
    const removal = { run: `rm -rf '${repo.path}'` }

    const first = await auto.ask(removal, removal)
    expect(first.body?.options.map(({ effect }) => effect)).toEqual(['deny', 'deny'])
    expect(first.body?.notice).toMatch(/take over the terminal.*two minutes/)
    expect(await desk.phone.answer(first, 'deny')).toMatchObject({ status: 'answered_app' })

    const second = await auto.nextCard()
    await takeOver(auto.sessionId)
    await auto.pane.waitFor('will automatically block this request')
    await auto.pane.answer('no')
    await auto.expectState(second, { status: 'answered_keyboard', outcome: 'deny' })
    await auto.expectState(first, { status: 'answered_app', outcome: 'deny' })
    expect(repo.has('old.txt')).toBe(true)
  })

  test('a removal under an ask rule can be allowed', async () => {
    await auto.begin({ run: 'rm old.txt' })
    const card = await desk.phone.waitForApproval({ body: { command: 'rm old.txt', notice: null } })

    await desk.phone.answer(card, 'allow')
    await expect.poll(() => auto.repo.has('old.txt')).toBe(false)
  })
})
