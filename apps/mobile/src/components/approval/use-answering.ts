import type { Answer } from '@farnod/shared/schema'
import { useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useLinkState } from '../../hooks/use-link'
import { useRuntime } from '../../hooks/use-runtime'
import { useUserCheck } from '../../hooks/use-user-check'
import { statusOf, type Request } from '../../services/request'
import { dropSentTexts } from '../../stores/answer-texts'
import { sendAnswer } from '../../stores/approvals'
import type { Choice } from './choices'

type Stage =
  | { name: 'choosing'; problem: string | null }
  | { name: 'noting' | 'confirming' | 'checking'; choice: Choice }

const CHOOSING: Stage = { name: 'choosing', problem: null }

const CHECK_PROBLEMS = {
  failed: "The phone couldn't confirm that it's you. Nothing was answered.",
  unavailable:
    'Allowing this needs biometrics or a passcode, and this phone has neither. ' +
    "Set one up in the phone's settings, or allow it on the computer.",
}

/** Leads one request through its gesture. Its caller is keyed by the request's id. */
export function useAnswering(
  machineId: string,
  request: Request,
  inputs: Required<Pick<Answer, 'note' | 'replies'>>,
) {
  const { hub, device } = useRuntime()
  const checkUser = useUserCheck(machineId)
  const link = useLinkState(machineId)
  const [stage, setStage] = useState<Stage>(CHOOSING)
  const currentCheck = useRef<symbol | null>(null)

  const alive = statusOf(request) === 'pending' && (link === 'connected' || link === 'connecting')
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () =>
      setStage((current) => (current.name === 'confirming' ? CHOOSING : current)),
    )
    return () => {
      leaving.remove()
      currentCheck.current = null
      setStage(CHOOSING)
    }
  }, [alive])

  async function send({ id: optionId, input }: Choice) {
    setStage(CHOOSING)
    const answer = { id: request.id, optionId, ...(input && { [input]: inputs[input] }) }
    const state = await sendAnswer(hub, machineId, answer)
    const taken = state?.status === 'answered_app' && state.chosenOptionId === optionId
    if (taken) dropSentTexts(machineId, answer)
    device.playHaptic(taken ? 'success' : 'failure')
  }

  async function checkThenSend(choice: Choice) {
    const check = Symbol(choice.id)
    currentCheck.current = check
    setStage({ name: 'checking', choice })
    const result = await checkUser('Allow a destructive request')
    if (currentCheck.current !== check) return
    currentCheck.current = null
    if (result === 'passed') return send(choice)
    setStage({ name: 'choosing', problem: CHECK_PROBLEMS[result] })
  }

  return {
    stage,
    cancel: () => setStage(CHOOSING),
    /** A tap, or a screen reader's activation. */
    press(choice: Choice) {
      currentCheck.current = null
      const needsNote = choice.input === 'note' && stage.name !== 'noting'
      if (needsNote) setStage({ name: 'noting', choice })
      else if (choice.gesture === 'tap') void send(choice)
      else setStage({ name: 'confirming', choice })
    },
    /** "Confirm", or a hold that has run its time. */
    complete(choice: Choice) {
      void (choice.gesture === 'hold' ? checkThenSend(choice) : send(choice))
    },
  }
}

export type Answering = ReturnType<typeof useAnswering>
