import { AGENT_NAMES } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useMachine } from '../../hooks/use-machine'
import { useSession } from '../../hooks/use-session'
import { LinkBanner } from '../link/LinkBanner'
import { LinkStatus } from '../link/LinkStatus'
import { column, Header } from '../ui'

type Props = { machineId: string; sessionId?: string }

/** Names the project, agent and computer, with the link's state and any trouble with it. */
export function SessionHeader({ machineId, sessionId = '' }: Props) {
  const session = useSession(machineId, sessionId)
  const computer = useMachine(machineId)?.name ?? 'the computer'
  return (
    <>
      <Header
        title={session?.project.name ?? 'Session'}
        subtitle={session ? `${AGENT_NAMES[session.agent]} on ${computer}` : `On ${computer}`}
        trailing={<LinkStatus machineId={machineId} />}
      />
      <View style={column}>
        <LinkBanner machineId={machineId} style={styles.banner} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({ banner: { marginBottom: space.md } })
