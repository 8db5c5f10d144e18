import { randomBytes } from 'node:crypto'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import { text as readText } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { listenOnLoopback, LOOPBACK } from '../loopback'
import { matches, waitUntil, type Pattern } from '../wait'
import { anthropic } from './anthropic'
import type { Dialect } from './dialect'
import { createDirector, promptsIn } from './director'
import { openai } from './openai'
import { takeReply, type ModelRequest, type Pause, type Reply, type Say } from './script'

const DIALECTS: Record<string, Dialect> = { '/v1/messages': anthropic, '/v1/responses': openai }

const newId = (prefix: string) => `${prefix}_${randomBytes(9).toString('hex')}`

const pass = (pause: Pause) =>
  typeof pause === 'number' ? sleep(pause, undefined, { ref: false }) : pause.pass()

async function* piecesOf({ say, stream }: Say) {
  for (const piece of [say].flat()) {
    if (typeof piece !== 'string') await pass(piece)
    else if (stream === undefined) yield piece
    else {
      for (const word of piece.split(/(?<=\s)(?=\S)/)) {
        yield word
        await pass(stream)
      }
    }
  }
}

function refuse(response: ServerResponse, status: number, message: string) {
  response.writeHead(status, { 'content-type': 'application/json', 'x-should-retry': 'false' })
  response.end(JSON.stringify({ type: 'error', error: { type: 'api_error', message } }))
}

/** Stands in for both agents' paid models. */
export async function startModel() {
  const director = createDirector()
  const requests: ModelRequest[] = []

  function decide(dialect: Dialect, raw: string): Reply {
    const { purpose, entries } = dialect.read(JSON.parse(raw))
    const prompts = promptsIn(entries)
    if (purpose !== 'turn') {
      const title = JSON.stringify({ title: director.titleFor(prompts.at(-1) ?? '') })
      return { parts: [{ say: purpose === 'title' ? title : 'Done.' }], rest: [] }
    }
    const fresh = entries.slice(entries.findLastIndex(({ kind }) => kind === 'reply') + 1)
    const request: ModelRequest = {
      agent: dialect.agent,
      prompt: promptsIn(fresh).at(-1) ?? null,
      prompts,
      results: fresh.flatMap((entry) => (entry.kind === 'result' ? [entry.result] : [])),
      raw,
    }
    requests.push(request)
    const interrupted = fresh.some(({ kind }) => kind === 'interruption')
    return takeReply(director.stepsFor(request, interrupted), request)
  }

  async function serve(request: IncomingMessage, response: ServerResponse) {
    const dialect = DIALECTS[request.url?.split('?')[0] ?? '']
    if (!dialect || request.method !== 'POST') return refuse(response, 404, 'No such route.')
    const reply = decide(dialect, await readText(request))
    if ('fail' in reply) return refuse(response, reply.fail, reply.message ?? 'The model failed.')

    response.writeHead(200, { 'content-type': 'text/event-stream' })
    const writer = dialect.startReply(newId('msg'), (type, data) =>
      response.write(`event: ${type}\ndata: ${JSON.stringify({ type, ...data })}\n\n`),
    )
    for (const part of reply.parts) {
      if ('wait' in part) await pass(part.wait)
      else if ('say' in part) await writer.text(piecesOf(part))
      else {
        const callId = newId('toolu')
        director.resumeAfter(callId, reply.rest)
        writer.call(callId, part)
      }
    }
    writer.end()
    response.end()
  }

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    serve(request, response).catch((error: unknown) => {
      if (response.headersSent) response.destroy()
      else refuse(response, 400, `The script failed: ${String(error)}`)
    })
  })
  server.on('connect', (_request, socket) => {
    socket.on('error', () => {}).end('HTTP/1.1 403 Forbidden\r\n\r\n')
  })

  return {
    url: `http://${LOOPBACK}:${await listenOnLoopback(server)}`,
    script: director.script,
    /** What the agents sent in their turns, oldest first. */
    requests,
    /** Gives the first request whose new prompt matches, or that passes the test. */
    waitForRequest(wanted: Pattern | ((request: ModelRequest) => boolean)) {
      const fits = (request: ModelRequest) =>
        typeof wanted === 'function'
          ? wanted(request)
          : request.prompt !== null && matches(request.prompt, wanted)
      return waitUntil(() => requests.find(fits), `${wanted} to reach the model`)
    },
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
