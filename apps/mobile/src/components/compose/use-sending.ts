import type { OutgoingMessage } from '@farnod/shared/schema'
import { useLinkBlock } from '../../hooks/use-link'
import { useMachine } from '../../hooks/use-machine'
import { useHub } from '../../hooks/use-runtime'
import { useSession } from '../../hooks/use-session'
import type { SessionIds } from '../../services/session-key'
import { sendMessage } from '../../stores/outbox'
import { sendAction, sendBlock } from './send-rules'

export function useSending({ machineId, sessionId }: SessionIds) {
  const hub = useHub()
  const session = useSession(machineId, sessionId)
  const machine = useMachine(machineId)
  const linkBlock = useLinkBlock(machineId)
  const sessionBlock = session && machine ? sendBlock(session, machine.helperVersion) : null
  const { call, label } = sendAction(session)
  return {
    label,
    sessionBlock,
    block: linkBlock ?? sessionBlock,
    send: (message: OutgoingMessage) => void sendMessage(hub, machineId, call, message),
  }
}
