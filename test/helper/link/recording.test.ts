import { expect, onTestFinished, test } from 'vitest'
import { startComputer } from '../../../dev/rig'
import { connectPhone } from '../../support/phone'
import { pairAt } from './local-link'
import { startGoBetween } from './sockets'

test('a recording of pairing and a whole conversation holds nothing in clear', async () => {
  const computer = await startComputer({ name: 'Orchard', code: 'random' })
  onTestFinished(computer.stop)
  const repo = await computer.makeRepo('marmalade', { 'recipe.txt': 'oranges\n' })
  const [prompt, command, reply] = [
    'add the hidden ingredient',
    'echo cardamom >> recipe.txt',
    'The spice is in',
  ]
  computer.model.script(prompt, [{ run: command }, { say: reply }])
  await computer.openClaude(repo)

  // The go-between also sees the phone's frames without WebSocket's own masking.
  const recording = []
  const record = (bytes) => recording.push(bytes) && [bytes]
  computer.network.tap(record)
  const address = await startGoBetween(computer.helper.address.port, {
    phone: record,
    helper: record,
  })

  const { code } = await computer.helper.invite()
  const credentials = await pairAt([address], { code, phoneName: 'Pocket phone' })
  const phone = await connectPhone(address, credentials)
  const { id: sessionId } = await phone.waitForSession({ capabilities: { send: { on: true } } })
  await phone.call('timeline.open', { sessionId })
  await phone.call('terminal.attach', { sessionId })
  await phone.call('turn.start', { sessionId, id: 'first', text: prompt, comment: null })
  await phone.answer(await phone.waitForApproval({ state: { status: 'pending' } }), 'allow')
  await expect.poll(() => JSON.stringify(phone.heard('timeline.items'))).toContain(reply)
  const diff = await phone.call('diff.get', { sessionId })

  const understood = JSON.stringify([phone.hello, phone.events, diff])
  const secrets = [
    prompt,
    command,
    reply,
    repo.path,
    'oranges',
    'Orchard',
    'Pocket phone',
    'approval.opened',
    sessionId,
  ]
  expect(secrets.filter((secret) => !understood.includes(secret))).toEqual([])

  const tape = Buffer.concat(recording)
  const { helperKey, fingerprint } = credentials
  const keys = [helperKey, fingerprint, phone.hello.phoneId].flatMap((hex) => [
    hex,
    Buffer.from(hex, 'hex'),
  ])
  expect(tape.includes('Sec-WebSocket-Key')).toBe(true)
  expect([code, ...secrets, ...keys].filter((secret) => tape.includes(secret))).toEqual([])
})
