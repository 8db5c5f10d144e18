import { realpath, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { errorCode } from '../../../../problem'
import { Connection } from './connection'
import { watchSocket } from './watch-socket'

const RETRY_DELAYS_MS = [50, 150, 400, 800, 1600]
const SLOW_RETRY_MS = 5000
// The first client to greet a server gives its name to every later session, so Codex goes first.
const HEAD_START_MS = 1000
const NO_SERVER = ['ENOENT', 'ENOTDIR', 'ECONNREFUSED']

type Listener = {
  joined(connection: Connection): Promise<void>
  /** Nothing listens at the socket any more. */
  gone(): void
}

/** Keeps the helper joined to Codex's shared server whenever one runs. It never starts one. */
export class Tie {
  /** Why a server that seems to be there can't be joined. */
  fault: string | null = null
  private readonly link: string
  private connection: Connection | null = null
  private state: 'waiting' | 'busy' | 'closed' = 'waiting'
  private tries = 0
  private timer: NodeJS.Timeout | undefined
  private stopWatching: (() => void) | null = null

  constructor(
    codexHome: string,
    private readonly listener: Listener,
  ) {
    this.link = join(codexHome, 'app-server-control', 'app-server-control.sock')
  }

  async connect(): Promise<void> {
    if (this.state !== 'waiting') return
    this.rest('busy')
    this.stopWatching = watchSocket(this.link, () => {
      this.tries = 0
      void this.connect()
    })
    const connection = await this.open().catch((error: unknown) => this.failed(error))
    if (!connection) return

    this.fault = null
    this.stopWatching?.()
    const joinedAt = Date.now()
    connection.once('closed', () => {
      if (Date.now() - joinedAt > SLOW_RETRY_MS) this.tries = 0
      this.retry(SLOW_RETRY_MS)
    })
    await this.listener.joined(connection)
  }

  close(): void {
    this.rest('closed')
    this.connection?.close()
  }

  private rest(state: 'busy' | 'closed'): void {
    this.state = state
    clearTimeout(this.timer)
    this.stopWatching?.()
  }

  private async open(): Promise<Connection | null> {
    // The link's own path may be too long for a socket's address.
    const path = await realpath(this.link)
    const { ino, mtimeMs } = await stat(path)
    const age = Math.max(0, Date.now() - mtimeMs)
    if (age < HEAD_START_MS) await delay(HEAD_START_MS - age)
    if (this.state === 'closed') return null
    // Another server may have taken the socket meanwhile.
    if ((await stat(path)).mtimeMs !== mtimeMs) return this.open()

    this.connection = new Connection(path, `${ino}-${mtimeMs}`)
    await this.connection.greet()
    return this.connection
  }

  private failed(error: unknown): void {
    this.connection?.close()
    if (this.state === 'closed') return
    const code = errorCode(error)
    const absent = code !== null && NO_SERVER.includes(code)
    const cause = code?.startsWith('E') ? code : 'no answer'
    this.fault = absent
      ? null
      : `The helper can't join Codex's server (${cause}). Try "codex app-server daemon restart".`
    if (absent && this.tries >= RETRY_DELAYS_MS.length) this.listener.gone()
    this.retry(absent && this.stopWatching ? null : SLOW_RETRY_MS)
  }

  /** After the quick tries, the last delay applies. With null, only a new socket wakes the tie. */
  private retry(lastDelay: number | null): void {
    if (this.state === 'closed') return
    this.state = 'waiting'
    const wait = RETRY_DELAYS_MS[this.tries++] ?? lastDelay
    if (wait !== null) this.timer = setTimeout(() => void this.connect(), wait).unref()
  }
}
