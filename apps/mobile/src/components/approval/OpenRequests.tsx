import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useOpenRequests } from '../../hooks/use-requests'
import { ItemBoundary } from '../ui'
import { InlineCard } from './InlineCard'
import { noteLayoutShift } from './layout-shifts'

type Props = { machineId: string; sessionId: string }

export function OpenRequests({ machineId, sessionId }: Props) {
  const requests = useOpenRequests(machineId, sessionId)
  if (requests.length === 0) return null
  return (
    <View style={styles.cards} onLayout={noteLayoutShift}>
      {requests.map((request) => (
        <ItemBoundary key={request.id} item={request}>
          <InlineCard machineId={machineId} request={request} />
        </ItemBoundary>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ cards: { gap: space.md } })
