import { MAX_MESSAGE_LENGTH, replyFault, type Question } from '@farnod/shared/schema'
import { useState } from 'react'
import { keepAnswerTexts, useAnswerTexts, usePickStore } from '../../stores/answer-texts'

/** A paste of megabytes would freeze a field. What this cuts is still too long to be sent. */
export const MAX_FIELD_LENGTH = 1.2 * MAX_MESSAGE_LENGTH

/** What the user has picked and typed on one card. A secret reply is never stored. */
export function useAnswerForm(machineId: string, requestId: string, questions: Question[]) {
  const texts = useAnswerTexts(machineId, requestId)
  const picks = usePickStore((all) => all[requestId])
  const [secrets, setSecrets] = useState(new Map<string, string>())
  const stored = new Map(Object.entries(texts.replies))

  const pickedFor = ({ id }: Question) => picks?.get(id) ?? []
  const typedFor = ({ id }: Question) => secrets.get(id) ?? stored.get(id) ?? ''
  const setPicked = ({ id }: Question, labels: string[]) =>
    usePickStore.setState({ [requestId]: new Map(picks).set(id, labels) })

  function setTyped({ id, freeText }: Question, text: string) {
    if (freeText === 'secret') return setSecrets(new Map(secrets).set(id, text))
    keepAnswerTexts(machineId, requestId, { ...texts, replies: { ...texts.replies, [id]: text } })
  }

  function replyTo(question: Question): string[] {
    const picked = pickedFor(question)
    const typed = question.freeText === 'secret' ? typedFor(question) : typedFor(question).trim()
    const pickStandsAlone = question.pick === 'one' && picked.length > 0
    return typed && !pickStandsAlone ? [...picked, typed] : picked
  }

  return {
    note: texts.note,
    setNote: (note: string) => keepAnswerTexts(machineId, requestId, { ...texts, note }),
    replies: Object.fromEntries(questions.map((question) => [question.id, replyTo(question)])),
    complete: questions.every((question) => replyFault(question, replyTo(question)) === null),
    pickedFor,
    typedFor,
    toggle(question: Question, label: string) {
      const picked = pickedFor(question)
      const others = question.pick === 'one' ? [] : picked.filter((each) => each !== label)
      setPicked(question, picked.includes(label) ? others : [...others, label])
    },
    type(question: Question, text: string) {
      if (question.pick === 'one') setPicked(question, [])
      setTyped(question, text)
    },
  }
}

export type AnswerForm = ReturnType<typeof useAnswerForm>
