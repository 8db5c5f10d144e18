import * as z from 'zod/mini'
import { create } from 'zustand'
import type { PushRelay } from '../services/device'
import { without } from '../services/records'
import type { Runtime } from '../services/runtime'

const stateSchema = z.record(z.string(), z.boolean())

/** Whether push is on, by machine. */
export const usePushStore = create<z.infer<typeof stateSchema>>(() => ({}))

/** The setting changes only once the relay has agreed. */
export async function setPush(relay: PushRelay, machineId: string, on: boolean) {
  if (on) await relay.register(machineId, await relay.token())
  else await relay.unregister(machineId)
  usePushStore.setState({ [machineId]: on })
}

export function startPush({ hub, storage, device }: Runtime) {
  storage.bind(usePushStore, {
    key: 'push',
    label: 'your notification settings',
    version: 1,
    schema: stateSchema,
    kind: 'user',
  })
  hub.on('machine.forgotten', (machineId) => {
    usePushStore.setState((state) => without(state, machineId), true)
    // Removal works offline too, and a push for an unknown machine is ignored.
    device.pushRelay?.unregister(machineId).catch(() => {})
  })
}
