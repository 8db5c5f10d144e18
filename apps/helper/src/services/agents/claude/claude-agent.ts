import { mkdirSync } from 'node:fs'
import { Refusal } from '@farnod/shared/schema'
import { logFault } from '../../../log'
import { textPiece } from '../../conversation/text-piece'
import type { Agent, AgentHost } from '../agent'
import { Discovery } from './discovery'
import { parseJson } from './files'
import { serveHooks, type PluginCall } from './hook-server'
import { placesOf } from './places'
import { OUT_OF_REACH } from './prompts/held-prompt'
import { permissionRequestSchema } from './prompts/request'
import { NO_STOP } from './session'
import { readItemText } from './transcript/item-text'
import { readPage } from './transcript/page'
import { versionProblem } from './version'

export function createClaudeAgent(host: AgentHost): Agent {
  const places = placesOf(host.settings)
  const discovery = new Discovery(host, places)
  const faults = new Set<string>()
  let stopServing: (() => void) | undefined

  function sessionFor(id: string) {
    const session = discovery.byId.get(id)
    if (!session) throw new Refusal('not_found', 'The helper no longer knows this session.')
    return session
  }

  function takeCall({ path, query, body, call }: PluginCall) {
    const number = (name: string) => Number.parseInt(query.get(name) ?? '') || 0
    const session = discovery.refresh(number('pid'))
    if (!session || versionProblem(session.status.version)) return call.release()
    if (path === '/next') return session.outbox.pluginCalled(body, call)
    if (path !== '/ask') return call.release()

    const request = parseJson(permissionRequestSchema, body)
    const hook = { pid: number('hook'), since: number('since') }
    if (request) return session.prompts.ask({ hook, request, call })
    faults.add(
      `Claude Code ${session.status.version} sent a request that this helper can't read, so it was left to the keyboard. Update the helper.`,
    )
    call.release()
  }

  return {
    kind: 'claude',

    async start() {
      try {
        mkdirSync(places.notes, { recursive: true, mode: 0o700 })
        stopServing = await serveHooks(places.socket, takeCall)
      } catch (error) {
        logFault('listening for Claude Code', error)
        faults.add(
          `Claude Code's prompts can't reach the helper, which could not listen on ${places.socket}.`,
        )
      }
      await discovery.start()
    },

    async close() {
      discovery.stop()
      stopServing?.()
    },

    problems() {
      const tooOld = discovery.running.flatMap(({ status }) => versionProblem(status.version) ?? [])
      return [...new Set([...faults, ...tooOld])]
    },

    answer(key, answer) {
      const prompts = discovery.running.find(({ prompts }) => prompts.find(key))?.prompts
      const prompt = prompts?.find(key)
      if (!prompts || !prompt) throw new Refusal('unavailable', OUT_OF_REACH)
      prompt.answer(answer)
      prompts.noteNews()
    },

    yieldToKeyboard(sessionId) {
      const reason = 'The terminal was taken over, and the prompt now shows there.'
      discovery.byId.get(sessionId)?.prompts.yieldToKeyboard(reason)
    },

    send: async (sessionId, message) => sessionFor(sessionId).outbox.send(message),

    async stopTurn() {
      throw new Refusal('unavailable', NO_STOP)
    },

    readPage: async (sessionId, before) => readPage(sessionFor(sessionId).follower, before),

    readText: async (sessionId, itemId, offset) =>
      textPiece(await readItemText(sessionFor(sessionId).follower, itemId), offset),

    forget: (sessionId) => void discovery.byId.delete(sessionId),
  }
}
