import { isClosed, type Approval } from '@farnod/shared/schema'
import type { ReactNode } from 'react'
import { useMachine } from '../../hooks/use-machine'
import { describeClosed } from './describe-status'
import { StatusLine } from './StatusLine'

type Props = {
  machineId: string
  approval: Approval
  variant: 'body' | 'small'
  children?: ReactNode
}

/** Who answered a closed request, how and when. */
export function Outcome({ machineId, approval: { state, body, kind }, variant, children }: Props) {
  const phoneId = useMachine(machineId)?.phoneId
  if (!isClosed(state)) return null
  // A question is answered, not allowed.
  const outcome = kind === 'question' && state.outcome === 'allow' ? null : state.outcome
  return (
    <StatusLine
      words={describeClosed(state, phoneId, body)}
      closed={{ machineId, outcome, answeredAt: state.answeredAt }}
      variant={variant}
    >
      {children}
    </StatusLine>
  )
}
