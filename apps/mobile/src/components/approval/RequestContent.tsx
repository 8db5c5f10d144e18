import type { ApprovalBody } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { statusOf, type Request } from '../../services/request'
import { Banner, Text } from '../ui'
import { CommandText } from './CommandText'
import { EditedFiles, FILES_A_STEP } from './EditedFiles'
import { PlanText } from './PlanText'
import { QuestionField } from './QuestionField'
import { RequestFacts } from './RequestFacts'
import type { AnswerForm } from './use-answer-form'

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
  const repeatsBelow = [
    body.files
      .slice(0, FILES_A_STEP)
      .map(({ path }) => path)
      .join('\n'),
    body.questions.map(({ text }) => text).join('\n'),
  ].includes(body.command)

  return (
    <>
      {(layout === 'full' || kind !== 'command') && (
        <Text role="heading" aria-level={2} variant={layout === 'full' ? 'title' : 'strong'}>
          {reveal(body.title)}
        </Text>
      )}
      {kind === 'plan' ? (
        <PlanText text={body.command} tier={tier} />
      ) : (
        !repeatsBelow && <CommandText text={body.command} reasons={body.reasons} tier={tier} />
      )}
      <EditedFiles files={body.files} />
      {(layout === 'full' || kind !== 'question' || body.details.length > 0) && (
        <RequestFacts machineId={machineId} request={request} body={body} layout={layout} />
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
