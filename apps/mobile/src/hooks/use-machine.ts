import { useShallow } from 'zustand/react/shallow'
import type { Machine } from '../services/machine'
import { useMachineStore } from '../stores/machines'

export function useMachine(machineId: string): Machine | undefined {
  return useMachineStore((machines) => machines[machineId])
}

/** In the order in which they were paired. */
export function useMachines(): Machine[] {
  return useMachineStore(
    useShallow((machines) => Object.values(machines).sort((a, b) => a.pairedAt - b.pairedAt)),
  )
}
