import { AGENT_NAMES, type ApprovalBody } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { StyleSheet, View } from 'react-native'
import { useSession } from '../../hooks/use-session'
import type { Request } from '../../services/request'
import { Span, Text } from '../ui'
import { CommandText, scrolls } from './CommandText'
import { Fact } from './Fact'
import { ReasonList } from './ReasonList'

const REASON_LABELS = {
  read: 'Why it is a read',
  write: 'Why it is a write',
  destructive: 'Why it is destructive',
}

type Props = { machineId: string; request: Request; body: ApprovalBody; layout: 'inline' | 'full' }

/** Where and how it would run, why it has its tier, and what the agent says of it. */
export function RequestFacts({
  machineId,
  request: { sessionId, tier, kind },
  body,
  layout,
}: Props) {
  const session = useSession(machineId, sessionId)
  const agentReasonLabel = `${session ? AGENT_NAMES[session.agent] : 'The agent'}'s reason`
  const agentReason = body.agentReason ? `“${reveal(body.agentReason)}”` : null
  const asksOnly = kind === 'question' || kind === 'other'
  const reasons = asksOnly ? [] : body.reasons.filter((reason) => reason.tier === tier)
  const details = body.details.filter(({ text }) => !scrolls(text))
  const longDetails = body.details
    .filter(({ text }) => scrolls(text))
    .map(({ label, text }, index) => (
      <Fact key={index} label={reveal(label)}>
        <CommandText text={text} tier={tier} />
      </Fact>
    ))

  if (layout === 'inline') {
    return (
      <View style={styles.lines}>
        <Text selectable variant="code" tone="soft">
          {reveal(body.cwd)}
        </Text>
        {details.map(({ label, text }, index) => (
          <Text key={index} variant="small" tone="soft">
            {reveal(label)}:{' '}
            <Span font="code" tone="ink">
              {reveal(text)}
            </Span>
          </Text>
        ))}
        {longDetails}
        {tier !== 'read' && reasons.length > 0 && <ReasonList reasons={reasons} variant="small" />}
        {agentReason && (
          <Text variant="small" tone="soft">
            {agentReasonLabel}: {agentReason}
          </Text>
        )}
      </View>
    )
  }

  return (
    <>
      {[{ label: 'Working directory', text: body.cwd }, ...details].map(
        ({ label, text }, index) => (
          <Fact key={index} label={reveal(label)}>
            <Text selectable variant="code">
              {reveal(text)}
            </Text>
          </Fact>
        ),
      )}
      {longDetails}
      {reasons.length > 0 && (
        <Fact label={REASON_LABELS[tier]}>
          <ReasonList reasons={reasons} variant="body" />
        </Fact>
      )}
      {agentReason && (
        <Fact label={agentReasonLabel}>
          <Text>{agentReason}</Text>
        </Fact>
      )}
    </>
  )
}

const styles = StyleSheet.create({ lines: { gap: 4 } })
