import { anApproval } from '../../../../dev/fake-link'
import { startApprovals, useApprovalStore } from './approvals'

function start() {
  const listeners = new Map()
  const replies = []
  const hub = {
    on: (name, listener) => listeners.set(name, listener),
    call: () => new Promise((resolve) => replies.push(resolve)),
  }
  useApprovalStore.setState({}, true)
  startApprovals({ hub, storage: { bind() {} } })
  const hear = (name, data) => listeners.get(name)('machine', data)
  const connect = (...approvals) => hear('link.opened', { fleet: { approvals }, hello: { at: 9 } })
  return { hear, connect, replies }
}
const request = () => useApprovalStore.getState().machine['approval-1']
const settle = () => new Promise((resolve) => setImmediate(resolve))

test("a snapshot's tier replaces the cached one", () => {
  const { connect } = start()
  connect(anApproval({ tier: 'read' }))
  connect(anApproval({ tier: 'destructive' }))
  expect(request().tier).toBe('destructive')
})

test('a request that the helper has forgotten closes, with credit to nobody', async () => {
  const { connect, replies } = start()
  connect(anApproval())
  connect()
  replies[0]([])
  await settle()
  expect(request().state).toMatchObject({ status: 'expired_session', outcome: null })
})

test("a reply that an event overtook doesn't reopen its request", async () => {
  const { hear, connect, replies } = start()
  const state = { status: 'answered_keyboard', outcome: 'deny', answeredAt: 5 }
  connect(anApproval())
  connect()
  replies[0]([{ id: 'approval-1', state: { status: 'pending' } }])
  hear('approval.answered', { id: 'approval-1', state })
  await settle()
  expect(request().state).toEqual(state)
})
