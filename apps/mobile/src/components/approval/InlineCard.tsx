import { useNavigation } from '@react-navigation/native'
import type { Request } from '../../services/request'
import { Span, Text } from '../ui'
import { AnswerControls } from './AnswerControls'
import { RequestContent } from './RequestContent'
import { RequestFrame } from './RequestFrame'
import { RequestStatus } from './RequestStatus'
import { useCard } from './use-card'

type Props = { machineId: string; request: Request }

export function InlineCard(card: Props) {
  const { machineId, request } = card
  const navigation = useNavigation()
  const { body, absence, form, options, denyEffect, cannotAllow } = useCard(machineId, request)
  return (
    <RequestFrame
      {...card}
      onExpand={() => navigation.navigate('Approval', { machineId, approvalId: request.id })}
    >
      {body ? (
        <RequestContent {...card} body={body} form={form} layout="inline" />
      ) : (
        <Text tone="soft">{absence}</Text>
      )}
      <RequestStatus {...card} cannotAllow={cannotAllow} />
      {options && <AnswerControls {...card} options={options} form={form} />}
      {denyEffect && (
        <Text variant="small" tone="soft">
          <Span font="strong">If you deny:</Span> {denyEffect}
        </Text>
      )}
    </RequestFrame>
  )
}
