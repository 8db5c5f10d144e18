import { isClosed } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useLinkBlock, useLinkState } from '../../hooks/use-link'
import { useMachine } from '../../hooks/use-machine'
import { useSession } from '../../hooks/use-session'
import { statusOf, type Request } from '../../services/request'
import { Button } from '../ui'
import { describeOpen } from './describe-status'
import { Outcome } from './Outcome'
import { StatusLine } from './StatusLine'
import { UnsentText } from './UnsentText'

type Props = { machineId: string; request: Request; cannotAllow: boolean }

/** Says where a request stands, unless it simply waits for an answer. */
export function RequestStatus({ machineId, request, cannotAllow }: Props) {
  const { sessionId } = request
  const navigation = useNavigation()
  const phoneId = useMachine(machineId)?.phoneId
  const hasTerminal = useSession(machineId, sessionId)?.capabilities.terminal.on
  const block = useLinkBlock(machineId)
  const down = useLinkState(machineId) !== 'connecting' && block !== null

  if (isClosed(request.state)) {
    return (
      <View role="status" aria-live="polite" style={styles.status}>
        <Outcome machineId={machineId} approval={request} variant="body" />
        <UnsentText machineId={machineId} approval={request} />
      </View>
    )
  }

  const words = describeOpen(request, phoneId, { down, block })
  const needsDialog = statusOf(request) === 'fallback_keyboard' || cannotAllow
  const offersTerminal = needsDialog && !block && hasTerminal
  if (!words && !offersTerminal) return null
  return (
    <View role="status" aria-live="polite" style={styles.status}>
      {words && <StatusLine words={words} variant="body" />}
      {offersTerminal && (
        <Button
          label="Open the terminal"
          icon="console"
          variant="primary"
          onPress={() =>
            navigation.navigate('Session', { machineId, sessionId, tab: 'terminal' }, { pop: true })
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ status: { gap: space.sm } })
