import { space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useLinkState, useLinkText } from '../../hooks/use-link'
import { linkBlockReason } from '../../services/link/block-reason'
import { linkOf, useLinkStore, type Link } from '../../stores/links'
import { Banner, Button } from '../ui'
import { describeLastSeen } from './last-seen'

function describeTrouble(link: Link, now: number): string | null {
  if (link.state === 'connecting') return null
  if (link.state === 'connected' || link.state === 'stale') return linkBlockReason(link, now)
  if (link.fault && link.fault.code !== 'unreachable') return link.fault.message
  return `Can't reach the computer — last seen ${describeLastSeen(link, now)}`
}

type Props = { machineId: string; style?: StyleProp<ViewStyle> }

/** Says what is wrong with a machine's link and what to do, or draws nothing. */
export function LinkBanner({ machineId, style }: Props) {
  const navigation = useNavigation()
  const state = useLinkState(machineId)
  const text = useLinkText(machineId, describeTrouble)
  const code = useLinkStore((links) => linkOf(links, machineId).fault?.code)

  if (text === null) return null
  if (state === 'connected' || state === 'stale') {
    return <Banner tone="warning" icon="lan-disconnect" text={text} style={style} />
  }
  const [, headline = text, advice] = /^(.+?)\. (.+)$/.exec(text) ?? []
  if (code !== 'unpaired' && code !== 'wrong_key') {
    return <Banner tone="offline" text={headline} detail={advice} style={style} />
  }
  const remedies = (
    <View style={styles.remedies}>
      {code === 'wrong_key' && (
        <Button
          compact
          label="Edit its address"
          onPress={() => navigation.navigate('Machine', { machineId, sheet: 'address' })}
        />
      )}
      <Button compact label="Pair again" onPress={() => navigation.navigate('Pairing')} />
    </View>
  )
  return (
    <Banner
      tone="error"
      icon="key-alert-outline"
      text={headline}
      detail={advice}
      action={remedies}
      style={style}
    />
  )
}

const styles = StyleSheet.create({
  remedies: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
})
