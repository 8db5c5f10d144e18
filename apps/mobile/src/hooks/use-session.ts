import type { Session } from '@farnod/shared/schema'
import { useSessionStore } from '../stores/sessions'

export function useSession(machineId: string, sessionId: string): Session | undefined {
  return useSessionStore((state) => state[machineId]?.[sessionId])
}
