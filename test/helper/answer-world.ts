import { Refusal, type Effect } from '@farnod/shared/schema'
import { approvalRoutes } from '../../apps/helper/src/routes/approval'
import type { Agent, AgentHost, Prompt } from '../../apps/helper/src/services/agents/agent'
import { hostAgent } from '../../apps/helper/src/services/agents/host'
import { createServices } from '../../apps/helper/src/services/services'
import { readSettings } from '../../apps/helper/src/settings'
import { faults } from '../../apps/mobile/src/services/link/faults'
import { statusOf } from '../../apps/mobile/src/services/request'
import { createStorage } from '../../apps/mobile/src/services/storage'
import {
  sendAnswer,
  startApprovals,
  useApprovalStore,
} from '../../apps/mobile/src/stores/approvals'

const MACHINE = 'machine'
const PHONE = { id: 'phone', name: 'Phone' }

const option = (effect: Effect) => ({
  id: effect,
  label: effect,
  scope: null,
  effect,
  input: null,
  grants: [],
})
const PROMPT: Prompt = {
  key: 'prompt',
  sessionId: 'session',
  kind: 'command',
  title: 'Run this command?',
  command: 'touch x',
  cwd: '/nowhere/shop',
  denyEffect: 'It does not run.',
  actions: [{ kind: 'command', command: 'touch x' }],
  options: [option('allow'), option('deny')],
  openedAt: 1,
}
const SESSION = {
  id: 'session',
  conversationId: 'conversation',
  cwd: PROMPT.cwd,
  title: null,
  state: 'running',
  pane: null,
  steering: 'turns',
  send: { on: true },
  stop: { on: true },
  notice: null,
  turnStartedAt: 1,
  startedAt: 1,
  updatedAt: 1,
} as const

/**
 * The app's real store and the helper's real services around one prompt. The link and the agent are
 * queues that move only when told to, so that a test can try every order.
 */
export function createAnswerWorld(stateFolder: string) {
  const tally = { gestures: 0, sent: 0, passedOn: 0 }
  let winner: { by: 'helper' | 'keyboard'; outcome: Effect } | null = null
  let toAgent: Effect[] = []
  let fromAgent: (() => void)[] = []
  let up: (() => void)[] = []
  let down: (() => void)[] = []
  let openCalls = new Set<(fault: Error) => void>()
  let connected = false
  let refuseNext = false

  let host: AgentHost
  let services: ReturnType<typeof createServices>
  function startHelper() {
    const started = createServices(
      readSettings({ HOME: '/nowhere', FARNOD_HOME: stateFolder }),
      (name, data) => connected && services === started && down.push(() => hear(name, data)),
      Date.now,
    )
    services = started
    const answer: Agent['answer'] = (_key, { optionId }) => {
      const refused = refuseNext
      refuseNext = false
      if (refused) throw new Refusal('unavailable', 'Not now.')
      tally.passedOn++
      toAgent.push(optionId as Effect)
    }
    hostAgent((given) => ((host = given), { kind: 'codex', answer }) as Agent, services)
    host.sessionChanged(SESSION)
    const { prompts, unconfirmed } = host.unsettled(SESSION.id)
    if (!winner) return host.promptOpened(PROMPT)
    for (const { key } of [...prompts, ...unconfirmed]) host.promptClosed(key, winner)
  }

  function decide(by: 'helper' | 'keyboard', outcome: Effect | undefined) {
    if (winner || !outcome) return
    const record = (winner = { by, outcome })
    fromAgent.push(
      () => host.promptClosed(PROMPT.key, { by: 'unknown', outcome: null }),
      () => host.promptClosed(PROMPT.key, record),
    )
  }

  const listeners = new Map()
  const hear = (name, data) => listeners.get(name)?.(MACHINE, data)
  const hub = {
    on: (name, listener) => listeners.set(name, listener),
    call: (_machineId, name, params) =>
      new Promise((resolve, reject) => {
        if (!connected) return reject(faults.notSent())
        if (name === 'approval.answer') tally.sent++
        openCalls.add(reject)
        const replies = down
        up.push(async () => {
          try {
            const result = await approvalRoutes(services)[name](params, { phone: PHONE })
            replies.push(() => resolve(result))
          } catch (error) {
            replies.push(() => reject(error))
          }
        })
      }),
  }

  const stored = new Map()
  const values = { read: (key) => stored.get(key) ?? null, write: stored.set.bind(stored) }
  let storage: ReturnType<typeof createStorage>
  function launchApp() {
    storage?.close()
    storage = createStorage(values, (message) => {
      throw new Error(message)
    })
    startApprovals({ hub, storage })
  }

  /** What was on its way up may still arrive, until a new connection replaces this one. */
  function drop() {
    connected = false
    down = []
    openCalls.forEach((reject) => reject(faults.lost()))
    openCalls = new Set()
  }

  function reconnect() {
    if (connected) return
    connected = true
    up = []
    hear('link.opened', { fleet: services.fleet(), hello: { at: Date.now() } })
  }

  const card = () => Object.values(useApprovalStore.getState()[MACHINE]!)[0]!
  function gesture(optionId: Effect) {
    if (connected && statusOf(card()) === 'pending') tally.gestures++
    void sendAnswer(hub, MACHINE, { id: card().id, optionId })
  }

  startHelper()
  launchApp()
  reconnect()
  return {
    tally,
    card,
    winner: () => winner,
    isQuiet: () => up.length + down.length + toAgent.length + fromAgent.length === 0,
    close: () => storage.close(),
    moves: {
      allow: () => gesture('allow'),
      deny: () => gesture('deny'),
      keyboardYes: () => decide('keyboard', 'allow'),
      keyboardNo: () => decide('keyboard', 'deny'),
      reachHelper: () => void up.shift()?.(),
      reachAgent: () => decide('helper', toAgent.shift()),
      hearAgent: () => fromAgent.shift()?.(),
      reachPhone: () => down.shift()?.(),
      refuseNext: () => void (refuseNext = true),
      drop,
      reconnect,
      restartHelper() {
        drop()
        up = []
        toAgent = []
        fromAgent = []
        startHelper()
      },
      restartApp() {
        openCalls.clear()
        drop()
        launchApp()
      },
    },
  }
}
