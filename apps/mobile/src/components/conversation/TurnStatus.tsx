import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLinkBlock } from '../../hooks/use-link'
import { useHub } from '../../hooks/use-runtime'
import { useSession } from '../../hooks/use-session'
import { didNothing } from '../../services/call-failure'
import type { SessionIds } from '../../services/session-key'
import { showNotice } from '../../stores/notices'
import { Age, Button, Text } from '../ui'

export function TurnStatus({ machineId, sessionId }: SessionIds) {
  const hub = useHub()
  const session = useSession(machineId, sessionId)
  const block = useLinkBlock(machineId)
  const [stopping, setStopping] = useState(false)
  if (!session) return null
  const { state, turnStartedAt, capabilities } = session
  if (state !== 'running' && !(state === 'waiting' && capabilities.stop.on)) return null

  async function stop() {
    setStopping(true)
    await hub.call(machineId, 'turn.stop', { sessionId }).catch((error: unknown) => {
      showNotice(didNothing(error) ? error.message : 'Stop was not confirmed. The turn may go on.')
    })
    setStopping(false)
  }

  return (
    <View style={styles.line}>
      <Text variant="small" tone="soft" style={styles.words}>
        Turn running
        {turnStartedAt !== null && (
          <>
            {' for '}
            <Age machineId={machineId} at={turnStartedAt} />
          </>
        )}
      </Text>
      {capabilities.stop.on && (
        <Button
          compact
          label="Stop"
          icon="stop-circle-outline"
          variant="danger"
          busy={stopping}
          disabled={block !== null}
          onPress={stop}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
})
