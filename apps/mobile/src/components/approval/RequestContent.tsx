import { AGENT_NAMES, type ApprovalBody } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { useSession } from '../../hooks/use-session'
import { statusOf, type Request } from '../../services/request'
import { FileDiff } from '../diff/FileDiff'
import { Banner, Text } from '../ui'
import { CommandText } from './CommandText'
import { Fact } from './Fact'
import { QuestionField } from './QuestionField'
import { ReasonList } from './ReasonList'
import type { AnswerForm } from './use-answer-form'

const REASON_LABELS = {
  read: 'Why it is a read',
  write: 'Why it is a write',
  destructive: 'Why it is destructive',
}

type Props = {
  machineId: string
  request: Request
  body: ApprovalBody
  form: AnswerForm
  layout: 'inline' | 'full'
}

/** All that is asked. Both layouts show the same facts, since either can be answered from. */
export function RequestContent({ machineId, request, body, form, layout }: Props) {
  const { tier, kind } = request
  const session = useSession(machineId, request.sessionId)
  const agentReasonLabel = `${session ? AGENT_NAMES[session.agent] : 'The agent'}'s reason`
  const agentReason = body.agentReason ? `“${reveal(body.agentReason)}”` : null
  const asksOnly = kind === 'question' || kind === 'other'
  const reasons = asksOnly ? [] : body.reasons.filter((reason) => reason.tier === tier)
  const cwd = (
    <Text selectable variant="code" tone={layout === 'full' ? 'ink' : 'soft'}>
      {reveal(body.cwd)}
    </Text>
  )
  const repeatsBelow = [
    body.files.map(({ path }) => path).join('\n'),
    body.questions.map(({ text }) => text).join('\n'),
  ].includes(body.command)

  return (
    <>
      {(layout === 'full' || kind !== 'command') && (
        <Text role="heading" aria-level={2} variant={layout === 'full' ? 'title' : 'strong'}>
          {reveal(body.title)}
        </Text>
      )}
      {!repeatsBelow && <CommandText body={body} tier={tier} />}
      {body.files.map((file, index) => (
        <FileDiff key={index} file={file} />
      ))}
      {body.details.map(({ label, text }, index) => (
        <Fact key={index} label={reveal(label)}>
          <Text selectable variant="code">
            {reveal(text)}
          </Text>
        </Fact>
      ))}
      {layout === 'full' ? (
        <>
          <Fact label="Working directory">{cwd}</Fact>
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
      ) : (
        <>
          {cwd}
          {tier !== 'read' && reasons.length > 0 && (
            <ReasonList reasons={reasons} variant="small" />
          )}
          {agentReason && (
            <Text variant="small" tone="soft">
              {agentReasonLabel}: {agentReason}
            </Text>
          )}
        </>
      )}
      {body.questions.map((question) => (
        <QuestionField
          key={question.id}
          question={question}
          form={form}
          disabled={statusOf(request) !== 'pending'}
        />
      ))}
      {body.notice && <Banner icon="information-outline" text={body.notice} />}
    </>
  )
}
