import { join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startComputer, type Computer } from '../../dev/rig'
import { pairPhone, type Phone } from '../support/phone'
import { startSmallServer, THREAD_ID, type SmallServer } from './codex/small-server'

const COMMAND = 'item/commandExecution/requestApproval'

let computer: Computer
let phone: Phone
let server: SmallServer
let codexHome: string

beforeAll(async () => {
  computer = await startComputer({ helper: false })
  codexHome = join(computer.folders.home, 'not yet: here', 'long'.repeat(30), 'codex')
  await computer.helper.start({ CODEX_HOME: codexHome })
  phone = await pairPhone(computer)
  server = await startSmallServer(codexHome, '9.0.0')
})
afterAll(() => Promise.all([server.stop(), computer.stop()]))

const problems = async () => (await computer.helper.cli(['status'])).stdout

async function raise(method: string, params: object) {
  const known = phone.approvals().map(({ id }) => id)
  const requestId = server.ask(method, { itemId: 'item', ...params })
  return { requestId, ...(await phone.waitForApproval(({ id }) => !known.includes(id))) }
}

test('a server is joined once its folders appear, however long or odd their path', async () => {
  expect(await phone.waitForSession()).toMatchObject({ id: THREAD_ID, tmuxTarget: null })
})

test('a session that is first read in the moment of its start shows all the same', async () => {
  server.startThread('young')
  expect(await phone.waitForSession({ id: 'young' })).toMatchObject({ state: 'idle' })
  server.notify('thread/closed', { threadId: 'young' })
  await phone.waitForSession({ id: 'young', state: 'ended' })
})

test.each([
  ['kind of request', 'item/teleport/requestApproval', {}],
  ['decision', COMMAND, { command: 'ls', availableDecisions: ['accept', 'acceptForEver'] }],
])('an unknown %s has a card with no options, and gets no reply', async (_name, method, params) => {
  const request = await raise(method, params)
  expect(request).toMatchObject({
    kind: 'other',
    body: { options: [] },
    state: { status: 'fallback_keyboard' },
  })
  await expect(phone.answer(request, 'accept')).rejects.toMatchObject({ code: 'unavailable' })
  server.resolve(request.requestId)
  await phone.waitForState(request.id, 'answered_keyboard')
  expect(server.replies).toEqual([])
})

test('unknown events are named with the version, and break nothing', async () => {
  server.sendText('not JSON')
  server.notify('turn/completed', { turn: 'of another shape' })
  server.notify('thread/teleported', {})
  server.ask('item/tool/call', {})
  server.notify('thread/name/updated', { threadName: 'Still here' })
  await phone.waitForSession({ title: 'Still here', state: 'running' })
  expect(await problems()).toMatch(
    /Codex 9\.0\.0 .*teleport.*turn\/completed, thread\/teleported\)/,
  )
  expect(server.replies).toEqual([])
})

test('a thread that waits with no request still has a card', async () => {
  server.setFlags('waitingOnApproval')
  const { id } = await phone.waitForApproval({ state: { status: 'fallback_keyboard' } })
  await phone.waitForSession({ state: 'waiting' })
  server.setFlags()
  await phone.waitForState(id, 'expired_session')
})

test("the TUI's own timeout on a question is not credited to the keyboard", async () => {
  const questions = [{ id: 'q', header: '', question: 'Why?', isOther: true, isSecret: false }]
  const params = { questions, isBlocking: false, startedAtMs: Date.now() - 120_000 }
  const request = await raise('item/tool/requestUserInput', params)
  server.resolve(request.requestId)
  expect(await phone.waitForState(request.id, 'expired_session')).toMatchObject({
    reason: expect.stringContaining('two minutes'),
  })
})

test("a denied retry doesn't undo the yes that a command got first", async () => {
  const asked = { itemId: 'retried', command: 'ls', availableDecisions: ['accept', 'cancel'] }
  const first = await raise(COMMAND, asked)
  server.resolve(first.requestId)
  const retry = await raise(COMMAND, { ...asked, approvalId: 'retry' })
  server.resolve(retry.requestId)
  const item = { type: 'commandExecution', id: 'retried', command: 'ls', commandActions: [] }
  server.notify('item/completed', { turnId: 'turn', item: { ...item, status: 'declined' } })
  await phone.waitForApproval({ id: first.id, state: { outcome: 'allow' } })
})

const saveHost = {
  applyNetworkPolicyAmendment: {
    network_policy_amendment: { host: 'example.com', action: 'allow' },
  },
}
const network = {
  networkApprovalContext: { host: 'example.com', protocol: 'https' },
  availableDecisions: ['accept', 'acceptForSession', saveHost, 'cancel'],
}

test('a network request that closes while the turn goes on was answered at the keyboard', async () => {
  const request = await raise(COMMAND, network)
  server.resolve(request.requestId)
  await phone.waitForState(request.id, 'answered_keyboard')
})

test('a cut tie puts a prompt out of reach until it mends, and the choice goes back unchanged', async () => {
  const request = await raise(COMMAND, network)
  server.dropClients()
  for (const status of ['fallback_keyboard', 'pending'] as const) {
    await phone.waitForEvent('approval.updated', { id: request.id, state: { status } })
  }
  await phone.waitForSession({ notice: null, capabilities: { send: { on: true } } })
  expect(await phone.answer(request, 'allowHost')).toMatchObject({ status: 'answered_app' })
  expect(server.replies).toEqual([{ result: { decision: saveHost } }])
})

test('a version that is too old is named, and shows no sessions', async () => {
  await server.stop()
  server = await startSmallServer(codexHome, '0.149.1')
  await expect.poll(problems).toContain('Codex 0.149.1 is too old. Update it to 0.160.1')
  await phone.waitForSession({ id: THREAD_ID, state: 'ended' })
})
