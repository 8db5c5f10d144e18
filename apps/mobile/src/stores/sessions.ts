import { sessionSchema, type Session } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { create } from 'zustand'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

const stateSchema = z.record(z.string(), z.record(z.string(), sessionSchema))
type SessionsByMachine = z.infer<typeof stateSchema>

/** Sessions by machine, then by id. */
export const useSessionStore = create<SessionsByMachine>(() => ({}))

type SessionsById = Record<string, Session>

function change(machineId: string, next: (sessions: SessionsById) => SessionsById) {
  useSessionStore.setState((state) => ({ [machineId]: next(state[machineId] ?? {}) }))
}

export function startSessions({ hub, storage }: Runtime) {
  storage.bind(useSessionStore, {
    key: 'sessions',
    label: 'its list of sessions',
    version: 1,
    schema: stateSchema,
    kind: 'cache',
  })
  hub.on('link.opened', (machineId, { fleet }) =>
    change(machineId, () => Object.fromEntries(fleet.sessions.map((each) => [each.id, each]))),
  )
  hub.on('session.updated', (machineId, session) =>
    change(machineId, (sessions) => ({ ...sessions, [session.id]: session })),
  )
  hub.on('session.removed', (machineId, { sessionId }) =>
    change(machineId, (sessions) => without(sessions, sessionId)),
  )
  hub.on('machine.forgotten', (machineId) =>
    useSessionStore.setState((state) => without(state, machineId), true),
  )
}
