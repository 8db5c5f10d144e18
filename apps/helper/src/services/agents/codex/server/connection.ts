import { EventEmitter, once } from 'node:events'
import { connect } from 'node:net'
import { WebSocket } from 'ws'
import { logFault } from '../../../../log'
import { HELPER_VERSION } from '../../../../version'
import { versionIn } from '../version'
import { RESULTS, type Method, type Result } from '../wire/calls'
import {
  messageSchema,
  readEvent,
  UNWANTED_EVENTS,
  type Message,
  type RequestId,
  type ThreadEvent,
} from '../wire/events'
import { ServerError, TieCut } from './errors'

const SILENCE_MS = 10_000
// A resumed turn comes whole, in one frame.
const MAX_FRAME_BYTES = 400 * 1024 * 1024

type Events = { event: [ThreadEvent]; unknown: [name: string]; closed: [] }
type Caller = { resolve(result: unknown): void; reject(error: Error): void }

/** JSON-RPC with Codex's shared server. It replies to nothing by itself: even an error denies. */
export class Connection extends EventEmitter<Events> {
  version: string | null = null
  private readonly socket: WebSocket
  private readonly callers = new Map<RequestId, Caller>()
  private lastCallId = 0
  private watchdog: NodeJS.Timeout | undefined

  /** `serverId` tells one server process from the next, since each counts requests from zero. */
  constructor(
    socketPath: string,
    readonly serverId: string,
  ) {
    super()
    this.socket = new WebSocket('ws://localhost/', {
      // A ws+unix address can't hold a path with a colon.
      createConnection: () => connect(socketPath),
      // Whoever awaits a result runs before the next message is read.
      allowSynchronousEvents: false,
      handshakeTimeout: SILENCE_MS,
      maxPayload: MAX_FRAME_BYTES,
      perMessageDeflate: false,
    })
    this.socket.on('message', (data) => this.receive(String(data)))
    this.socket.on('pong', () => this.noteLife())
    this.socket.on('error', () => this.close())
    this.socket.on('close', () => {
      clearTimeout(this.watchdog)
      this.emit('closed')
      for (const caller of this.callers.values()) caller.reject(new TieCut())
    })
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN
  }

  async greet(): Promise<void> {
    await once(this.socket, 'open')
    const { userAgent } = await this.call('initialize', {
      clientInfo: { name: 'farnod', title: 'Farnod', version: HELPER_VERSION },
      // Without the experimental API, a request's additional permissions would be hidden.
      capabilities: { experimentalApi: true, optOutNotificationMethods: UNWANTED_EVENTS },
    })
    this.version = versionIn(userAgent)
    this.write({ method: 'initialized' })
  }

  async call<Name extends Method>(method: Name, params: object): Promise<Result<Name>> {
    const id = ++this.lastCallId
    this.write({ id, method, params })
    const result = await new Promise((resolve, reject) => this.callers.set(id, { resolve, reject }))
    const parsed = RESULTS[method].safeParse(result)
    if (parsed.success) return parsed.data
    this.emit('unknown', `a reply to ${method}`)
    throw parsed.error
  }

  reply(id: RequestId, result: unknown): void {
    this.write({ id, result })
  }

  close(): void {
    this.socket.terminate()
  }

  private write(message: Message): void {
    if (!this.isOpen) throw new TieCut()
    this.socket.send(JSON.stringify(message))
    this.expectLife()
  }

  /** A server that hangs is found out when it is needed, which costs nothing while idle. */
  private expectLife(): void {
    this.watchdog ??= setTimeout(() => {
      this.socket.ping()
      this.watchdog = setTimeout(() => this.close(), SILENCE_MS)
    }, SILENCE_MS / 2)
  }

  private noteLife(): void {
    clearTimeout(this.watchdog)
    this.watchdog = undefined
    if (this.callers.size > 0) this.expectLife()
  }

  private receive(text: string): void {
    try {
      this.route(messageSchema.parse(JSON.parse(text)))
    } catch (error) {
      logFault('handling a message from Codex', error)
    }
    this.noteLife()
  }

  private route(message: Message): void {
    const { id, method, result, error } = message
    if (method !== undefined) {
      const event = readEvent(method, message)
      if (event === 'unknown') this.emit('unknown', method)
      else if (event !== 'ignored') this.emit('event', event)
    } else if (id !== undefined) {
      const caller = this.callers.get(id)
      this.callers.delete(id)
      if (error) caller?.reject(new ServerError(error.code, error.message))
      else caller?.resolve(result)
    }
  }
}
