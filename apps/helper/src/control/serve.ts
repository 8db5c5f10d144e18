import { startHelper, type Helper } from '../helper'
import { boundLogFile, log, logFault, logPathIn } from '../log'
import { Problem } from '../problem'
import { AGENT_FACTORIES } from '../services/agents/adapters'
import type { Settings } from '../settings'
import { ensurePrivateFolder } from '../storage/private-folder'
import type { Surroundings } from '../surroundings'
import { HELPER_VERSION } from '../version'
import { claimSocket, onClaimLost } from './claim'
import { controlSocketPath } from './messages'
import { noteProcessId } from './process-id'
import { createControlServer, type Controlled } from './server'
import { returnSpareMemoryWhenIdle } from './spare-memory'

const CLOSE_WAIT_MS = 3000

/** Makes this process the user's one helper, until it is stopped. */
export async function serveInThisProcess(
  settings: Settings,
  surroundings: Surroundings,
  onListening: (port: number) => void,
): Promise<Helper> {
  ensurePrivateFolder(settings.stateFolder)
  ensurePrivateFolder(settings.socketFolder)
  boundLogFile(logPathIn(settings.stateFolder))

  const socketPath = controlSocketPath(settings)
  const server = createControlServer(() => starting)
  const starting = claimSocket(server, socketPath).then(async (claimed): Promise<Controlled> => {
    if (!claimed) throw new Problem('The helper is already running. `farnod stop` ends it.')
    noteProcessId(settings)
    const helper = await startHelper(settings, surroundings, AGENT_FACTORIES, onListening)
    let stopping = false
    const exit = () => {
      server.close()
      process.exit(0)
    }
    const stop = () => {
      if (stopping) return
      stopping = true
      log('Stopping')
      setTimeout(exit, CLOSE_WAIT_MS)
      void helper.close().finally(exit)
    }
    return { helper, stop }
  })

  const { helper, stop } = await starting.catch((error: unknown) => {
    server.close()
    throw error
  })
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop)
  // One session's fault must not take every other session's prompts off the phone.
  process.on('uncaughtException', (error) => logFault('serving', error))
  // Nor must a log that can't be written, as on a full disk.
  process.stderr.on('error', () => {})
  // It would go on serving phones that no command could list or unpair. An orderly stop would write
  // into the folder that is being deleted.
  onClaimLost(socketPath, () => {
    log(`Stopping, since ${socketPath} is gone`)
    process.exit(0)
  })
  returnSpareMemoryWhenIdle()
  log(`Started, version ${HELPER_VERSION}`)
  return helper
}
