import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useLinkState } from '../../hooks/use-link'
import { useRuntime } from '../../hooks/use-runtime'
import type { Machine } from '../../services/machine'
import { removeMachine } from '../../stores/machines'
import { Banner, ConfirmSheet } from '../ui'

type Props = { machine: Machine; onClose: () => void }

export function RemoveSheet({ machine, onClose }: Props) {
  const runtime = useRuntime()
  const navigation = useNavigation()
  const state = useLinkState(machine.id)
  const [step, setStep] = useState<'asking' | 'removing' | 'failed'>('asking')
  const isOutOfReach = state !== 'connected' && state !== 'unpaired'

  async function remove() {
    setStep('removing')
    try {
      const { revoked } = await removeMachine(runtime, machine.id)
      const { name, phoneId } = machine
      const unrevoked = revoked || state === 'unpaired' ? undefined : { name, phoneId }
      navigation.dispatch(StackActions.popTo('Machines', { unrevoked }))
    } catch {
      setStep('failed')
    }
  }

  return (
    <ConfirmSheet
      title={`Remove ${machine.name}?`}
      message="This phone deletes its key, projects, sessions and drafts for the computer. The agents there carry on."
      confirmLabel="Remove"
      busy={step === 'removing'}
      onConfirm={remove}
      onCancel={onClose}
    >
      {step === 'asking' && isOutOfReach && (
        <Banner
          icon="lan-disconnect"
          text="The computer can't be told just now"
          detail="Afterwards, Farnod shows what to run there."
        />
      )}
      {step === 'failed' && (
        <Banner tone="error" text="This phone couldn't delete its key. Try again." />
      )}
    </ConfirmSheet>
  )
}
