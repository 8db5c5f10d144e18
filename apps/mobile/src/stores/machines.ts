import type { Address } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { create } from 'zustand'
import type { PairingRequest } from '../services/link/daemon-link'
import { retryAfterNetworkPrompt } from '../services/link/network-prompt'
import {
  addressesOf,
  factsOf,
  machineSchema,
  pairedMachine,
  type Machine,
} from '../services/machine'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

const REVOKE_PATIENCE_MS = 4000

export const useMachineStore = create<Record<string, Machine>>(() => ({}))

const keyName = (machineId: string) => `machine.${machineId}`

function update(machineId: string, change: Partial<Machine>) {
  const machine = useMachineStore.getState()[machineId]
  if (machine) useMachineStore.setState({ [machineId]: { ...machine, ...change } })
}

export function startMachines({ hub, storage }: Runtime) {
  storage.bind(useMachineStore, {
    key: 'machines',
    label: 'your paired computers',
    version: 1,
    schema: z.record(z.string(), machineSchema),
    kind: 'user',
  })
  hub.on('link.opened', (machineId, snapshot) =>
    update(machineId, factsOf(snapshot, useMachineStore.getState()[machineId])),
  )
  hub.on('machine.forgotten', (machineId) =>
    useMachineStore.setState((machines) => without(machines, machineId), true),
  )
}

/** Starts a machine's link. False when the vault has no key for it, and rejects when it is locked. */
export async function connectMachine({ device, hub }: Runtime, machineId: string) {
  const secretKey = await device.keyVault.read(keyName(machineId))
  const machine = useMachineStore.getState()[machineId]
  if (machine && secretKey !== null) {
    const { id: fingerprint, helperKey } = machine
    hub.connect(machineId, addressesOf(machine), { fingerprint, helperKey, secretKey })
  }
  return secretKey !== null
}

/** Asks the computer to forget this phone, and tells whether it did. */
function revoke({ hub }: Runtime, machineId: string): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), REVOKE_PATIENCE_MS)
    void hub
      .call(machineId, 'phone.unpair', {})
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer))
  })
}

export type PairingInput = Omit<PairingRequest, 'phoneName'>

export async function pairMachine(runtime: Runtime, input: PairingInput, signal: AbortSignal) {
  const { device, hub } = runtime
  const pairing = await retryAfterNetworkPrompt(() =>
    device.linkOpener.pair({ ...input, phoneName: device.deviceName }, signal),
  )
  const { fingerprint, helperKey, secretKey } = pairing
  await device.keyVault.write(keyName(fingerprint), secretKey)

  const known = useMachineStore.getState()[fingerprint]
  const machine = pairedMachine(pairing, known, Date.now())
  useMachineStore.setState({ [machine.id]: machine })
  hub.connect(machine.id, addressesOf(machine), { fingerprint, helperKey, secretKey })
}

export function renameMachine(machineId: string, name: string) {
  update(machineId, { name })
}

export function moveMachine(runtime: Runtime, machineId: string, address: Address) {
  update(machineId, { address, lastGoodAddress: address })
  // With the vault locked, the launch is still trying, and will take up the new address.
  connectMachine(runtime, machineId).catch(() => undefined)
}

export async function removeMachine(runtime: Runtime, machineId: string) {
  const revoked = await revoke(runtime, machineId)
  await runtime.device.keyVault.remove(keyName(machineId))
  runtime.hub.forget(machineId)
  runtime.storage.flush()
  return { revoked }
}
