import { once } from 'node:events'
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { WebSocketServer } from 'ws'

export const THREAD_ID = 'thread'

/** Stands in for Codex's server, to send what the real one can't be made to. */
export async function startSmallServer(codexHome: string, version: string) {
  const thread = {
    id: THREAD_ID,
    cwd: codexHome,
    status: { type: 'active', activeFlags: [] as string[] },
    ephemeral: false,
    createdAt: 1,
    updatedAt: 1,
  }
  const results: Record<string, object> = {
    initialize: { userAgent: `codex-tui/${version} (Linux)` },
    'thread/loaded/list': { data: [THREAD_ID] },
  }
  const threads = new Map<string, object>([[THREAD_ID, thread]])
  const open = new Map<number, object>()
  const replies: object[] = []
  let requests = 0

  const http = createServer()
  const sockets = new WebSocketServer({ server: http })
  const send = (message: object) =>
    sockets.clients.forEach((client) => client.send(JSON.stringify(message)))
  const notify = (method: string, params: object) =>
    send({ method, params: { threadId: THREAD_ID, ...params } })
  const dropClients = () => sockets.clients.forEach((client) => client.terminate())

  function resolve(requestId: number) {
    open.delete(requestId)
    notify('serverRequest/resolved', { requestId })
  }

  sockets.on('connection', (client) =>
    client.on('message', (data) => {
      const { id, method, ...reply } = JSON.parse(String(data))
      if (id === undefined) return
      if (!method) {
        replies.push(reply)
        return resolve(id)
      }
      const read = method === 'thread/read' && { thread: threads.get(reply.params.threadId) }
      send({ id, result: read || (results[method] ?? { data: [] }) })
      if (method === 'thread/resume') open.forEach(send)
    }),
  )

  const folder = await mkdtemp('/tmp/farnod: ')
  await once(http.listen(join(folder, 'socket')), 'listening')
  const link = join(codexHome, 'app-server-control/app-server-control.sock')
  await mkdir(join(link, '..'), { recursive: true })
  await symlink(join(folder, 'socket'), link)

  return {
    replies,
    notify,
    resolve,
    dropClients,
    sendText: (text: string) => sockets.clients.forEach((client) => client.send(text)),
    ask(method: string, params: object) {
      const id = requests++
      open.set(id, { id, method, params: { threadId: THREAD_ID, turnId: 'turn', ...params } })
      send(open.get(id)!)
      return id
    },
    /** Like the real server, it reads a new thread as not loaded until it has announced it. */
    startThread(id: string) {
      threads.set(id, { ...thread, id, status: { type: 'notLoaded' } })
      notify('thread/name/updated', { threadId: id, threadName: 'Just begun' })
      notify('thread/started', {
        threadId: id,
        thread: { ...thread, id, status: { type: 'idle' } },
      })
    },
    setFlags(...activeFlags: string[]) {
      thread.status.activeFlags = activeFlags
      notify('thread/status/changed', { status: thread.status })
    },
    async stop() {
      http.close()
      dropClients()
      await Promise.all([folder, link].map((path) => rm(path, { recursive: true, force: true })))
    },
  }
}
export type SmallServer = Awaited<ReturnType<typeof startSmallServer>>
