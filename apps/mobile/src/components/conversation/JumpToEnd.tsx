import { space } from '@farnod/shared/theme'
import { StyleSheet } from 'react-native'
import { useOpenRequests } from '../../hooks/use-requests'
import type { SessionIds } from '../../services/session-key'
import { Button } from '../ui'

type Props = SessionIds & { onPress: () => void }

export function JumpToEnd({ machineId, sessionId, onPress }: Props) {
  const waiting = useOpenRequests(machineId, sessionId).length > 0
  return (
    <Button
      compact
      icon="arrow-down"
      label={waiting ? 'A request is waiting' : 'Newest'}
      variant={waiting ? 'primary' : 'secondary'}
      style={styles.button}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
})
