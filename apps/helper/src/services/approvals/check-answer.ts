import {
  Refusal,
  replyFault,
  type Answer,
  type ApprovalBody,
  type ApprovalOption,
} from '@farnod/shared/schema'

/** Agents honour choices that they never offered, so only what the card showed may pass. */
export function checkAnswer(
  body: ApprovalBody,
  { id, optionId, note, replies = {} }: Answer,
): { option: ApprovalOption; answer: Answer } {
  const option = body.options.find((offered) => offered.id === optionId)
  if (!option) throw new Refusal('not_offered', 'The agent did not offer that choice.')

  switch (option.input) {
    case null:
      return { option, answer: { id, optionId } }
    case 'note':
      if (!note?.trim()) throw new Refusal('bad_request', 'Write a note first.')
      return { option, answer: { id, optionId, note: note.trim() } }
    case 'replies': {
      const given = new Map(Object.entries(replies))
      const checked = body.questions.map((question) => {
        const reply = given.get(question.id) ?? []
        const fault = replyFault(question, reply)
        if (fault) throw new Refusal('not_offered', fault)
        return [question.id, reply] as const
      })
      return { option, answer: { id, optionId, replies: Object.fromEntries(checked) } }
    }
  }
}
