import { create } from 'zustand'
import type { Runtime } from '../services/runtime'
import { sessionKey, withoutMachine, type SessionIds } from '../services/session-key'

/** What waits in each terminal's field. It may be a password, so it is never stored. */
const useTerminalTextStore = create<Record<string, string>>(() => ({}))

export function startTerminalTexts({ hub }: Runtime) {
  useTerminalTextStore.setState({}, true)
  hub.on('machine.forgotten', (machineId) =>
    useTerminalTextStore.setState((texts) => withoutMachine(texts, machineId), true),
  )
}

export function useTerminalText(ids: SessionIds): string {
  return useTerminalTextStore((texts) => texts[sessionKey(ids)] ?? '')
}

export function editTerminalText(ids: SessionIds, edit: (text: string) => string) {
  const key = sessionKey(ids)
  useTerminalTextStore.setState((texts) => ({ [key]: edit(texts[key] ?? '') }))
}
