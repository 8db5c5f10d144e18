import type { DeviceServices } from '../../../apps/mobile/src/services/device'
import { startRuntime } from '../../../apps/mobile/src/start-runtime'
import { removeMachine } from '../../../apps/mobile/src/stores/machines'
import { listComputers } from './control-client'

const KEY = 'farnod.demo.fingerprints'

/** Each run has new demo computers. The last run's would stay offline for ever; real ones are kept. */
export async function forgetEarlierDemos(device: DeviceServices): Promise<void> {
  const current = (await listComputers()).map(({ fingerprint }) => fingerprint)
  const gone = (localStorage.getItem(KEY)?.split(' ') ?? []).filter((id) => !current.includes(id))
  if (gone.length > 0) {
    const { runtime, stop } = startRuntime(device, await device.openStore())
    for (const machineId of gone) await removeMachine(runtime, machineId)
    stop()
  }
  localStorage.setItem(KEY, current.join(' '))
}
