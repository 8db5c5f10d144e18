import { AGENT_NAMES } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useMachine } from '../../hooks/use-machine'
import { useSession } from '../../hooks/use-session'
import { LinkBanner } from '../link/LinkBanner'
import { LinkStatus } from '../link/LinkStatus'
import { BackButton, column, Header } from '../ui'

type Props = {
  machineId: string
  sessionId?: string
  /** Stands beside the back button in place of the names, where height is short. */
  foldedTo?: ReactNode
}

/** Names the project, agent and computer, with the link's state and any trouble with it. */
export function SessionHeader({ machineId, sessionId = '', foldedTo }: Props) {
  const session = useSession(machineId, sessionId)
  const computer = useMachine(machineId)?.name ?? 'the computer'
  return (
    <>
      {foldedTo ? (
        <View style={[column, styles.folded]}>
          <BackButton />
          <View style={styles.fill}>{foldedTo}</View>
        </View>
      ) : (
        <Header
          title={session?.project.name ?? 'Session'}
          subtitle={session ? `${AGENT_NAMES[session.agent]} on ${computer}` : `On ${computer}`}
          trailing={<LinkStatus machineId={machineId} />}
        />
      )}
      <View style={column}>
        <LinkBanner machineId={machineId} style={styles.banner} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  folded: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  fill: { flex: 1 },
  banner: { marginBottom: space.md },
})
