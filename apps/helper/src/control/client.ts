import { once } from 'node:events'
import { connect, type Socket } from 'node:net'
import type * as z from 'zod/mini'
import { linesOf } from '../lines'
import { errorCode, fileProblem, Problem } from '../problem'
import type { Settings } from '../settings'
import { checkFolderIsOurs } from '../storage/private-folder'
import {
  controlSocketPath,
  failureSchema,
  statusSchema,
  type ControlRequest,
  type Status,
} from './messages'
import { readProcessId } from './process-id'

const REPLY_WAIT_MS = 15_000

/** Null when nothing listens there. */
export async function connectIfListening(path: string): Promise<Socket | null> {
  const socket = connect(path)
  try {
    await once(socket, 'connect')
    return socket
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED', 'ENOTSOCK'].includes(errorCode(error) ?? '')) return null
    throw fileProblem('open', path, error)
  }
}

function hangProblem(settings: Settings): Problem {
  const id = readProcessId(settings)
  const remedy = id === null ? 'End its process' : `End it with \`kill -9 ${id}\``
  return new Problem(`The helper does not respond. ${remedy}, which harms no agent, and try again.`)
}

/** Null when no helper runs. */
export async function askHelper(settings: Settings, request: ControlRequest) {
  checkFolderIsOurs(settings.socketFolder)
  const socket = await connectIfListening(controlSocketPath(settings))
  if (!socket) return null

  const closed = new Promise((resolve) => socket.once('close', resolve))
  const lines = linesOf(socket)[Symbol.asyncIterator]()
  const patience = setTimeout(() => socket.destroy(hangProblem(settings)), REPLY_WAIT_MS).unref()
  socket.once('data', () => clearTimeout(patience))
  socket.write(`${JSON.stringify(request)}\n`)

  return {
    closed,
    async reply<T>(schema: z.ZodMiniType<T>): Promise<T> {
      const stopped = new Problem('The helper has stopped.')
      const line = await lines.next().catch((error: unknown) => {
        throw error instanceof Problem ? error : stopped
      })
      if (line.done) throw stopped
      const reply: unknown = JSON.parse(line.value)
      const failure = failureSchema.safeParse(reply)
      if (failure.success) throw new Problem(failure.data.problem)
      const parsed = schema.safeParse(reply)
      if (parsed.success) return parsed.data
      throw new Problem('Another version of the helper runs. Run `farnod stop`, then try again.')
    },
  }
}

export async function readStatus(settings: Settings): Promise<Status | null> {
  const exchange = await askHelper(settings, { do: 'status' })
  return exchange && exchange.reply(statusSchema)
}
