import { isClosed, type Answer, type Approval } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { create } from 'zustand'
import { didNothing } from '../services/call-failure'
import type { Snapshot } from '../services/link/daemon-link'
import type { LinkHub } from '../services/link/link-hub'
import { without } from '../services/records'
import {
  advanceRequest,
  requestSchema,
  statusOf,
  toRequest,
  type Request,
  type RequestStep,
} from '../services/request'
import type { Runtime } from '../services/runtime'

const ACKNOWLEDGEMENT_WAIT_MS = 10_000
const CLOSED_REQUESTS_KEPT = 30

const stateSchema = z.record(z.string(), z.record(z.string(), requestSchema))
type RequestsByMachine = z.infer<typeof stateSchema>

/** By machine, then by id: every open request, and the last few that closed. */
export const useApprovalStore = create<RequestsByMachine>(() => ({}))

const requestsOn = (machineId: string) => useApprovalStore.getState()[machineId] ?? {}

function put(machineId: string, changed: Request[]) {
  const changedIds = new Set(changed.map(({ id }) => id))
  const others = Object.values(requestsOn(machineId)).filter(({ id }) => !changedIds.has(id))
  const kept = [
    ...others.filter(({ state }) => isClosed(state)).slice(-CLOSED_REQUESTS_KEPT),
    ...others.filter(({ state }) => !isClosed(state)),
    ...changed,
  ]
  useApprovalStore.setState({
    [machineId]: Object.fromEntries(kept.map((request) => [request.id, request])),
  })
}

function apply(machineId: string, id: string, step: RequestStep) {
  const request = requestsOn(machineId)[id]
  if (request) put(machineId, [advanceRequest(request, step)])
}

async function askStates(hub: LinkHub, machineId: string, ids: string[]) {
  // If this fails the link is down, and the conversation shows the outcome once it is back.
  const states = await hub.call(machineId, 'approval.states', { ids }).catch(() => [])
  const known = requestsOn(machineId)
  const changed = states.flatMap(({ id, state }) => {
    const request = known[id]
    // An event that came just behind this reply may have closed the request already.
    if (!request || (isClosed(request.state) && !isClosed(state))) return []
    return advanceRequest(request, { type: 'snapshot', state })
  })
  if (changed.length > 0) put(machineId, changed)
}

function takeSnapshot(hub: LinkHub, machineId: string, { fleet, hello }: Snapshot) {
  const known = requestsOn(machineId)
  const open = fleet.approvals.map((approval) =>
    advanceRequest(
      { ...(known[approval.id] ?? toRequest(approval)), ...approval },
      { type: 'snapshot', state: approval.state },
    ),
  )
  const openIds = new Set(open.map(({ id }) => id))
  const gone = Object.values(known).filter(({ id, state }) => !isClosed(state) && !openIds.has(id))
  const closedUnseen: RequestStep = {
    type: 'snapshot',
    state: {
      status: 'expired_session',
      reason: 'It closed while this phone was out of touch.',
      outcome: null,
      answeredAt: hello.at,
    },
  }
  put(machineId, [...gone.map((request) => advanceRequest(request, closedUnseen)), ...open])
  // Those that had closed earlier too, since the agent's record may have corrected them since.
  const closedIds = Object.keys(requestsOn(machineId)).filter((id) => !openIds.has(id))
  if (closedIds.length > 0) void askStates(hub, machineId, closedIds)
}

export function startApprovals({ hub, storage }: Pick<Runtime, 'hub' | 'storage'>) {
  storage.bind(useApprovalStore, {
    key: 'approvals',
    label: 'its list of requests',
    version: 1,
    schema: stateSchema,
    kind: 'cache',
  })
  // No acknowledgement can come for an answer that the last launch sent.
  for (const [machineId, requests] of Object.entries(useApprovalStore.getState())) {
    const afterLaunch = Object.values(requests).map((each) =>
      advanceRequest(each, { type: 'lost' }),
    )
    put(machineId, afterLaunch)
  }

  hub.on('link.opened', (machineId, snapshot) => takeSnapshot(hub, machineId, snapshot))
  hub.on('approval.opened', rememberApproval)
  for (const event of ['approval.answered', 'approval.updated'] as const) {
    hub.on(event, (machineId, { id, state }) => apply(machineId, id, { type: 'reported', state }))
  }
  hub.on('machine.forgotten', (machineId) =>
    useApprovalStore.setState((state) => without(state, machineId), true),
  )
}

export function rememberApproval(machineId: string, approval: Approval) {
  put(machineId, [toRequest(approval)])
}

/** The app's only way to answer. It sends once, and whatever happens, never again. */
export async function sendAnswer(hub: LinkHub, machineId: string, answer: Answer) {
  const { id } = answer
  const request = requestsOn(machineId)[id]
  if (!request || statusOf(request) !== 'pending') return null

  apply(machineId, id, { type: 'sent' })
  const timer = setTimeout(() => {
    apply(machineId, id, { type: 'lost' })
    void askStates(hub, machineId, [id])
  }, ACKNOWLEDGEMENT_WAIT_MS)
  try {
    const state = await hub.call(machineId, 'approval.answer', answer)
    apply(machineId, id, { type: 'acknowledged', state })
    return state
  } catch (error) {
    apply(
      machineId,
      id,
      didNothing(error) ? { type: 'refused', message: error.message } : { type: 'lost' },
    )
    return null
  } finally {
    clearTimeout(timer)
  }
}
