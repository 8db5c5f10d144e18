import type { IncomingMessage } from 'node:http'
import { json } from 'node:stream/consumers'
import { LOOPBACK } from '../rig/loopback'
import type { Middleware } from '../rig/serve-app'
import { actionSchema, COMPUTERS_PATH } from './control-api'
import type { DemoComputer } from './demo-computer'

type Reply = [status: number, body: unknown]

/** An invitation opens a real shell, so no other site may ask, not even under a rebound name. */
function isFromOurPage({ headers, socket }: IncomingMessage): boolean {
  const hosts = [LOOPBACK, 'localhost'].map((host) => `${host}:${socket.localPort}`)
  return (
    hosts.includes(headers.host ?? '') &&
    [undefined, `http://${headers.host}`].includes(headers.origin) &&
    [undefined, 'same-origin', 'none'].includes(headers['sec-fetch-site'])
  )
}

async function route(request: IncomingMessage, staging: Promise<DemoComputer[]>): Promise<Reply> {
  if (!isFromOurPage(request)) return [403, 'Only the demo page may control the demo computers.']
  const computers = await staging
  const [, id, verb] = request.url?.slice(COMPUTERS_PATH.length).split('/') ?? []
  if (request.method === 'GET' && !id) {
    return [200, await Promise.all(computers.map((computer) => computer.view()))]
  }
  const computer = request.method === 'POST' && computers.find((candidate) => candidate.id === id)
  if (computer && verb === 'invitation') return [200, await computer.invitation()]
  if (!computer || verb !== 'actions') return [404, 'There is no such demo computer or control.']

  const action = actionSchema.safeParse(await json(request).catch(() => null))
  if (!action.success) return [400, 'That is not an action.']
  await computer.act(action.data)
  return [200, null]
}

/** The endpoint behind the panel and the scanner's stand-in. A failure's body is its message. */
export function controlEndpoint(staging: Promise<DemoComputer[]>): Middleware {
  return async (request, response, next) => {
    if (!request.url?.startsWith(COMPUTERS_PATH)) return next()
    const [status, body] = await route(request, staging).catch((error: Error): Reply => [
      409,
      error.message.split('\n')[0],
    ])
    response.writeHead(status, { 'content-type': 'application/json', 'cache-control': 'no-store' })
    response.end(JSON.stringify(body))
  }
}
