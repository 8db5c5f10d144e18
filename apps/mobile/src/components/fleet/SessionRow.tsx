import { AGENT_NAMES, type Session } from '@farnod/shared/schema'
import { countOf, reveal } from '@farnod/shared/text'
import { radius, space, stroke } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Age, Divider, Span, Text, TierBadge } from '../ui'
import type { Entry } from './fleet-items'

const STATE_NAMES: Record<Session['state'], string> = {
  waiting: 'Waiting',
  running: 'Running',
  idle: 'Idle',
  ended: 'Ended',
}

type Props = Entry & { machineId: string; isLast: boolean }

function Wait({ machineId, session, request, since }: Props & { since: number }) {
  return (
    <>
      <View style={styles.line}>
        <View style={styles.who}>
          {request && <TierBadge tier={request.tier} />}
          <Text variant="strong">{AGENT_NAMES[session.agent]}</Text>
        </View>
        <Text variant="figure" style={styles.wait}>
          <Age machineId={machineId} at={since} />
        </Text>
      </View>
      {request && (
        <Text variant={request.summary.form === 'code' ? 'code' : 'body'}>
          {reveal(request.summary.text)}
        </Text>
      )}
      <Text variant="smallStrong" tone="soft" numberOfLines={1} style={styles.title}>
        {session.title}
      </Text>
    </>
  )
}

export const SessionRow = memo(function SessionRow(props: Props) {
  const { machineId, session, requestCount, waitingSince, isLast } = props
  const navigation = useNavigation()
  const { colors } = useTheme()
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.row,
        isLast && styles.last,
        { backgroundColor: pressed ? colors.well : colors.card, borderColor: colors.outline },
      ]}
      onPress={() => navigation.navigate('Session', { machineId, sessionId: session.id })}
    >
      <Divider />
      <View style={styles.content}>
        {waitingSince === null ? (
          <Text numberOfLines={2} tone={session.state === 'ended' ? 'soft' : 'ink'}>
            <Span font="strong">{AGENT_NAMES[session.agent]}</Span>
            {`  ${session.title}`}
          </Text>
        ) : (
          <Wait {...props} since={waitingSince} />
        )}
        <Text variant="small" tone="soft">
          {STATE_NAMES[waitingSince === null ? session.state : 'waiting']}
          {requestCount > 1 && ` on ${countOf(requestCount, 'request')}`} · updated{' '}
          <Age machineId={machineId} at={session.updatedAt} /> ago
        </Text>
        {session.notice ? <Text variant="small">{session.notice}</Text> : null}
      </View>
    </Pressable>
  )
})

const styles = StyleSheet.create({
  row: { borderLeftWidth: stroke.outline, borderRightWidth: stroke.outline },
  last: {
    marginBottom: space.md,
    borderBottomWidth: stroke.outline,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  content: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10 },
  line: { flexDirection: 'row', gap: space.sm },
  who: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  wait: { fontVariant: ['tabular-nums'] },
  title: { marginBottom: -space.xs },
})
