import { setTimeout as delay } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { createLinkHub } from '../../apps/mobile/src/services/link/create-link-hub'
import { statusOf } from '../../apps/mobile/src/services/request'
import { createStorage } from '../../apps/mobile/src/services/storage'
import {
  sendAnswer,
  startApprovals,
  useApprovalStore,
} from '../../apps/mobile/src/stores/approvals'
import { startComputer } from '../../dev/rig'
import { opener, pairPhone } from '../support/phone'

// Shared between the two agents. `npm run test:faults` sets it to 1,000.
const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 16) / 2

const fault = fc.record({
  kind: fc.constantFrom('reset', 'reset', 'holdThenReset', 'kill', 'restart'),
  // Where in the answer's journey the fault strikes.
  afterMs: fc.oneof(fc.nat(6), fc.nat(60)),
})

async function startApp(computer) {
  const { credentials, close } = await pairPhone(computer)
  close()
  const hub = createLinkHub(opener)
  const sent: string[] = []
  const link = { connections: 0, state: '' }
  const countingHub = {
    ...hub,
    call(machineId, name, params) {
      if (name === 'approval.answer') sent.push(params.id)
      return hub.call(machineId, name, params)
    },
  }
  const storage = createStorage({ read: () => null, write() {}, remove() {} }, () => {})
  startApprovals({ hub, storage })
  hub.on('link.opened', () => link.connections++)
  hub.on('link.changed', (_machineId, { state }) => (link.state = state))
  hub.connect('computer', [computer.helper.address], credentials)
  onTestFinished(() => {
    hub.close()
    storage.close()
  })
  return {
    link,
    sent,
    wake: hub.wake,
    allow: (id) => sendAnswer(countingHub, 'computer', { id, optionId: firstOption(id) }),
    cardsFor: (command) => requests().filter(({ body }) => body?.command === command),
  }
}
const requests = () => Object.values(useApprovalStore.getState().computer ?? {})
const firstOption = (id) => requests().find((request) => request.id === id)!.body!.options[0]!.id

test.for([
  ['Codex', 'openCodex', 1],
  ['Claude Code', 'openClaude', 2],
] as const)(
  '%s: cuts and restarts during an answer lose no request and send no answer twice',
  { timeout: 60_000 + ROUNDS * 10_000 },
  async ([, open, seed]) => {
    const computer = await startComputer()
    onTestFinished(computer.stop)
    const repo = await computer.makeRepo('shop', { 'ran.txt': '' })
    const pane = await computer[open](repo)
    const app = await startApp(computer)
    const { helper, network } = computer

    for (const [round, { kind, afterMs }] of fc
      .sample(fault, { seed, numRuns: ROUNDS })
      .entries()) {
      const command = `echo ${round} >> ran.txt`
      const at = `round ${round}: ${kind} after ${afterMs} ms`
      const statuses = () => app.cardsFor(command).map(statusOf).join()
      const status = () => expect.poll(statuses, { message: at })
      computer.model.script(`round ${round}.`, [{ run: command }, { say: `Done ${round}.` }])
      await pane.prompt(`Do round ${round}.`)
      await status().toBe('pending')
      const { id } = app.cardsFor(command)[0]!
      const { connections } = app.link

      if (kind === 'holdThenReset') network.cut()
      const answering = app.allow(id)
      await delay(afterMs)
      if (kind === 'kill') await helper.kill().then(() => helper.start())
      else if (kind === 'restart') await helper.restart()
      else network.reset()
      network.restore()
      await answering
      app.wake()
      await expect
        .poll(() => app.link.connections > connections && app.link.state)
        .toBe('connected')

      await status().toMatch(/^(pending|answered_app)$/)
      const gestures = statuses() === 'pending' ? 2 : 1
      if (gestures === 2) {
        expect((await repo.read('ran.txt')).split('\n'), at).not.toContain(String(round))
        await app.allow(id)
      }
      await pane.waitFor(`Done ${round}.`)
      await status().toBe('answered_app')
      expect(
        app.sent.filter((each) => each === id),
        at,
      ).toHaveLength(gestures)
    }

    const everyRoundOnce = Array.from({ length: ROUNDS }, (_, round) => `${round}\n`).join('')
    expect(await repo.read('ran.txt')).toBe(everyRoundOnce)
  },
)
