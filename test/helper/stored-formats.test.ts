import { cpSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { startComputer } from '../../dev/rig'
import { store, vault } from '../stored/v1/phone.json'
import { connectPhone } from '../support/phone'

test("the first release's state opens whole: its key, its phone, its requests and its messages", async () => {
  const computer = await startComputer({ helper: false })
  onTestFinished(computer.stop)
  cpSync(join(import.meta.dirname, '../stored/v1/helper'), computer.folders.farnodHome, {
    recursive: true,
  })
  await computer.helper.start()

  const [{ id: fingerprint, helperKey }] = Object.values(store.machines.value)
  const [secretKey] = Object.values(vault)
  const phone = await connectPhone(computer.helper.address, { fingerprint, helperKey, secretKey })
  expect((await computer.helper.status()).problems).toEqual([])

  const ids = Object.keys(store.approvals.value[fingerprint])
  expect(await phone.call('approval.states', { ids })).toMatchObject([
    { state: { status: 'answered_app', outcome: 'allow' } },
    { state: { status: 'expired_session' } },
  ])
  const [{ message }] = store.outbox.value[fingerprint]
  expect(await phone.call('message.receipts', { ids: [message.id] })).toMatchObject([
    { id: message.id, delivery: { status: 'dropped' } },
  ])
})
