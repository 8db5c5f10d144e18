import { once } from 'node:events'
import { rm } from 'node:fs/promises'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { logFault } from '../../../log'

const MAX_BODY_BYTES = 16 * 1024 * 1024
const KEEP_ALIVE_MS = 500
// Four bytes a second, against the hook's limit of one.
const KEEP_ALIVE = '\n\n'

/** A call from the plugin that waits for the helper's reply. */
export class WaitingCall {
  constructor(private readonly response: ServerResponse) {}

  get open(): boolean {
    return !this.response.destroyed && !this.response.writableEnded
  }

  reply(value: unknown): void {
    this.response.end(JSON.stringify(value))
  }

  /** For a hook, an empty reply decides nothing. */
  release(): void {
    if (!this.response.headersSent) this.response.statusCode = 204
    this.response.end()
  }

  keepAlive(): void {
    const timer = setInterval(() => {
      if (this.open) this.response.write(KEEP_ALIVE)
      else clearInterval(timer)
    }, KEEP_ALIVE_MS).unref()
  }

  /** Lets the caller ask afresh before its own time limit runs out. */
  replyNullAfter(delayMs: number): void {
    const timer = setTimeout(() => this.open && this.reply(null), delayMs).unref()
    this.response.once('close', () => clearTimeout(timer))
  }

  onHangUp(listener: () => void): void {
    if (this.response.destroyed) queueMicrotask(listener)
    else this.response.once('close', () => this.response.writableEnded || listener())
  }
}

export type PluginCall = { path: string; query: URLSearchParams; body: string; call: WaitingCall }

/** The plugin asks and listens here. Nothing sent to this socket answers a prompt. */
export async function serveHooks(
  socket: string,
  onCall: (call: PluginCall) => void | Promise<void>,
): Promise<() => void> {
  async function receive(request: IncomingMessage, call: WaitingCall) {
    if (!(Number(request.headers['content-length']) <= MAX_BODY_BYTES)) return call.release()
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost')
    await onCall({ path: pathname, query: searchParams, body: await text(request), call })
  }

  const server = createServer((request, response) => {
    const call = new WaitingCall(response)
    receive(request, call).catch((error) => {
      logFault('taking a call from the Claude Code plugin', error)
      if (call.open) call.release()
    })
  })
  await rm(socket, { force: true })
  await once(server.listen(socket), 'listening')

  return () => {
    server.close()
    // Cut off rather than released, a hook comes back to the next helper.
    server.closeAllConnections()
  }
}
