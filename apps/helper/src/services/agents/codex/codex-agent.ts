import { shorten } from '@farnod/shared/text'
import { logFault } from '../../../log'
import type { Agent, AgentHost } from '../agent'
import { Follower } from './follower'
import type { Connection } from './server/connection'
import { TieCut } from './server/errors'
import { Tie } from './server/tie'
import { Roster } from './threads/roster'
import { isTooOld, MIN_CODEX_VERSION } from './version'

const MAX_UNKNOWN_NAMES = 10
const MAX_NAME_LENGTH = 80

export function createCodexAgent(host: AgentHost): Agent {
  const roster = new Roster(host)
  const unknownNames = new Set<string>()
  let server: Connection | null = null
  let follower: Follower | null = null

  async function joined(connection: Connection): Promise<void> {
    server = connection
    unknownNames.clear()
    if (isTooOld(connection.version)) return roster.serverGone()

    connection.on('unknown', (name) => {
      if (unknownNames.size < MAX_UNKNOWN_NAMES) unknownNames.add(shorten(name, MAX_NAME_LENGTH))
    })
    connection.once('closed', () => {
      if (follower) roster.tieCut()
      follower = null
    })
    follower = new Follower(connection, host, roster)
    await follower.survey().catch((error: unknown) => {
      logFault("listing Codex's sessions", error)
      connection.close()
    })
  }

  const tie = new Tie(host.settings.codexHome, { joined, gone: () => roster.serverGone() })

  function following(): Follower {
    if (!follower || !server?.isOpen) throw new TieCut()
    return follower
  }

  function problems(): string[] {
    if (!server?.isOpen) return tie.fault ? [tie.fault] : []
    const name = `Codex ${server.version ?? 'of an unknown version'}`
    if (isTooOld(server.version)) {
      return [
        `${name} is too old. Update it to ${MIN_CODEX_VERSION} or later, then run "codex app-server daemon restart".`,
      ]
    }
    if (unknownNames.size === 0) return []
    const names = [...unknownNames].join(', ')
    return [`${name} sent what this helper doesn't know (${names}). Update the helper.`]
  }

  return {
    kind: 'codex',
    start: () => tie.connect(),
    async close() {
      follower = null
      tie.close()
    },
    problems,
    answer: (key, answer) => following().prompts.answer(key, answer),
    // The helper never holds one of Codex's dialogs back.
    yieldToKeyboard() {},
    send: async (sessionId, message) => following().send(sessionId, message),
    stopTurn: async (sessionId) => following().stop(sessionId),
    readPage: async (sessionId, before) => following().reader.page(sessionId, before),
    readText: async (...piece) => following().reader.text(...piece),
    // A thread is forgotten when Codex unloads it.
    forget() {},
  }
}
