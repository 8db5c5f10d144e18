import { space } from '@farnod/shared/theme'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import type { SessionIds } from '../../services/session-key'
import { useOutboxStore } from '../../stores/outbox'
import { OpenRequests } from '../approval/OpenRequests'
import { column } from '../ui'
import { TurnStatus } from './TurnStatus'
import { UndeliveredMessage } from './UndeliveredMessage'

type Props = SessionIds & {
  onSend: () => void
  onLayout: ViewProps['onLayout']
  children: ReactNode
}

/** What is not history yet: open requests, undelivered messages and the running turn. */
export function TimelineEnd({ onSend, onLayout, children, ...ids }: Props) {
  const parcels = useOutboxStore(
    useShallow((outbox) =>
      (outbox[ids.machineId] ?? []).filter(({ message }) => message.sessionId === ids.sessionId),
    ),
  )
  const sending = parcels.some(({ progress }) => progress.status === 'sending')
  useEffect(() => {
    if (sending) onSend()
  }, [onSend, sending])

  return (
    <View style={[column, styles.end]} onLayout={onLayout}>
      {children}
      <OpenRequests {...ids} />
      {parcels.map((parcel) => (
        <UndeliveredMessage key={parcel.message.id} {...ids} parcel={parcel} />
      ))}
      <TurnStatus {...ids} />
    </View>
  )
}

const styles = StyleSheet.create({ end: { gap: space.md, paddingTop: 6, paddingBottom: space.md } })
