import { AGENT_NAMES } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { memo } from 'react'
import type { SessionIds } from '../../services/session-key'
import { useMachineStore } from '../../stores/machines'
import { useSessionStore } from '../../stores/sessions'
import { Age, Text } from '../ui'
import type { MessageItem } from './Message'

type Props = { ids: SessionIds; item: MessageItem }

export const Byline = memo(function Byline({ ids: { machineId, sessionId }, item }: Props) {
  const agent = useSessionStore((sessions) => sessions[machineId]?.[sessionId]?.agent)
  const ownPhoneId = useMachineStore((machines) => machines[machineId]?.phoneId)

  function nameAuthor() {
    if (item.phone) return item.phone.id === ownPhoneId ? 'This phone' : reveal(item.phone.name)
    if (item.kind === 'message' && item.author === 'agent') return agent && AGENT_NAMES[agent]
    return item.kind === 'message' && item.author === 'keyboard'
      ? 'At the keyboard'
      : 'Sent remotely'
  }

  return (
    <Text variant="small" tone="soft">
      {nameAuthor()} · <Age machineId={machineId} at={item.at} /> ago
    </Text>
  )
})
