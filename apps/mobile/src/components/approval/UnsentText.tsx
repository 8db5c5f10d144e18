import type { Approval } from '@farnod/shared/schema'
import { dropAnswerTexts, useAnswerTexts } from '../../stores/answer-texts'
import { Button, Card, Text } from '../ui'
import { Fact } from './Fact'

type Props = { machineId: string; approval: Approval }

/** What the user had typed on a card that closed without it. */
export function UnsentText({ machineId, approval: { id } }: Props) {
  const { note, replies } = useAnswerTexts(machineId, id)
  const text = [note, ...Object.values(replies)].filter((each) => each.trim()).join('\n')
  if (!text) return null
  return (
    <Card>
      <Fact label="Typed here, and not confirmed as sent">
        <Text selectable>{text}</Text>
      </Fact>
      <Button compact label="Discard" onPress={() => dropAnswerTexts(machineId, id)} />
    </Card>
  )
}
