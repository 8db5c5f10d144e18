export type SessionIds = { machineId: string; sessionId: string }

/** Keys what a store holds for one session of one machine. */
export function sessionKey({ machineId, sessionId }: SessionIds): string {
  return `${machineId}/${sessionId}`
}

export function withoutMachine<T>(bySession: Record<string, T>, machineId: string) {
  const prefix = sessionKey({ machineId, sessionId: '' })
  return Object.fromEntries(Object.entries(bySession).filter(([key]) => !key.startsWith(prefix)))
}
