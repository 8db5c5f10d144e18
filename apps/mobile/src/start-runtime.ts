import { AppState } from 'react-native'
import type { DeviceServices, KeyValueStore } from './services/device'
import { createLinkHub } from './services/link/create-link-hub'
import type { Runtime } from './services/runtime'
import { createStorage } from './services/storage'
import { startAnswerTexts } from './stores/answer-texts'
import { startApprovals } from './stores/approvals'
import { startDiffs } from './stores/diffs'
import { startDrafts } from './stores/drafts'
import { markKeyTrouble, startLinks } from './stores/links'
import { connectMachine, startMachines, useMachineStore } from './stores/machines'
import { showNotice, startNotices } from './stores/notices'
import { startOutbox } from './stores/outbox'
import { startPush } from './stores/push'
import { startSessions } from './stores/sessions'
import { startTemplates } from './stores/templates'
import { startTimelines } from './stores/timelines'
import { startTerminalTexts } from './stores/terminal-texts'
import { startUnstagedComments } from './stores/unstaged-comments'

const VAULT_RETRY_MS = 3000

/** Each fills its store and follows the hub. It may return a way to stop. */
const STORES: ((runtime: Runtime) => unknown)[] = [
  startNotices,
  startMachines,
  startLinks,
  startSessions,
  startApprovals,
  startAnswerTexts,
  startTimelines,
  startDrafts,
  startOutbox,
  startTemplates,
  startPush,
  startDiffs,
  startUnstagedComments,
  startTerminalTexts,
]

/** iOS is merely 'inactive' under its biometric prompt, which must not cost an answer its link. */
function followAppState({ hub, storage }: Runtime) {
  let wasAway = AppState.currentState === 'background'
  return AppState.addEventListener('change', (state) => {
    if (state !== 'active') storage.flush()
    if (state === 'background') wasAway = true
    if (state === 'active' && wasAway) {
      wasAway = false
      hub.wake()
    }
  })
}

function connectMachines(runtime: Runtime) {
  const retries = new Map<string, ReturnType<typeof setTimeout>>()
  async function connect(machineId: string) {
    if (!useMachineStore.getState()[machineId]) return
    try {
      if (!(await connectMachine(runtime, machineId))) markKeyTrouble(machineId, 'missing')
    } catch {
      markKeyTrouble(machineId, 'locked')
      retries.set(
        machineId,
        setTimeout(() => connect(machineId), VAULT_RETRY_MS),
      )
    }
  }
  Object.keys(useMachineStore.getState()).forEach(connect)
  return () => retries.forEach((timer) => clearTimeout(timer))
}

export function startRuntime(device: DeviceServices, values: KeyValueStore) {
  const runtime: Runtime = {
    device,
    hub: createLinkHub(device.linkOpener),
    storage: createStorage(values, showNotice),
  }
  const stops = STORES.map((start) => start(runtime))
  const appState = followAppState(runtime)
  const stopConnecting = connectMachines(runtime)

  function stop() {
    appState.remove()
    stopConnecting()
    for (const stopStore of stops) if (typeof stopStore === 'function') stopStore()
    runtime.hub.close()
    runtime.storage.close()
  }

  return { runtime, stop }
}
